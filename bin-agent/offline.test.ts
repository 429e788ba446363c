import { existsSync } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';

import { calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import { describe, expect, test } from 'vitest';

import { packagePath } from '../server/config/paths';
import { dayMs, hourMs, minuteMs } from '../server/rules/time';
import { signInOperator } from '../server/testing/staff';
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

  test('it goes back to asking the server', async () => {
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

test('a service code works any number of times, and with no connection once until it is reported', async () => {
  const { city, agent, proxy } = await startInstalledAgent();
  const { plastic } = (await (await signInOperator(city)).call(adminCalls.makeServiceCodes)).tokens;
  for (let count = 0; count < 3; count += 1) {
    expect(await agent.ask(plastic)).toEqual({ result: 'ok', category: 'plastic' });
    expect(await agent.ask({ deposited: plastic })).toEqual({ result: 'ok' });
  }

  proxy.intercept = () => 'drop the request';
  expect(await agent.ask(plastic)).toMatchObject({ result: 'ok', offline: true });
  const reported = agent.ask({ deposited: plastic });
  expect(await agent.ask(plastic)).toEqual({ result: 'already_used' });

  proxy.intercept = () => 'pass';
  expect(await reported).toEqual({ result: 'ok' });
  expect(await agent.ask(plastic)).toMatchObject({ result: 'ok' });
});

describe("a bag's age", () => {
  test('counts the time that the bin is suspended, and a clock that is set on reconnecting changes nothing', async () => {
    const { city, clocks, pass, depositOffline, reconnectedBagTime } = await startInstalledAgent();
    pass(hourMs);
    const wentIn = city.now;
    await depositOffline();
    pass(4 * dayMs);
    clocks.setWallBy(-2 * dayMs);

    expect(Math.abs((await reconnectedBagTime()) - wentIn)).toBeLessThan(minuteMs);
  });

  test.for([
    ['resumes where it stopped', 4 * dayMs, (wall: number) => wall],
    ['resumes where it stopped', 14 * hourMs, (wall: number) => wall],
    ['starts at 1970', 4 * dayMs, () => 0],
  ] as const)('outlasts a power cut after which the clock %s (%i ms)', async ([, offMs, wallAtBoot]) => {
    const { city, agent, start, clocks, code, pass, depositOffline, reconnectedBagTime } = await startInstalledAgent();
    pass(hourMs);
    const [wentIn, wall] = [city.now, clocks.wall];
    expect(await agent.ask(code.token)).toMatchObject({ result: 'ok' });
    await depositOffline();
    await agent.stop('SIGKILL');
    pass(offMs);
    clocks.reboot();
    clocks.setWall(wallAtBoot(wall));
    start();

    expect(Math.abs((await reconnectedBagTime()) - wentIn)).toBeLessThan(minuteMs);
  });

  test.for([
    ['comes from the wall clock if that is right', minuteMs, 2 * dayMs],
    ['is left out if the wall clock is wrong', 3 * minuteMs, 0],
  ] as const)('from a run that never heard the server %s', async ([, wallErrorMs, ageMs]) => {
    const { city, agent, start, proxy, clocks, code, pass, reconnectedBagTime } = await startInstalledAgent();
    await agent.stop('SIGKILL');
    proxy.intercept = () => ({ status: 200, body: '<h1>Log in to our Wi-Fi</h1>' });
    clocks.setWall(city.now + wallErrorMs);
    const unheard = start().write({ deposited: code.token });
    await unheard.ask({ status: 'online' });
    await unheard.stop('SIGKILL');
    pass(2 * dayMs);
    start();

    expect(Math.abs(city.now - (await reconnectedBagTime()) - ageMs)).toBeLessThan(minuteMs);
  });

  test('is stored as soon as the server is heard, if the bag went in before that', async () => {
    const { city, agent, start, proxy, clocks, code, pass, reconnectedBagTime } = await startInstalledAgent();
    await agent.stop('SIGKILL');
    proxy.intercept = () => 'drop the request';
    clocks.setWall(0);
    const wentIn = city.now;
    const second = start().write({ deposited: code.token });
    await second.ask({ status: 'online' });
    pass(hourMs);
    proxy.intercept = (request) => (isDisposal(request) ? 'drop the request' : 'pass');
    expect(await second.ask({ status: 'online' })).toMatchObject({ heard: true });
    await second.stop('SIGKILL');
    pass(4 * dayMs);
    start();

    expect(Math.abs((await reconnectedBagTime()) - wentIn)).toBeLessThan(minuteMs);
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
  const rare = startAgent({ program: [copy], flags: ['--heartbeat', '1441'] });
  expect([await rare.exitCode, rare.stderr]).toEqual([1, '--heartbeat: must be minutes, from 1 to 1440\n']);
});
