import { setTimeout as sleep } from 'node:timers/promises';

import { calls } from '@recycling/contract';
import pRetry from 'p-retry';

import type { Outbox } from './outbox';
import type { CallFailed, ServerLink } from './serverLink';

/** Someone is standing at the bin. */
const answerWithinMs = 5000;
const ownBagWaitMs = 1000;
const ownBagPollMs = 20;

/** Asks the server about a scan once it is this line's `turn`. The time that it may take runs from now. */
export async function check(token: string, turn: Promise<unknown>, link: ServerLink, outbox: Outbox): Promise<object> {
  const deadline = AbortSignal.timeout(answerWithinMs);
  const ownBagDeadline = performance.now() + ownBagWaitMs;
  // Until its confirmation gets through, the server would let the same code open the flap again.
  const isDeposited = outbox.holds(token);
  await turn;
  while (isDeposited && outbox.holds(token)) {
    if (performance.now() > ownBagDeadline) return { result: 'already_used' };
    await sleep(ownBagPollMs);
  }

  const mayPassSoon = ({ word, retryAfterMs }: CallFailed): boolean =>
    word === 'unavailable' && retryAfterMs === 0 && !deadline.aborted;
  return pRetry(() => link.send(calls.checkCode, { body: { token, binId: link.binId } }, deadline), {
    retries: 3,
    minTimeout: 50,
    shouldRetry: ({ error }) => mayPassSoon(error as CallFailed),
  }).catch((failure: CallFailed) => failure.answer);
}
