import { prepared, preparedOne } from '../database/prepared';
import type { Tables } from '../database/tables';

export const findIdempotencyKey = preparedOne((db, { keyHash }: { keyHash: string }) =>
  db.selectFrom('idempotency_keys').select('recordId').where('keyHash', '=', keyHash),
);

export const addIdempotencyKey = prepared((db, key: Tables['idempotency_keys']) =>
  db.insertInto('idempotency_keys').values(key),
);
