import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subWeeks } from 'date-fns/subWeeks';
import { LRUCache } from 'lru-cache';

import { minuteMs } from './time';

const weekFormat = "RRRR-'W'II";
const utc = { in: tz('UTC') };

// Working out a week in a zone costs as much as the rest of a confirmation, and every zone's weeks begin on a
// quarter of an hour.
let latest = { quarter: NaN, timeZone: '', week: '' };

/** The ISO week, such as 2026-W53. These sort as text. */
export function weekOf(time: number, timeZone: string): string {
  const quarter = Math.floor(time / (15 * minuteMs));
  if (quarter !== latest.quarter || timeZone !== latest.timeZone) {
    latest = { quarter, timeZone, week: format(time, weekFormat, { in: tz(timeZone) }) };
  }
  return latest.week;
}

const earlierWeeks = new LRUCache<string, string>({
  max: 1000,
  memoMethod: (week) => format(subWeeks(parseISO(week, utc), 1, utc), weekFormat, utc),
});

export const weekBefore = (week: string): string => earlierWeeks.memo(week);

/** `week` and those before it, newest first. */
export function weeksUpTo(week: string, count: number): string[] {
  return count === 0 ? [] : [week, ...weeksUpTo(weekBefore(week), count - 1)];
}
