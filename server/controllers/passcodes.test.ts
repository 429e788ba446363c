import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import { expect, test, vi } from 'vitest';

import { KeyedSemaphore } from '../lib/keyedSemaphore';
import { longGuessPauseMs } from '../rules/rateLimits';
import { dayMs, hourMs, minuteMs } from '../rules/time';
import { Caller } from '../testing/caller';
import { signInOperator, signInStaff } from '../testing/staff';
import { TestCity } from '../testing/testCity';

vi.mock('node:crypto', async (original) => {
  const crypto = await original<typeof import('node:crypto')>();
  return { ...crypto, randomInt: vi.fn(crypto.randomInt) };
});

vi.mock('node:timers/promises', async (original) => {
  const timers = await original<typeof import('node:timers/promises')>();
  return { ...timers, setTimeout: vi.fn(timers.setTimeout) };
});
const realSleep = vi.mocked(sleep).getMockImplementation()!;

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

test('the five newest passcodes are good, and a sign-in ends them all', async () => {
  const city = await TestCity.start({ RATE_LIMIT_FACTOR: '2' });
  const mailed = [];
  while (mailed.length < 6) mailed.push(await city.mailPasscode(email));
  expect(await statuses(3, (index) => verify(city.visitor, mailed[index]))).toEqual([401, 200, 401]);
});

test.each([
  ['ana@pošta.ba', 'Ana@xn--pota-h6a.ba'],
  ['ana@пример.срб', 'ana@xn--e1afmkfd.xn--90a3ac'],
])('%s signs in, and is the same user as %s', async (readable, encoded) => {
  const city = await TestCity.start();
  const { user } = await city.signIn(readable);
  await ask(city.visitor, encoded);
  const body = { email: encoded, passcode: await city.latestPasscode(readable) };
  expect((await city.visitor.call(calls.signIn, { body })).user).toEqual({ ...user, email: readable });
});

test('a sign-in whose reply was lost can be repeated with its key, and leaves one token', async () => {
  const city = await TestCity.start();
  const body = { email, passcode: await city.mailPasscode(email) };
  const send = (idempotencyKey?: string, replayOnly = false) =>
    city.visitor.attempt(calls.signIn, { body, idempotencyKey, replayOnly });
  const phoneOf = ({ body: { token } }) => new Caller(() => city.url, token);

  expect((await send('k', true)).body.error).toBe('not_done');
  const [lost, phone] = [phoneOf(await send('k')), phoneOf(await send('k'))];
  expect([(await send()).status, (await send('other')).status]).toEqual([401, 401]);
  expect((await lost.attempt(calls.readAccount)).status).toBe(401);

  await phone.call(calls.signOut);
  expect((await send('k')).status).toBe(401);
});

test('the mail is in the language that the app asks for', async () => {
  const city = await TestCity.start();
  for (const language of ['bs-BA', 'de, hr;q=0.8, en;q=0.5', 'en-GB', '*', 'sr-Cyrl']) {
    await ask(city.visitor.withHeaders({ 'Accept-Language': language }));
  }
  expect(city.environment.mailbox.letters.map(({ subject }) => subject.slice(7)).reverse()).toEqual([
    'je vaš kod za prijavu',
    'je vaš kod za prijavu',
    'is your Recycling Rewards passcode',
    'is your Recycling Rewards passcode',
    'је ваш код за пријаву',
  ]);
});

test('with the mail server down it is a 503 that costs no send and no earlier passcode', async () => {
  const city = await TestCity.start();
  const passcode = await city.mailPasscode(email);
  await city.environment.mailbox.close();
  expect(await statuses(7, async () => (await ask(city.visitor)).status)).toEqual(Array(7).fill(503));
  expect(await verify(city.visitor, passcode)).toBe(200);
});

test('sends: 5 an hour from one network and 20 for the address, and past that one every ten minutes', async () => {
  const city = await TestCity.start();
  const stranger = from(city, '198.51.100.1');
  expect(await statuses(5, async () => (await ask(stranger)).status)).toEqual(Array(5).fill(202));
  city.now += minuteMs;
  const refused = await ask(stranger);
  expect([refused.status, refused.headers.get('Retry-After')]).toEqual([429, '540']);
  expect(refused.body.message).toMatch(/5 passcodes an hour/);

  const others = await statuses(16, async (index) => (await ask(from(city, `203.0.113.${index}`))).status);
  expect(others).toEqual([...Array(15).fill(202), 429]);
  city.now += 9 * minuteMs;
  expect(await statuses(2, async () => (await ask(stranger)).status)).toEqual([202, 429]);
  // The stranger has taken the one mail, but it went to the owner.
  expect(await verify(city.visitor, await city.latestPasscode(email))).toBe(200);
});

test("a network's limit counts only the passcodes that led to no sign-in", async () => {
  const city = await TestCity.start({ RATE_LIMIT_FACTOR: '0.01' });
  for (let count = 0; count < 5; count += 1) await city.signIn();
  const seen = await statuses(4, async (index) => (await ask(city.visitor, `user${index}@example.org`)).status);
  expect(seen).toEqual([202, 202, 202, 429]);
});

test.each([
  ['one IPv6 /64', ['2001:db8:1:2::1', '2001:DB8:1:2:ffff::9', '[2001:db8:1:2::7]:443'], '2001:db8:1:3::1'],
  ['one IPv4 address', ['198.51.100.1', '::ffff:198.51.100.1', '198.51.100.1:5000'], '198.51.100.2'],
])('%s is one network, however it is written', async (_what, same, other) => {
  const city = await TestCity.start({ RATE_LIMIT_FACTOR: '0.01' });
  const askers = [...same, same[0], other];
  const seen = await statuses(
    5,
    async (index) => (await ask(from(city, askers[index]), `u${index}@example.org`)).status,
  );
  expect(seen).toEqual([202, 202, 202, 429, 202]);
});

