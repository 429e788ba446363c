import type { Context } from '../lib/context';
import type { Queries } from '../database/database';
import { saveProblem } from '../models/binProblems';
import { binListVersion, binsInService, bumpBinListVersion, findBin, saveBinState, saveLastSeen } from '../models/bins';
import { ApiError, orNotFound } from '../lib/apiError';
import { allowedSilenceMs, isSilent, listFullCategories } from '../rules/binStatus';
import { splitCategories } from '../rules/categoryList';
import { binProblemLimits } from '../rules/rateLimits';
import { minuteMs } from '../rules/time';
import type { Callers } from './shared/callers';
import type { Controller } from './shared/controller';
import { writeAsMember } from './shared/membership';
import { consumeRateLimits, countHits } from './shared/rateLimits';
import { binView, wholeList } from './shared/views';

export function requireOwnBin(bin: Callers['bin'], binId: string): void {
  if (binId !== bin.id) throw new ApiError('wrong_bin', 'This key belongs to another bin than binId names.');
}

async function showChange(tx: Queries, id: string, now: number): Promise<void> {
  await saveBinState(tx, id, { updatedAt: now });
  await bumpBinListVersion(tx);
}

/**
 * A scan shows that a bin is alive, but only a heartbeat starts offline detection: a bin that sends none would
 * otherwise show as offline between bags.
 */
export async function noteScanFrom(tx: Queries, bin: Callers['bin'], now: number): Promise<void> {
  if (bin.lastSeenAt === null || Math.abs(now - bin.lastSeenAt) < minuteMs) return;
  await saveLastSeen(tx, { id: bin.id, lastSeenAt: now });
  if (isSilent(bin, now)) await showChange(tx, bin.id, now);
}

export const reportHeartbeat: Controller<'reportHeartbeat'> = ({ database, clock }, { caller: bin, body }) => {
  requireOwnBin(bin, body.binId);
  const report = {
    status: body.status,
    silentAfterMs: allowedSilenceMs(body.nextInSeconds),
    fault: body.fault ?? null,
    // Undefined keeps what is stored.
    batteryPercent: body.batteryPercent ?? undefined,
    firmware: body.firmware ?? undefined,
    fill: body.fill ? JSON.stringify(body.fill) : bin.fill,
  };
  const areSameFull = listFullCategories(bin).join() === listFullCategories({ ...bin, ...report }).join();

  return database.write(async (tx) => {
    const now = clock();
    await saveBinState(tx, bin.id, { ...report, lastSeenAt: now });
    // Phones are not shown fill levels or health, so those alone do not invalidate their cached list.
    if (report.status !== bin.status || !areSameFull || isSilent(bin, now)) await showChange(tx, bin.id, now);
  });
};

export const reportBinProblem: Controller<'reportBinProblem'> = (context, { caller, params }) =>
  writeAsMember(context, caller, async (tx, household) => {
    const bin = await findBin(tx, params.id);
    const { id: binId } = orNotFound(bin?.retiredAt === null ? bin : undefined, 'bin');
    const now = context.clock();
    const { sameBin, bins } = binProblemLimits(caller.user.id, binId, context.settings.rateLimitFactor);
    const isRepeat = await countHits(tx, [sameBin], now);
    if (!isRepeat) await consumeRateLimits(tx, [bins], now);
    await saveProblem(tx, { binId, householdId: household.id, at: now });
  });

export const readBinSettings: Controller<'readBinSettings'> = async (_context, { caller: bin }) => ({
  categories: splitCategories(bin.categories),
});

export const listBins: Controller<'listBins'> = async ({ database, clock }) => {
  const now = clock();
  return wholeList((await binsInService(database.read)).map((bin) => binView(bin, now)));
};

export async function versionOfBinList({ database, clock }: Context): Promise<string> {
  const version = await binListVersion(database.read, { now: clock() });
  return `${version?.revision}.${version?.latestSilent}`;
}
