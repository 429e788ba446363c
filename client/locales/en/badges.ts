export const badges = {
  'first-disposal': 'First disposal',
  'ten-disposals': '10 disposals',
  'all-categories': 'All four categories',
  'four-week-streak': '4-week streak',
};
