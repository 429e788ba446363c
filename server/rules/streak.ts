import { weekBefore } from './weeks';

export interface Streak {
  /** 0 once a whole week has been missed. */
  currentStreakWeeks: number;
  bestStreakWeeks: number;
  lastActiveWeek: string | null;
  /** The bonus that each ISO week has earned, which may be 0. */
  bonuses: Map<string, number>;
}

export const streakRules = { bonusPerWeek: 5, maxPaidWeeks: 4 };

/** Computes the streak from the weeks with a bag. Weeks after `thisWeek`, left by a wrong clock, do not count yet. */
export function computeStreak(activeWeeks: Iterable<string>, thisWeek: string): Streak {
  const bonuses = new Map<string, number>();
  let [length, bestStreakWeeks] = [0, 0];
  let lastActiveWeek: string | null = null;
  for (const week of [...new Set(activeWeeks)].filter((active) => active <= thisWeek).sort()) {
    length = lastActiveWeek === weekBefore(week) ? length + 1 : 1;
    bestStreakWeeks = Math.max(bestStreakWeeks, length);
    lastActiveWeek = week;
    bonuses.set(week, length > 1 ? streakRules.bonusPerWeek * Math.min(length, streakRules.maxPaidWeeks) : 0);
  }
  const isAlive = lastActiveWeek !== null && lastActiveWeek >= weekBefore(thisWeek);
  return { currentStreakWeeks: isAlive ? length : 0, bestStreakWeeks, lastActiveWeek, bonuses };
}
