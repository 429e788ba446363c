import type { Household } from '@recycling/contract';
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { parseISO } from 'date-fns/parseISO';

export interface Streak {
  weeks: number;
  /** It ends on Sunday night unless a bag goes in. */
  needsBag: boolean;
}

/** The streak at `time`, however long ago the household was read. Weeks are the phone's, since other zones need a polyfill on Hermes. */
export function streakAt(
  time: number,
  { currentStreakWeeks, lastActiveWeek }: Pick<Household, 'currentStreakWeeks' | 'lastActiveWeek'>,
): Streak {
  const weeksAgo = lastActiveWeek === null ? Infinity : differenceInCalendarISOWeeks(time, parseISO(lastActiveWeek));
  const weeks = weeksAgo > 1 ? 0 : currentStreakWeeks;
  return { weeks, needsBag: weeks > 0 && weeksAgo === 1 };
}
