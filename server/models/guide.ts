import type { Queries } from '../database/database';
import type { GuideRow } from '../database/tables';

export function guideEntries(db: Queries): Promise<GuideRow[]> {
  return db.selectFrom('guide_entries').selectAll().orderBy('sortOrder').orderBy('id').execute();
}
