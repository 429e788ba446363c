import type { Call, CallInput, CallReply, calls, Locale } from '@recycling/contract';
import type { adminCalls } from '@recycling/contract/admin';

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

export type CallController<C extends Call> = (
  context: Context,
  request: CallInput<C> & { caller: Callers[C['access']]; language: Locale },
) => Promise<C extends { download: unknown } ? Download : CallReply<C>>;

/** The use case behind one call of the contract. */
export type Controller<Name extends keyof typeof calls> = CallController<(typeof calls)[Name]>;
export type AdminController<Name extends keyof typeof adminCalls> = CallController<(typeof adminCalls)[Name]>;
