import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { hourMs, minuteMs } from '../server/rules/time';
import { Agent } from './agent';
import { ApiClient } from './apiClient';
import { readInputLine } from './inputLine';
import { QueueFolder } from './queueFolder';

const plastic = '1'.padStart(32, '0');

/** An agent on fake timers, whose every request fails. */
async function startWithNoConnection() {
  const folder = await QueueFolder.open(await mkdtemp(join(tmpdir(), 'recycling-queue-')));
  folder.saveSettings({ binId: 'b1', categories: ['plastic'] });
  await folder.flush();
  vi.useFakeTimers({ now: 0 });
  const tries: { path: string; at: number }[] = [];
  const transport = async ({ url }) => {
    tries.push({ path: url, at: Date.now() });
    throw new Error('no route');
  };
  const clock = { wall: Date.now, monotonic: Date.now };
  const stopping = new AbortController();
  const api = new ApiClient({ server: '', binId: 'b1', key: 'key', clock, transport });
  const agent = await Agent.start(
    { api, folder, clock, stop: stopping.signal, log: () => undefined },
    { checkTimeoutMs: 5000, heartbeatMs: hourMs, onlineOnly: false },
    () => expect.unreachable,
  );
  onTestFinished(async () => {
    stopping.abort();
    await agent.finish();
    vi.useRealTimers();
    await rm(folder.path, { recursive: true });
  });
  agent.heartbeats.start();

  const ask = (line: string) => new Promise((answer) => agent.take(readInputLine(line, false), answer));
  const pausesBefore = (wanted: string) => {
    const times = tries.filter(({ path }) => path === wanted).map(({ at }) => at);
    return times.slice(1).map((at, index) => at - times[index]);
  };
  return { folder, tries, ask, pausesBefore };
}

test('with no bag waiting the pauses grow to the heartbeat’s, however often the firmware reports', async () => {
  const { ask, pausesBefore } = await startWithNoConnection();

  for (let minute = 0; minute < 5 * 60; minute += 1) {
    expect(await ask('{"status": "online"}')).toMatchObject({ heard: false });
    await vi.advanceTimersByTimeAsync(minuteMs);
  }

  const pauses = pausesBefore('/bin/settings');
  expect(pauses.length).toBeLessThan(20);
  expect(pauses.slice(-2)).toEqual([hourMs, hourMs]);
});

test('with a bag waiting they grow to 5 minutes, and a scan tries again at once without waiting for that', async () => {
  const { folder, tries, ask, pausesBefore } = await startWithNoConnection();
  void ask(JSON.stringify({ deposited: 'a bag' }));
  await folder.flush();
  await vi.advanceTimersByTimeAsync(hourMs);
  expect(pausesBefore('/bin/disposals').slice(-2)).toEqual([5 * minuteMs, 5 * minuteMs]);
  tries.length = 0;

  expect(await ask(plastic)).toEqual({ result: 'ok', category: 'plastic', offline: true });

  await vi.advanceTimersByTimeAsync(0);
  expect(tries.map(({ path }) => path).sort()).toEqual(['/bin/disposals', '/bin/settings']);
});
