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
import { AgentProcess } from '../testing/agentProcess';
import { Caller } from '../testing/caller';
import { runCommand } from '../testing/commandLine';
import { everyRow } from '../testing/everyRow';
import { StandInBin } from '../testing/people';
import { placeReleasedCity, readRecording, releasedFile, releasedPath } from '../testing/releasedCity';
import { TestCity } from '../testing/testCity';
import { postgresUrl, type TemporaryDatabase } from '../testing/temporaryDatabase';

const recording = await readRecording(postgresUrl ? 'postgres' : 'sqlite');
const { now, tokens, binKeys } = recording;

const openCity = (fill = ({ url }: TemporaryDatabase) => placeReleasedCity(url)) => TestCity.start({}, { fill, now });

const as = (city: TestCity, who: keyof typeof tokens) => new Caller(() => city.url, tokens[who]);

/**
 * A bin with no key now reads as offline and needs a visit, paused households have a list of their own, and an error's
 * English may be reworded.
 */
function asExpectedToday(body: unknown) {
  const today = (_name: string, value) => {
    if (value?.error) return { error: value.error };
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
  };
  return body && JSON.parse(JSON.stringify(body), today);
}

/** New fields may appear. Every list must keep its length and order, but the guide, which has its own test. */
async function expectSameAnswers(city: TestCity, answers = recording.answers) {
  for (const { who, path, request, status, body } of answers.filter(({ path }) => !path.endsWith('/guide'))) {
    const answer = await as(city, who).fetch(path, request);
    expect
      .soft({ status: answer.status, body: answer.body }, `${who}: ${path}`)
      .toMatchObject({ status, body: asExpectedToday(body) });
  }
}

async function expectAuditToPass(city: TestCity) {
  const { code, stdout } = await runCommand(['audit'], city.environment.env);
  expect(code, stdout).toBe(0);
}

test('the city of 0.1.0 answers as it did, and passes the audit', async () => {
  const city = await openCity();

  await expectSameAnswers(city);

  const picture = await fetch(city.url + recording.picture.path);
  expect(Buffer.from(await picture.arrayBuffer()).toString('base64')).toBe(recording.picture.base64);
  await expectAuditToPass(city);
});

test('a kill just before the upgrade commits leaves the city as it was, and the next start upgrades it', async () => {
  const city = await openCity(async ({ url }) => {
    await placeReleasedCity(url);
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

  await expectSameAnswers(city);
  await expectAuditToPass(city);
});

test('its guide grows, and keeps its entries and what the city changed', async () => {
  const { items } = await as(await openCity(), 'operator').call(adminCalls.listGuideEntries);

  const before = recording.answers.find(({ path }) => path === adminCalls.listGuideEntries.path).body.items;
  expect(items.length).toBeGreaterThan(before.length);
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

  expect((await bin('b1').confirm(await newest('used'))).body).toEqual({ result: 'already_used' });
  expect((await bin('b1').confirm(await newest('expired'))).body).toEqual({ result: 'expired' });
  expect((await bin('b4').confirm(token)).status).toBe(401);
  expect((await bin('b1').confirm(token)).body).toEqual({ result: 'ok' });

  expect((await ana.call(calls.readAccount)).household).toMatchObject({ points: 185, currentStreakWeeks: 4 });
  expect((await city.visitor.call(calls.signIn, { body: recording.mailed })).user.email).toBe('marko@example.org');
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
  const lost = codes.filter(({ bag }) => bag?.state === 'uncounted');
  expect(lost.map(({ status }) => status)).toEqual(['cancelled', 'expired']);
  for (const params of lost) await operator.call(adminCalls.countBag, { params, body: { note: 'Reported late' } });

  expect((await search('ana@example.org'))[0].points).toBe(ana.points + 20);
  await expectAuditToPass(city);
});

describe.skipIf(postgresUrl)('on SQLite', () => {
  test('a backup of 0.1.0 restores, and answers its residents as the city did', async () => {
    const city = await openCity(async ({ url, folder }) => {
      const backup = join(folder, 'backup.sqlite');
      await writeFile(backup, await releasedFile('backup.sqlite'));
      const { code, stderr } = await runCommand(['restore', backup], { DATABASE_URL: url });
      expect(code, stderr).toBe(0);
    });

    await expectSameAnswers(
      city,
      recording.answers.filter(({ path }) => !path.startsWith('/admin/')),
    );
    await expectAuditToPass(city);
  });

  test("the agent sends the bags and the status that 0.1.0's agent left", async () => {
    const city = await openCity();
    const boris = as(city, 'boris');
    const queue = join(city.environment.storage.folder, 'queue');
    await cp(releasedPath('queue'), queue, { recursive: true });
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
