import { calls, type CodeStatus } from '@recycling/contract';
import { expect, test } from 'vitest';

import { hourMs } from '../rules/time';
import type { Resident } from '../testing/people';
import { TestCity } from '../testing/testCity';

const cancel = (user: Resident, { id }: { id: string }) => user.attempt(calls.cancelCode, { params: { id } });
const ask = (user: Resident, idempotencyKey?: string) =>
  user.attempt(calls.issueCode, { body: { category: 'glass' }, idempotencyKey });
const idsWith = async (user: Resident, status?: CodeStatus) =>
  (await user.call(calls.listCodes, { query: { status } })).items.map(({ id }) => id);

test('a code has 32 digits and lasts 72 elapsed hours, also across a clock change', async () => {
  const city = await TestCity.start();
  city.setTime('2027-03-27T12:00:00Z');
  const owner = await city.owner();
  const answer = await ask(owner);
  expect(answer.body).toMatchObject({ category: 'glass', status: 'active', expiresAt: '2027-03-30T12:00:00.000Z' });
  expect(answer.body.token).toMatch(/^\d{32}$/);
  expect(answer.headers.get('Date')).toBe('Sat, 27 Mar 2027 12:00:00 GMT');
});

test('a sixth active code is refused, until one is overdue', async () => {
  const city = await TestCity.start();
  const owner = await city.owner();
  const first = await owner.issue();
  city.now += hourMs;
  for (let count = 1; count < 5; count += 1) await owner.issue();

  city.setTime(first.expiresAt);
  expect(await ask(owner)).toMatchObject({ status: 409, body: { error: 'code_limit' } });
  expect(await idsWith(owner, 'active')).toHaveLength(5);
  city.now += 1;
  expect(await idsWith(owner, 'expired')).toEqual([first.id]);
  expect((await ask(owner)).status).toBe(201);
});

test('a repeated Idempotency-Key returns the first code, even at the limit, and belongs to one user', async () => {
  const city = await TestCity.start();
  const owner = await city.owner();
  const member = await city.memberWith(owner);
  const repeats = await Promise.all([1, 2, 3, 4].map(() => ask(owner, 'key')));
  expect(new Set(repeats.map(({ status, body }) => `${status} ${body.id}`)).size).toBe(1);
  expect((await ask(member, 'key')).body.id).not.toBe(repeats[0].body.id);

  for (let count = 2; count < 5; count += 1) await owner.issue();
  expect(await ask(owner, 'key')).toMatchObject({ status: 201, body: repeats[0].body });
  expect((await ask(owner, 'refused once')).status).toBe(409);
  await cancel(owner, repeats[0].body);
  expect((await ask(owner, 'refused once')).status).toBe(201);
});

test('cancelling twice is harmless, and a used or expired code cannot be cancelled', async () => {
  const city = await TestCity.start();
  const [owner, bin] = [await city.owner(), await city.bin()];
  const [cancelled, expired, used] = [await owner.issue(), await owner.issue(), await owner.dispose(bin)];
  expect((await cancel(owner, cancelled)).body.status).toBe('cancelled');
  city.now += 73 * hourMs;
  const active = await owner.issue();

  expect(await cancel(owner, cancelled)).toMatchObject({ status: 200, body: { status: 'cancelled' } });
  expect(await cancel(owner, used)).toMatchObject({ status: 409, body: { error: 'code_used' } });
  expect(await cancel(owner, expired)).toMatchObject({ status: 409, body: { error: 'code_expired' } });
  for (const [status, code] of Object.entries({ cancelled, expired, used, active })) {
    expect(await idsWith(owner, status as CodeStatus)).toEqual([code.id]);
  }
  expect((await owner.call(calls.listCodes, { query: { status: 'used' } })).items).toEqual([used]);
});

test('25 codes in any 7 days that are not cancelled', async () => {
  const city = await TestCity.start();
  const [owner, bin] = [await city.owner(), await city.bin()];
  await cancel(owner, await owner.issue());
  await owner.issue();
  city.now += 6 * 24 * hourMs;
  for (let count = 1; count < 25; count += 1) await owner.dispose(bin);

  const refused = await ask(owner);
  expect([refused.status, refused.body.error, refused.headers.get('Retry-After')]).toEqual([
    429,
    'weekly_code_limit',
    '86400',
  ]);
  city.now += 24 * hourMs;
  expect([(await ask(owner)).status, (await ask(owner)).status]).toEqual([201, 429]);
});

test('the weekly limit is a setting, which the factor multiplies, and codes from a wrong clock do not fill it', async () => {
  const city = await TestCity.start({ WEEKLY_CODE_LIMIT: '1', RATE_LIMIT_FACTOR: '2' });
  const owner = await city.owner();
  const threeAsks = async () => [(await ask(owner)).status, (await ask(owner)).status, (await ask(owner)).status];
  city.now += 30 * 24 * hourMs;
  expect(await threeAsks()).toEqual([201, 201, 429]);
  city.now -= 30 * 24 * hourMs;
  expect(await threeAsks()).toEqual([201, 201, 429]);
});

test('100 codes an hour in all, and pages list each of them once, newest first', async () => {
  const city = await TestCity.start();
  const owner = await city.owner();
  // So that neither passes the limit on a user's writes.
  const member = await city.memberWith(owner);
  const issued = [];
  for (let count = 0; count < 100; count += 1) {
    city.now += count % 2;
    issued.unshift((await cancel(member, await owner.issue())).body.id);
  }
  expect(await ask(owner)).toMatchObject({ status: 429, body: { message: 'The limit is 100 codes an hour.' } });

  expect(await idsWith(owner)).toEqual(issued.slice(0, 50));
  const listed = [];
  let cursor: string | undefined;
  do {
    const page = await owner.call(calls.listCodes, { query: { limit: 25, cursor } });
    expect(page.items).toHaveLength(25);
    listed.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(listed).toEqual(issued);
});
