import { existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat, utimes } from 'node:fs/promises';
import { join } from 'node:path';

import { keptBackups } from '../config/settings';
import { isQuietHour } from './maintenance';
import { readApplicationId, withCopy } from '../database/sqliteCopies';
import type { Context } from '../lib/context';
import { removeGradually, requireRoom } from '../lib/disk';
import { periodOfDay, toCityDay } from '../rules/periods';
import { hourMs, minuteMs } from '../rules/time';

/** A day, with room for a change of the clocks and for the copying. */
export const freshHours = 26;

/** The SQLite application id of nightly backups, which tells them from manual backups with a similar name. */
const nightlyId = 0x52524e42;

interface Backup {
  path: string;
  ageMs: number;
  isNightly: boolean;
}

/** The backups in `folder`, newest first. Those dated in the future by a wrong clock come last, as if oldest. */
export async function listBackups(folder: string, now: number, timeZone: string): Promise<Backup[]> {
  const entries = await readdir(folder, { withFileTypes: true }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
    return [];
  });
  const backups: Backup[] = [];
  for (const { name } of entries.filter((entry) => entry.isFile())) {
    const [, day] = /^city-(\d{4}-\d\d-\d\d)\.sqlite$/.exec(name) ?? [];
    const path = join(folder, name);
    // Someone else's copy may be unreadable, which must not stop the server's own.
    const id = day && (await readApplicationId(path).catch(() => undefined));
    if (!day || id === undefined) continue;
    const { start, end } = periodOfDay(day, timeZone);
    // Its name counts too, since copying a file gives it a new time.
    const madeAt = Math.min((await stat(path)).mtimeMs, end);
    const isAhead = start > now || madeAt > now + minuteMs;
    backups.push({ path, ageMs: isAhead ? Infinity : Math.max(0, now - madeAt), isNightly: id === nightlyId });
  }
  return backups.sort((first, second) => first.ageMs - second.ageMs);
}

async function flushFolder(path: string): Promise<void> {
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** Backs up in the quiet hour, and whenever no fresh copy exists. Old copies go only once the new one is safe. */
export async function backUpIfDue(context: Context): Promise<void> {
  const { backupDir: folder, databaseUrl, cityTimeZone } = context.settings;
  if (!folder) return;
  const now = context.clock();
  const earlier = await listBackups(folder, now, cityTimeZone);
  if ((earlier[0]?.ageMs ?? Infinity) < (isQuietHour(context) ? 1 : freshHours) * hourMs) return;

  const target = join(folder, `city-${toCityDay(now, cityTimeZone)}.sqlite`);
  if (existsSync(target) && !earlier.some(({ path, isNightly }) => path === target && isNightly)) {
    return context.log.warn(`No backup was made: ${target} exists, and is not the server's to replace.`);
  }

  await mkdir(folder, { recursive: true, mode: 0o700 });
  // Removes the unfinished backups of a server that was killed.
  for (const name of await readdir(folder)) if (/^nightly\.\d+\.unfinished/.test(name)) await rm(join(folder, name));
  await requireRoom(folder, databaseUrl);
  const place = async (copy: string): Promise<void> => {
    await utimes(copy, new Date(now), new Date(now));
    await rename(copy, target);
  };
  await withCopy(databaseUrl, join(folder, 'nightly'), place, nightlyId);
  await flushFolder(folder);
  context.log.info(`Backed up to ${target}`);

  const others = earlier.filter(({ path, isNightly }) => isNightly && path !== target);
  for (const { path } of others.slice(keptBackups - 1)) await removeGradually(path);
}
