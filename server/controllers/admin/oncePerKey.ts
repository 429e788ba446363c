import type { Call } from '@recycling/contract';

import type { Context } from '../../context';
import { insideTransaction } from '../../database/database';
import { claimStaffWrite, saveStaffReply } from '../../models/admin/staffWrites';
import { notDone, Refusal } from '../../refusal';
import { seal, unseal } from '../../sealing';
import { digest } from '../../secrets';
import type { Callers } from '../shared/callers';
import type { ControllerOf } from '../shared/controller';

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
export function oncePerKey(call: Call, controller: ControllerOf<Call>): ControllerOf<Call> {
  if (keyedInside.has(controller)) return controller;
  if (!call.idempotent || (call.access !== 'staff' && call.access !== 'operator')) return controller;

  return (context, request) =>
    context.database.write(async (tx, announce) => {
      const database = insideTransaction(context.database, tx, announce);
      const run = (): Promise<void> => controller({ ...context, database }, request);
      const { caller, idempotencyKey, replayOnly, params, body } = request as KeyedRequest;
      if (idempotencyKey === undefined) return run();

      const secret = JSON.stringify([caller.email, call.method, call.path, params, idempotencyKey]);
      const write = { keyHash: digest(secret), requestHash: digest(secret, JSON.stringify([body])) };
      const earlier = await claimStaffWrite(tx, { ...write, createdAt: context.clock() });
      if (earlier) {
        if (earlier.requestHash === write.requestHash)
          return earlier.reply && JSON.parse(unseal(earlier.reply, secret));
        throw new Refusal('key_reused', 'A call with this Idempotency-Key and another body has succeeded.');
      }

      if (replayOnly) throw notDone();

      const reply = await run();
      // Sealed, since a reply may hold a bin's key, which a copy of the database must not give away.
      if (call.reply) await saveStaffReply(tx, write.keyHash, seal(JSON.stringify(reply), secret));
      return reply;
    });
}

/** For a call that must search long before it writes. `plan` runs first, so that it holds up no other writer. */
export function plannedFirst<C extends Call>(
  call: C,
  plan: (...given: Parameters<ControllerOf<C>>) => Promise<(context: Context) => ReturnType<ControllerOf<C>>>,
): ControllerOf<C> {
  const controller = async (...[context, request]: Parameters<ControllerOf<C>>): Promise<unknown> =>
    oncePerKey(call, (await plan(context, request)) as ControllerOf<Call>)(context, request);
  keyedInside.add(controller);
  return controller as ControllerOf<C>;
}
