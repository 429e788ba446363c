export const receipt = {
  thanks: 'Kontejner je primio vreću. Hvala!',
  summary: '{{category}}, {{bin}}',
  bin: 'Kontejner',
  time: 'Vrijeme',
  weight: 'Težina',
  streakBonus: 'Bonus za niz',
  newBadge: 'Nova značka',
};
