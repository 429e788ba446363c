import { prepared } from '../database/prepared';
import type { ScanRow } from '../database/tables';

export const logScan = prepared((db, scan: ScanRow) => db.insertInto('scans').values(scan));
