import type { Call, CallInput, CallReply, calls, Language } from '@recycling/contract';

import type { Context } from '../context';
import type { Callers } from './callers';

export type ControllerOf<C extends Call> = (
  context: Context,
  request: CallInput<C> & { caller: Callers[C['access']]; language: Language },
) => Promise<CallReply<C>>;

/** The use case behind one call of the contract. */
export type Controller<Name extends keyof typeof calls> = ControllerOf<(typeof calls)[Name]>;
