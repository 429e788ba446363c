import type { Context } from '../lib/context';
import type { Queries } from '../database/database';
import type { BinRow } from '../database/tables';
import { binListVersion, binsInService, bumpBinListVersion, saveBinState, saveLastSeen } from '../models/bins';
import { ApiError } from '../lib/apiError';
import { listFullCategories, isSilent, silenceCutoff } from '../rules/binStatus';
import { splitCategories } from '../rules/categoryList';
import { minuteMs } from '../rules/time';
import type { Callers } from './shared/callers';
import type { Controller } from './shared/controller';
import { binView, wholeList } from './shared/views';

export function requireOwnBin(bin: Callers['bin'], binId: string): void {
  if (binId !== bin.id) throw new ApiError('wrong_bin', 'This key belongs to another bin than binId names.');
}

async function showChange(tx: Queries, id: string, state: Partial<BinRow>, now: number): Promise<void> {
  await saveBinState(tx, id, { ...state, updatedAt: now });
  await bumpBinListVersion(tx);
}

/**
 * A scan shows that a bin is alive, but only heartbeats start the watch for silence: a bin that sends none would
 * otherwise show as offline between bags.
 */
export async function noteScanFrom(tx: Queries, bin: Callers['bin'], now: number): Promise<void> {
  if (bin.lastSeenAt === null || Math.abs(now - bin.lastSeenAt) < minuteMs) return;
  await saveLastSeen(tx, { id: bin.id, lastSeenAt: now });
  if (isSilent(bin.lastSeenAt, now)) await showChange(tx, bin.id, {}, now);
}

export const reportHeartbeat: Controller<'reportHeartbeat'> = ({ database, clock }, { caller: bin, body }) => {
  requireOwnBin(bin, body.binId);
  const report = { status: body.status, fill: body.fill ? JSON.stringify(body.fill) : bin.fill };
  const areSameFull = listFullCategories(bin).join() === listFullCategories({ ...bin, ...report }).join();

  return database.write(async (tx) => {
    const now = clock();
    await saveLastSeen(tx, { id: bin.id, lastSeenAt: now });
    if (report.status !== bin.status || !areSameFull || isSilent(bin.lastSeenAt, now)) {
      await showChange(tx, bin.id, report, now);
    } else if (report.fill !== bin.fill) {
      // Phones do not see per cents, so they keep their list.
      await saveBinState(tx, bin.id, { fill: report.fill });
    }
  });
};

export const readBinSettings: Controller<'readBinSettings'> = async (_context, { caller: bin }) => ({
  categories: splitCategories(bin.categories),
});

export const listBins: Controller<'listBins'> = async ({ database, clock }) => {
  const now = clock();
  return wholeList((await binsInService(database.read)).map((bin) => binView(bin, now)));
};

export async function versionOfBinList({ database, clock }: Context): Promise<string> {
  const version = await binListVersion(database.read, { silentSince: silenceCutoff(clock()) });
  return `${version?.revision}.${version?.latestSilent}`;
}
