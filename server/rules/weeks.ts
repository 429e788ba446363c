import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subWeeks } from 'date-fns/subWeeks';
import { LRUCache } from 'lru-cache';

import { calendarName } from './periods';

const weekFormat = "RRRR-'W'II";
const utc = { in: tz('UTC') };

/** The ISO week, such as 2026-W53. These sort as text. */
export const toIsoWeek = calendarName(weekFormat);

const earlierWeeks = new LRUCache<string, string>({
  max: 1000,
  memoMethod: (week) => format(subWeeks(parseISO(week, utc), 1, utc), weekFormat, utc),
});

export const weekBefore = (week: string): string => earlierWeeks.memo(week);

/** `week` and those before it, newest first. */
export function weeksUpTo(week: string, count: number): string[] {
  return count === 0 ? [] : [week, ...weeksUpTo(weekBefore(week), count - 1)];
}
