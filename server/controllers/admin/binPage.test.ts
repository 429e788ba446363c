import { calls } from '@recycling/contract';
import { adminCalls, listCrewTasks } from '@recycling/contract/admin';
import { expect, test } from 'vitest';

import { minuteMs } from '../../rules/time';
import { signInOperator } from '../../testing/staff';
import { TestCity } from '../../testing/testCity';

test("a bin's scans and counts go by the city's days, also when its clocks change", async () => {
  const city = await TestCity.start();
  city.setTime('2027-03-27T22:59:59.999Z');
  const [operator, owner, bin, other] = [
    await signInOperator(city),
    await city.owner(),
    await city.bin(),
    await city.bin(),
  ];
  await owner.dispose(bin);
  city.setTime('2027-03-27T23:00:00Z');
  const [, wrong] = [await owner.dispose(bin, 'glass'), await owner.dispose(bin), await owner.dispose(other)];
  await operator.call(adminCalls.takeBack, { body: { codeId: wrong.id, note: 'Empty' } });
  await other.check('hello');
  city.setTime('2027-03-28T22:00:00Z');
  await bin.check(wrong.token);
  const resultsOn = async (day: string) => {
    const body = { binId: bin.id, result: null, digits: null, day };
    return (await operator.call(adminCalls.searchScans, { body })).items.map(({ result }) => result);
  };

  const { days } = await operator.call(adminCalls.readBin, { params: bin });

  expect([days[0], ...days.slice(-3)]).toEqual([
    { day: '2027-03-16', bags: 0, refused: 0 },
    { day: '2027-03-27', bags: 1, refused: 0 },
    { day: '2027-03-28', bags: 1, refused: 0 },
    { day: '2027-03-29', bags: 0, refused: 1 },
  ]);
  expect(await Promise.all(days.slice(-3).map(({ day }) => resultsOn(day)))).toEqual([
    ['ok'],
    ['ok', 'ok'],
    ['already_used'],
  ]);
});

test('the bins to visit are those that are full in any part, silent, out of order, keyless or refused', async () => {
  const city = await TestCity.start();
  const operator = await signInOperator(city);
  async function reporting(state: object) {
    const bin = await city.bin();
    await bin.call(calls.reportHeartbeat, { body: { binId: bin.id, status: 'online', ...state } });
    return bin;
  }
  await reporting({});
  city.now += 30 * minuteMs;
  for (const state of [{ fill: { glass: 89 } }, { fill: { glass: 90 } }, { status: 'full' }, { status: 'offline' }]) {
    await reporting(state);
  }
  const [rekeyed, retired, returned] = [await reporting({}), await reporting({ status: 'full' }), await reporting({})];
  await operator.call(adminCalls.makeBinKey, { params: rekeyed });
  await rekeyed.check('hello');
  for (const params of [retired, returned])
    await operator.call(adminCalls.retireBin, { params, body: { retired: true } });
  await operator.call(adminCalls.retireBin, { params: returned, body: { retired: false } });

  const jobs = async () =>
    (await operator.call(adminCalls.readDashboard)).binsInTrouble.map((bin) => `${bin.id} ${listCrewTasks(bin)}`);

  await expect
    .poll(jobs, { timeout: 20_000 })
    .toEqual(['b1 silent', 'b3 emptySome', 'b4 empty', 'b5 offline', 'b6 keyRefused', 'b8 keyless']);
});
