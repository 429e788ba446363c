import { prepared, preparedOne } from '../database/prepared';
import type { Tables } from '../database/tables';

type KeyRow = Tables['idempotency_keys'];

/** Returns nothing if the key is taken. If the call that has it is still under way, this waits for it. */
export const claimKey = preparedOne((db, key: Omit<KeyRow, 'result' | 'recordId'>) =>
  db
    .insertInto('idempotency_keys')
    .values(key)
    .onConflict((conflict) => conflict.doNothing())
    .returning('keyHash'),
);

export const findKey = preparedOne((db, { keyHash }: { keyHash: string }) =>
  db.selectFrom('idempotency_keys').selectAll().where('keyHash', '=', keyHash),
);

export const saveResult = prepared((db, { keyHash, result }: Pick<KeyRow, 'keyHash' | 'result'>) =>
  db.updateTable('idempotency_keys').set({ result }).where('keyHash', '=', keyHash),
);
