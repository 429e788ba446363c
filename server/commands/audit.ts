import { readSettings } from '../config/settings';
import { auditLedger } from '../controllers/audit';
import { openExistingDatabase } from '../database/open';
import { usingDatabase } from './terminal';

export async function audit(): Promise<void> {
  const findings = await usingDatabase(openExistingDatabase(readSettings().databaseUrl), auditLedger);
  for (const { invariant, offenders } of findings) {
    console.log(offenders.length === 0 ? `holds   ${invariant}` : `BROKEN  ${invariant}. See ${offenders.join(', ')}`);
  }
  const broken = findings.filter(({ offenders }) => offenders.length > 0);
  if (broken.length > 0) throw new Error(`The ledger breaks ${broken.length} of its ${findings.length} invariants.`);
}
