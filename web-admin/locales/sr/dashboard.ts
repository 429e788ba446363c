export const dashboard = {
  hint: 'Računaju se samo vreće koje je kontejner prijavio. Stranica se sama osvježava.',
  thisWeek: 'Vreće ove sedmice',
  lastWeek: 'prošle: {{bags, number}}',
  active: 'Aktivna domaćinstva',
  activeOf: 'od {{all, number}}, u {{weeks}} sedmice',
  settle: 'Riješite ih',
  settled: 'Nijedna ne čeka',
  toVisit: 'Kontejneri za obilazak',
  inService: 'od {{bins, number}} u upotrebi',
  points:
    'Nepotrošenih bodova u domaćinstvima: {{unspent, number}}. Sve nagrade na zalihi zajedno koštaju {{stockCost, number}}.',
  checks: {
    database: 'Baza podataka je oštećena ili nedostupna.',
    mail: 'Slanje pošte ne radi, pa se niko ne može prijaviti.',
    backup: 'Noćna rezervna kopija nije napravljena.',
    disk: 'Na disku servera ponestaje prostora.',
    advice: 'Javite osobi koja održava server. Komanda „`recycling-rewards doctor`“ kaže šta treba uraditi.',
  },
  chart: 'Vreće po sedmicama, od ponedjeljka',
  paused: 'Pauzirana domaćinstva',
  pausedSince: 'Od',
  flags: {
    title: 'Šta izgleda sumnjivo',
    hint: 'Iz posljednjih {{days}} dana. Ovo su znaci, a ne dokazi: provjerite prije nego što nešto preduzmete.',
    none: 'Ništa ne izgleda sumnjivo.',
    what: 'Šta',
    latest: 'Posljednji put',
    showHouseholds: 'Prikaži ({{shown, number}})',
    light_bags: {
      name: 'Vreće gotovo bez težine',
      evidence:
        'Vreća od najviše {{heaviestGrams, number}} g: {{bags, number}}. Ostale u tom kontejneru imaju prosječno {{usualGrams, number}} g.',
    },
    weekly_limit: {
      name: 'Na sedmičnom ograničenju ili blizu njega',
      evidence: 'Vreća u {{days}} dana: {{bags, number}}. Dozvoljeno kodova: {{limit, number}}.',
    },
    new_households: {
      name: 'Mnogo novih domaćinstava na jednom kontejneru',
      evidence: 'Domaćinstava koja su ovdje za nekoliko minuta donijela prvu vreću: {{count, number}}, od {{since}}.',
    },
    replaced_key: {
      name: 'Pokušaj sa zamijenjenim ključem',
      evidence: 'Kontejner radi s novim ključem, pa stari ima neko drugi. Pokušaj je odbijen.',
    },
    deleted_households: {
      name: 'Mnogo vreća obrisanih domaćinstava',
      evidence: 'Vreća u {{days}} dana iz domaćinstava koja su potom obrisana: {{bags, number}}.',
    },
  },
};
