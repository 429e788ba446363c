import { calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import { expect, test } from 'vitest';

import { brokenInvariants, weighedBag } from '../../testing/corrections';
import { everyRow } from '../../testing/everyRow';
import { addReward } from '../../testing/offers';
import { signInOperator } from '../../testing/staff';
import { TestCity } from '../../testing/testCity';
import { alignBagTotals } from '../bagTotals';

const january = { from: '2027-01-01', to: '2027-01-31' };
const february = { from: '2027-02-01', to: '2027-02-28' };

/** Two households' bags and vouchers, on both sides of the city's midnight before 1 February. */
async function start() {
  const city = await TestCity.start();
  city.setTime('2027-01-31T22:59:59.999Z');
  const [operator, ana, boris] = [await signInOperator(city), await city.owner(), await city.owner()];
  const [first, second] = [await city.bin(), await city.bin()];
  const params = { id: await addReward(city, { cost: 10 }) };
  await weighedBag(ana, first, 1000, 'glass');
  await weighedBag(boris, second, 500, 'glass');
  await boris.dispose(second, 'paper');
  const wrong = await weighedBag(boris, first, 9000, 'metal');
  await ana.call(calls.redeemReward, { params });
  const { code } = await boris.call(calls.redeemReward, { params });
  city.now += 1;
  await weighedBag(boris, first, 300);
  await operator.call(adminCalls.markVoucherUsed, { body: { code } });
  await operator.call(adminCalls.takeBack, { body: { codeId: wrong.id, note: 'Rubble' } });

  const report = (query) => operator.call(adminCalls.readReport, { query });
  const exported = async (query) => {
    const files = [adminCalls.exportDisposals, adminCalls.exportVouchers].map((call) =>
      operator.attempt(call, { query }),
    );
    return (await Promise.all(files)).map(({ body }) => body.trim().split('\n').length - 1);
  };
  return { city, operator, boris, report, exported };
}

test("the report goes by the city's days, leaves out take-backs, and agrees with the exports", async () => {
  const { operator, report, exported } = await start();

  expect(await report(january)).toEqual({
    ...{ bags: 3, weightGrams: 1500, vouchersIssued: 2, vouchersUsed: 0 },
    byCategory: [
      { category: 'plastic', bags: 0, weightGrams: 0 },
      { category: 'paper', bags: 1, weightGrams: 0 },
      { category: 'glass', bags: 2, weightGrams: 1500 },
      { category: 'metal', bags: 0, weightGrams: 0 },
    ],
    byBin: [
      { binId: 'b2', name: 'Bin 2', bags: 2, weightGrams: 500 },
      { binId: 'b1', name: 'Bin 1', bags: 1, weightGrams: 1000 },
    ],
    byPartner: [{ partnerId: expect.any(String), name: 'Test bakery', vouchersIssued: 2, vouchersUsed: 0 }],
    deleted: { bags: 0, weightGrams: 0, vouchersIssued: 0, vouchersUsed: 0 },
  });
  expect(await report(february)).toMatchObject({ bags: 1, weightGrams: 300, vouchersIssued: 0, vouchersUsed: 1 });
  expect([await exported(january), await exported(february)]).toEqual([
    [3, 2],
    [1, 0],
  ]);
  expect(await report({ from: '0001-01-01', to: '9999-12-31' })).toEqual(await report({}));
  expect(await report({ to: '2026-12-31' })).toMatchObject({ bags: 0, byBin: [], byPartner: [] });
  for (const query of ['from=2027-02-02&to=2027-02-01', 'to=2027-02-30']) {
    expect((await operator.fetch(`/admin/api/report?${query}`)).status).toBe(400);
  }
});

test("a deleted household's figures stay, as totals that do not name it", async () => {
  const { city, operator, boris, report, exported } = await start();
  const figures = async () => [
    await report(january),
    await report(february),
    (await operator.call(adminCalls.readDashboard)).weeks,
  ];
  const [inJanuary, inFebruary, weeks] = await figures();
  const { id } = await boris.household();

  await boris.call(calls.deleteAccount);

  expect(await figures()).toEqual([
    { ...inJanuary, deleted: { bags: 2, weightGrams: 500, vouchersIssued: 1, vouchersUsed: 0 } },
    { ...inFebruary, deleted: { bags: 1, weightGrams: 300, vouchersIssued: 0, vouchersUsed: 1 } },
    weeks,
  ]);
  expect(await exported(january)).toEqual([1, 1]);
  expect(await everyRow(city.context.database)).not.toContain(id);
  expect(await brokenInvariants(city.context.database)).toEqual([]);
});

test('a start in another time zone counts the days anew, and keeps the deleted bags', async () => {
  const { city, boris, report } = await start();
  const ana = await city.owner();
  await weighedBag(ana, await city.bin(), 70);
  await boris.call(calls.deleteAccount);

  await alignBagTotals({ ...city.context, settings: { ...city.context.settings, cityTimeZone: 'UTC' } });

  expect([await report(january), await report(february)]).toMatchObject([
    { bags: 4, weightGrams: 1570 },
    { bags: 1, weightGrams: 300 },
  ]);
  expect(await brokenInvariants(city.context.database)).toEqual([]);
});
