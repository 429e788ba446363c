import { weekBefore } from './weeks';

export interface Streak {
  currentStreakWeeks: number;
  bestStreakWeeks: number;
  lastActiveWeek: string | null;
}

export const noStreak: Streak = { currentStreakWeeks: 0, bestStreakWeeks: 0, lastActiveWeek: null };

const bonusPerWeek = 5;
const mostPaidWeeks = 4;

/** The streak as people see it in `week`: 0 once a whole week has been missed. */
export function liveStreakWeeks({ currentStreakWeeks, lastActiveWeek }: Streak, week: string): number {
  return lastActiveWeek !== null && lastActiveWeek >= weekBefore(week) ? currentStreakWeeks : 0;
}

/** The streak after a disposal in `week`, and the bonus that this disposal earns. */
export function extendStreak(
  streak: Streak,
  week: string,
): { streak: Streak & { lastActiveWeek: string }; bonus: number } {
  const { currentStreakWeeks, bestStreakWeeks, lastActiveWeek } = streak;
  // A week that lies ahead means that the clock was set back. The disposal then counts towards that week.
  if (lastActiveWeek !== null && lastActiveWeek >= week) {
    return { streak: { currentStreakWeeks, bestStreakWeeks, lastActiveWeek }, bonus: 0 };
  }
  const weeks = liveStreakWeeks(streak, week) + 1;
  return {
    streak: { currentStreakWeeks: weeks, bestStreakWeeks: Math.max(bestStreakWeeks, weeks), lastActiveWeek: week },
    bonus: weeks > 1 ? bonusPerWeek * Math.min(weeks, mostPaidWeeks) : 0,
  };
}
