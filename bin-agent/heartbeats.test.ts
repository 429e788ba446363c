import { expect, onTestFinished, test, vi } from 'vitest';

import { Heartbeats } from './heartbeats';
import { LineWatch } from './lineWatch';
import { QueueFolder } from './queueFolder';
import { linkToServer } from './serverLink';
import { agentAtBin } from './testing/agentAtBin';

test('every five minutes a heartbeat keeps the bin on the map, as full as the firmware left it', async () => {
  const { city, bin, queue, statusOnMap } = await agentAtBin();
  const around = {
    link: linkToServer({ server: city.url, binId: bin.id, key: bin.key }, expect.unreachable),
    folder: await QueueFolder.open(queue),
    stop: new AbortController().signal,
    clock: { wall: Date.now, monotonic: Date.now },
    tell: expect.unreachable,
  };
  const heartbeats = new Heartbeats(around, new LineWatch(around, 5000, undefined));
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
