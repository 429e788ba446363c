import { tz } from '@date-fns/tz';
import type { Household } from '@recycling/contract';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { subWeeks } from 'date-fns/subWeeks';

const inZone = (timeZone: string | undefined): { in?: ReturnType<typeof tz> } => (timeZone ? { in: tz(timeZone) } : {});

/** Monday at midnight in the city, or on the phone until the city is known. */
export const weekStartAt = (now: number, timeZone: string | undefined): number =>
  startOfISOWeek(now, inZone(timeZone)).getTime();

export interface Streak {
  weeks: number;
  /** It ends on Sunday night unless a bag goes in. */
  needsBag: boolean;
}

/** The streak in the week that began at `weekStart`, however long ago the household was read. */
export function streakIn(
  weekStart: number,
  { currentStreakWeeks, lastActiveWeek }: Pick<Household, 'currentStreakWeeks' | 'lastActiveWeek'>,
  timeZone: string | undefined,
): Streak {
  const zone = inZone(timeZone);
  const lastActive = lastActiveWeek === null ? 0 : parseISO(lastActiveWeek, zone).getTime();
  const weeks = lastActive < subWeeks(weekStart, 1, zone).getTime() ? 0 : currentStreakWeeks;
  return { weeks, needsBag: weeks > 0 && lastActive < weekStart };
}
