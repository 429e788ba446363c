import { existsSync } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';

import { calls } from '@recycling/contract';
import { describe, expect, test } from 'vitest';

import { packagePath } from '../server/config/paths';
import { dayMs, hourMs, minuteMs } from '../server/rules/time';
import { agentAtBin, isDisposal, patiently } from './testing/agentAtBin';
import { FakeClocks } from './testing/fakeClocks';

const namesNothing = '0'.repeat(32);
const errorReply = (status: number, error: string) => ({ status, body: JSON.stringify({ error, message: 'No.' }) });

/** An agent for plastic and paper that has had its settings, on clocks that the test moves. */
async function startInstalledAgent(flags: string[] = []) {
  const scene = await agentAtBin();
  const { city, owner, code, queue, proxy } = scene;
  const bin = await city.bin(['plastic', 'paper']);
  const clocks = new FakeClocks(join(city.environment.storage.folder, 'clocks'));
  const start = () => scene.startAgent({ bin, flags, ...clocks.setup });
  const agent = start();
  await expect.poll(() => existsSync(join(queue, 'settings')), patiently).toBe(true);

  const pass = (ms: number) => {
    city.now += ms;
    clocks.pass(ms);
  };
  const depositOffline = async () => {
    proxy.intercept = () => 'drop the request';
    agent.write({ deposited: code.token });
    await expect.poll(() => proxy.posts.some(isDisposal), patiently).toBe(true);
  };
  const reconnectedBagTime = async () => {
    proxy.intercept = () => 'pass';
    await expect.poll(scene.points, patiently).toBe(10);
    return Date.parse((await owner.call(calls.readCode, { params: { id: code.id } })).usedAt);
  };
  return { ...scene, agent, start, clocks, pass, depositOffline, reconnectedBagTime };
}

describe('with no verdict', () => {
  test.for([
    'never answer',
    'drop the request',
    { status: 200, body: '<h1>Log in to our Wi-Fi</h1>' },
    errorReply(503, 'unavailable'),
  ] as const)('as when the network does %j, the agent opens the right flap by itself', async (fault) => {
    const { agent, proxy, owner, code, points } = await startInstalledAgent(['--check-timeout', '0.5']);
    const glass = await owner.issue('glass');
    proxy.intercept = () => fault;

    expect(await agent.ask(code.token)).toEqual({ result: 'ok', category: 'plastic', offline: true });
    expect(await agent.ask(glass.token)).toEqual({ result: 'category_mismatch', category: 'glass', offline: true });
    expect(await agent.ask(namesNothing)).toMatchObject({ error: 'unavailable' });
    agent.write({ deposited: code.token });
    expect(await agent.ask(code.token)).toEqual({ result: 'already_used' });

    // Once it knows that the connection is down, it asks no more.
    expect(proxy.posts.filter(({ path, body }) => path === '/bin/checks' && body.token !== code.token)).toEqual([]);
    expect(await points()).toBe(0);
  });

  test('it keeps probing, and goes back to asking the server', async () => {
    const { agent, proxy, code } = await startInstalledAgent();
    proxy.intercept = () => 'drop the request';
    expect(await agent.ask(code.token)).toMatchObject({ offline: true });

    proxy.intercept = () => 'pass';

    await expect.poll(() => agent.ask(code.token), patiently).toEqual({ result: 'ok', category: 'plastic' });
  });

  test('it knows its settings after a restart, but not those of another bin or of none', async () => {
    const { agent, start, startAgent, proxy, code, queue } = await startInstalledAgent();
    await agent.stop('SIGKILL');
    proxy.intercept = () => 'drop the request';

    expect(await start().ask(code.token)).toMatchObject({ result: 'ok', offline: true });
    expect(await startAgent().ask(code.token)).toMatchObject({ error: 'unavailable' });
    expect(await startAgent({ queue: `${queue}-new` }).ask(code.token)).toMatchObject({ error: 'unavailable' });
  });
});

test.for([
  [errorReply(401, 'unauthorized'), 'unauthorized'],
  [errorReply(429, 'rate_limited'), 'rate_limited'],
  [{ status: 429, body: 'Too many requests' }, 'rate_limited'],
] as const)('%j is a verdict, and the flap stays shut', async ([fault, error]) => {
  const { agent, proxy, code } = await startInstalledAgent();
  proxy.intercept = () => fault;

  expect(await agent.ask(code.token)).toEqual({ error, message: expect.any(String) });
});

describe("a bag's age", () => {
  test('runs on the monotonic clock, so a clock that is set on reconnecting changes nothing', async () => {
    const { city, clocks, pass, depositOffline, reconnectedBagTime } = await startInstalledAgent();
    pass(hourMs);
    const wentIn = city.now;
    await depositOffline();
    pass(4 * dayMs);
    clocks.setWallBy(-2 * dayMs);

    expect(Math.abs((await reconnectedBagTime()) - wentIn)).toBeLessThan(minuteMs);
  });

  test('outlasts a restart', async () => {
    const { city, agent, start, pass, depositOffline, reconnectedBagTime } = await startInstalledAgent();
    pass(hourMs);
    const wentIn = city.now;
    await depositOffline();
    await agent.stop('SIGKILL');
    pass(4 * dayMs);
    start();

    expect(Math.abs((await reconnectedBagTime()) - wentIn)).toBeLessThan(minuteMs);
  });

  test('is left out when the stored time lies ahead', async () => {
    const { city, agent, start, proxy, clocks, pass, depositOffline, reconnectedBagTime } = await startInstalledAgent();
    await depositOffline();
    await agent.stop('SIGKILL');
    pass(hourMs);
    clocks.setWallBy(-dayMs);
    start();

    expect(await reconnectedBagTime()).toBe(city.now);
    expect(proxy.posts.findLast(isDisposal).body).not.toHaveProperty('secondsAgo');
  });
});

test('the one file runs far from any package', async () => {
  const { city, startAgent, code, points } = await agentAtBin();
  const copy = join(city.environment.storage.folder, 'bin-agent.mjs');
  await copyFile(packagePath('dist/bin-agent.mjs'), copy);

  const agent = startAgent({ program: [copy] }).write(code.token, { deposited: code.token });

  expect([await agent.endInput(), agent.stderr, await points()]).toEqual([0, '', 10]);
  const refused = startAgent({ program: [copy], flags: ['--check-timeout', 'soon'] });
  expect([await refused.exitCode, refused.stderr]).toEqual([1, '--check-timeout: must be seconds, from 0.1 to 60\n']);
});
