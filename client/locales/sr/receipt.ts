export const receipt = {
  thanks: 'Kontejner je primio vreću. Hvala!',
  counted: 'Grad je uračunao ovu vreću. Hvala!',
  takenBack: 'Grad je povukao bodove za ovu vreću.',
  takenBackShort: 'Povučeno',
  withBonus: 'Uz bonus za niz od {{bonus}}',
  summary: '{{category}}, {{bin}}',
  streakBonus: 'Bonus za niz',
  newBadge: 'Nova značka',
};
