import { closeSync, existsSync, openSync, writeSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { runCommand } from '../testing/commandLine';
import { ServerFleet } from '../testing/serverFleet';
import { TestCity } from '../testing/testCity';
import { postgresUrl } from '../testing/temporaryDatabase';

function damage(file: string, table: string) {
  const connection = new Sqlite(file);
  connection.pragma('wal_checkpoint(truncate)');
  const page = connection.prepare('select rootpage from sqlite_master where name = ?').pluck().get(table) as number;
  connection.close();
  const descriptor = openSync(file, 'r+');
  writeSync(descriptor, Buffer.alloc(4096, 0xa5), 0, 4096, (page - 1) * 4096);
  closeSync(descriptor);
}

test.skipIf(postgresUrl).each(['disposals', 'scans_by_code'])(
  'with a damaged page of %s, backup fails and says so, and /health does once a call has met it',
  async (table) => {
    const fleet = await ServerFleet.start();
    const { storage, env } = fleet.environment;
    const [owner, bin] = [await fleet.owner(), await fleet.bin()];
    await owner.dispose(bin);
    const { token } = await owner.issue();
    await fleet.stopOldest('SIGTERM');
    damage(storage.url, table);
    await fleet.addServer();

    const backup = join(storage.folder, 'backup.sqlite');
    expect(await runCommand(['backup', backup], env)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('is damaged'),
    });
    expect(existsSync(backup)).toBe(false);
    expect((await bin.confirm(token)).status).toBe(503);
    expect(await fleet.visitor.fetch('/health')).toMatchObject({
      status: 503,
      body: { message: expect.stringContaining('damaged') },
    });
  },
);

test.runIf(postgresUrl)('/health fails once PostgreSQL has reported corrupt data', async () => {
  const city = await TestCity.start();
  expect((await city.visitor.fetch('/health')).status).toBe(200);
  await expect(sql`do $$ begin raise data_corrupted; end $$`.execute(city.context.database.read)).rejects.toThrow();
  expect((await city.visitor.fetch('/health')).status).toBe(503);
});
