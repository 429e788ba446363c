import { sql } from 'kysely';

import type { Queries } from '../../database/database';
import type { DisposalRow, VoucherRow } from '../../database/tables';
import { countedBags } from '../disposals';

/** A row's place in an export, which runs from the oldest. */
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

type ExportedVoucher = Pick<VoucherRow, 'partner' | 'title' | 'cost' | 'expiresAt' | 'usedAt'>;

export const vouchersAfter: RowsAfter<ExportedVoucher> = (db, after, end, most) =>
  db
    .selectFrom('vouchers')
    .select(['issuedAt as at', 'id', 'partner', 'title', 'cost', 'expiresAt', 'usedAt'])
    .where(sql<boolean>`("issuedAt", id) > (${after.at}, ${after.id})`)
    .where('issuedAt', '<', end)
    .orderBy('issuedAt')
    .orderBy('id')
    .limit(most)
    .execute();
