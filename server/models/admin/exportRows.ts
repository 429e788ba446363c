import { sql } from 'kysely';

import type { Queries } from '../../database/database';
import type { DisposalRow, VoucherRow } from '../../database/tables';
import { countedBags } from '../disposals';

/** A row's position in an export, which is sorted oldest first. */
export interface Place {
  at: number;
  id: string;
}

export type RowsAfter<Row> = (db: Queries, after: Place, end: number, most: number) => Promise<(Row & Place)[]>;

type ExportedDisposal = Omit<DisposalRow, 'codeId' | 'householdId' | 'scanId' | 'verifiedAt'> & { bin: string | null };

export const disposalsAfter: RowsAfter<ExportedDisposal> = (db, after, end, most) =>
  countedBags(db)
    .leftJoin('bins', 'bins.id', 'binId')
    .select(['verifiedAt as at', 'codeId as id', 'week', 'binId', 'bins.name as bin', 'category'])
    .select(['weightGrams', 'pointsAwarded', 'streakBonus'])
    .where(sql<boolean>`("verifiedAt", "codeId") > (${after.at}, ${after.id})`)
    .where('verifiedAt', '<', end)
    .orderBy('verifiedAt')
    .orderBy('codeId')
    .limit(most)
    .execute();

type ExportedVoucher = Pick<VoucherRow, 'partner' | 'title' | 'titles' | 'cost' | 'issuedAt' | 'expiresAt' | 'usedAt'>;

/** Under the partner's present name, as in the report. */
export const vouchersAfter =
  (time: 'issuedAt' | 'usedAt'): RowsAfter<ExportedVoucher> =>
  (db, after, end, most) =>
    db
      .selectFrom('vouchers')
      .innerJoin('partners', 'partners.id', 'partnerId')
      .select([sql.ref<number>(time).as('at'), 'vouchers.id', 'partners.name as partner', 'title', 'titles', 'cost'])
      .select(['issuedAt', 'expiresAt', 'usedAt'])
      .where(sql<boolean>`(${sql.ref(time)}, vouchers.id) > (${after.at}, ${after.id})`)
      .where(time, '>=', after.at)
      .where(time, '<', end)
      .orderBy(time)
      .orderBy('vouchers.id')
      .limit(most)
      .execute();
