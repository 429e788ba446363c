import { setTimeout as sleep } from 'node:timers/promises';

import { calls, type Category, categoryNamedBy } from '@recycling/contract';
import pRetry from 'p-retry';

import type { Failure } from './inputLine';
import type { ConnectionMonitor } from './connectionMonitor';
import type { Outbox } from './outbox';
import type { CallFailed, ApiClient } from './apiClient';

const ownBagWaitMs = 1000;
const ownBagPollMs = 20;

export interface Checker {
  link: ApiClient;
  line: ConnectionMonitor;
  outbox: Outbox;
  onlineOnly: boolean;
}

const offlineError: Failure = {
  error: 'unavailable',
  message: 'The server is out of reach, and this names no category.',
};

/** It opens a flap and no more: the server judges the code when the bag is reported. */
function decideOffline(token: string, accepted: Category[]): object | undefined {
  const category = categoryNamedBy(token);
  return category && { result: accepted.includes(category) ? 'ok' : 'category_mismatch', category, offline: true };
}

function askServer(link: ApiClient, token: string, deadline: AbortSignal): Promise<object> {
  const mayPassSoon = ({ code, retryAfterMs }: CallFailed): boolean =>
    code === 'unavailable' && retryAfterMs === 0 && !deadline.aborted;
  return pRetry(() => link.send(calls.checkCode, { body: { token, binId: link.binId } }, deadline), {
    retries: 3,
    minTimeout: 50,
    shouldRetry: ({ error }) => mayPassSoon(error as CallFailed),
  });
}

/** Answers a scan once it is this line's `turn`. The time that it may take runs from now. */
export async function check(token: string, turn: Promise<unknown>, checker: Checker): Promise<object> {
  const { link, line, outbox, onlineOnly } = checker;
  const deadline = AbortSignal.timeout(line.checkTimeoutMs);
  const ownBagDeadline = performance.now() + Math.min(ownBagWaitMs, line.checkTimeoutMs / 2);
  // Until its confirmation gets through, the server would let the same code open the flap again.
  const isDeposited = outbox.holds(token);
  await turn;
  while (isDeposited && outbox.holds(token)) {
    if (line.isDown || performance.now() > ownBagDeadline) return { result: 'already_used' };
    await sleep(ownBagPollMs);
  }

  const accepted = (): Category[] | undefined => (onlineOnly ? undefined : line.categories);
  const alone = (): object | undefined => {
    const categories = accepted();
    return categories && decideOffline(token, categories);
  };
  if (line.isDown && accepted()) return alone() ?? offlineError;

  try {
    const verdict = await askServer(link, token, deadline);
    line.learn(false);
    return verdict;
  } catch (error) {
    const { isVerdict, answer } = error as CallFailed;
    line.learn(!isVerdict);
    return isVerdict ? answer : (alone() ?? answer);
  }
}
