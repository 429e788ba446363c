import { noStreak } from './streak';

/** What a household has before its first bag. */
export const initialTotals = {
  points: 0,
  lifetimePoints: 0,
  bagPoints: 0,
  ...noStreak,
  disposalCount: 0,
  categoriesSeen: '',
  codesPausedAt: null,
  nearLimitAt: null,
};
