import { randomInt } from 'node:crypto';

import { calls } from '@recycling/contract';
import { expect, test, vi } from 'vitest';

import { dayMs, hourMs, minuteMs } from '../rules/time';
import type { Caller } from '../testing/caller';
import { TestCity } from '../testing/testCity';

vi.mock('node:crypto', async (original) => {
  const crypto = await original<typeof import('node:crypto')>();
  return { ...crypto, randomInt: vi.fn(crypto.randomInt) };
});

const email = 'ana@example.com';
const from = (city: TestCity, address: string) => city.visitor.withHeaders({ 'X-Forwarded-For': address });
const ask = (caller: Caller, to = email) => caller.attempt(calls.requestPasscode, { body: { email: to } });
const verify = async (caller: Caller, passcode: string) =>
  (await caller.attempt(calls.signIn, { body: { email, passcode } })).status;

async function statuses(count: number, attempt: (index: number) => Promise<number>) {
  const seen = [];
  for (let index = 0; index < count; index += 1) seen.push(await attempt(index));
  return seen;
}

test('an address is one user in any letter case, and is named after its first part', async () => {
  const city = await TestCity.start();
  expect((await ask(city.visitor, ' Ana@Example.com ')).status).toBe(202);
  const first = await city.visitor.call(calls.signIn, { body: { email, passcode: await city.latestPasscode(email) } });
  const second = await city.signIn(email);
  expect(first.user).toMatchObject({ email, displayName: 'ana', householdId: null });
  expect(second.user.id).toBe(first.user.id);
});

test('leading zeros are mailed, and spaces and dashes are ignored', async () => {
  const city = await TestCity.start();
  for (const digit of [0, 0, 8, 2, 6, 6]) vi.mocked(randomInt).mockReturnValueOnce(digit as never);
  expect(await city.mailPasscode(email)).toBe('008266');
  expect(await verify(city.visitor, '8266')).toBe(401);
  expect(await verify(city.visitor, ' 008-266 ')).toBe(200);
});

test('a passcode is good for ten minutes and one sign-in', async () => {
  const city = await TestCity.start();
  const late = await city.mailPasscode(email);
  city.now += 10 * minuteMs + 1;
  expect(await verify(city.visitor, late)).toBe(401);

  const timely = await city.mailPasscode(email);
  city.now += 10 * minuteMs;
  const answers = await Promise.all([1, 2, 3].map(() => verify(city.visitor, timely)));
  expect(answers.sort()).toEqual([200, 401, 401]);
});

test('the two newest passcodes are valid, and a sign-in ends both', async () => {
  const city = await TestCity.start();
  const [oldest, older, newest] = [
    await city.mailPasscode(email),
    await city.mailPasscode(email),
    await city.mailPasscode(email),
  ];
  expect([
    await verify(city.visitor, oldest),
    await verify(city.visitor, older),
    await verify(city.visitor, newest),
  ]).toEqual([401, 200, 401]);
});

test('the mail is in the language that the app asks for', async () => {
  const city = await TestCity.start();
  for (const language of ['bs-BA', 'de, hr;q=0.8, en;q=0.5', 'en-GB', '*']) {
    await ask(city.visitor.withHeaders({ 'Accept-Language': language }));
  }
  expect(city.grounds.mailbox.letters.map(({ subject }) => subject.slice(7)).reverse()).toEqual([
    'je vaš kod za prijavu',
    'je vaš kod za prijavu',
    'is your Recycling Rewards passcode',
    'is your Recycling Rewards passcode',
  ]);
});

test('with the mail server down it is a 503 that costs no send and no earlier passcode', async () => {
  const city = await TestCity.start();
  const passcode = await city.mailPasscode(email);
  await city.grounds.mailbox.close();
  expect(await statuses(7, async () => (await ask(city.visitor)).status)).toEqual(Array(7).fill(503));
  expect(await verify(city.visitor, passcode)).toBe(200);
});

test('sends: 5 an hour from one network and 20 for the address', async () => {
  const city = await TestCity.start();
  expect(await statuses(5, async () => (await ask(from(city, '198.51.100.1'))).status)).toEqual(Array(5).fill(202));
  city.now += 10 * minuteMs;
  const refused = await ask(from(city, '198.51.100.1'));
  expect([refused.status, refused.headers.get('Retry-After')]).toEqual([429, '3000']);
  expect(refused.body.message).toMatch(/5 passcodes an hour/);

  const others = await statuses(16, async (index) => (await ask(from(city, `203.0.113.${index}`))).status);
  expect(others).toEqual([...Array(15).fill(202), 429]);
  city.now += hourMs;
  expect((await ask(from(city, '198.51.100.1'))).status).toBe(202);
});

test('sends from one network are limited over all addresses', async () => {
  const city = await TestCity.start({ RATE_LIMIT_FACTOR: '0.01' });
  const seen = await statuses(4, async (index) => (await ask(city.visitor, `user${index}@example.org`)).status);
  expect(seen).toEqual([202, 202, 202, 429]);
});

test('a forwarded address counts only behind a trusted proxy', async () => {
  const city = await TestCity.start({ TRUST_PROXY: 'false' });
  const seen = await statuses(6, async (index) => (await ask(from(city, `203.0.113.${index}`))).status);
  expect(seen.at(-1)).toBe(429);
});

test('wrong tries: 5 an hour and 10 a day, whatever the factor, and a stranger locks nobody out', async () => {
  const city = await TestCity.start({ RATE_LIMIT_FACTOR: '100' });
  const stranger = from(city, '198.51.100.1');
  const passcode = await city.mailPasscode(email);
  const guesses = await Promise.all(Array.from({ length: 12 }, () => verify(stranger, 'wrong')));
  expect(guesses.sort()).toEqual([...Array(5).fill(401), ...Array(7).fill(429)]);
  expect([await verify(stranger, passcode), await verify(city.visitor, passcode)]).toEqual([429, 200]);

  city.now += hourMs;
  expect(await statuses(6, () => verify(stranger, 'wrong'))).toEqual([...Array(5).fill(401), 429]);
  city.now += hourMs;
  expect(await verify(stranger, 'wrong')).toBe(429);
  city.now += dayMs;
  expect(await verify(stranger, await city.mailPasscode(email))).toBe(200);
});

test('wrong tries: 30 a day for an address, from anywhere', async () => {
  const city = await TestCity.start();
  expect(await statuses(30, (index) => verify(from(city, `203.0.113.${index}`), 'wrong'))).toEqual(Array(30).fill(401));
  expect(await verify(city.visitor, await city.mailPasscode(email))).toBe(429);
});
