import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { calls } from '@recycling/contract';
import Sqlite from 'better-sqlite3';
import { describe, expect, test } from 'vitest';

import { addSignIn } from '../models/signIns';
import { findOrAddUser } from '../models/users';
import { digest, newId } from '../lib/secrets';
import { startService } from '../service/service';
import { Caller } from '../testing/caller';
import { runCommand } from '../testing/commandLine';
import { addEpisode, rightAnswers } from '../testing/offers';
import { TestCity } from '../testing/testCity';
import { postgresUrl } from '../testing/temporaryDatabase';
import { auditLedger } from './audit';
import { wipeErased } from './maintenance';

test("a member's quiz results go with their account, and the household keeps the points", async () => {
  const city = await TestCity.start();
  const owner = await city.owner();
  const member = await city.memberWith(owner);
  const params = { id: await addEpisode(city) };
  for (const answers of [[2, 2, 2, 2, 2], rightAnswers, rightAnswers]) {
    await member.call(calls.attemptQuiz, { params, body: { answers } });
  }

  await member.call(calls.deleteAccount);

  const attempts = await city.context.database.read.selectFrom('quiz_attempts').selectAll().execute();
  expect(attempts).toMatchObject([{ userId: null, score: 0, total: 0, pointsAwarded: 5 }]);
  expect((await owner.household()).points).toBe(5);
  expect((await auditLedger(city.context.database)).flatMap(({ offenders }) => offenders)).toEqual([]);
});

describe.skipIf(postgresUrl)("in SQLite's files", () => {
  /** The marks in addresses and names that the files' bytes hold. */
  const marksIn = (...files: string[]) =>
    new Set(files.filter(existsSync).flatMap((file) => readFileSync(file, 'latin1').match(/(gone|kept)\d+x/g) ?? []));
  const gone = (marks: Set<string>) => [...marks].filter((mark) => mark.startsWith('gone'));

  test('700 of 1,000 accounts are deleted, and no address or name is left in the file, its log or a new backup', async () => {
    const city = await TestCity.start();
    const { database } = city.context;
    const { url, folder } = city.environment.storage;
    const marks = Array.from(
      { length: 1000 },
      (_, index) => `${index % 10 < 7 ? 'gone' : 'kept'}${(index * 7919) % 1000}x`,
    );
    const inCrowds = async (some: string[], act: (phone: Caller, mark: string) => Promise<unknown>) => {
      for (let from = 0; from < some.length; from += 50) {
        await Promise.all(some.slice(from, from + 50).map((mark) => act(new Caller(() => city.url, mark), mark)));
      }
    };
    await database.write(async (tx) => {
      for (const mark of marks) {
        const user = { id: newId(), email: `${mark}@example.org`, displayName: `Ana ${mark}`, householdId: null };
        await findOrAddUser(tx, { ...user, createdAt: city.now });
        await addSignIn(tx, { tokenHash: digest(mark), userId: user.id, lastUsedAt: city.now });
      }
    });
    await inCrowds(marks, (phone, mark) => phone.call(calls.createHousehold, { body: { name: `Home ${mark}` } }));
    await inCrowds(gone(new Set(marks)), (phone) => phone.call(calls.deleteAccount));
    const backup = join(folder, 'backup.sqlite');

    expect((await runCommand(['backup', backup], city.environment.env)).code).toBe(0);
    expect([gone(marksIn(backup)), marksIn(backup).size]).toEqual([[], 300]);

    expect(gone(marksIn(`${url}-wal`))).not.toEqual([]);
    await wipeErased(city.context);
    const left = marksIn(url, `${url}-wal`);
    expect([gone(left), left.size]).toEqual([[], 300]);
    expect((await auditLedger(database)).flatMap(({ offenders }) => offenders)).toEqual([]);
  });

  test('a trace that deleting does not reach stays out of a backup, and goes when the server stops', async () => {
    const city = await TestCity.start();
    const { url, folder } = city.environment.storage;
    const leaver = await city.signIn('gone1x@example.org');
    await city.signIn('kept1x@example.org');
    // Leaves the row's old bytes in its page, as SQLite does now and then by itself.
    const careless = new Sqlite(url);
    careless.prepare(`update users set "displayName" = ? where id = ?`).run('x'.repeat(64), leaver.user.id);
    careless.close();
    await leaver.call(calls.deleteAccount);
    await city.context.database.emptyLog();
    await runCommand(['backup', join(folder, 'backup')], city.environment.env);
    expect([gone(marksIn(join(folder, 'backup'))), gone(marksIn(url))]).toEqual([[], ['gone1x']]);

    await (await startService(city.context)).stop();

    expect([...marksIn(url, `${url}-wal`)]).toEqual(['kept1x']);
  });
});
