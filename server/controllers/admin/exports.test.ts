import { read, utils } from '@e965/xlsx';
import { calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import { expect, test } from 'vitest';

import { addReward } from '../../testing/offers';
import { signInOperator } from '../../testing/staff';
import { TestCity } from '../../testing/testCity';

async function start() {
  const city = await TestCity.start();
  const [operator, owner, bin] = [await signInOperator(city), await city.owner(), await city.bin()];
  async function workbook(call, query, language = 'en') {
    const headers = { Authorization: `Bearer ${operator.token}`, 'Accept-Language': language };
    const response = await fetch(`${city.url}${call.path}?format=xlsx&${query}`, { headers });
    const { Sheets, SheetNames } = read(await response.arrayBuffer());
    const sheet = Sheets[SheetNames[0]];
    const rows = utils.sheet_to_json(sheet, { header: 1, raw: false });
    return { name: response.headers.get('Content-Disposition'), sheet, rows };
  }
  return { city, operator, owner, bin, workbook };
}

test("a workbook has real dates on the city's clock, and its period in its name", async () => {
  const { city, owner, bin, workbook } = await start();
  city.setTime('2027-01-06T23:30:00Z');
  await owner.dispose(bin);

  const { name, sheet, rows } = await workbook(adminCalls.exportDisposals, 'from=2027-01-07&to=2027-01-31');
  expect(name).toBe('attachment; filename=disposals-2027-01-07-to-2027-01-31.xlsx');
  expect(rows[1].slice(0, 5)).toEqual(['7.1.2027. 00:30', '2027-W01', 'b1', 'Bin 1', 'plastic']);
  expect([sheet.A2.t, sheet.G2.v]).toEqual(['n', 10]);
  expect((await workbook(adminCalls.exportDisposals, 'to=2027-01-06')).rows).toEqual([rows[0]]);
});

test("a workbook is in the clerk's language, follows summer time, and keeps a formula as text", async () => {
  const { city, owner, bin, workbook } = await start();
  await owner.dispose(bin);
  const id = await addReward(city, { title: '=1+1', cost: 10, validDays: 180 });
  await owner.call(calls.redeemReward, { params: { id } });

  const { sheet, rows } = await workbook(adminCalls.exportVouchers, '', 'sr');
  expect(rows).toEqual([
    ['Izdat', 'Partner', 'Nagrada', 'Bodovi', 'Stanje', 'Ističe', 'Iskorišten'],
    ['6.1.2027. 11:00', 'Test bakery', '=1+1', '10', 'izdat', '5.7.2027. 12:00'],
  ]);
  expect(sheet.C2.f).toBeUndefined();
});

test('an export with no last day is named for today, and 30 February is refused', async () => {
  const { operator } = await start();
  const { headers } = await operator.attempt(adminCalls.exportVouchers);
  expect(headers.get('Content-Disposition')).toContain('=vouchers-to-2027-01-06.csv');
  expect((await operator.attempt(adminCalls.exportVouchers, { query: { to: '2027-02-30' } })).status).toBe(400);
});
