import { tz } from '@date-fns/tz';
import { isBackwards } from '@recycling/contract/admin';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { LRUCache } from 'lru-cache';

import { ApiError } from '../lib/apiError';
import { dayMs, isoTime, minuteMs } from './time';

/** A range of days in the city's time zone, both ends included. */
export interface Days {
  from: string;
  to: string;
}

/** From `start` up to, but not including, `end`. */
export interface Period {
  start: number;
  end: number;
}

/** A bag can be dated up to a day ahead, by its code. Anything later comes from a clock that was wrong. */
export const latestPlausibleTime = (now: number): number => now + dayMs;

/** The last `ms` before `now`. It excludes records dated far in the future by a wrong clock. */
export const lastPeriod = (ms: number, now: number): Period => ({ start: now - ms + 1, end: latestPlausibleTime(now) });

function daysFrom(first: string, days: number, timeZone: string): Period {
  const start = parseISO(first, { in: tz(timeZone) });
  return { start: start.getTime(), end: addDays(start, days).getTime() };
}

export const periodOfDay = (day: string, timeZone: string): Period => daysFrom(day, 1, timeZone);

/** The period of a call's `from` and `to`, both included. Each is a time, or a day that stands for all of it. */
export function parsePeriod({ from, to }: Partial<Days>, timeZone: string): Period {
  const parse = (moment: string): Period =>
    moment.includes('T') ? { start: Date.parse(moment), end: Date.parse(moment) + 1 } : periodOfDay(moment, timeZone);
  const start = from ? parse(from).start : 0;
  const end = to ? parse(to).end : Number.MAX_SAFE_INTEGER;
  if (isBackwards(start, end - 1)) throw new ApiError('bad_request', 'to: must not be before from');
  return { start, end };
}

// Cached, since each takes a millisecond and every household's calendar asks for the same twelve.
const weekPeriods = new LRUCache<string, Period>({
  max: 100,
  memoMethod(key) {
    const [week = '', timeZone = ''] = key.split(' ');
    return daysFrom(week, 7, timeZone);
  },
});

export const periodOfWeek = (week: string, timeZone: string): Period => weekPeriods.memo(`${week} ${timeZone}`);

/**
 * Formats a time as its day or week in a time zone. That costs as much as the rest of a confirmation, so the latest
 * result is cached for its quarter of an hour: every zone's days begin on one.
 */
export function calendarName(pattern: string): (time: number, timeZone: string) => string {
  let latest = { quarter: NaN, timeZone: '', name: '' };
  return (time, timeZone) => {
    const quarter = Math.floor(time / (15 * minuteMs));
    if (quarter !== latest.quarter || timeZone !== latest.timeZone) {
      latest = { quarter, timeZone, name: format(time, pattern, { in: tz(timeZone) }) };
    }
    return latest.name;
  };
}

/** Such as 2027-01-31. These sort as text. */
export const toCityDay = calendarName('yyyy-MM-dd');

export function daysOfWeek(week: string): Days {
  const { start, end } = periodOfWeek(week, 'UTC');
  return { from: isoTime(start).slice(0, 10), to: isoTime(end - 1).slice(0, 10) };
}
