import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import { describe, expect, test } from 'vitest';

import { packagePath } from '../config/paths';
import { openPostgres } from '../database/postgres';
import { openSqlite } from '../database/sqlite';
import { toIsoWeek } from '../rules/weeks';
import { AgentProcess } from '../testing/agentProcess';
import { Caller } from '../testing/caller';
import { runCommand } from '../testing/commandLine';
import { everyRow } from '../testing/everyRow';
import { StandInBin } from '../testing/people';
import {
  placeReleasedCity,
  readRecording,
  releasedFile,
  releasedPath,
  type Release,
  releases,
} from '../testing/releasedCity';
import { TestCity } from '../testing/testCity';
import { postgresUrl, type TemporaryDatabase } from '../testing/temporaryDatabase';

/** Where today's reply differs on purpose from a release's. Each function is applied to every value in a reply. */
const changesSince: Record<Release, (value) => unknown> = {
  // A bin with no key now reads as offline and needs a visit, and paused households have a list of their own.
  '0.1.0'(value) {
    if (value?.binsInTrouble) {
      const {
        watched,
        binsInTrouble: [full, silent],
        ...figures
      } = value;
      const paused = watched.map(({ id, name, pausedAt }) => ({ id, name, pausedAt }));
      return { ...figures, paused, binsInTrouble: [full, { id: 'b3', hasKey: false }, silent] };
    }
    return ['b3', 'b4'].includes(value?.id) && value.status ? { ...value, status: 'offline' } : value;
  },
  // An error's English may be reworded.
  '0.2.0': (value) => (value?.error ? { error: value.error } : value),
};

async function expectAuditToPass(city: TestCity) {
  const { code, stdout } = await runCommand(['audit'], city.environment.env);
  expect(code, stdout).toBe(0);
}

/** What the tests need of one release's city. */
async function released(release: Release) {
  const recording = await readRecording(release);
  const as = (city: TestCity, who: string) => new Caller(() => city.url, recording.tokens[who]);
  const asExpectedToday = (body: unknown) =>
    releases
      .slice(releases.indexOf(release))
      .reduce(
        (reply, since) => reply && JSON.parse(JSON.stringify(reply), (_, value) => changesSince[since](value)),
        body,
      );

  return {
    recording,
    as,
    openCity: (fill = ({ url }: TemporaryDatabase) => placeReleasedCity(release, url)) =>
      TestCity.start({}, { fill, now: recording.now }),
    /** New fields may appear. Every list must keep its length and order, but the guide, which has its own test. */
    async expectAnswers(city: TestCity, answers: typeof recording.answers) {
      for (const { who, path, request, status, body } of answers.filter(({ path }) => !path.endsWith('/guide'))) {
        const answer = await as(city, who).fetch(path, request);
        expect
          .soft({ status: answer.status, body: answer.body }, `${who}: ${path}`)
          .toMatchObject({ status, body: asExpectedToday(body) });
      }
    },
  };
}

