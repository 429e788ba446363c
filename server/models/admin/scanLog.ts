import { limits, type Page, type PageQuery } from '@recycling/contract';
import type { BagOutcome } from '@recycling/contract/admin';
import { sql } from 'kysely';

import type { Queries } from '../../database/database';
import type { CodeRow, ScanRow } from '../../database/tables';
import type { Period } from '../../rules/periods';
import { readPage } from '../paging';

export type FoundCode = Pick<CodeRow, 'id' | 'householdId' | 'category' | 'status' | 'createdAt' | 'expiresAt'> & {
  household: string;
};

export function codesBeginningWith(db: Queries, digits: string): Promise<FoundCode[]> {
  return db
    .selectFrom('codes')
    .innerJoin('households', 'households.id', 'codes.householdId')
    .select([
      'codes.id',
      'householdId',
      'category',
      'status',
      'codes.createdAt',
      'expiresAt',
      'households.name as household',
    ])
    .where('token', '>=', digits.padEnd(limits.tokenDigits, '0'))
    .where('token', '<=', digits.padEnd(limits.tokenDigits, '9'))
    .orderBy('token')
    .limit(10)
    .execute();
}

type LoggedScan = ScanRow & {
  binName: string;
  outcome: BagOutcome | null;
  category: CodeRow['category'] | null;
  household: string | null;
  householdId: string | null;
};

// Operators credit only bags whose code was never used, so a rejected report of a used code gets no outcome.
const bagOutcome = sql<BagOutcome | null>`case
  when scans.kind = 'check' or (scans.result = 'ok') <> (codes.status = 'used') then null
  when exists (select 1 from take_backs where "codeId" = codes.id) then 'taken_back'
  when scans.result = 'ok' then null
  when exists (select 1 from disposals where "codeId" = codes.id) then 'counted'
  when exists (select 1 from dismissed_bags where "codeId" = codes.id) then 'dismissed' end`;

interface ScanFilter {
  binId: string | null;
  result: ScanRow['result'] | null;
  codeIds?: string[];
  period?: Period;
}

export function pageOfScans(
  db: Queries,
  { binId, result, codeIds, period }: ScanFilter,
  page: PageQuery,
): Promise<Page<LoggedScan>> {
  // Only left joins, so that the scan log's own order drives the query.
  let scans = db
    .selectFrom('scans')
    .leftJoin('bins', 'bins.id', 'scans.binId')
    .leftJoin('codes', 'codes.id', 'scans.codeId')
    .leftJoin('households', 'households.id', 'codes.householdId')
    .selectAll('scans')
    .select((eb) => [eb.ref('bins.name').$notNull().as('binName'), 'codes.category', 'households.name as household'])
    .select(['codes.householdId', bagOutcome.as('outcome')]);
  if (period) scans = scans.where('at', '>=', period.start).where('at', '<', period.end);
  if (codeIds) scans = scans.where('scans.codeId', 'in', codeIds);
  if (binId) scans = scans.where('scans.binId', '=', binId);
  if (result) scans = scans.where('result', '=', result);
  // Must match the condition of the index of rejected scans exactly, or SQLite would not use it.
  if (result && result !== 'ok') scans = scans.where('result', '<>', sql.lit('ok'));
  return readPage(scans, 'scans', 'at', page);
}
