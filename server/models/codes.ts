import { type CodeStatus, latestPlausibleExpiry, type Page, type PageQuery } from '@recycling/contract';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';

import type { Queries } from '../database/database';
import { prepared, preparedOne } from '../database/prepared';
import type { CodeRow, DisposalRow, Tables } from '../database/tables';
import { earliestActiveIssue } from '../rules/codeExpiry';
import { readPage } from './paging';

type DisposalFacts = Pick<DisposalRow, 'binId' | 'weightGrams' | 'pointsAwarded' | 'streakBonus' | 'verifiedAt'> & {
  binName: string;
  takenBackAt: number | null;
};

/** A code beside its disposal, whose columns are null until it is used. */
export type CodeWithDisposal = CodeRow & (DisposalFacts | Record<keyof DisposalFacts, null>);

/** The contract's `codeStatusAt`, in SQL. */
export const statusAt = (now: number): Expression<CodeStatus> =>
  sql`case when codes.status = 'active' and codes."expiresAt" not between ${now} and ${latestPlausibleExpiry(now)}
    then 'expired' else codes.status end`;

function codesOf(db: Queries, householdId: string): SelectQueryBuilder<Tables, 'codes', CodeWithDisposal> {
  return db
    .selectFrom('codes')
    .leftJoin('disposals', 'disposals.codeId', 'codes.id')
    .leftJoin('bins', 'bins.id', 'disposals.binId')
    .leftJoin('take_backs', 'take_backs.codeId', 'codes.id')
    .selectAll('codes')
    .select('take_backs.at as takenBackAt')
    .select(['binId', 'bins.name as binName', 'weightGrams', 'pointsAwarded', 'streakBonus', 'verifiedAt'])
    .where('codes.householdId', '=', householdId) as unknown as SelectQueryBuilder<Tables, 'codes', CodeWithDisposal>;
}

export const findCode = preparedOne((db, { householdId, id }: { householdId: string; id: string }) =>
  codesOf(db, householdId).where('codes.id', '=', id),
);

export function pageOfCodes(
  db: Queries,
  householdId: string,
  { status, ...page }: PageQuery & { status?: CodeStatus },
  now: number,
): Promise<Page<CodeWithDisposal>> {
  let codes = codesOf(db, householdId);
  if (status) codes = codes.where(statusAt(now), '=', status);
  if (status === 'active') codes = codes.where('codes.createdAt', '>=', earliestActiveIssue(now));
  return readPage(codes, 'codes', 'createdAt', page);
}

/** Also returns when this bin last accepted a check of the code. */
export const findCodeByToken = preparedOne((db, { token, binId }: { token: string; binId: string }) =>
  db
    .selectFrom('codes')
    .select(['id', 'category', 'status', 'createdAt', 'expiresAt'])
    .select((eb) =>
      eb
        .selectFrom('scans')
        .select((scans) => scans.fn.max('at').as('latest'))
        .whereRef('codeId', '=', 'codes.id')
        .where('binId', '=', binId)
        .where('kind', '=', sql.lit('check'))
        .where('result', '=', sql.lit('ok'))
        .as('checkedAt'),
    )
    .where('token', '=', token),
);

export const recentCodes = prepared((db, { householdId, since }: { householdId: string; since: number }) =>
  db
    .selectFrom('codes')
    .select(['status', 'createdAt', 'expiresAt'])
    .where('householdId', '=', householdId)
    .where('createdAt', '>=', since)
    .orderBy('createdAt', 'desc'),
);

export const addCode = prepared((db, code: Omit<CodeRow, 'lastScan'>) => db.insertInto('codes').values(code));

/** Only an active code can change its status. */
export const closeCode = prepared((db, { id, status }: { id: string; status: 'expired' | 'cancelled' }) =>
  db.updateTable('codes').set({ status }).where('id', '=', id).where('status', '=', 'active'),
);

/** Clears `lastScan`, since the disposal records this scan. */
export const spendCode = prepared((db, { id }: { id: string }) =>
  db.updateTable('codes').set({ status: 'used', lastScan: null }).where('id', '=', id).where('status', '=', 'active'),
);

/** A `passedAt` of null keeps the stored one. */
export const saveLastScan = prepared((db, { id, lastScan, passedAt }: Pick<CodeRow, 'id' | 'lastScan' | 'passedAt'>) =>
  db
    .updateTable('codes')
    .set({ lastScan, passedAt: sql`coalesce(${passedAt}, "passedAt")` })
    .where('id', '=', id),
);

export async function saveMarks(
  tx: Queries,
  id: string,
  marks: Pick<CodeRow, 'bagIn' | 'printed' | 'passedAt'>,
): Promise<void> {
  await tx.updateTable('codes').set(marks).where('id', '=', id).execute();
}
