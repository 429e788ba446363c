import { calls } from '@recycling/contract';
import { adminCalls, listCrewTasks } from '@recycling/contract/admin';
import { describe, expect, test } from 'vitest';

import { dayMs, hourMs, minuteMs } from '../rules/time';
import { StandInBin } from '../testing/people';
import { signInOperator } from '../testing/staff';
import { TestCity } from '../testing/testCity';

async function start() {
  const city = await TestCity.start();
  const [operator, ana, bin] = [await signInOperator(city), await city.owner(), await city.bin()];
  const readBin = () => operator.call(adminCalls.readBin, { params: bin });
  return {
    city,
    operator,
    ana,
    bin,
    readBin,
    tasks: async () => listCrewTasks(await readBin()),
    beat: (more = {}) => bin.call(calls.reportHeartbeat, { body: { binId: bin.id, status: 'online', ...more } }),
    listVersion: async () => (await ana.fetch(calls.listBins.path, { method: 'HEAD' })).headers.get('ETag'),
  };
}

describe('a heartbeat', () => {
  test.each([
    [undefined, 30],
    [60, 30],
    [3600, 75],
    [86_400, 24 * 60 + 15],
    [86_401, 30],
    ['soon', 30],
  ])('with nextInSeconds %s keeps the bin online for %i minutes', async (nextInSeconds, minutes) => {
    const { city, ana, beat, tasks, listVersion } = await start();
    await beat({ nextInSeconds: 7200 });
    await beat({ nextInSeconds });
    const version = await listVersion();

    city.now += minutes * minuteMs - 1;
    expect([await tasks(), await listVersion()]).toEqual([[], version]);
    city.now += 1;
    expect(await tasks()).toEqual(['silent']);
    expect(await listVersion()).not.toBe(version);
    expect((await ana.call(calls.listBins)).items[0].status).toBe('offline');
  });

  test('tells staff of the battery, the firmware and a fault, and leaves the map alone', async () => {
    const { beat, readBin, tasks, listVersion } = await start();
    const version = await listVersion();
    const health = { batteryPercent: 19.5, firmware: '1.4.2', fault: 'Flap jammed' };
    await beat(health);
    expect(await readBin()).toMatchObject({ ...health, status: 'online' });
    expect([await tasks(), await listVersion()]).toEqual([['fault', 'battery'], version]);

    await beat();
    expect(await readBin()).toMatchObject({ ...health, fault: null });
    await beat({ batteryPercent: 20 });
    expect(await tasks()).toEqual([]);
  });

  test.each([
    { batteryPercent: 255, firmware: 'x'.repeat(41), fault: 'x'.repeat(101) },
    { batteryPercent: '80', firmware: 14, fault: 'a\u0000b' },
    { batteryPercent: -1, firmware: '', fault: { code: 7 } },
  ])('is kept without the values that make no sense: %j', async (nonsense) => {
    const { beat, readBin } = await start();
    await beat({ batteryPercent: 50, firmware: '1.0' });
    await beat({ ...nonsense, status: 'full' });
    expect(await readBin()).toMatchObject({ status: 'full', batteryPercent: 50, firmware: '1.0', fault: null });
  });
});

describe('"This bin didn\'t work"', () => {
  test('counts each household once, until a later bag or test, and changes neither map nor points', async () => {
    const { city, operator, ana, bin, readBin, tasks, listVersion } = await start();
    const report = (resident) => resident.call(calls.reportBinProblem, { params: bin });
    const [earlier, version] = [await ana.issue(), await listVersion()];
    city.now += hourMs;
    for (const resident of [ana, ana, await city.memberWith(ana), await city.owner()]) await report(resident);
    expect([await tasks(), await listVersion(), (await ana.household()).points]).toEqual([['reported'], version, 0]);
    expect((await operator.call(adminCalls.readDashboard)).binsInTrouble).toMatchObject([{ problemReports: 2 }]);

    await bin.confirm(earlier.token, { secondsAgo: 600 });
    await ana.dispose(await city.bin());
    expect((await readBin()).problemReports).toBe(2);
    await ana.dispose(bin);
    expect((await readBin()).problemReports).toBe(0);

    await report(ana);
    await bin.confirm((await operator.call(adminCalls.makeServiceCodes)).tokens.glass);
    expect(await tasks()).toEqual([]);
  });

  test('is cleared by the next bag even if a wrong clock dated it far ahead', async () => {
    const { city, ana, bin, tasks } = await start();
    city.now += 5 * dayMs;
    await ana.call(calls.reportBinProblem, { params: bin });
    city.now -= 5 * dayMs;
    await ana.dispose(bin);
    expect(await tasks()).toEqual([]);
  });

  test('takes 10 bins a day, however often each is repeated, and only bins in service', async () => {
    const { city, operator, ana, bin } = await start();
    const report = async (params) => (await ana.attempt(calls.reportBinProblem, { params })).status;
    const retired = await city.bin();
    await operator.call(adminCalls.retireBin, { params: retired, body: { retired: true } });
    expect([await report(retired), await report({ id: 'none' })]).toEqual([404, 404]);
    for (let count = 1; count < 10; count++)
      expect([await report(bin), await report(await city.bin())]).toEqual([204, 204]);

    const eleventh = await city.bin();
    expect([await report(eleventh), await report(eleventh), await report(bin)]).toEqual([429, 429, 204]);
    city.now += dayMs;
    expect(await report(eleventh)).toBe(204);
  });
});

test("an old key is the crew's task until the new one is used, and a flag after that", async () => {
  const { city, operator, bin, readBin, tasks } = await start();
  const flags = async () => (await operator.call(adminCalls.readDashboard)).flags;
  const { key } = await operator.call(adminCalls.makeBinKey, { params: bin });
  const renewed = new StandInBin(() => city.url, key, bin.id);
  await bin.check('hello');
  await expect.poll(tasks).toEqual(['keyRefused']);
  await renewed.check('hello');
  await expect.poll(tasks).toEqual([]);
  expect(await flags()).toEqual([]);

  expect((await bin.check('hello')).status).toBe(401);

  await expect.poll(flags).toMatchObject([{ kind: 'replaced_key', bin: { id: bin.id } }]);
  expect((await readBin()).keyRefusedAt).toBeNull();
  await renewed.check('hello');
  expect(await flags()).toHaveLength(1);
});
