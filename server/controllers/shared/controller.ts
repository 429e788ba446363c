import type { Call, CallInput, CallReply, calls, Locale } from '@recycling/contract';
import type { adminCalls } from '@recycling/contract/admin';

import type { Publish, Queries } from '../../database/database';
import type { HouseholdRow } from '../../database/tables';
import type { Context } from '../../lib/context';
import type { Callers } from './callers';

export interface Download {
  type: string;
  /** Its address will never give anything else. */
  isPermanent?: true;
  /** With it, a browser saves the file. */
  fileName?: string;
  content: Iterable<Uint8Array> | AsyncIterable<string | Uint8Array>;
}

type ControllerRequest<C extends Call> = CallInput<C> & { caller: Callers[C['access']]; language: Locale };

export type CallController<C extends Call> = (
  context: Context,
  request: ControllerRequest<C>,
) => Promise<C extends { download: unknown } ? Download : CallReply<C>>;

/** A transaction that holds the caller's household. */
export interface HouseholdWrite {
  tx: Queries;
  household: HouseholdRow;
  publish: Publish;
}

/** A resident's `idempotent` call. A repeat skips `create`, and loads the record that the first call made. */
export interface RecordController<C extends Call, Id = string> {
  /** What the call's keys are good for. It is part of each stored key's hash, so it must never change. */
  keyScope(request: ControllerRequest<C>): string;
  create(context: Context, request: ControllerRequest<C>, write: HouseholdWrite): Promise<Id>;
  load(context: Context, request: ControllerRequest<C>, db: Queries, id: Id): Promise<CallReply<C>>;
}

/** Staff's `idempotent` call that searches long before it writes. `plan` runs first, and holds up no other writer. */
export interface PlanningController<C extends Call> {
  plan(context: Context, request: ControllerRequest<C>): Promise<CallController<C>>;
}

/** The use case behind one call of the contract. */
export type Controller<Name extends keyof typeof calls> = CallController<(typeof calls)[Name]>;
export type AdminController<Name extends keyof typeof adminCalls> = CallController<(typeof adminCalls)[Name]>;
