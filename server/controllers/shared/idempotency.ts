import type { Queries } from '../../database/database';
import { addIdempotencyKey, findIdempotencyKey } from '../../models/idempotencyKeys';
import { notDone } from '../../lib/apiError';
import { digest } from '../../lib/secrets';
import type { Callers } from './callers';

/**
 * Runs `create` unless this caller's key has succeeded before for `purpose`, and returns the id of the record either
 * way. The household's lock, which `tx` must hold, makes a repeat wait for the first request.
 */
export async function createOnce(
  tx: Queries,
  { caller, idempotencyKey, replayOnly }: { caller: Callers['member']; idempotencyKey?: string; replayOnly?: boolean },
  purpose: string,
  now: number,
  create: () => Promise<string>,
): Promise<string> {
  if (idempotencyKey === undefined) return create();

  const { householdId, user } = caller;
  const keyHash = digest(householdId, user.id, purpose, idempotencyKey);
  const earlier = await findIdempotencyKey(tx, { keyHash });
  if (earlier) return earlier.recordId;
  if (replayOnly) throw notDone();

  const recordId = await create();
  await addIdempotencyKey(tx, { keyHash, householdId, recordId, createdAt: now });
  return recordId;
}
