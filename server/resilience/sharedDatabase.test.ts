import { calls } from '@recycling/contract';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test, vi } from 'vitest';

import { openOrCreateDatabase } from '../database/open';
import { runCommand, startServerProcess } from '../testing/commandLine';
import { StandInBin } from '../testing/people';
import { atOnce } from '../testing/races';
import { RushHour } from '../testing/rushHour';
import { auditedDisposals, looseLimits, ServerFleet } from '../testing/serverFleet';
import { prepareEnvironment } from '../testing/testCity';
import { postgresUrl, temporaryDatabase } from '../testing/temporaryDatabase';

test.runIf(postgresUrl)(
  'of servers that start together on an empty database, one creates it and all serve',
  async () => {
    const [{ env }, empty] = await Promise.all([prepareEnvironment(), temporaryDatabase()]);
    onTestFinished(empty.drop);

    const servers = await atOnce(4, async () => {
      const server = await startServerProcess(['serve'], { ...env, DATABASE_URL: empty.url });
      onTestFinished(async () => void (await server.stop()));
      return server;
    });

    const verbs = servers.map((server) => /(\w+) the database/.exec(server.output())?.[1]);
    expect(verbs.sort()).toEqual(['Created', 'Using', 'Using', 'Using']);
    for (const { url } of servers) expect((await fetch(`${url}/health`)).status).toBe(200);
  },
);

test('a database that is opened many times in one instant is created once', async () => {
  const empty = await temporaryDatabase();
  onTestFinished(empty.drop);
  const verbs = [];

  const databases = await atOnce(6, () => openOrCreateDatabase(empty.url, (said) => verbs.push(said.split(' ')[0])));

  await Promise.all(databases.map((database) => database.close()));
  // On PostgreSQL each of them may find it empty, and announce that it is creating it.
  expect(verbs).toContain('Creating');
  expect(verbs.filter((verb) => verb !== 'Creating').sort()).toEqual([
    'Created',
    'Using',
    'Using',
    'Using',
    'Using',
    'Using',
  ]);
});

test.skipIf(postgresUrl)('a new SQLite file that someone else is just setting up is waited for', async () => {
  const empty = await temporaryDatabase();
  onTestFinished(empty.drop);
  const rival = new Sqlite(empty.url).exec('begin immediate');
  setImmediate(() => rival.close());
  const tell = vi.fn();

  await (await openOrCreateDatabase(empty.url, tell)).close();

  expect(tell).toHaveBeenCalledWith(expect.stringMatching(/^Created/));
});

test('commands write and audit beside busy servers, which see the change at once and fail no call', async () => {
  const fleet = await ServerFleet.start(looseLimits);
  let bin = await fleet.bin();
  const rush = await RushHour.begin(fleet);
  const statusesFor = (caller: StandInBin) =>
    atOnce(2, async () => {
      const body = { binId: caller.id, status: 'online' as const };
      return (await caller.attempt(calls.reportHeartbeat, { body })).status;
    });

  for (let round = 0; round < 3; round += 1) {
    const [outcome] = await Promise.all([
      runCommand(['bins', 'key', bin.id], fleet.environment.env),
      auditedDisposals(fleet),
    ]);
    expect(outcome).toMatchObject({ code: 0, stderr: '' });
    expect(await statusesFor(bin)).toEqual([401, 401]);
    bin = new StandInBin(bin.url, outcome.stdout.trim(), bin.id);
    expect(await statusesFor(bin)).toEqual([204, 204]);
  }

  const acknowledged = await rush.end();
  expect(await auditedDisposals(fleet)).toEqual(acknowledged);
  expect(rush.setbacks).toEqual({ unanswered: 0, unavailable: 0 });
});
