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
  return { city, operator, ana, boris, first, report, exported };
}

test("the report goes by the city's days, leaves out take-backs, and agrees with the exports", async () => {
  const { operator, report, exported } = await start();

  expect(await report(january)).toEqual({
    ...{ bags: 3, weightGrams: 1500, vouchersIssued: 2, vouchersUsed: 0 },
    months: [{ month: '2027-01', bags: 3, weightGrams: 1500, activeHouseholds: 2, newHouseholds: 2 }],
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
    {
      ...inJanuary,
      months: [{ ...inJanuary.months[0], activeHouseholds: 1, newHouseholds: 1 }],
      deleted: { bags: 2, weightGrams: 500, vouchersIssued: 1, vouchersUsed: 0 },
    },
    {
      ...inFebruary,
      months: [{ ...inFebruary.months[0], activeHouseholds: 0 }],
      deleted: { bags: 1, weightGrams: 300, vouchersIssued: 0, vouchersUsed: 1 },
    },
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
    { bags: 4, weightGrams: 1570, months: [{ activeHouseholds: 2, newHouseholds: 2 }] },
    { bags: 1, weightGrams: 300, months: [{ activeHouseholds: 0, newHouseholds: 0 }] },
  ]);
  expect(await brokenInvariants(city.context.database)).toEqual([]);
});

test('a household is active in each month with a counted bag, and new in the first, whatever the order', async () => {
  const { city, first, report } = await start();
  const households = async () =>
    (await report({ from: '2026-12-01', to: '2027-03-31' })).months.map(
      ({ month, bags, activeHouseholds, newHouseholds }) => `${month} ${bags} ${activeHouseholds} ${newHouseholds}`,
    );
  const operator = await signInOperator(city);
  const takeBack = ({ id }) => operator.call(adminCalls.takeBack, { body: { codeId: id, note: 'Rubble' } });
  city.now -= 60_000;
  const cvijeta = await city.owner();
  const late = await cvijeta.issue();
  city.now += 120_000;
  const inFebruary = [await cvijeta.dispose(first), await cvijeta.dispose(first)];
  expect(await households()).toEqual(['2026-12 0 0 0', '2027-01 3 2 2', '2027-02 3 2 1', '2027-03 0 0 0']);

  await first.confirm(late.token, { secondsAgo: 100 });
  await takeBack(inFebruary[0]);
  expect((await households()).slice(1, 3)).toEqual(['2027-01 4 3 3', '2027-02 2 2 0']);

  await takeBack(late);
  expect((await households()).slice(1, 3)).toEqual(['2027-01 3 2 2', '2027-02 2 2 1']);

  await takeBack(inFebruary[1]);
  expect((await households()).slice(1, 3)).toEqual(['2027-01 3 2 2', '2027-02 1 1 0']);
});

test("the export of used vouchers agrees with the report, under the partner's new name and in the reader's script", async () => {
  const { city, operator, ana, first, report } = await start();
  const titles = JSON.stringify({ en: 'A coffee', sr: 'Kafa' });
  await ana.dispose(first);
  const { code } = await ana.call(calls.redeemReward, { params: { id: await addReward(city, { cost: 10, titles }) } });
  await operator.call(adminCalls.markVoucherUsed, { body: { code } });
  for (const [index, partner] of (await operator.call(adminCalls.listPartners)).items.entries()) {
    await operator.call(adminCalls.changePartner, { params: partner, body: { ...partner, name: `Renamed ${index}` } });
  }
  const used = async (days) => {
    const inCyrillic = operator.withHeaders({ 'Accept-Language': 'sr-Cyrl' });
    const { body } = await inCyrillic.attempt(adminCalls.exportVouchers, { query: { ...days, by: 'used' } });
    return body
      .trim()
      .split('\n')
      .slice(1)
      .map((line) => line.split(',').slice(1, 3));
  };

  const { byPartner, vouchersUsed } = await report(february);

  expect([await used(january), vouchersUsed]).toEqual([[], 2]);
  expect((await used(february)).map(([partner]) => partner).sort()).toEqual(byPartner.map(({ name }) => name).sort());
  expect((await used(february)).map(([, title]) => title).sort()).toEqual(['A loaf', 'Кафа']);
});

test('the dashboard sets unspent points against the stock that is on offer', async () => {
  const { city, operator, ana, boris } = await start();
  await addReward(city, { cost: 1_000_000, stock: 1_000_000 });
  await addReward(city, { retiredAt: 1 });

  expect((await operator.call(adminCalls.readDashboard)).points).toEqual({
    unspent: (await ana.household()).points + (await boris.household()).points,
    stockCost: 98 * 10 + 1e12,
  });
});
