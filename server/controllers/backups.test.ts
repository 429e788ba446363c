import {
  chmodSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statfsSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { listFailingChecks } from './checks';
import { withCopy } from '../database/sqliteCopies';
import { hourMs } from '../rules/time';
import { postgresUrl } from '../testing/temporaryDatabase';
import { TestCity } from '../testing/testCity';
import { backUpIfDue, listBackups } from './backups';

const named = (...days: number[]) => days.map((day) => `city-2027-01-${String(day).padStart(2, '0')}.sqlite`);

/** The test runs the job itself, on the city's clock. */
async function start() {
  const city = await TestCity.start();
  const { folder: home, url } = city.environment.storage;
  const folder = join(home, 'backups');
  const context = (databaseUrl = url) => ({
    ...city.context,
    settings: { ...city.context.settings, backupDir: folder, databaseUrl },
  });
  const runAt = (time: string, databaseUrl?: string) => (city.setTime(time), backUpIfDue(context(databaseUrl)));
  // 03:10 in the city.
  const runNights = async (...days: number[]) => {
    for (const day of days) await runAt(new Date(Date.UTC(2027, 0, day, 2, 10)).toISOString());
  };
  return { city, home, folder, context, runAt, runNights, files: () => readdirSync(folder).sort() };
}

/** Root may read any file, so it becomes `nobody` meanwhile, who may be unable to reach `folder` from above. */
async function unprivilegedIn<Result>(folder: string, work: () => Promise<Result>) {
  const [cwd, isRoot] = [process.cwd(), process.geteuid() === 0];
  process.chdir(folder);
  try {
    if (isRoot) process.seteuid('nobody');
    return await work();
  } finally {
    if (isRoot) process.seteuid(0);
    process.chdir(cwd);
  }
}

describe.skipIf(postgresUrl)('the nightly backup', () => {
  test('is made when none is fresh, and then once each night, for the owner alone', async () => {
    const { folder, runAt, files } = await start();

    await runAt('2027-01-06T10:00Z');
    await runAt('2027-01-07T01:50Z');
    expect(files()).toEqual(named(6));

    await runAt('2027-01-07T02:05Z');
    const { ino } = statSync(join(folder, ...named(7)));
    await runAt('2027-01-07T02:50Z');
    await runAt('2027-01-08T04:00Z');
    expect([files(), statSync(join(folder, ...named(7))).ino]).toEqual([named(6, 7), ino]);

    await runAt('2027-01-08T04:10Z');
    expect(files()).toEqual(named(6, 7, 8));
    expect([folder, join(folder, ...named(8))].map((path) => statSync(path).mode & 0o077)).toEqual([0, 0]);
  });

  test('keeps its newest seven, removes what a kill left, and touches nothing that a person put there', async () => {
    const { city, folder, runNights, files } = await start();
    await runNights(2);
    // Even a copy of a nightly copy, as after a restore, is not the job's.
    await withCopy(join(folder, ...named(2)), join(folder, 'x'), (copy) =>
      [1, 9].forEach((day) => writeFileSync(join(folder, ...named(day)), readFileSync(copy))),
    );
    const byHand = readFileSync(join(folder, ...named(9)));
    for (const name of ['notes.txt', 'nightly.77.unfinished']) writeFileSync(join(folder, name), '');
    await city.owner();

    await runNights(3, 4, 5, 6, 7, 8, 9, 10, 11, 12);

    expect(files()).toEqual([...named(1, 5, 6, 7, 8, 9, 10, 11, 12), 'notes.txt']);
    expect(readFileSync(join(folder, ...named(9))).equals(byHand)).toBe(true);
  });

  test('that is dated ahead of the clock is not fresh, and goes first', async () => {
    const { city, context, runAt, runNights, files } = await start();
    await runNights(1, 2, 3, 4, 5, 6, 30);
    city.setTime('2027-01-08T10:00Z');
    expect(await listFailingChecks(context())).toEqual(['backup']);

    await runAt('2027-01-08T10:00Z');

    expect([files(), await listFailingChecks(context())]).toEqual([named(1, 2, 3, 4, 5, 6, 8), []]);
    city.now += 26 * hourMs;
    expect(await listFailingChecks(context())).toEqual(['backup']);
  });

  test('costs no earlier copy when the database is damaged, or the disk has no room', async () => {
    const { home, folder, context, runAt, runNights, files } = await start();
    await runNights(1, 2, 3, 4, 5, 6, 7);
    const database = join(home, 'other.sqlite');
    const copy = readFileSync(join(folder, ...named(7)));
    writeFileSync(database, copy.fill(7, copy.length - 20_000));

    await expect(runAt('2027-01-08T02:10Z', database)).rejects.toThrow('is damaged');

    // A sparse file, which takes no room itself.
    const { bavail, bsize } = statfsSync(home);
    truncateSync(database, bavail * bsize);
    await expect(runAt('2027-01-08T02:25Z', database)).rejects.toThrow(/has .* MB free, and needs/);
    expect(await listFailingChecks(context(database))).toEqual(['disk']);
    expect(files()).toEqual(named(1, 2, 3, 4, 5, 6, 7));
  });

  test('passes over a file that it may not read, and finds the others', async () => {
    const { city, folder, runNights } = await start();
    await runNights(2, 3);
    chmodSync(folder, 0o755);
    chmodSync(join(folder, ...named(2)), 0o644);
    chmodSync(join(folder, ...named(3)), 0);

    const backups = await unprivilegedIn(folder, () => listBackups('.', city.now, city.context.settings.cityTimeZone));

    expect(backups.map(({ path }) => path)).toEqual(named(2));
  });

  test('does not take an empty file or a folder for a backup', async () => {
    const { folder, context, runAt } = await start();
    mkdirSync(join(folder, ...named(5)), { recursive: true });
    writeFileSync(join(folder, ...named(6)), '');
    expect(await listFailingChecks(context())).toEqual(['backup']);

    await runAt('2027-01-07T10:00Z');

    expect(existsSync(join(folder, ...named(7)))).toBe(true);
  });
});
