import type { Queries } from '../server/database/database';

export function allHouseholdIds(db: Queries): Promise<{ id: string }[]> {
  return db.selectFrom('households').select('id').execute();
}
