import type { Call } from '@recycling/contract';

import type { Context } from '../../lib/context';
import { insideTransaction } from '../../database/database';
import { claimStaffWrite, saveStaffReply } from '../../models/admin/staffWrites';
import { notDone, ApiError } from '../../lib/apiError';
import { encrypt, decrypt } from '../../lib/encryption';
import { digest } from '../../lib/secrets';
import type { Callers } from '../shared/callers';
import type { CallController } from '../shared/controller';

interface KeyedRequest {
  caller: Callers['staff'];
  idempotencyKey?: string;
  replayOnly?: boolean;
  params?: unknown;
  body?: unknown;
}

const keyedInside = new WeakSet<object>();

/**
 * Makes a staff call that is declared `idempotent` one transaction, which also stores its `Idempotency-Key` and its
 * reply. A repeat gets that reply and does nothing. Such a controller must wait for nothing but the database.
 */
export function oncePerKey(call: Call, controller: CallController<Call>): CallController<Call> {
  if (keyedInside.has(controller)) return controller;
  if (!call.idempotent || (call.access !== 'staff' && call.access !== 'operator')) return controller;

  return (context, request) =>
    context.database.write(async (tx, publish) => {
      const database = insideTransaction(context.database, tx, publish);
      const run = (): Promise<void> => controller({ ...context, database }, request);
      const { caller, idempotencyKey, replayOnly, params, body } = request as KeyedRequest;
      if (idempotencyKey === undefined) return run();

      const secret = JSON.stringify([caller.email, call.method, call.path, params, idempotencyKey]);
      const write = { keyHash: digest(secret), requestHash: digest(secret, JSON.stringify([body])) };
      const earlier = await claimStaffWrite(tx, { ...write, createdAt: context.clock() });
      if (earlier) {
        if (earlier.requestHash === write.requestHash)
          return earlier.reply && JSON.parse(decrypt(earlier.reply, secret));
        throw new ApiError('key_reused', 'A call with this Idempotency-Key and another body has succeeded.');
      }

      if (replayOnly) throw notDone();

      const reply = await run();
      // Sealed, since a reply may hold a bin's key, which a copy of the database must not give away.
      if (call.reply) await saveStaffReply(tx, write.keyHash, encrypt(JSON.stringify(reply), secret));
      return reply;
    });
}

/** For a call that must search long before it writes. `plan` runs first, so that it holds up no other writer. */
export function plannedFirst<C extends Call>(
  call: C,
  plan: (...given: Parameters<CallController<C>>) => Promise<(context: Context) => ReturnType<CallController<C>>>,
): CallController<C> {
  const controller = async (...[context, request]: Parameters<CallController<C>>): Promise<unknown> =>
    oncePerKey(call, (await plan(context, request)) as CallController<Call>)(context, request);
  keyedInside.add(controller);
  return controller as CallController<C>;
}
