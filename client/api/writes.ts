import type { Call, CallReply, CallRequest } from '@recycling/contract';

import { hasErrorCode } from './ApiError';
import { send } from './http';

/** For a write that may be a repeat. Answers with nothing when the server's refusal means that it has been done. */
export async function sendUnlessDone<C extends Call>(
  call: C,
  request: CallRequest<C>,
): Promise<CallReply<C> | undefined> {
  try {
    return await send(call, request);
  } catch (error) {
    if (call.doneIf?.some((code) => hasErrorCode(error, code))) return undefined;
    throw error;
  }
}
