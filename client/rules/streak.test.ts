import { streakAt, streakReminderInMs } from './streak';

// Twelve hours from the phone's zone, so that the phone's week would give other answers.
const timeZone = 'Pacific/Auckland';
const at = (clock) => Date.parse(`2027-${clock}+13:00`);
const facts = (waiting = [], lastActiveWeek = '2026-W53') => ({
  currentStreakWeeks: 3,
  lastActiveWeek,
  waiting,
  timeZone,
});
const madeAt = (clock) => ({
  createdAt: new Date(at(clock)).toISOString(),
  expiresAt: new Date(at(clock) + 72 * 3_600_000).toISOString(),
  passedAt: null,
});

test.each([
  ['01-03T23:59:59', [], 3, 'settled'],
  ['01-04T00:00:00', [], 3, 'due'],
  ['01-09T23:59:59', [], 3, 'due'],
  ['01-10T00:00:00', [], 3, 'lastDay'],
  ['01-11T00:00:00', [], 0, 'settled'],
  ['01-10T12:00:00', ['01-09T10:00:00'], 3, 'settled'],
  ['01-05T12:00:00', ['01-03T10:00:00'], 3, 'due'],
  ['01-11T08:00:00', ['01-10T20:00:00'], 0, 'waiting'],
  ['01-11T08:00:00', ['01-11T07:00:00'], 0, 'settled'],
  ['01-18T08:00:00', ['01-05T10:00:00'], 0, 'settled'],
  ['01-18T08:00:00', ['01-05T10:00:00', '01-12T10:00:00'], 0, 'waiting'],
])('at %s, after a bag in 2026-W53, with codes of %j waiting', (clock, made, weeks, state) => {
  expect(streakAt(at(clock), facts(made.map(madeAt)))).toEqual({ weeks, state });
});

test('the week in which the clocks change ends at midnight too', () => {
  const inPrijedor = { ...facts([], '2027-W42'), timeZone: 'Europe/Sarajevo' };
  const times = ['2027-10-31T23:59:00+01:00', '2027-11-01T00:00:00+01:00'];
  expect(times.map((time) => streakAt(Date.parse(time), inPrijedor).weeks)).toEqual([3, 0]);
});

test('the reminder is for Sunday morning of the next week that needs a bag', () => {
  const remindsAt = (clock, given = facts()) => at(clock) + streakReminderInMs(at(clock), given);
  expect([remindsAt('01-02T12:00:00'), remindsAt('01-06T12:00:00')]).toEqual(Array(2).fill(at('01-10T10:00:00')));
  expect(streakReminderInMs(at('01-12T12:00:00'), facts())).toBeUndefined();
  expect(streakReminderInMs(at('01-12T12:00:00'), facts([], null))).toBeUndefined();
});
