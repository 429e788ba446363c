import type { BinStatus } from '@recycling/contract';

import type { Context } from '../context';
import type { Database, Queries } from '../database/database';
import { binListVersion, binsInService, saveBinKey, saveBinStatus, saveLastSeen } from '../models/bins';
import { Refusal } from '../refusal';
import { isSilent, silenceCutoff } from '../rules/binStatus';
import { minuteMs } from '../rules/time';
import { digest, randomSecret } from '../secrets';
import type { Callers } from './shared/callers';
import type { Controller } from './shared/controller';
import { binView, wholeList } from './shared/views';

export function requireOwnBin(bin: Callers['bin'], binId: string): void {
  if (binId !== bin.id) throw new Refusal('wrong_bin', 'This key belongs to another bin than binId names.');
}

async function noteSignOfLife(tx: Queries, bin: Callers['bin'], status: BinStatus, now: number): Promise<void> {
  await saveLastSeen(tx, { id: bin.id, lastSeenAt: now });
  if (status !== bin.status || isSilent(bin.lastSeenAt, now)) await saveBinStatus(tx, bin.id, status, now);
}

/**
 * A scan shows that a bin is alive, but only heartbeats start the watch for silence: a bin that sends none would
 * otherwise show as offline between bags.
 */
export async function noteScanFrom(tx: Queries, bin: Callers['bin'], now: number): Promise<void> {
  if (bin.lastSeenAt !== null && now - bin.lastSeenAt >= minuteMs) await noteSignOfLife(tx, bin, bin.status, now);
}

export const reportHeartbeat: Controller<'reportHeartbeat'> = ({ database, clock }, { caller: bin, body }) => {
  requireOwnBin(bin, body.binId);
  return database.write((tx) => noteSignOfLife(tx, bin, body.status, clock()));
};

export const listBins: Controller<'listBins'> = async ({ database, clock }) => {
  const now = clock();
  return wholeList((await binsInService(database.read)).map((bin) => binView(bin, now)));
};

export async function versionOfBinList({ database, clock }: Context): Promise<string> {
  const version = await binListVersion(database.read, { silentSince: silenceCutoff(clock()) });
  return `${version?.revision}.${version?.latestSilent}`;
}

/** Makes a key for the bin and ends its old one. Only the hash is kept, so this is the one time that it shows. */
export async function replaceBinKey(database: Database, binId: string): Promise<string> {
  const key = randomSecret('bin');
  if (!(await database.write((tx) => saveBinKey(tx, binId, digest(key))))) {
    throw new Refusal('not_found', `No bin in service has the id "${binId}".`);
  }
  return key;
}
