import type { Call, CallInput, CallReply, calls, Locale } from '@recycling/contract';
import type { adminCalls } from '@recycling/contract/admin';

import type { Publish, Queries } from '../../database/database';
import type { HouseholdRow } from '../../database/tables';
import type { Context } from '../../lib/context';
import type { Callers } from './callers';

export interface Download {
  type: string;
  /** The content at this URL never changes. */
  isPermanent?: true;
  /** If set, the browser saves the file under this name. */
  fileName?: string;
  content: Iterable<Uint8Array> | AsyncIterable<string | Uint8Array>;
}

type ControllerRequest<C extends Call> = CallInput<C> & { caller: Callers[C['access']]; language: Locale };

export type CallController<C extends Call> = (
  context: Context,
  request: ControllerRequest<C>,
) => Promise<C extends { download: unknown } ? Download : CallReply<C>>;

/** A transaction that has locked the caller's household. */
export interface HouseholdWrite {
  tx: Queries;
  household: HouseholdRow;
  publish: Publish;
}

/** Handles a resident's `idempotent` call. A retry skips `create`, and loads the record that the first call made. */
export interface RecordController<C extends Call, Id = string> {
  /** The scope of the call's idempotency keys. It is part of each stored key's hash, so it must never change. */
  keyScope(request: ControllerRequest<C>): string;
  create(context: Context, request: ControllerRequest<C>, write: HouseholdWrite): Promise<Id>;
  load(context: Context, request: ControllerRequest<C>, db: Queries, id: Id): Promise<CallReply<C>>;
}

/**
 * Handles an `idempotent` staff call with a slow read phase. `plan` runs before the transaction, so it blocks no
 * writer.
 */
export interface PlanningController<C extends Call> {
  plan(context: Context, request: ControllerRequest<C>): Promise<CallController<C>>;
}

/** The use case behind one call of the contract. */
export type Controller<Name extends keyof typeof calls> = CallController<(typeof calls)[Name]>;
export type AdminController<Name extends keyof typeof adminCalls> = CallController<(typeof adminCalls)[Name]>;
