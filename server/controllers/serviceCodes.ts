import { byCategory, type Category, categories, type ScanResult } from '@recycling/contract';
import { type ServiceCodes, serviceCodeDays } from '@recycling/contract/admin';

import type { Queries } from '../database/database';
import type { Context } from '../lib/context';
import { digest, randomToken } from '../lib/secrets';
import { lockRecords } from '../models/admin/records';
import { clearProblems } from '../models/binProblems';
import { saveBinState } from '../models/bins';
import { findServiceCode, replaceServiceCodes } from '../models/serviceCodes';
import { judgeCategory, type Scan, scanTime } from '../rules/scan';
import { dayMs, isoTime } from '../rules/time';

/** Only hashes are stored, so the tokens are shown just once. */
export const makeServiceCodes = ({ database, clock }: Context): Promise<ServiceCodes> =>
  database.write(async (tx) => {
    await lockRecords(tx);
    const createdAt = clock();
    const expiresAt = createdAt + serviceCodeDays * dayMs;
    const tokens = byCategory(randomToken);
    const codes = categories.map((category) => ({
      tokenHash: digest(tokens[category]),
      category,
      createdAt,
      expiresAt,
    }));
    await replaceServiceCodes(tx, codes, createdAt);
    return { expiresAt: isoTime(expiresAt), tokens };
  });

/** Undefined if the token is not a service code. Test scans are not logged, so that they affect no statistics. */
export async function scanServiceCode(
  tx: Queries,
  binId: string,
  token: string,
  scan: Scan,
): Promise<{ result: ScanResult; category: Category } | undefined> {
  const code = await findServiceCode(tx, { tokenHash: digest(token) });
  if (!code) return undefined;
  const { category, createdAt, expiresAt } = code;
  const at = scanTime({ createdAt, checkedAt: null }, scan);
  const result = at < expiresAt ? judgeCategory({ category, checkedAt: null }, scan) : 'expired';
  if (result === 'ok' && scan.kind === 'disposal') {
    await saveBinState(tx, binId, { testedAt: at });
    await clearProblems(tx, binId, at, scan.arrivedAt);
  }
  return { result, category };
}
