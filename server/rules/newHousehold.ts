/** What a household has before its first bag. */
export const initialTotals = {
  points: 0,
  lifetimePoints: 0,
  bagPoints: 0,
  bestStreakWeeks: 0,
  lastActiveWeek: null,
  disposalCount: 0,
  categoriesSeen: '',
  activeMonths: '',
  takenBackAt: null,
  codesPausedAt: null,
  startedPaused: 0,
  nearLimitAt: null,
};
