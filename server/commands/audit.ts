import { loadSettings } from '../config/settingsFile';
import { auditLedger, type Progress } from '../controllers/audit';
import { openExistingDatabase } from '../database/open';
import { tell, usingDatabase } from './terminal';

/** A small city's audit ends before the first notice. */
const noticeEveryMs = 5000;

export async function audit(): Promise<void> {
  let toldAt = performance.now();
  const progress: Progress = (done, of) => {
    if (performance.now() - toldAt < noticeEveryMs) return;
    toldAt = performance.now();
    tell(`Finished ${done} of ${of} checks`);
  };
  const { databaseUrl, rateLimitFactor } = loadSettings();
  const findings = await usingDatabase(openExistingDatabase(databaseUrl), (database) =>
    auditLedger(database, rateLimitFactor, progress),
  );
  for (const { invariant, offenders } of findings) {
    console.log(offenders.length === 0 ? `holds   ${invariant}` : `BROKEN  ${invariant}. See ${offenders.join(', ')}`);
  }
  const broken = findings.filter(({ offenders }) => offenders.length > 0);
  if (broken.length > 0) throw new Error(`The ledger breaks ${broken.length} of its ${findings.length} invariants.`);
}
