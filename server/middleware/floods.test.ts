import { once } from 'node:events';
import { connect } from 'node:net';

import { calls } from '@recycling/contract';
import { expect, test, vi } from 'vitest';

import { KeyedSemaphore } from '../lib/keyedSemaphore';
import { savePicture } from '../models/admin/pictures';
import { addEpisode, rightAnswers } from '../testing/offers';
import { TestCity } from '../testing/testCity';

test('a user may make 120 writing calls a minute, and can still read and sign out', async () => {
  const city = await TestCity.start();
  const [user, neighbour] = [await city.signIn(), await city.signIn()];
  const rename = (who = user) => who.attempt(calls.renameUser, { body: { displayName: 'Ana' } });

  const answers = await Promise.all(Array.from({ length: 125 }, () => rename()));

  const refused = answers.filter(({ status }) => status !== 200);
  expect(refused.map(({ status }) => status)).toEqual(Array(5).fill(429));
  expect(Number(refused[0].headers.get('Retry-After'))).toBeLessThanOrEqual(60);
  expect((await rename(neighbour)).status).toBe(200);
  for (const call of [calls.readAccount, calls.signOutOthers, calls.signOut]) {
    expect((await user.attempt(call)).status).toBe(call.status);
  }
});

test('quiz attempts are limited by the day', async () => {
  const city = await TestCity.start({ RATE_LIMIT_FACTOR: '0.01' });
  const request = { params: { id: await addEpisode(city) }, body: { answers: rightAnswers } };
  const owner = await city.owner();
  const attempt = () => owner.attempt(calls.attemptQuiz, request);
  // Past the minute's limit, which goes by the real clock.
  vi.useFakeTimers({ toFake: ['Date'] });
  const answers = [];
  while (answers.length < 3) answers.push(await (vi.advanceTimersByTime(61_000), attempt()));
  vi.useRealTimers();
  expect(answers.map(({ body }) => body.message)).toEqual([
    undefined,
    undefined,
    'The limit is 2 quiz attempts a day.',
  ]);
});

test("a caller's calls are served two at a time, and a bin's does not wait behind them", async () => {
  const city = await TestCity.start();
  const [user, bin] = [await city.signIn(), await city.bin()];
  const { database } = city.context;
  const { write } = database;
  const { promise: held, resolve: release } = heldUntilReleased();
  const writes = vi.fn((work) => held.then(() => write(work)));
  // The server's own maintenance writes too, at a moment of its choosing.
  vi.spyOn(database, 'write').mockImplementation((work) =>
    (/renameUser/.test(new Error().stack) ? writes : write)(work),
  );
  // No turn runs out, however slow the machine is.
  const timeout = globalThis.setTimeout;
  vi.stubGlobal('setTimeout', (run, ms, ...rest) => timeout(run, ms === 1000 ? 60_000 : ms, ...rest));

  const flood = Array.from({ length: 20 }, () => user.call(calls.renameUser, { body: { displayName: 'Ana' } }));
  await expect.poll(() => writes.mock.calls.length, { timeout: 20_000 }).toBe(2);
  await bin.call(calls.readBinSettings);
  expect(writes).toHaveBeenCalledTimes(2);

  vi.unstubAllGlobals();
  release();
  await Promise.all(flood);
});

function heldUntilReleased() {
  let resolve = () => {};
  return { promise: new Promise<void>((release) => (resolve = release)), resolve };
}

test('a queue that is full refuses at once, and serves those who wait in order', async () => {
  const semaphore = new KeyedSemaphore(1, 2);
  const leave = await semaphore.enter('a');
  const served = [];
  const waiting = [1, 2].map((place) => semaphore.enter('a').then((next) => (served.push(place), next)));

  await expect(semaphore.enter('a')).rejects.toMatchObject({ code: 'rate_limited' });
  await semaphore.enter('b');
  leave();
  leave();
  const next = await waiting[0];
  expect(served).toEqual([1]);
  next();
  await waiting[1];
});

async function askOnOneSocket(count: number) {
  const city = await TestCity.start();
  const picture = { id: 'large', type: 'image/png', bytes: Buffer.alloc(2e6) };
  await city.context.database.write((tx) => savePicture(tx, picture));
  const socket = connect(Number(new URL(city.url).port), '127.0.0.1').on('error', () => undefined);
  const request = 'GET /pictures/uploaded/large HTTP/1.1\r\nHost: city\r\n';
  socket.write(`${request}\r\n`.repeat(count - 1) + `${request}Connection: close\r\n\r\n`);
  socket.resume();
  await once(socket, 'close').catch(() => undefined);
  return Math.floor(socket.bytesRead / picture.bytes.length);
}

test('a few requests sent ahead on one socket are all answered, and 500 get it dropped', async () => {
  expect(await askOnOneSocket(5)).toBe(5);
  expect(await askOnOneSocket(500)).toBe(0);
});

test('past the limit on writes, a repeat still gets its stored reply, and a new key is refused', async () => {
  const city = await TestCity.start();
  const owner = await city.owner();
  const issue = (idempotencyKey: string) =>
    owner.attempt(calls.issueCode, { body: { category: 'glass' }, idempotencyKey });
  const first = await issue('first');
  for (let count = 0; count < 120; count += 1) await owner.attempt(calls.renameUser, { body: { displayName: 'Ana' } });

  expect((await issue('first')).body).toEqual(first.body);
  expect((await issue('second')).body.error).toBe('rate_limited');
  expect((await owner.call(calls.listCodes)).items).toHaveLength(1);
});
