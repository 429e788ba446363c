import { existsSync, readdirSync, statSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { runCommand, startServerProcess } from '../testing/commandLine';
import { prepareEnvironment } from '../testing/testCity';
import { postgresUrl, temporaryDatabase } from '../testing/temporaryDatabase';

const mail = { SMTP_URL: 'smtp://127.0.0.1:1', MAIL_FROM: 'city@example.org' };

async function emptyStorage() {
  const storage = await temporaryDatabase();
  onTestFinished(storage.drop);
  return storage;
}

test('serve says that it created the database, has no demo, and stops cleanly', async () => {
  const { url } = await emptyStorage();
  const server = await startServerProcess(['serve'], { DATABASE_URL: url, ...mail });
  const statuses = await Promise.all(
    ['/health', '/demo', '/demo/state'].map(async (path) => (await fetch(server.url + path)).status),
  );

  expect(await server.stop()).toBe(0);
  expect(statuses).toEqual([200, 404, 404]);
  expect(server.output()).toContain('Created the database');
  if (!postgresUrl) expect(statSync(url).mode & 0o077).toBe(0);
});

test.each([
  [{}, /^Set SMTP_URL and MAIL_FROM/],
  [{ ...mail, PORT: 'web' }, /^PORT: must be a number/],
  [{ ...mail, CITY_TIME_ZONE: 'Prijedor' }, /^CITY_TIME_ZONE: /],
  [{ ...mail, CITY_CENTER: '44,98;16,71' }, /^CITY_CENTER: /],
  [{ ...mail, TRUST_PROXY: 'true' }, /^TRUST_PROXY: /],
  [{ ...mail, DATABASE_URL: 'mysql://city' }, /^DATABASE_URL must/],
])('serve refuses %j in one line, and creates nothing', async (env, message) => {
  const { folder } = await emptyStorage();
  const { code, stderr } = await runCommand(['serve'], env, folder);
  expect([code, stderr.trimEnd().split('\n')]).toEqual([1, [expect.stringMatching(message)]]);
  expect(readdirSync(folder)).toEqual([]);
});

test.each([['audit'], ['bins key b1']])('"%s" refuses a missing database', async (command) => {
  const { url } = await emptyStorage();
  const { code, stderr } = await runCommand(command.split(' '), { DATABASE_URL: url });
  expect([code, stderr, existsSync(url)]).toEqual([1, expect.stringMatching(/^There is no database at /), false]);
});

test('serve refuses a database from a newer version', async () => {
  const { database, env } = await prepareEnvironment();
  await database.write((tx) => sql`insert into schema_versions values (999)`.execute(tx));
  expect(await runCommand(['serve'], env)).toMatchObject({ code: 1, stderr: expect.stringContaining('newer version') });
});

test.skipIf(postgresUrl)('a second server on one SQLite file refuses, and a killed one blocks no restart', async () => {
  const { url, folder } = await emptyStorage();
  const first = await startServerProcess(['serve'], { DATABASE_URL: url, ...mail });
  symlinkSync(url, join(folder, 'alias'));

  const second = await runCommand(['serve'], { DATABASE_URL: 'alias', PORT: '0', ...mail }, folder);
  await first.stop('SIGKILL');

  expect(second).toMatchObject({ code: 1, stderr: expect.stringMatching(/^Another server is using/) });
  expect(await (await startServerProcess(['serve'], { DATABASE_URL: url, ...mail })).stop()).toBe(0);
});