test('a forwarded address counts only behind a trusted proxy', async () => {
  const city = await TestCity.start({ TRUST_PROXY: 'false' });
  const seen = await statuses(6, async (index) => (await ask(from(city, `203.0.113.${index}`))).status);
  expect(seen.at(-1)).toBe(429);
});

test('five wrong passcodes, Resend, the right one: signed in', async () => {
  const city = await TestCity.start({ RATE_LIMIT_FACTOR: '100' });
  const short = await city.mailPasscode(email);
  const guesses = await Promise.all(Array.from({ length: 12 }, () => verify(city.visitor, 'wrong')));
  expect(guesses.sort()).toEqual([...Array(5).fill(401), ...Array(7).fill(429)]);
  expect(await verify(city.visitor, short)).toBe(429);

  const long = await city.mailPasscode(email);
  expect(long).toMatch(/^\d{12}$/);
  expect(city.environment.mailbox.letters[0].text).toContain('longer than usual');
  expect([await verify(city.visitor, '0'.repeat(12)), await verify(city.visitor, long)]).toEqual([401, 200]);

  city.now += hourMs;
  expect(await city.mailPasscode(email)).toHaveLength(6);
});

test('an address allows 10 wrong passcodes a day, and an operator whom strangers guess at still signs in', async () => {
  const city = await TestCity.start();
  await signInOperator(city, email);
  const guesses = await statuses(30, (index) => verify(from(city, `2001:db8:${index}::1`), '000000'));
  expect(guesses).toEqual([...Array(10).fill(401), ...Array(20).fill(429)]);

  expect((await (await signInStaff(city, email)).call(adminCalls.readStaff)).isOperator).toBe(true);
  city.now += dayMs;
  expect(await city.mailPasscode(email)).toHaveLength(6);
});

test('an address that is past its limit on mails gets a long passcode as soon as it needs one', async () => {
  const city = await TestCity.start();
  await statuses(6, async () => (await ask(city.visitor)).status);
  await statuses(5, () => verify(city.visitor, 'wrong'));
  expect(await verify(city.visitor, await city.mailPasscode(email))).toBe(200);
});

test("guesses at long passcodes are slowed, and a stranger's cannot crowd out the owner's", async () => {
  const city = await TestCity.start();
  await statuses(5, () => verify(city.visitor, 'wrong'));
  const long = await city.mailPasscode(email);
  vi.mocked(sleep).mockClear();
  const flood = Promise.all(Array.from({ length: 30 }, () => verify(from(city, '198.51.100.1'), '0'.repeat(12))));

  expect(await verify(city.visitor, long)).toBe(200);
  const judged = (await flood).filter((status) => status === 401).length;
  expect(vi.mocked(sleep).mock.calls.filter(([ms]) => ms === longGuessPauseMs)).toHaveLength(judged);
  expect(judged).toBeGreaterThanOrEqual(11);
});

test.each([
  ['many networks of one /48', (index: number) => `2001:db8:1:${index}::1`, email],
  ["the resident's own network, at someone else's address", () => '198.51.100.1', 'other@example.org'],
])('long guesses from %s do not hold up a sign-in', async (_what, toNetwork, guessedAt) => {
  const city = await TestCity.start();
  const resident = from(city, '198.51.100.1');
  await statuses(5, () => verify(resident, 'wrong'));
  await ask(resident);
  const long = await city.latestPasscode(email);
  // Each judged guess keeps its place until the test lets it go.
  const pauses: (() => void)[] = [];
  vi.mocked(sleep).mockImplementation((ms, value, options) =>
    ms === longGuessPauseMs ? new Promise((end) => pauses.push(() => end(value))) : realSleep(ms, value, options),
  );
  const entered = vi.spyOn(KeyedSemaphore.prototype, 'enter');
  const turnsTaken = (key: string) => entered.mock.calls.filter(([each]) => each.startsWith(key)).length;
  const body = { email: guessedAt, passcode: '0'.repeat(12) };
  const flood = Array.from({ length: 10 }, (_, index) => from(city, toNetwork(index)).attempt(calls.signIn, { body }));
  const patiently = { timeout: 20_000 };
  await expect.poll(() => [turnsTaken(`${guessedAt} 0`), pauses.length], patiently).toEqual([10, 1]);

  const signingIn = verify(resident, long);
  await expect.poll(() => turnsTaken(`${email} 2 198.51`), patiently).toBe(1);
  pauses.shift()!();

  expect(await signingIn).toBe(200);
  vi.mocked(sleep).mockReset();
  entered.mockRestore();
  for (const end of pauses) end();
  await Promise.all(flood);
});

test('wrong passcodes for ever new addresses stop at the limit of their network, whose residents still sign in', async () => {
  const city = await TestCity.start({ RATE_LIMIT_FACTOR: '0.01' });
  const guess = async (index: number) =>
    (await city.visitor.attempt(calls.signIn, { body: { email: `u${index}@example.org`, passcode: '000000' } })).status;
  expect(await statuses(20, guess)).toEqual([...Array(6).fill(401), ...Array(14).fill(429)]);
  expect(await city.context.database.read.selectFrom('rate_windows').selectAll().execute()).toHaveLength(13);
  expect(await verify(city.visitor, await city.mailPasscode(email))).toBe(200);
});

test('the reviewer settings that a server may still have from 0.2.0 sign nobody in', async () => {
  const passcode = '314159265358';
  const city = await TestCity.start({ REVIEWER_EMAIL: email, REVIEWER_PASSCODE: passcode });
  const mailed = await city.mailPasscode(email);
  expect([await verify(city.visitor, passcode), await verify(city.visitor, mailed)]).toEqual([401, 200]);
});
