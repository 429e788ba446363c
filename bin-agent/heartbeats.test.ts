import { expect, onTestFinished, test, vi } from 'vitest';

import { Heartbeats } from './heartbeats';
import { ConnectionMonitor } from './connectionMonitor';
import { QueueFolder } from './queueFolder';
import { createApiClient } from './apiClient';
import { agentAtBin } from './testing/agentAtBin';

test('every five minutes a heartbeat keeps the bin on the map, as full as the firmware left it', async () => {
  const { city, bin, queue, statusOnMap } = await agentAtBin();
  const deps = {
    api: createApiClient({ server: city.url, binId: bin.id, key: bin.key }, expect.unreachable),
    folder: await QueueFolder.open(queue),
    stop: new AbortController().signal,
    clock: { wall: Date.now, monotonic: Date.now },
    log: expect.unreachable,
  };
  const heartbeats = new Heartbeats(deps, new ConnectionMonitor(deps, 5000, undefined));
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  await heartbeats.changeState({ status: 'full' });
  city.now += 31 * 60_000;
  expect(await statusOnMap()).toBe('offline');

  vi.advanceTimersByTime(5 * 60_000);
  await heartbeats.finish();

  vi.useRealTimers();
  expect(await statusOnMap()).toBe('full');
});
