import { calls, categories } from '@recycling/contract';
import { expect, test } from 'vitest';

import { dayMs } from '../rules/time';
import type { Resident } from '../testing/people';
import { TestCity } from '../testing/testCity';
import { auditLedger } from './audit';
import { refreshCityStats } from './maintenance';

async function disposingAt(...times: string[]) {
  const city = await TestCity.start();
  city.setTime(times[0]);
  const [owner, bin] = [await city.owner(), await city.bin()];
  const bonuses = [];
  for (const time of times) {
    city.setTime(time);
    bonuses.push((await owner.dispose(bin)).receipt?.streakBonus);
  }
  return { city, owner, bin, bonuses, household: await owner.household() };
}

const noonOn = (...days: string[]) => days.map((day) => `${day}T12:00:00Z`);

test('2026 has a week 53', async () => {
  const { owner, household } = await disposingAt(...noonOn('2026-12-27', '2026-12-31', '2027-01-03', '2027-01-04'));
  expect(household).toMatchObject({ currentStreakWeeks: 3, lastActiveWeek: '2027-W01', points: 40 + 10 + 15 });
  const { weeks } = await owner.call(calls.readAchievements);
  expect(weeks).toHaveLength(12);
  expect(weeks.slice(0, 4)).toEqual([
    { week: '2027-W01', disposals: 1 },
    { week: '2026-W53', disposals: 2 },
    { week: '2026-W52', disposals: 1 },
    { week: '2026-W51', disposals: 0 },
  ]);
});

test.each([
  ["the city's midnight", '2027-01-10T22:59:00Z', '2027-01-10T23:00:00Z'],
  ['a week of 167 hours', '2027-03-22T00:30:00+01:00', '2027-03-29T00:30:00+02:00'],
])('%s divides two weeks', async (_name, first, second) => {
  expect((await disposingAt(first, second)).household.currentStreakWeeks).toBe(2);
});

test('weeks 1 to 5 pay 0, 10, 15, 20 and 20, once each and as entries of their own', async () => {
  const days = noonOn('2027-01-04', '2027-01-11', '2027-01-12', '2027-01-18', '2027-01-25', '2027-02-01');
  const { owner, bonuses } = await disposingAt(...days);
  expect(bonuses).toEqual([0, 10, 0, 15, 20, 20]);
  const { items } = await owner.call(calls.listPoints, { query: { limit: 2 } });
  expect(items).toMatchObject([
    { reason: 'streak', delta: 20, refId: '2027-W05' },
    { reason: 'disposal', delta: 10 },
  ]);
  const { badges } = await owner.call(calls.readAchievements);
  expect(badges.find(({ rule }) => rule === 'streak>=4')?.earnedAt).toBe('2027-01-25T12:00:00.000Z');
});

test('a streak shows as 0 once a whole week is missed, then counts from 1', async () => {
  const { city, owner, bin } = await disposingAt(...noonOn('2027-01-04', '2027-01-11'));
  city.setTime('2027-01-24T22:59:59Z');
  expect((await owner.household()).currentStreakWeeks).toBe(2);
  city.now += 1000;
  expect((await owner.household()).currentStreakWeeks).toBe(0);
  expect((await owner.dispose(bin)).receipt?.streakBonus).toBe(0);
  expect(await owner.household()).toMatchObject({ currentStreakWeeks: 1, bestStreakWeeks: 2 });
});

test('a clock set back across a Monday pays no week twice', async () => {
  const { city, bonuses, household } = await disposingAt(
    ...noonOn('2027-01-10', '2027-01-11', '2027-01-10', '2027-01-11'),
  );
  expect([bonuses, household.currentStreakWeeks]).toEqual([[0, 10, 0, 0], 2]);
  expect((await auditLedger(city.context.database)).flatMap(({ offenders }) => offenders)).toEqual([]);
});

test('each badge comes with the disposal that earns it', async () => {
  const city = await TestCity.start();
  const [owner, bin] = [await city.owner(), await city.bin()];
  const earned = [];
  for (let count = 0; count < 11; count += 1) {
    earned.push((await owner.dispose(bin, categories[count % 4])).receipt?.badges.map(({ id }) => id).join());
  }
  expect(earned).toEqual(['first-disposal', '', '', 'all-categories', '', '', '', '', '', 'ten-disposals', '']);
});

test('the band uses fixed thresholds below 10 active households, and percentiles from there', async () => {
  const city = await TestCity.start();
  const bin = await city.bin();
  const withDisposals = async (count: number) => {
    const owner = await city.owner();
    for (let done = 0; done < count; done += 1) await owner.dispose(bin);
    return owner;
  };
  const bandsOf = async (owners: Resident[]) => {
    await refreshCityStats(city.context);
    return Promise.all(owners.map(async (owner) => (await owner.attempt(calls.readBand)).body));
  };
  const bands = (...counts: number[]) =>
    ['getting_started', 'on_par', 'leading'].flatMap((band, index) => Array(counts[index]).fill({ band }));

  const owners = await Promise.all([0, 1, 2, 3, 4, 4, 5, 6, 6, 7].map(withDisposals));
  expect(await bandsOf(owners)).toEqual(bands(2, 5, 3));

  owners.push(await withDisposals(8));
  expect(await bandsOf(owners)).toEqual(bands(4, 3, 4));
  const [stats] = await city.context.database.read.selectFrom('city_stats').selectAll().execute();
  expect(stats).toMatchObject({
    households: 10,
    avgDisposals: 4.6,
    p33: expect.closeTo(3.97),
    p66: expect.closeTo(5.94),
  });

  city.now += 28 * dayMs;
  expect(await bandsOf(owners)).toEqual(bands(11, 0, 0));
});
