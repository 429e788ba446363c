import { sql } from 'kysely';

import type { Queries } from '../database/database';
import { prepared, preparedOne } from '../database/prepared';
import type { BinRow } from '../database/tables';
import { newId } from '../lib/secrets';
import { allowedSilenceMs } from '../rules/binStatus';
import { insertRows } from './batches';

export const findBinByKey = preparedOne((db, { keyHash }: { keyHash: string }) =>
  db
    .selectFrom('bins')
    .select([
      'id',
      'name',
      'categories',
      'status',
      'fill',
      'lastSeenAt',
      'silentAfterMs',
      'keyRefusedAt',
      'isKeyUnused',
    ])
    .select((eb) =>
      eb.exists(eb.selectFrom('bin_problems').select('binId').whereRef('binId', '=', 'bins.id')).as('hasProblems'),
    )
    .where('keyHash', '=', keyHash),
);

export function findBin(db: Queries, id: string): Promise<BinRow | undefined> {
  return db.selectFrom('bins').selectAll().where('id', '=', id).executeTakeFirst();
}

export function binsInService(db: Queries): Promise<BinRow[]> {
  return db.selectFrom('bins').selectAll().where('retiredAt', 'is', null).orderBy('sortOrder').orderBy('id').execute();
}

type NewBin = Omit<BinRow, keyof typeof newBinState>;
export const newBinState = {
  fill: '{}',
  keyHash: null,
  isKeyUnused: 0,
  keyRefusedAt: null,
  oldKeyTriedAt: null,
  lastSeenAt: null,
  silentAfterMs: allowedSilenceMs(),
  batteryPercent: null,
  firmware: null,
  fault: null,
  testedAt: null,
  retiredAt: null,
};

export async function addBins(tx: Queries, bins: NewBin[]): Promise<void> {
  await insertRows(
    tx,
    'bins',
    bins.map((bin) => ({ ...newBinState, ...bin })),
  );
  await bumpBinListVersion(tx);
}

export const saveLastSeen = prepared((db, { id, lastSeenAt }: { id: string; lastSeenAt: number }) =>
  db.updateTable('bins').set({ lastSeenAt }).where('id', '=', id),
);

export async function saveBinState(tx: Queries, id: string, state: Partial<BinRow>): Promise<void> {
  await tx.updateTable('bins').set(state).where('id', '=', id).execute();
}

/** Every write that changes what `GET /bins` shows must call this, or phones keep the old list. */
export async function bumpBinListVersion(tx: Queries): Promise<void> {
  await tx.updateTable('revisions').set({ value: newId() }).where('name', '=', 'bins').execute();
}

// Must match the index's expression exactly.
const silentAt = sql<number>`"lastSeenAt" + "silentAfterMs"`;

/** The list changes on a write, or when another bin goes offline by missing its heartbeat. */
export const binListVersion = preparedOne((db, { now }: { now: number }) =>
  db
    .selectFrom('revisions')
    .select([
      'value as revision',
      db
        .selectFrom('bins')
        .select(silentAt.as('at'))
        .where(silentAt, '<=', now)
        .orderBy(silentAt, 'desc')
        .limit(sql.lit(1))
        .as('latestSilent'),
    ])
    .where('name', '=', 'bins'),
);
