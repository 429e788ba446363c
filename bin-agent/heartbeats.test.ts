import { join } from 'node:path';

import { calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import { expect, test } from 'vitest';

import { minuteMs } from '../server/rules/time';
import { signInOperator } from '../server/testing/staff';
import { agentAtBin, patiently } from './testing/agentAtBin';
import { FakeClocks } from './testing/fakeClocks';

async function startSleepingBin(flags: string[] = []) {
  const scene = await agentAtBin();
  const clocks = new FakeClocks(join(scene.city.environment.storage.folder, 'clocks'));
  const start = () => scene.startAgent({ flags, ...clocks.setup });
  const sleep = (minutes: number) => {
    scene.city.now += minutes * minuteMs;
    clocks.pass(minutes * minuteMs);
  };
  const heartbeats = () =>
    scene.proxy.posts.filter(({ path }) => path === calls.reportHeartbeat.path).map(({ body }) => body);
  return { ...scene, start, sleep, heartbeats };
}

test.for([
  [[], 60],
  [['--heartbeat', '360'], 360],
] as const)(
  'with %j a bin that sleeps %i minutes stays online, and reports when it wakes',
  async ([flags, minutes]) => {
    const { start, sleep, proxy, heartbeats, statusOnMap } = await startSleepingBin([...flags]);
    await start().ask({ status: 'online' });
    proxy.posts.length = 0;

    sleep(minutes);

    expect(await statusOnMap()).toBe('online');
    await expect.poll(heartbeats, patiently).toMatchObject([{ status: 'online', nextInSeconds: minutes * 60 }]);
    expect(proxy.posts.map(({ path }) => path)).toEqual(['/bin/settings', '/bin/heartbeats']);
  },
);

test('a change of status, fault or full categories goes at once, and other readings wait for the heartbeat', async () => {
  const { start, sleep, heartbeats } = await startSleepingBin();
  const agent = start();
  await agent.ask({ status: 'online', fill: { glass: 10 } });
  const isSentAtOnce = async (line: object) => {
    const before = heartbeats().length;
    expect(await agent.ask({ status: 'online', ...line })).toMatchObject({ heard: true });
    return heartbeats().length > before;
  };

  expect(await isSentAtOnce({ fill: { glass: 89 }, batteryPercent: 80 })).toBe(false);
  expect(await isSentAtOnce({ fill: { glass: 90 } })).toBe(true);
  expect(await isSentAtOnce({ fault: 'Flap jammed' })).toBe(true);
  expect(await isSentAtOnce({ fault: 'Flap jammed', fill: { glass: 95 } })).toBe(false);
  expect(await isSentAtOnce({})).toBe(true);
  expect(await isSentAtOnce({ status: 'full' })).toBe(true);
  expect(await isSentAtOnce({ status: 'full', batteryPercent: 79 })).toBe(false);
  sleep(60);
  expect(await isSentAtOnce({ status: 'full' })).toBe(true);
  expect(heartbeats().at(-1)).toMatchObject({ fill: { glass: 95 }, batteryPercent: 79 });
});

test('a line that announces a sleep goes at once, and keeps the bin online for that long', async () => {
  const { start, sleep, heartbeats, statusOnMap } = await startSleepingBin();
  const agent = start();
  await agent.ask({ status: 'online' });
  sleep(50);

  expect(await agent.ask({ status: 'online', nextInSeconds: 6 * 3600 })).toMatchObject({ heard: true });
  expect(heartbeats().at(-1).nextInSeconds).toBeGreaterThan(5 * 3600);
  sleep(6 * 60);

  expect(await statusOnMap()).toBe('online');
  await expect.poll(() => heartbeats().at(-1).nextInSeconds, patiently).toBe(3600);
});

test('a reply from before a sleep does not make a captive portal pass for the server', async () => {
  const { start, sleep, proxy } = await startSleepingBin();
  const agent = start();
  await agent.ask({ status: 'online' });
  proxy.intercept = () => {
    sleep(120);
    proxy.intercept = () => ({ status: 204, body: '' });
    return 'pass';
  };

  expect(await agent.ask({ status: 'full' })).toMatchObject({ heard: false });
});

test('staff see battery, firmware and fault, and the fault stays through a restart until a line lacks it', async () => {
  const { city, bin, start, sleep } = await startSleepingBin();
  const operator = await signInOperator(city);
  const shown = async () => (await operator.call(adminCalls.listAllBins)).items.find(({ id }) => id === bin.id);
  const health = { batteryPercent: 15, firmware: '2.14.1', fault: 'Scanner is dead' };
  const first = start();
  expect(await first.ask({ status: 'online', ...health })).toEqual({ status: 'online', ...health, heard: true });
  await first.stop('SIGKILL');
  sleep(5);

  await start().endInput();
  expect(await shown()).toMatchObject(health);

  await start().ask({ status: 'online' });
  expect(await shown()).toMatchObject({ ...health, fault: null });
});
