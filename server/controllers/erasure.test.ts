import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import Sqlite from 'better-sqlite3';
import { describe, expect, test } from 'vitest';

import { addSignIn } from '../models/signIns';
import { findOrAddUser } from '../models/users';
import { digest, newId } from '../lib/secrets';
import { dayMs } from '../rules/time';
import { createApp } from '../routes/app';
import { startService } from '../service/service';
import { Caller } from '../testing/caller';
import { runCommand } from '../testing/commandLine';
import { everyRow } from '../testing/everyRow';
import { addEpisode, addReward, rightAnswers } from '../testing/offers';
import { signInOperator } from '../testing/staff';
import { TestCity } from '../testing/testCity';
import { postgresUrl } from '../testing/temporaryDatabase';
import { auditLedger } from './audit';
import { pruneOldRows, wipeErased } from './maintenance';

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

async function pruneAt(city: TestCity, time: number) {
  city.now = time;
  await pruneOldRows(city.context, new AbortController().signal);
}

test('what stays after a deletion, and for how long, is what the privacy page says', async () => {
  const city = await TestCity.start();
  const { database } = city.context;
  const [bin, episode, reward] = [await city.bin(), await addEpisode(city), await addReward(city, { cost: 5 })];
  const operator = await signInOperator(city);
  const tablesInUse = async () => {
    const names = (await database.read.introspection.getTables()).map(({ name }) => name);
    const rows = await Promise.all(names.map((name) => database.read.selectFrom(name).selectAll().execute()));
    return names.filter((_name, index) => rows[index].length > 0);
  };
  // The operator's sign-in has used the rate limits already.
  const citysOwn = (await tablesInUse()).filter((name) => name !== 'rate_windows');
  const left = async () => (await tablesInUse()).filter((name) => !citysOwn.includes(name)).sort();

  const ana = await city.owner('Kovač home', 'ana.kovac@example.org');
  const bags = [await ana.dispose(bin), await ana.dispose(bin)];
  const household = await ana.household();
  await ana.call(calls.markWatched, { params: { id: episode } });
  await ana.call(calls.attemptQuiz, { params: { id: episode }, body: { answers: rightAnswers }, idempotencyKey: 'k' });
  const voucher = await ana.call(calls.redeemReward, { params: { id: reward } });
  const note = 'A neighbour saw it';
  await operator.call(adminCalls.markVoucherUsed, { body: voucher, idempotencyKey: 'k' });
  await operator.call(adminCalls.takeBack, { body: { codeId: bags[0].id, note } });
  await operator.call(adminCalls.pauseHousehold, { params: household, body: { paused: true, note } });
  await operator.call(adminCalls.endSignIns, { params: ana.user, body: { note } });
  await (await city.signIn(ana.user.email)).call(calls.deleteAccount);

  const stored = await everyRow(database);
  for (const trace of [
    'ana.kovac',
    'Kovač',
    note,
    ana.user.id,
    household.id,
    voucher.id,
    ...bags.map(({ id }) => id),
  ]) {
    expect(stored).not.toContain(trace);
  }
  const { items: log } = await operator.call(adminCalls.listStaffActions);
  expect(log.map(({ action }) => action)).toEqual(['sign_ins_ended', 'paused', 'bag_taken_back']);

  const [, page] = /id="afterDeletion"([^]*)/.exec((await city.visitor.fetch('/privacy')).body);
  const daysOf = (words: string) => Number(new RegExp(`${words}.*?(\\d+) days`).exec(page)[1]);
  const forGood = ['bag_totals', 'deleted_bags', 'deleted_vouchers', 'staff_actions'];
  const forDays = Object.entries({
    rate_windows: 1,
    idempotency_keys: daysOf('replies to staff'),
    mailbox_records: daysOf('salted hash'),
    scans: daysOf('scans stay'),
  });
  const deletedAt = city.now;
  expect(await left()).toEqual([...forGood, ...forDays.map(([table]) => table)].sort());
  for (const [table, days] of forDays) {
    await pruneAt(city, deletedAt + (days - 1) * dayMs);
    expect(await left()).toContain(table);
    await pruneAt(city, deletedAt + days * dayMs + 1);
    expect(await left()).not.toContain(table);
  }
  expect(await left()).toEqual(forGood);
});

test('a note on a household that someone left before deleting their account is emptied after 90 days', async () => {
  const city = await TestCity.start();
  const owner = await city.owner();
  const [marko, params] = [await city.memberWith(owner), await owner.household()];
  const body = { paused: true, note: 'Marko showed one bag twice' };
  await (await signInOperator(city)).call(adminCalls.pauseHousehold, { params, body });
  await marko.call(calls.removeMember, { params: { id: params.id, userId: marko.user.id } });
  await marko.call(calls.deleteAccount);
  const log = () => city.context.database.read.selectFrom('staff_actions').select(['action', 'note']).execute();

  await pruneAt(city, city.now + 90 * dayMs);
  expect(await log()).toEqual([{ action: 'paused', note: body.note }]);
  await pruneAt(city, city.now + 1);
  expect(await log()).toEqual([{ action: 'paused', note: '' }]);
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

    await (await startService(city.context, createApp(city.context))).stop();

    expect([...marksIn(url, `${url}-wal`)]).toEqual(['kept1x']);
  });
});
