import { streakAt } from './streak';

test.each([
  ['2027-01-03T23:59:59+01:00', '2026-W53', { weeks: 3, needsBag: false }],
  ['2027-01-04T00:00:00+01:00', '2026-W53', { weeks: 3, needsBag: true }],
  ['2027-01-10T23:59:59+01:00', '2026-W53', { weeks: 3, needsBag: true }],
  ['2027-01-11T00:00:00+01:00', '2026-W53', { weeks: 0, needsBag: false }],
  // The week in which the clocks change is an hour longer.
  ['2027-11-01T00:00:00+01:00', '2027-W43', { weeks: 3, needsBag: true }],
  ['2027-01-04T00:00:00+01:00', null, { weeks: 0, needsBag: false }],
])('at %s, after a bag in %s', (time, lastActiveWeek, streak) => {
  expect(streakAt(Date.parse(time), { currentStreakWeeks: 3, lastActiveWeek })).toEqual(streak);
});
