import { type BinStatus, calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';

import { minuteMs } from '../rules/time';
import { runCommand } from '../testing/commandLine';
import { StandInBin } from '../testing/people';
import { signInOperator } from '../testing/staff';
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
    fullCategories: [],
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
  const { stdout, code } = await runCommand(['bins', 'key', bin.id], city.environment.env);
  expect([code, stdout]).toEqual([0, expect.stringMatching(/^\S+\n$/)]);
  const renewed = new StandInBin(() => city.url, stdout.trim(), bin.id);
  expect([(await renewed.check('1')).status, (await bin.check('1')).status]).toEqual([404, 401]);

  expect(await runCommand(['bins', 'key', 'b9'], city.environment.env)).toEqual({
    code: 1,
    stdout: '',
    stderr: 'No bin in service has the id "b9".\n',
  });
});

test('a category is full from 90 per cent, and the bin only when all of them are', async () => {
  const { city, user, neverHeard: bin } = await twoBins();
  let etag = '';
  const after = async (fill: unknown) => {
    await bin.call(calls.reportHeartbeat, { body: { binId: bin.id, status: 'online', fill } });
    const { status, headers, body } = await user.withHeaders({ 'If-None-Match': etag }).attempt(calls.listBins);
    etag = headers.get('ETag') ?? '';
    return status === 304 ? 'unchanged' : [body.items[1].status, body.items[1].fullCategories];
  };

  expect(await after({ plastic: 90, paper: 89.9, glass: 100 })).toEqual(['online', ['plastic']]);
  expect(await after({ plastic: 95, paper: 40 })).toBe('unchanged');
  for (const faulty of [undefined, null, 'full', [95], { plastic: 'x' }, { plastic: -1, wood: 5 }]) {
    expect(await after(faulty)).toBe('unchanged');
  }
  expect(await after({ plastic: 100, paper: 91, metal: 255 })).toEqual(['full', ['plastic', 'paper']]);
  expect((await (await city.owner()).dispose(bin)).status).toBe('used');
  expect(await after({ plastic: 0, paper: 0 })).toEqual(['online', []]);
});

test('a bin reads its own categories', async () => {
  const { neverHeard } = await twoBins();
  expect(await neverHeard.call(calls.readBinSettings)).toEqual({ categories: ['plastic', 'paper'] });
});

test('bins with no key are offline until "bins keys" gives each its own, and leaves the others alone', async () => {
  const { city, bin, statuses } = await twoBins();
  const operator = await signInOperator(city);
  for (const id of ['n1', 'n2']) {
    const body = { id, name: '=Pijaca', address: '', lat: 44.98, lon: 16.71, categories: ['glass'], status: 'online' };
    await operator.call(adminCalls.addBin, { body });
  }
  expect(await statuses()).toEqual(['online', 'online', 'offline', 'offline']);

  const rows = parse((await runCommand(['bins', 'keys'], city.environment.env)).stdout, { columns: true });

  expect(rows).toMatchObject([{ id: 'n1', name: "'=Pijaca" }, { id: 'n2' }]);
  const bins = [bin, ...rows.map(({ id, key }) => new StandInBin(() => city.url, key, id))];
  for (const keyed of bins) expect((await keyed.check('1')).status).toBe(404);
  expect(await statuses()).toEqual(Array(4).fill('online'));
  expect((await runCommand(['bins', 'keys', 'b1', 'b9'], city.environment.env)).code).toBe(1);
  expect((await bin.check('1')).status).toBe(404);
});

test('the operator sees that a replaced key is being tried, until the bin has its new one', async () => {
  const { city, bin } = await twoBins();
  const operator = await signInOperator(city);
  const refusals = async () =>
    (await operator.call(adminCalls.listAllBins)).items.map(({ keyRefusedAt }) => keyRefusedAt);
  await operator.call(adminCalls.makeBinKey, { params: { id: bin.id } });
  const { items } = await operator.call(adminCalls.makeBinKeys, { body: { binIds: [bin.id] } });

  expect((await new StandInBin(() => city.url, 'bin_forged', 'b2').confirm('1')).status).toBe(401);
  expect((await bin.confirm('1')).status).toBe(401);
  await expect.poll(refusals).toEqual(['2027-01-06T10:00:00.000Z', null]);

  await new StandInBin(() => city.url, items[0].key, bin.id).check('1');
  await expect.poll(refusals).toEqual([null, null]);
});

test('the operator also sees a retired bin call, since it may still hold bags', async () => {
  const { city, bin } = await twoBins();
  const operator = await signInOperator(city);
  await operator.call(adminCalls.retireBin, { params: bin, body: { retired: true } });

  expect((await bin.confirm('1')).status).toBe(401);

  const firstBin = async () => (await operator.call(adminCalls.listAllBins)).items[0];
  await expect.poll(firstBin).toMatchObject({ retired: true, keyRefusedAt: '2027-01-06T10:00:00.000Z' });
});
