import type { Category, LedgerSide, Page, PageQuery } from '@recycling/contract';
import { sql } from 'kysely';

import type { Queries } from '../database/database';
import type { PointEntryRow } from '../database/tables';
import { readPage } from './paging';

/** An entry with what it was for, as far as that is still on record. */
export interface ExplainedEntry extends PointEntryRow {
  category: Category | null;
  binName: string | null;
  title: string | null;
  titles?: string | null;
  episodeTitle: string | null;
}

export function pageOfEntries(
  db: Queries,
  householdId: string,
  { side, ...page }: PageQuery & { side?: LedgerSide },
): Promise<Page<ExplainedEntry>> {
  const entries = db
    .selectFrom('point_entries')
    .leftJoin('disposals', 'disposals.codeId', 'refId')
    .leftJoin('bins', 'bins.id', 'disposals.binId')
    .leftJoin('vouchers', 'vouchers.id', 'refId')
    .leftJoin('quiz_attempts', 'quiz_attempts.id', 'refId')
    .leftJoin('episodes', 'episodes.quizId', 'quiz_attempts.quizId')
    .selectAll('point_entries')
    .select(['disposals.category', 'bins.name as binName', 'vouchers.title', 'vouchers.titles'])
    .select('episodes.title as episodeTitle')
    .where('point_entries.householdId', '=', householdId);
  // A literal, or the planner would not take the index of purchases.
  const ofSide = side ? entries.where('reason', side === 'spent' ? '=' : '<>', sql.lit('redeem')) : entries;
  return readPage(ofSide, 'point_entries', 'at', page);
}
