import { type BinStatus, calls } from '@recycling/contract';
import { expect, test } from 'vitest';

import { minuteMs } from '../rules/time';
import { runCommand } from '../testing/commandLine';
import { StandInBin } from '../testing/people';
import { TestCity } from '../testing/testCity';

async function twoBins() {
  const city = await TestCity.start();
  const [user, bin, neverHeard] = [await city.signIn(), await city.bin(), await city.bin(['paper', 'plastic'])];
  const beat = (status: BinStatus) => bin.call(calls.reportHeartbeat, { body: { binId: bin.id, status } });
  const statuses = async () => (await user.call(calls.listBins)).items.map(({ status }) => status);
  return { city, user, bin, neverHeard, beat, statuses };
}

test('a bin is listed without its key', async () => {
  const { user } = await twoBins();
  expect((await user.attempt(calls.listBins)).body.items[1]).toEqual({
    id: 'b2',
    name: 'Bin 2',
    address: 'Kozarska 2',
    lat: 44.98,
    lon: 16.71,
    categories: ['plastic', 'paper'],
    status: 'online',
    updatedAt: '1970-01-01T00:00:00.000Z',
  });
});

test('30 silent minutes after a heartbeat make a bin offline, and a scan is a sign of life', async () => {
  const { city, bin, neverHeard, beat, statuses } = await twoBins();
  await neverHeard.check('1');
  await beat('full');
  city.now += 30 * minuteMs - 1;
  expect(await statuses()).toEqual(['full', 'online']);
  city.now += 1;
  expect(await statuses()).toEqual(['offline', 'online']);
  await bin.check('1');
  expect(await statuses()).toEqual(['full', 'online']);
  await beat('online');
  expect(await statuses()).toEqual(['online', 'online']);
});

test('the list is a 304 until what it shows changes', async () => {
  const { city, user, beat } = await twoBins();
  let etag = '';
  const ask = async () => {
    const { status, headers } = await user.withHeaders({ 'If-None-Match': etag }).attempt(calls.listBins);
    etag = headers.get('ETag') ?? '';
    return status;
  };
  expect([await ask(), await ask()]).toEqual([200, 304]);
  await beat('online');
  expect(await ask()).toBe(304);
  await beat('full');
  expect([await ask(), await ask()]).toEqual([200, 304]);
  city.now += 30 * minuteMs;
  expect([await ask(), await ask()]).toEqual([200, 304]);
  await beat('full');
  expect(await ask()).toBe(200);
});

test('"bins key" prints a key alone, which the running server takes at once in place of the old', async () => {
  const { city, bin } = await twoBins();
  const { stdout, code } = await runCommand(['bins', 'key', bin.id], city.grounds.env);
  expect([code, stdout]).toEqual([0, expect.stringMatching(/^\S+\n$/)]);
  const renewed = new StandInBin(() => city.url, stdout.trim(), bin.id);
  expect([(await renewed.check('1')).status, (await bin.check('1')).status]).toEqual([404, 401]);

  expect(await runCommand(['bins', 'key', 'b9'], city.grounds.env)).toEqual({
    code: 1,
    stdout: '',
    stderr: 'No bin in service has the id "b9".\n',
  });
});
