export const badges = {
  'first-disposal': 'Prvo odlaganje',
  'ten-disposals': '10 odlaganja',
  'all-categories': 'Sve četiri vrste',
  'four-week-streak': 'Niz od 4 sedmice',
};
