import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { LRUCache } from 'lru-cache';

/** From `start` up to, but not including, `end`. */
export interface Period {
  start: number;
  end: number;
}

function daysFrom(first: string, days: number, timeZone: string): Period {
  const start = parseISO(first, { in: tz(timeZone) });
  return { start: start.getTime(), end: addDays(start, days).getTime() };
}

export const periodOfDay = (day: string, timeZone: string): Period => daysFrom(day, 1, timeZone);

// Remembered, since each takes a millisecond and every household's calendar asks for the same twelve.
const weekPeriods = new LRUCache<string, Period>({
  max: 100,
  memoMethod(key) {
    const [week = '', timeZone = ''] = key.split(' ');
    return daysFrom(week, 7, timeZone);
  },
});

export const periodOfWeek = (week: string, timeZone: string): Period => weekPeriods.memo(`${week} ${timeZone}`);
