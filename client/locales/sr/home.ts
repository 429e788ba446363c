export const home = {
  tab: 'Početna',
  greeting: 'Zdravo, {{name}}',
  balance: 'Stanje domaćinstva',
  streak_one: 'Niz: {{count}} sedmica',
  streak_few: 'Niz: {{count}} sedmice',
  streak_other: 'Niz: {{count}} sedmica',
  activeCodes: 'Aktivni kodovi',
  firstCode: 'Još nema odlaganja — napravite svoj prvi kod',
  firstCodeHint: 'Pokažite ga pametnom kontejneru kad odlažete vreću i osvojite {{points}} bodova.',
  noCodes: 'Nema aktivnih kodova',
  noCodesHint: 'Napravite novi kad sljedeća vreća bude spremna.',
};
