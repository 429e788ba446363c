import { streakIn, weekStartAt } from './streak';

const streakAt = (time, lastActiveWeek, zone = 'Europe/Sarajevo') =>
  streakIn(weekStartAt(Date.parse(time), zone), { currentStreakWeeks: 3, lastActiveWeek }, zone);

test.each([
  ['2027-01-03T23:59:59+01:00', '2026-W53', { weeks: 3, needsBag: false }],
  ['2027-01-04T00:00:00+01:00', '2026-W53', { weeks: 3, needsBag: true }],
  ['2027-01-10T23:59:59+01:00', '2026-W53', { weeks: 3, needsBag: true }],
  ['2027-01-11T00:00:00+01:00', '2026-W53', { weeks: 0, needsBag: false }],
  // The week in which the clocks change is an hour longer.
  ['2027-11-01T00:00:00+01:00', '2027-W43', { weeks: 3, needsBag: true }],
  ['2027-01-04T00:00:00+01:00', null, { weeks: 0, needsBag: false }],
])('at %s, after a bag in %s', (time, lastActiveWeek, streak) => {
  expect(streakAt(time, lastActiveWeek)).toEqual(streak);
});

test("the week is the city's, wherever the phone is", () => {
  expect(streakAt('2027-01-04T03:00:00+01:00', '2026-W53', 'America/New_York').needsBag).toBe(false);
});
