import type { Call, CallInput } from '@recycling/contract';

import { insideTransaction, type Queries } from '../../database/database';
import { ApiError, notDone } from '../../lib/apiError';
import { decrypt, encrypt } from '../../lib/encryption';
import { digest } from '../../lib/secrets';
import { claimKey, findKey, saveResult } from '../../models/idempotencyKeys';
import type { CallController, PlanningController, RecordController } from './controller';
import { writeAsMember } from './membership';

type KeyedCall<Access> = Call & { access: Access; idempotent: true };
type KeyedRequest = CallInput<KeyedCall<Call['access']>> & { params?: unknown; body?: unknown; overLimit?: ApiError };

/**
 * Runs `perform` and stores its result, unless this key has succeeded before: then it returns the stored result.
 * `secret` is the key with its scope. It encrypts the result, which may hold a bin's key, and only its hash is kept.
 */
async function performOnce<Result>(
  tx: Queries,
  { idempotencyKey, replayOnly, body, overLimit }: KeyedRequest,
  { secret, ...row }: { secret: string; householdId: string | null; createdAt: number },
  perform: () => Promise<Result>,
): Promise<Result> {
  if (idempotencyKey === undefined) return perform();

  const [keyHash, requestHash] = [digest(secret), digest(secret, JSON.stringify([body]))];
  const earlier = (await claimKey(tx, { ...row, keyHash, requestHash })) ? undefined : await findKey(tx, { keyHash });
  if (earlier?.recordId) return earlier.recordId as Result;
  if (earlier) {
    if (earlier.requestHash === requestHash) return earlier.result && JSON.parse(decrypt(earlier.result, secret));
    throw new ApiError('key_reused', 'A call with this Idempotency-Key and another body has succeeded.');
  }
  if (overLimit) throw overLimit;
  if (replayOnly) throw notDone();

  const result = await perform();
  if (result !== undefined) await saveResult(tx, { keyHash, result: encrypt(JSON.stringify(result), secret) });
  return result;
}

/** A resident's retry gets the record in its current state. */
function forMember(route: RecordController<KeyedCall<'member'>, unknown>): CallController<KeyedCall<'member'>> {
  return (context, request) =>
    writeAsMember(context, request.caller, async (tx, household, publish) => {
      const secret = [household.id, request.caller.user.id, route.keyScope(request), request.idempotencyKey].join('\n');
      const key = { secret, householdId: household.id, createdAt: context.clock() };
      const id = await performOnce(tx, request, key, () => route.create(context, request, { tx, household, publish }));
      return route.load(context, request, tx, id);
    });
}

/** A staff retry gets the stored first response. */
function forStaff(call: Call, { plan }: PlanningController<KeyedCall<'staff'>>): CallController<KeyedCall<'staff'>> {
  return async (context, request) => {
    // The plan runs before the transaction, but its error is thrown only after the idempotency key has been looked up.
    const planned = plan(context, request);
    await Promise.allSettled([planned]);
    return context.database.write((tx, publish) => {
      const { params, idempotencyKey } = request as KeyedRequest;
      const secret = JSON.stringify([request.caller.email, call.method, call.path, params, idempotencyKey]);
      const database = insideTransaction(context.database, tx, publish);
      return performOnce(tx, request, { secret, householdId: null, createdAt: context.clock() }, async () =>
        (await planned)({ ...context, database }, request),
      );
    });
  };
}

/**
 * Runs an `idempotent` call and stores its `Idempotency-Key` in one transaction, so its controller must await nothing
 * but the database. Signing in has no caller to own a key, and stores it with the passcode instead.
 */
export function withIdempotency<C extends Call>(
  call: C,
  route: CallController<C> | PlanningController<C> | RecordController<C, unknown>,
): CallController<C> {
  if ('create' in route) return forMember(route as never) as CallController<C>;
  if ('plan' in route) return forStaff(call, route as never) as CallController<C>;
  return call.idempotent && call.access !== 'anyone' ? withIdempotency(call, { plan: async () => route }) : route;
}
