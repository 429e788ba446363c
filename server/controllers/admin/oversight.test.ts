import { calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';

import { insertRows } from '../../models/batches';
import { minuteMs } from '../../rules/time';
import { addReward } from '../../testing/offers';
import { signInOperator } from '../../testing/staff';
import { TestCity } from '../../testing/testCity';

async function start() {
  const city = await TestCity.start({ RATE_LIMIT_FACTOR: '10' });
  return { city, operator: await signInOperator(city), owner: await city.owner('Kovač home'), bin: await city.bin() };
}

test("the dashboard counts by the city's weeks, and names the bins to visit", async () => {
  const { city, operator, owner, bin } = await start();
  const [full] = [await city.bin(), await city.bin(), await city.owner()];
  city.setTime('2027-01-10T22:59:59.999Z');
  await owner.dispose(bin, 'glass');
  city.setTime('2027-01-10T23:00:00Z');
  await owner.dispose(bin, 'metal');
  await bin.call(calls.reportHeartbeat, { body: { binId: bin.id, status: 'online' } });
  city.now += 30 * minuteMs;
  await full.call(calls.reportHeartbeat, { body: { binId: full.id, status: 'full' } });

  const dashboard = await operator.call(adminCalls.readDashboard);
  const none = { plastic: 0, paper: 0, glass: 0, metal: 0 };
  expect(dashboard.weeks.slice(9)).toEqual([
    { week: '2026-W53', firstDay: '2026-12-28', ...none },
    { week: '2027-W01', firstDay: '2027-01-04', ...none, glass: 1 },
    { week: '2027-W02', firstDay: '2027-01-11', ...none, metal: 1 },
  ]);
  expect(dashboard).toMatchObject({ households: { all: 2, active: 1 }, binsInService: 3, flags: [] });
  expect(dashboard.binsInTrouble).toMatchObject([
    { id: bin.id, isSilent: true },
    { id: full.id, status: 'full', isSilent: false },
  ]);
});

test('the scan log answers by bin, result and the digits that a caller reads out', async () => {
  const { city, operator, owner, bin } = await start();
  const glassBin = await city.bin(['glass']);
  const [{ token }, unscanned] = [await owner.issue(), await owner.issue()];
  for (const scan of [() => glassBin.check(token), () => bin.check(token), () => bin.confirm('hello')]) {
    city.now += 1;
    await scan();
  }
  const search = (body) =>
    operator.call(adminCalls.searchScans, { body: { binId: null, result: null, digits: null, ...body } });
  const results = async (body) => (await search(body)).items.map(({ result }) => result);

  expect(await results({})).toEqual(['unknown_token', 'ok', 'category_mismatch']);
  expect(await results({ binId: bin.id })).toEqual(['unknown_token', 'ok']);
  expect(await results({ result: 'category_mismatch' })).toEqual(['category_mismatch']);
  expect(await results({ digits: `${token.slice(0, 4)} ${token.slice(4, 12)}` })).toEqual(['ok', 'category_mismatch']);
  expect(JSON.stringify(await search({ digits: token }))).not.toContain(token);
  expect(await search({ digits: unscanned.token })).toMatchObject({ items: [], codes: [{ status: 'active' }] });
  expect(await search({ digits: '0'.repeat(32) })).toEqual({ items: [], codes: [], nextCursor: null });

  for (let count = 0; count < 50; count += 1) await bin.check(token);
  const { items, nextCursor } = await search({});
  expect([items.length, (await search({ cursor: nextCursor })).items.length]).toEqual([50, 3]);
});

test('exports hold no personal data, no voucher code and no formula', async () => {
  const { city, operator, owner, bin } = await start();
  const body = { name: '=1+1', address: '', lat: 44.98, lon: 16.71, categories: ['plastic'] };
  await operator.call(adminCalls.changeBin, { params: bin, body });
  city.setTime('2027-01-06T23:00:00Z');
  await owner.dispose(bin);
  await owner.call(calls.redeemReward, { params: { id: await addReward(city, { title: '@Čaj;"=1+1', cost: 10 }) } });
  const rows = async (call, query = {}) => (await operator.attempt(call, { query })).body.trim().split('\n').slice(1);

  expect(await rows(adminCalls.exportDisposals)).toEqual(["2027-01-06T23:00:00.000Z,2027-W01,b1,'=1+1,plastic,,10,0"]);
  expect(await rows(adminCalls.exportVouchers)).toEqual([
    `2027-01-06T23:00:00.000Z,Test bakery,"'@Čaj;'""=1+1",10,issued,2027-02-05T23:00:00.000Z,`,
  ]);
  expect(await rows(adminCalls.exportDisposals, { to: '2027-01-06' })).toEqual([]);
  expect(await rows(adminCalls.exportDisposals, { from: '2027-01-07', to: '2027-01-07' })).toHaveLength(1);
});

test('a long export gives each row once, though all have the same time', async () => {
  const { city, operator, owner, bin } = await start();
  await owner.dispose(bin);
  await owner.call(calls.redeemReward, { params: { id: await addReward(city, { cost: 10 }) } });
  await city.context.database.write(async (tx) => {
    const voucher = await tx.selectFrom('vouchers').selectAll().executeTakeFirstOrThrow();
    for (let batch = 0; batch < 82; batch += 1) {
      const ids = Array.from({ length: 250 }, (_, index) => `v${batch * 250 + index}`);
      await insertRows(
        tx,
        'vouchers',
        ids.map((id) => ({ ...voucher, id, code: id, title: id })),
      );
    }
  });
  const titles = parse((await operator.attempt(adminCalls.exportVouchers)).body, { columns: true }).map(
    (row) => row.title,
  );
  expect([titles.length, new Set(titles).size]).toEqual([20_501, 20_501]);
});
