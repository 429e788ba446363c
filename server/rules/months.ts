import { parsePeriod, type Period } from './periods';

// Months are written as 2027-03, and sort as text.

export const monthOfDay = (day: string): string => day.slice(0, 7);

function nextMonth(month: string): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + 1);
  return monthOfDay(date.toISOString());
}

/** Both ends included. */
export function listMonths(first: string, last: string): string[] {
  if (first > last) return [];
  const months = [first];
  for (let month = first; month !== last; months.push(month)) month = nextMonth(month);
  return months;
}

export function periodOfMonth(month: string, timeZone: string): Period {
  const [start, end] = [month, nextMonth(month)].map((each) => parsePeriod({ from: `${each}-01` }, timeZone).start);
  return { start, end } as Period;
}

/** Adds to a household's `activeMonths`. */
export function addMonth(months: string, month: string): string {
  return months.includes(month) ? months : [...months.split(',').filter(Boolean), month].sort().join(',') + ',';
}
