import type { Queries } from '../database/database';

export async function probeDatabase(db: Queries): Promise<void> {
  await db.selectFrom('revisions').select('name').limit(1).execute();
}
