import { calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import { expect, test } from 'vitest';

import { dayMs, hourMs, isoTime, minuteMs } from '../../rules/time';
import { weighedBag } from '../../testing/corrections';
import type { Resident, StandInBin } from '../../testing/people';
import { atOnce } from '../../testing/races';
import { signInOperator } from '../../testing/staff';
import { TestCity } from '../../testing/testCity';

async function start() {
  const city = await TestCity.start();
  const bin = await city.bin();
  const flags = async () => (await (await signInOperator(city)).call(adminCalls.readDashboard)).flags;
  /** Far enough from the last visitor to make no crowd. */
  const bring = async (resident: Resident, weights: number[], to: StandInBin = bin) => {
    city.now += 20 * minuteMs;
    for (const grams of weights) await weighedBag(resident, to, grams);
  };
  return { city, bin, flags, bring };
}

test('a third bag of next to no weight is flagged for 7 days, unless it is taken back', async () => {
  const { city, bin, flags, bring } = await start();
  const [honest, cheat] = [await city.owner('Kovač home'), await city.owner('Kovač home')];
  await bring(honest, [1000, 3000, 50, 50, 50, 10]);
  await bring(cheat, [0, 49]);
  expect(await flags()).toEqual([]);

  await bring(cheat, [5]);
  const household = { id: (await cheat.household()).id, name: 'Kovač home' };
  const at = isoTime(city.now);
  expect(await flags()).toMatchObject([
    { kind: 'light_bags', at, household, bin: { id: bin.id }, bags: 3, heaviestGrams: 49, usualGrams: 830 },
  ]);
  city.now += 8 * dayMs;
  expect(await flags()).toEqual([]);

  city.now -= 8 * dayMs;
  await (
    await signInOperator(city)
  ).call(adminCalls.takeBack, { body: { binId: bin.id, from: at, to: at, note: 'Empty' } });
  expect(await flags()).toEqual([]);
});

test('a scale that reads nothing for everyone, or has broken, accuses nobody', async () => {
  const { city, flags, bring } = await start();
  const [owners, dead] = [await atOnce(3, () => city.owner()), await city.bin()];
  await bring(owners[0], [2000]);
  await bring(owners[0], [0, 0, 0], dead);
  expect(await flags()).toEqual([]);

  city.now += dayMs;
  for (const owner of owners) await bring(owner, [0, 0, 0]);
  expect(await flags()).toEqual([]);
});

test('a household is flagged as it nears the weekly limit', async () => {
  const { city, flags, bring } = await start();
  const owner = await city.owner();
  await bring(owner, Array(20).fill(900));
  expect(await flags()).toEqual([]);
  await bring(owner, [900]);
  expect(await flags()).toMatchObject([{ kind: 'weekly_limit', bags: 21, limit: 25, household: { pausedAt: null } }]);
  city.now += 7 * dayMs;
  expect(await flags()).toEqual([]);
});

test('four first bags at one bin in ten minutes are a crowd, which later ones join', async () => {
  const { city, bin, flags } = await start();
  const [owners, otherBin] = [await atOnce(8, () => city.owner()), await city.bin()];
  const after = async (minutes: number, owner: Resident, at = bin) => {
    city.now += minutes * minuteMs;
    await owner.dispose(at);
  };
  await after(0, owners[0]);
  await after(5, owners[1]);
  const since = isoTime(city.now);
  await after(3, owners[2]);
  await after(0, owners[0]);
  await after(0, owners[7], otherBin);
  await after(3, owners[3]);
  expect(await flags()).toEqual([]);

  await after(4, owners[4]);
  await after(1, owners[5]);
  await after(60, owners[6]);
  const households = await Promise.all(owners.slice(1, 6).map(async (owner) => ({ id: (await owner.household()).id })));
  expect(await flags()).toMatchObject([{ kind: 'new_households', bin: { id: bin.id }, since, count: 5, households }]);
});

test('deleting a household does not hide its bags', async () => {
  const { city, bin, flags, bring } = await start();
  const owner = await city.owner();
  await bring(owner, Array(21).fill(900));
  await owner.call(calls.deleteAccount);
  city.now += hourMs;
  expect(await flags()).toMatchObject([{ kind: 'deleted_households', bin: { id: bin.id }, bags: 21 }]);
});
