import { expect, onTestFinished, test, vi } from 'vitest';

import { Heartbeats } from './heartbeats';
import { QueueFolder } from './queueFolder';
import { linkToServer } from './serverLink';
import { agentAtBin } from './testing/agentAtBin';

test('every five minutes a heartbeat keeps the bin on the map, as full as the firmware left it', async () => {
  const { city, bin, queue, statusOnMap } = await agentAtBin();
  const heartbeats = new Heartbeats({
    link: linkToServer({ server: city.url, binId: bin.id, key: bin.key }, expect.unreachable),
    folder: await QueueFolder.open(queue),
    stop: new AbortController().signal,
    tell: expect.unreachable,
  });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  await heartbeats.changeStatus('full');
  city.now += 31 * 60_000;
  expect(await statusOnMap()).toBe('offline');

  vi.advanceTimersByTime(5 * 60_000);
  await heartbeats.finish();

  vi.useRealTimers();
  expect(await statusOnMap()).toBe('full');
});
