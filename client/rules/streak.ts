import type { Household } from '@recycling/contract';
import { parseISO } from 'date-fns/parseISO';

import type { Code } from './codes';

const hourMs = 3_600_000;
const dayMs = 24 * hourMs;
const weekMs = 7 * dayMs;
const firstMonday = Date.UTC(1970, 0, 5);
const reminderInWeekMs = 6 * dayMs + 10 * hourMs;

export interface Streak {
  weeks: number;
  /** `due` and `lastDay`: this week has no bag yet. `waiting`: a week has none, but a Waiting code may fill it. */
  state: 'settled' | 'due' | 'lastDay' | 'waiting';
}

const clocks = new Map<string | undefined, Intl.DateTimeFormat>();

/** What the city's clocks show, as if that were UTC. @date-fns/tz needs more of Intl than Hermes and Chrome 93 have. */
function cityTime(time: number, timeZone: string | undefined): number {
  const digits = { year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric' } as const;
  const clock = clocks.get(timeZone) ?? new Intl.DateTimeFormat('en-US', { timeZone, hour12: false, ...digits });
  clocks.set(timeZone, clock);
  const [month = 1, day, year = 0, hour = 0, minute] = clock.format(time).split(/\D+/).map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

const countWeeks = (clockTime: number): number => Math.floor((clockTime - firstMonday) / weekMs);

/** Numbers the city's weeks, Monday to Sunday, so that they can be subtracted. */
export const cityWeek = (time: number, timeZone: string | undefined): number => countWeeks(cityTime(time, timeZone));

/** The same number for an ISO week such as 2027-W01. */
export function weekNumber(isoWeek: string): number {
  const monday = parseISO(isoWeek);
  return countWeeks(Date.UTC(monday.getFullYear(), monday.getMonth(), monday.getDate()));
}

export interface StreakFacts extends Pick<Household, 'currentStreakWeeks' | 'lastActiveWeek'> {
  waiting: Code[];
  timeZone: string | undefined;
}

/** The streak at `now`, however long ago the household was read. */
export function streakAt(now: number, { currentStreakWeeks, lastActiveWeek, waiting, timeZone }: StreakFacts): Streak {
  if (lastActiveWeek === null) return { weeks: 0, state: 'settled' };
  const weekOf = (time: string): number => cityWeek(Date.parse(time), timeZone);
  const [lastActive, thisWeek] = [weekNumber(lastActiveWeek), cityWeek(now, timeZone)];

  for (let week = lastActive + 1; week < thisWeek; week += 1) {
    const mayBeFilled = waiting.some((code) => weekOf(code.createdAt) <= week && week <= weekOf(code.expiresAt));
    if (!mayBeFilled) return { weeks: 0, state: 'settled' };
  }
  if (thisWeek - lastActive > 1) return { weeks: 0, state: 'waiting' };

  // A Waiting code from last week may have been used then, so it does not count for this week.
  const hasBag = lastActive >= thisWeek || waiting.some((code) => weekOf(code.passedAt ?? code.createdAt) === thisWeek);
  if (hasBag || currentStreakWeeks === 0) return { weeks: currentStreakWeeks, state: 'settled' };
  const isSunday = countWeeks(cityTime(now, timeZone) + dayMs) > thisWeek;
  return { weeks: currentStreakWeeks, state: isSunday ? 'lastDay' : 'due' };
}

/** Milliseconds until Sunday morning of the next week that needs a bag. Undefined with no streak to lose. */
export function streakReminderInMs(now: number, facts: StreakFacts): number | undefined {
  const { weeks, state } = streakAt(now, facts);
  if (weeks === 0 && state !== 'waiting') return undefined;
  const week = cityWeek(now, facts.timeZone) + (state === 'settled' ? 1 : 0);
  return firstMonday + week * weekMs + reminderInWeekMs - cityTime(now, facts.timeZone);
}
