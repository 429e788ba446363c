import { join } from 'node:path';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { AgentProcess, queuedIn } from '../testing/agentProcess';
import { type Fault, startFaultProxy } from '../testing/faultProxy';
import { atOnce } from '../testing/races';
import { auditedDisposals, looseLimits, ServerFleet } from '../testing/serverFleet';

const mishaps: Fault[] = [
  'drop the request',
  'drop the reply',
  'cut the reply short',
  { status: 502, body: '<h1>Bad Gateway</h1>' },
];

test('through a lossy network the agent gets 200 scans credited exactly once', { timeout: 120_000 }, async () => {
  const fleet = await ServerFleet.start(looseLimits);
  const [bin, owners] = await Promise.all([fleet.bin(), atOnce(40, () => fleet.owner())]);
  const codes = (await Promise.all(owners.map((owner) => atOnce(5, () => owner.issue())))).flat();
  const proxy = await startFaultProxy(() => fleet.url);
  const random = fc.sample(fc.noBias(fc.nat(11)), { seed: 3, numRuns: 1000 });
  proxy.intercept = ({ path }) => (path === '/bin/disposals' && mishaps[random.pop()]) || 'pass';
  const queue = join(fleet.environment.storage.folder, 'queue');

  const agent = new AgentProcess({ server: proxy.url, bin, queue });
  agent.write(...codes.map(({ token }) => ({ deposited: token })));

  expect(await agent.endInput()).toBe(0);
  expect(agent.replies.map(({ line }) => line)).toEqual(codes.map((_, index) => index + 1));
  const repeats = agent.replies.filter(({ result, sameScan }) => result === 'already_used' && sameScan);
  expect(repeats.length).toBeGreaterThan(20);
  expect(agent.replies.filter(({ result }) => result === 'ok')).toHaveLength(200 - repeats.length);
  expect(await auditedDisposals(fleet)).toEqual(codes.map(({ id }) => id).sort());
  expect(queuedIn(queue)).toEqual([]);
});
