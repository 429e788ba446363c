import { calls } from '@recycling/contract';
import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';

import { startDatabaseProxy } from '../testing/databaseProxy';
import { listenToHub } from '../testing/hubListener';
import { atOnce, tally } from '../testing/races';
import { RushHour } from '../testing/rushHour';
import { auditedDisposals, looseLimits, ServerFleet } from '../testing/serverFleet';
import { prepareEnvironment } from '../testing/testCity';
import { postgresUrl } from '../testing/temporaryDatabase';

const patiently = { timeout: 40_000, interval: 100 };

async function fleetOnCable() {
  const environment = await prepareEnvironment();
  const proxy = await startDatabaseProxy(environment.storage.url);
  const fleet = await ServerFleet.start({ ...looseLimits, DATABASE_URL: proxy.url }, environment);
  return { proxy, fleet };
}

describe.runIf(postgresUrl)('PostgreSQL', { timeout: 120_000 }, () => {
  test.for(['cut', 'silent'] as const)(
    'behind a %s cable is a 503, and both servers recover unaided',
    async (state) => {
      const { proxy, fleet } = await fleetOnCable();
      const [owner, bin] = await Promise.all([fleet.owner(), fleet.bin()]);
      const { token } = await owner.issue();
      const oldHubs = await atOnce(2, (index) => listenToHub(fleet.at(index, owner)));

      proxy.set(state);
      const answers = await Promise.all([
        atOnce(2, () => bin.confirm(token)),
        atOnce(2, () => owner.attempt(calls.readAccount)),
        atOnce(2, () => fleet.visitor.fetch('/health')),
      ]);
      expect(tally(answers.flat())).toEqual({ unavailable: 6 });
      expect(answers[0][0].headers.get('Retry-After')).toBe('5');
      // Phones must reconnect and refetch, since events are missed meanwhile.
      for (const { connection } of oldHubs) await expect.poll(() => connection.state, patiently).toBe('Disconnected');

      proxy.set('whole');
      const hubs = await atOnce(2, (index) => vi.waitFor(() => listenToHub(fleet.at(index, owner)), patiently));
      expect((await bin.confirm(token)).body).toEqual({ result: 'ok' });
      for (const { events } of hubs) {
        await expect.poll(() => events.at(-1), patiently).toEqual(['pointsChanged', { points: 10 }]);
      }
    },
  );

  test('that drops its connections again and again under load loses and doubles nothing', async () => {
    const { proxy, fleet } = await fleetOnCable();
    const rush = await RushHour.begin(fleet);
    const asOnShutdown = sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`;

    for (let round = 0; round < 4; round += 1) {
      await rush.forMore(20);
      const before = rush.setbacks.unavailable;
      proxy.set('cut');
      await expect.poll(() => rush.setbacks.unavailable, patiently).toBeGreaterThan(before);
      proxy.set('whole');
      await rush.forMore(20);
      await asOnShutdown.execute(fleet.environment.database.read);
    }

    const acknowledged = await rush.end();
    expect(await auditedDisposals(fleet)).toEqual(acknowledged);
    expect(rush.setbacks.unanswered).toBe(0);
  });

  test.for(['cut', 'silent'] as const)('behind a %s cable does not keep a server from stopping', async (state) => {
    const { proxy, fleet } = await fleetOnCable();
    await fleet.owner();

    proxy.set(state);

    expect(await fleet.stopOldest('SIGTERM')).toBe(0);
  });
});
