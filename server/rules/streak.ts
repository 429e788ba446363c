import { weekBefore } from './weeks';

export interface Streak {
  currentStreakWeeks: number;
  bestStreakWeeks: number;
  lastActiveWeek: string | null;
  hasWeeksAhead: number;
}

export const noStreak: Streak = { currentStreakWeeks: 0, bestStreakWeeks: 0, lastActiveWeek: null, hasWeeksAhead: 0 };

export interface StreakStep {
  streak: Streak;
  /** Points by ISO week. */
  bonuses: Map<string, number>;
}

const bonusPerWeek = 5;
const maxPaidWeeks = 4;

/** The streak as people see it in `week`: 0 once a whole week has been missed. */
export function liveStreakWeeks({ currentStreakWeeks, lastActiveWeek }: Streak, week: string): number {
  return lastActiveWeek !== null && lastActiveWeek >= weekBefore(week) ? currentStreakWeeks : 0;
}

/** Whether a bag in `week` simply follows the streak, so that the household's history need not be read. */
export function isInOrder({ lastActiveWeek, hasWeeksAhead }: Streak, week: string, thisWeek: string): boolean {
  return !hasWeeksAhead && (lastActiveWeek ?? week) <= week && week <= thisWeek;
}

/** The streak after bags in `weeks`, which are sorted and none before its last, and what those weeks earn. */
export function extendStreak(from: Streak, weeks: string[]): StreakStep {
  const { currentStreakWeeks, bestStreakWeeks, lastActiveWeek, hasWeeksAhead } = from;
  const streak = { currentStreakWeeks, bestStreakWeeks, lastActiveWeek, hasWeeksAhead };
  const bonuses = new Map<string, number>();
  for (const week of weeks) {
    if (week === streak.lastActiveWeek) continue;
    const length = liveStreakWeeks(streak, week) + 1;
    streak.currentStreakWeeks = length;
    streak.bestStreakWeeks = Math.max(streak.bestStreakWeeks, length);
    streak.lastActiveWeek = week;
    if (length > 1) bonuses.set(week, bonusPerWeek * Math.min(length, maxPaidWeeks));
  }
  return { streak, bonuses };
}

/** The streak that all of a household's bags make by `thisWeek`, whatever their order, and all that it has earned. */
export function replayStreak(bagWeeks: string[], thisWeek: string): StreakStep {
  const past = bagWeeks.filter((week) => week <= thisWeek).sort();
  return extendStreak({ ...noStreak, hasWeeksAhead: Number(past.length < bagWeeks.length) }, past);
}

/** Whether a wrong clock may have left a stored streak that misleads in `thisWeek`. */
export function isMisdated(streak: Streak, thisWeek: string): boolean {
  const hidesWeeks = Boolean(streak.hasWeeksAhead) && liveStreakWeeks(streak, thisWeek) === 0;
  return hidesWeeks || (streak.lastActiveWeek ?? thisWeek) > thisWeek;
}
