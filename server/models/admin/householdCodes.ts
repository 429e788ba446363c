import type { Page, PageQuery } from '@recycling/contract';

import type { Queries } from '../../database/database';
import type { CodeRow, DisposalRow, ScanRow } from '../../database/tables';
import { readPage } from '../paging';

type Credited = Pick<DisposalRow, 'verifiedAt' | 'weightGrams'> & { binName: string };

export type SettledCode = CodeRow &
  (Credited | Record<keyof Credited, null>) & { takenBackAt: number | null; dismissedId: string | null };

export function pageOfSettledCodes(db: Queries, householdId: string, page: PageQuery): Promise<Page<SettledCode>> {
  const codes = db
    .selectFrom('codes')
    .leftJoin('disposals', 'disposals.codeId', 'codes.id')
    .leftJoin('bins', 'bins.id', 'disposals.binId')
    .leftJoin('take_backs', 'take_backs.codeId', 'codes.id')
    .leftJoin('dismissed_bags', 'dismissed_bags.codeId', 'codes.id')
    .selectAll('codes')
    .select(['verifiedAt', 'weightGrams', 'bins.name as binName'])
    .select(['take_backs.at as takenBackAt', 'dismissed_bags.codeId as dismissedId'])
    .where('codes.householdId', '=', householdId)
    .$castTo<SettledCode>();
  return readPage(codes, 'codes', 'createdAt', page);
}

export type ScanOfCode = ScanRow & { binName: string; scanCount: number };

/**
 * Newest first. A code may be scanned any number of times, so this returns only its newest scans and its first
 * disposal.
 */
export function scansOfCodes(db: Queries, codeIds: string[], newest: number): Promise<ScanOfCode[]> {
  if (codeIds.length === 0) return Promise.resolve([]);
  const ranked = db
    .selectFrom('scans')
    .selectAll()
    .select(({ fn }) => [
      fn
        .countAll<number>()
        .over((rows) => rows.partitionBy('codeId'))
        .as('scanCount'),
      fn
        .agg<number>('row_number')
        .over((rows) => rows.partitionBy('codeId').orderBy('at', 'desc').orderBy('id', 'desc'))
        .as('fromNewest'),
      fn
        .agg<number>('row_number')
        .over((rows) => rows.partitionBy(['codeId', 'kind']).orderBy('at').orderBy('id'))
        .as('fromOldest'),
    ])
    .where('codeId', 'in', codeIds);
  return db
    .selectFrom(ranked.as('scans'))
    .innerJoin('bins', 'bins.id', 'binId')
    .selectAll('scans')
    .select('bins.name as binName')
    .where((eb) => eb('fromNewest', '<=', newest).or(eb('kind', '=', 'disposal').and('fromOldest', '=', 1)))
    .orderBy('fromNewest')
    .execute();
}
