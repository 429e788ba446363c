import { chownSync, existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { calls } from '@recycling/contract';
import Sqlite from 'better-sqlite3';
import { describe, expect, onTestFinished, test } from 'vitest';

import { Caller } from '../testing/caller';
import { runCommand, startServerProcess } from '../testing/commandLine';
import { signInOperator } from '../testing/staff';
import { prepareEnvironment, TestCity } from '../testing/testCity';
import { postgresUrl } from '../testing/temporaryDatabase';

function disposalsIn(file: string) {
  const connection = new Sqlite(file, { readonly: true });
  const count = connection.prepare('select count(*) from disposals').pluck().get() as number;
  connection.close();
  return count;
}

async function backedUpCity() {
  const city = await TestCity.start({ RATE_LIMIT_FACTOR: '1000' });
  const [owner, bin] = [await city.owner(), await city.bin()];
  await owner.dispose(bin);
  const at = (name: string) => join(city.environment.storage.folder, name);
  const backup = at('backups/first.sqlite');
  expect((await runCommand(['backup', backup], city.environment.env)).code).toBe(0);
  return { city, owner, bin, at, backup };
}

describe.skipIf(postgresUrl)('on SQLite', () => {
  test('a backup taken under load restores elsewhere and passes the audit', async () => {
    const { city, owner, bin, at } = await backedUpCity();
    let finished = false;
    let confirmed = 1;
    const backingUp = runCommand(['backup', at('backups/live.sqlite')], city.environment.env).finally(
      () => (finished = true),
    );
    for (; !finished; confirmed += 1) await owner.dispose(bin);

    const env = { DATABASE_URL: at('elsewhere/city.sqlite') };
    expect((await backingUp).code).toBe(0);
    expect((await runCommand(['restore', at('backups/live.sqlite')], env)).code).toBe(0);
    expect((await runCommand(['audit'], env)).code).toBe(0);
    expect(disposalsIn(env.DATABASE_URL)).toBeGreaterThan(1);
    expect(disposalsIn(env.DATABASE_URL)).toBeLessThanOrEqual(confirmed);
    expect(readdirSync(at('backups'))).toEqual(['first.sqlite', 'live.sqlite']);
    expect(statSync(at('backups/live.sqlite')).mode & 0o077).toBe(0);
  });

  test('backup refuses a missing database and a name that is taken', async () => {
    const { city, at, backup } = await backedUpCity();
    const missing = await runCommand(['backup', at('none.sqlite')], { DATABASE_URL: at('wrong.sqlite') });
    expect([missing.code, missing.stderr]).toEqual([1, expect.stringContaining('There is no database')]);
    expect([existsSync(at('none.sqlite')), existsSync(at('wrong.sqlite'))]).toEqual([false, false]);
    expect((await runCommand(['backup', backup], city.environment.env)).stderr).toContain('exists already');
  });

  test('restore refuses beside a running server, even when forced', async () => {
    const { city, owner, bin, backup } = await backedUpCity();
    await owner.dispose(bin);
    const { code, stderr } = await runCommand(['restore', backup, '--force'], city.environment.env);
    expect([code, stderr]).toEqual([1, expect.stringContaining('Stop the server')]);
    expect((await owner.household()).points).toBe(20);
  });

  test('restore replaces a database only when forced, and keeps the one that it replaced', async () => {
    const { at, backup } = await backedUpCity();
    const env = { DATABASE_URL: at('stopped.sqlite') };
    const wreck = 'a database damaged beyond opening';
    writeFileSync(env.DATABASE_URL, wreck);

    expect(await runCommand(['restore', backup], env)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('--force'),
    });
    const { stderr } = await runCommand(['restore', backup, '--force'], env);
    expect(disposalsIn(env.DATABASE_URL)).toBe(1);
    expect(readFileSync(/kept as (.+)/.exec(stderr)![1], 'utf8')).toBe(wreck);
  });

  test('restore ends the sign-ins of staff, and lists the access that has come back', async () => {
    const { city, owner, bin, at } = await backedUpCity();
    const operator = await signInOperator(city, 'dismissed@example.org');
    await runCommand(['backup', at('second.sqlite')], city.environment.env);

    const env = { ...city.environment.env, DATABASE_URL: at('restored.sqlite') };
    const { stderr } = await runCommand(['restore', at('second.sqlite')], env);

    expect(stderr).toMatch(new RegExp(`Operators.*: dismissed@example.org\n.*: none\n.*Bins.*: ${bin.id}\n`));
    const server = await startServerProcess(['serve'], env);
    onTestFinished(async () => void (await server.stop()));
    const status = async ({ token }, path: string) => (await new Caller(() => server.url, token).fetch(path)).status;
    expect([await status(operator, '/admin/api/staff'), await status(owner, '/account')]).toEqual([401, 200]);
  });

  test('restore keeps ended sign-ins ended, unless the database that it replaces is a new one', async () => {
    const { city, owner, at } = await backedUpCity();
    const signedOut = await city.signIn(owner.user.email);
    await runCommand(['backup', at('yesterday.sqlite')], city.environment.env);
    await owner.call(calls.signOutOthers);
    await runCommand(['backup', at('today.sqlite')], city.environment.env);
    await runCommand(['operators', 'add', 'it@example.org'], { DATABASE_URL: at('new.sqlite') });

    async function statusesAfterReplacing(name: string) {
      const env = { ...city.environment.env, DATABASE_URL: at(name) };
      await runCommand(['restore', at('yesterday.sqlite'), '--force'], env);
      const server = await startServerProcess(['serve'], env);
      onTestFinished(async () => void (await server.stop()));
      const status = async ({ token }) => (await new Caller(() => server.url, token).fetch('/account')).status;
      return [await status(owner), await status(signedOut)];
    }

    expect(await statusesAfterReplacing('today.sqlite')).toEqual([200, 401]);
    expect(await statusesAfterReplacing('new.sqlite')).toEqual([200, 200]);
  });

  test.runIf(process.getuid?.() === 0)("what root creates or restores belongs to the folder's owner", async () => {
    const { at, backup } = await backedUpCity();
    mkdirSync(at('service'));
    chownSync(at('service'), 65534, 65534);

    await runCommand(['restore', backup], { DATABASE_URL: at('service/a/city.sqlite') });
    await runCommand(['operators', 'add', 'it@example.org'], { DATABASE_URL: at('service/b/city.sqlite') });

    const made = readdirSync(at('service'), { recursive: true, encoding: 'utf8' });
    expect(made.map((name) => statSync(join(at('service'), name)).uid)).toEqual([65534, 65534, 65534, 65534]);
  });

  test('restore refuses what is no whole backup, and creates nothing', async () => {
    const { at, backup } = await backedUpCity();
    const whole = readFileSync(backup);
    const files = {
      empty: '',
      text: 'id,name\n',
      cut: whole.subarray(0, whole.length / 2),
      holed: whole.fill(7, whole.length - 20_000),
    };
    for (const [name, content] of Object.entries(files)) {
      writeFileSync(at(name), content);
      const { code, stderr } = await runCommand(['restore', at(name)], { DATABASE_URL: at('backups/new.sqlite') });
      expect([name, code, stderr]).toEqual([name, 1, expect.stringContaining(at(name))]);
    }
    expect(readdirSync(at('backups'))).toEqual(['first.sqlite']);
  });
});

test.runIf(postgresUrl)('on PostgreSQL, backup points to pg_dump', async () => {
  const { env, storage } = await prepareEnvironment();
  expect(await runCommand(['backup', join(storage.folder, 'copy')], env)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('pg_dump'),
  });
});
