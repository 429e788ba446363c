import { categories, categoryNamedBy } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import { expect, test } from 'vitest';

import { dayMs, hourMs, isoTime } from '../rules/time';
import { signInOperator } from '../testing/staff';
import { TestCity } from '../testing/testCity';

async function start() {
  const city = await TestCity.start();
  const operator = await signInOperator(city);
  const bin = await city.bin(['glass', 'paper']);
  const readBin = () => operator.call(adminCalls.readBin, { params: bin });
  return { city, operator, bin, readBin, ...(await operator.call(adminCalls.makeServiceCodes)) };
}

test("every bin judges a service code like a resident's, any number of times", async () => {
  const { city, bin, tokens } = await start();
  expect(categories.map((category) => categoryNamedBy(tokens[category]))).toEqual(categories);
  for (const each of [bin, bin, await city.bin()]) {
    expect((await each.check(tokens.glass)).body).toEqual({ result: 'ok', category: 'glass' });
    expect((await each.confirm(tokens.glass, { scanId: 'one' })).body).toEqual({ result: 'ok' });
  }
  expect((await bin.check(tokens.metal)).body).toEqual({ result: 'category_mismatch', category: 'metal' });
  expect((await bin.confirm(tokens.glass, { category: 'paper' })).body.result).toBe('category_mismatch');
});

test('only a confirmation marks the bin as tested, and a test is in no figure', async () => {
  const { city, operator, bin, tokens, readBin } = await start();
  const figures = async () => [
    (await readBin()).days,
    await operator.call(adminCalls.readReport, { query: {} }),
    await operator.call(adminCalls.readDashboard),
  ];
  const before = await figures();
  await bin.check(tokens.glass);
  await bin.confirm(tokens.metal);
  expect((await readBin()).testedAt).toBeNull();

  await bin.confirm(tokens.glass, { weightGrams: 900 });

  expect((await readBin()).testedAt).toBe(isoTime(city.now));
  expect(await figures()).toEqual(before);
});

test('a set ends after 30 days or with the next, but a test from before that may be reported late', async () => {
  const { city, operator, bin, tokens } = await start();
  city.now += hourMs;
  const next = await operator.call(adminCalls.makeServiceCodes);
  expect(next.expiresAt).toBe(isoTime(city.now + 30 * dayMs));
  expect((await bin.check(tokens.glass)).body.result).toBe('expired');
  expect((await bin.confirm(tokens.glass)).body.result).toBe('expired');
  expect((await bin.confirm(tokens.glass, { secondsAgo: 600 })).body.result).toBe('ok');

  city.now += 30 * dayMs - 1;
  expect((await bin.check(next.tokens.glass)).body.result).toBe('ok');
  city.now += 1;
  expect((await bin.check(next.tokens.glass)).body.result).toBe('expired');
});