describe.each(releases)('the city of %s', async (release) => {
  const { recording, as, openCity, expectAnswers } = await released(release);
  const { answers, binKeys } = recording;

  test('it answers as it did, and passes the audit', async () => {
    const city = await openCity();

    await expectAnswers(city, answers);

    const picture = await fetch(city.url + recording.picture.path);
    expect(Buffer.from(await picture.arrayBuffer()).toString('base64')).toBe(recording.picture.base64);
    await expectAuditToPass(city);
  });

  // No migration follows 0.2.0's yet.
  test.skipIf(release === '0.2.0')(
    'a kill just before the upgrade commits leaves the city as it was, and the next start upgrades it',
    async () => {
      const city = await openCity(async ({ url }) => {
        await placeReleasedCity(release, url);
        const stored = async () => {
          const database = postgresUrl ? openPostgres(url) : await openSqlite(url);
          return everyRow(database).finally(() => database.close());
        };
        const before = await stored();
        const script = packagePath('server/testing/dieWhileUpgrading.ts');

        const [, signal] = await once(spawn(process.execPath, ['--import', 'tsx', script, url]), 'exit');

        expect(signal).toBe('SIGKILL');
        expect(await stored()).toBe(before);
      });

      await expectAnswers(city, answers);
      await expectAuditToPass(city);
    },
  );

  test('its guide keeps its entries and what the city changed', async () => {
    const { items } = await as(await openCity(), 'operator').call(adminCalls.listGuideEntries);

    const before = answers.find(({ path }) => path === adminCalls.listGuideEntries.path).body.items;
    expect(items.map(({ item }) => item)).toEqual(expect.arrayContaining(['Leftover food', 'Katran i premazi']));
    expect(before.map(({ id }) => items.find((entry) => entry.id === id))).toMatchObject(
      before.map(({ item, language, category }) => ({ item, language, category })),
    );
    expect(items.map(({ item }) => item)).not.toContain(recording.deletedGuideItem);
    expect(items.filter(({ item }) => item === 'Plastic bottle')).toMatchObject([
      { note: 'Leave the cap off in this city.' },
    ]);
    expect(items.filter(({ item }) => item === 'Ajvar jar')).toMatchObject([{ category: 'glass' }]);
  });

  test('its codes, keys and passcodes go on working, and what was closed stays closed', async () => {
    const city = await openCity();
    const ana = as(city, 'ana');
    const bin = (id: keyof typeof binKeys) => new StandInBin(() => city.url, binKeys[id], id);
    const newest = async (status: 'active' | 'used' | 'expired') =>
      (await ana.call(calls.listCodes, { query: { status } })).items[0]!.token;
    const token = await newest('active');
    const { points } = (await ana.call(calls.readAccount)).household;

    expect((await bin('b1').confirm(await newest('used'))).body).toEqual({ result: 'already_used' });
    expect((await bin('b1').confirm(await newest('expired'))).body).toEqual({ result: 'expired' });
    expect((await bin('b4').confirm(token)).status).toBe(401);
    expect((await bin('b1').confirm(token)).body).toEqual({ result: 'ok' });

    expect((await ana.call(calls.readAccount)).household).toMatchObject({ points: points + 10, currentStreakWeeks: 4 });
    expect((await city.visitor.call(calls.signIn, { body: recording.mailed })).user.email).toBe('marko@example.org');
    await expectAuditToPass(city);
  });

  test('a pause that it set follows the owner, and a take-back of all its bags leaves no streak', async () => {
    const city = await openCity();
    const [operator, ana] = [as(city, 'operator'), as(city, 'ana')];
    await expect((await city.owner('Again', 'cvijeta+2@example.org')).issue()).rejects.toThrow('codes_paused');

    const { items } = await ana.call(calls.listCodes, { query: { status: 'used', limit: 200 } });
    for (const { id: codeId } of items) await operator.call(adminCalls.takeBack, { body: { codeId, note: 'Empty' } });

    expect((await ana.call(calls.readAccount)).household).toMatchObject({ currentStreakWeeks: 0, spendable: 0 });
    await expectAuditToPass(city);
  });

  test('its households are found by name, and the bags that it lost can be counted', async () => {
    const city = await openCity();
    const operator = as(city, 'operator');
    const search = async (text: string) => (await operator.call(adminCalls.searchHouseholds, { body: { text } })).items;

    expect(await search('petrovici')).toMatchObject([{ name: 'Петровићи' }]);
    const [ana, cvijeta] = await search('kovac');
    expect([ana, cvijeta]).toMatchObject([
      { ownerEmail: 'ana@example.org', pausedAt: null },
      { ownerEmail: 'cvijeta@example.org', pausedAt: expect.any(String) },
    ]);
    const codes = (await operator.call(adminCalls.listHouseholdCodes, { params: ana })).items;
    const lost = codes.filter(({ bag }) => bag?.state === 'uncounted' && !bag.countableAt);
    expect(lost.map(({ status }) => status)).toEqual(['cancelled', 'expired']);
    for (const params of lost) await operator.call(adminCalls.countBag, { params, body: { note: 'Reported late' } });

    expect((await search('ana@example.org'))[0].points).toBe(ana.points + 20);
    await expectAuditToPass(city);
  });

  describe.skipIf(postgresUrl)('on SQLite', () => {
    test('its backup restores, and answers its residents as the city did', async () => {
      const city = await openCity(async ({ url, folder }) => {
        const backup = join(folder, 'backup.sqlite');
        await writeFile(backup, await releasedFile(release, 'backup.sqlite'));
        const { code, stderr } = await runCommand(['restore', backup], { DATABASE_URL: url });
        expect(code, stderr).toBe(0);
      });

      await expectAnswers(
        city,
        answers.filter(({ path }) => !path.startsWith('/admin/')),
      );
      await expectAuditToPass(city);
    });

    test('the agent sends the bags and the status that its agent left', async () => {
      const city = await openCity();
      const boris = as(city, 'boris');
      const queue = join(city.environment.storage.folder, 'queue');
      await cp(releasedPath(release, 'queue'), queue, { recursive: true });
      const queued = (await readdir(queue)).filter((name) => name.endsWith('.json'));
      const waiting = (await boris.call(calls.listCodes, { query: { status: 'active' } })).items;

      const agent = new AgentProcess({ server: city.url, bin: { id: 'b1', key: binKeys.b1 }, queue });

      const firstBin = async () => (await boris.call(calls.listBins)).items[0];
      await expect.poll(firstBin, { timeout: 30_000 }).toMatchObject({ id: 'b1', status: 'full' });
      expect(await agent.endInput()).toBe(0);
      expect(await Promise.all(waiting.map(({ id }) => boris.call(calls.readCode, { params: { id } })))).toMatchObject([
        { status: 'used', receipt: { category: 'metal', weightGrams: null, pointsAwarded: 10 } },
        { status: 'used', receipt: { category: 'plastic', weightGrams: 1250, pointsAwarded: 10 } },
      ]);
      expect((await readdir(queue)).filter((name) => queued.includes(name))).toEqual([]);
      await expectAuditToPass(city);
    });
  });
});

