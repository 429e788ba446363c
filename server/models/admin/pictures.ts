import type { Queries } from '../../database/database';
import type { Tables } from '../../database/tables';

export async function savePicture(tx: Queries, picture: Tables['pictures']): Promise<void> {
  await tx
    .insertInto('pictures')
    .values(picture)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function findPicture(db: Queries, id: string): Promise<Tables['pictures'] | undefined> {
  return db.selectFrom('pictures').selectAll().where('id', '=', id).executeTakeFirst();
}