describe('what only 0.2.0 stored', async () => {
  const { recording, as, openCity } = await released('0.2.0');
  const { keyed, codeIds, binKeys, replacedBinKey } = recording;
  const bin = (city: TestCity, id: string, key = binKeys[id]) => new StandInBin(() => city.url, key, id);

  test('a repeat of a write with an idempotency key does nothing again', async () => {
    const city = await openCity();
    const stored = () =>
      Promise.all(
        (['point_entries', 'codes', 'vouchers', 'quiz_attempts', 'staff_actions'] as const).map((table) =>
          city.context.database.read.selectFrom(table).select('id').orderBy('id').execute(),
        ),
      );
    const before = await stored();

    for (const { who, path, request, status, body } of keyed) {
      const repeat = await as(city, who).fetch(path, request);
      // A resident gets the record as it now stands, and staff get the first reply.
      expect(repeat, path).toMatchObject({ status, body: path.startsWith('/admin/') ? body : { id: body.id } });
    }
    const { who, request, body } = keyed.find(({ path }) => path === '/codes');
    const withOtherBody = await as(city, who).fetch('/codes', { ...request, body: '{"category":"metal"}' });
    expect(withOtherBody.body.id).toBe(body.id);

    expect(await stored()).toEqual(before);
  });

  test('a passed check is remembered, also where a refusal came after it', async () => {
    const city = await openCity();
    const ids = [codeIds.passedThenExpired, codeIds.passedThenRefused];
    const codes = await city.context.database.read.selectFrom('codes').selectAll().where('id', 'in', ids).execute();
    expect(codes).toMatchObject(ids.map(() => ({ passedAt: expect.any(Number), bagIn: 0, printed: 0 })));
  });

  test('a passed check still dates a bag that is reported after its code has run out', async () => {
    const city = await openCity();
    const read = () => as(city, 'filip').call(calls.readCode, { params: { id: codeIds.passedThenExpired } });

    expect((await bin(city, 'b2').confirm((await read()).token)).body).toEqual({ result: 'ok' });

    expect(await read()).toMatchObject({ status: 'used', usedAt: '2026-12-30T16:06:00.000Z' });
    await expectAuditToPass(city);
  });

  test('a week whose only bag was taken back stays in the streak', async () => {
    const city = await openCity();
    const filip = as(city, 'filip');
    city.setTime('2027-01-12T10:00:00Z');

    await bin(city, 'b1').confirm((await filip.call(calls.issueCode, { body: { category: 'glass' } })).token);

    expect((await filip.call(calls.readAccount)).household).toMatchObject({ points: 145, currentStreakWeeks: 6 });
    await expectAuditToPass(city);
  });

  test('that week stays filled when all the other bags are taken back today', async () => {
    const city = await openCity();
    const filip = as(city, 'filip');
    const { items } = await filip.call(calls.listCodes);
    const takenBack = items.find(({ id }) => id === codeIds.takenBack).receipt;

    for (const { id: codeId } of items.filter(({ receipt }) => receipt)) {
      await as(city, 'operator').call(adminCalls.takeBack, { body: { codeId, note: 'Empty' } });
    }

    expect((await filip.call(calls.readAccount)).household).toMatchObject({
      lastActiveWeek: toIsoWeek(Date.parse(takenBack.usedAt), 'Europe/Sarajevo'),
      bestStreakWeeks: 5,
      spendable: 0,
    });
    await expectAuditToPass(city);
  });

  test('a bag in a week ahead of the clock joins the streak once that week has come', async () => {
    const city = await openCity();
    const goran = as(city, 'goran');

    for (const day of ['01-12', '01-19', '01-26', '02-09']) {
      city.setTime(`2027-${day}T10:00:00Z`);
      await bin(city, 'b1').confirm((await goran.call(calls.issueCode, { body: { category: 'glass' } })).token);
    }

    expect((await goran.call(calls.readAccount)).household).toMatchObject({ currentStreakWeeks: 7 });
    await expectAuditToPass(city);
  });

  test("a bin's replaced key stays ended, and its new one works", async () => {
    const city = await openCity();

    expect((await bin(city, 'b2', replacedBinKey).attempt(calls.readBinSettings)).status).toBe(401);
    expect((await bin(city, 'b2').attempt(calls.readBinSettings)).status).toBe(200);
  });
});
