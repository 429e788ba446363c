import { setTimeout as sleep } from 'node:timers/promises';

import { calls, type Category, categoryNamedBy } from '@recycling/contract';
import pRetry from 'p-retry';

import type { ErrorReply } from './inputLine';
import type { ConnectionMonitor } from './connectionMonitor';
import type { Outbox } from './outbox';
import type { RequestError, ApiClient } from './apiClient';

const ownBagWaitMs = 1000;
const ownBagPollMs = 20;

export interface CheckDeps {
  api: ApiClient;
  connection: ConnectionMonitor;
  outbox: Outbox;
  onlineOnly: boolean;
}

const offlineError: ErrorReply = {
  error: 'unavailable',
  message: 'The server is out of reach, and this names no category.',
};

/** This only opens a flap: the server validates the code when the bag is reported. */
function decideOffline(token: string, accepted: Category[]): object | undefined {
  const category = categoryNamedBy(token);
  return category && { result: accepted.includes(category) ? 'ok' : 'category_mismatch', category, offline: true };
}

function askServer(api: ApiClient, token: string, deadline: AbortSignal): Promise<object> {
  const isWorthRetrying = ({ code, retryAfterMs }: RequestError): boolean =>
    code === 'unavailable' && retryAfterMs === 0 && !deadline.aborted;
  return pRetry(() => api.send(calls.checkCode, { body: { token, binId: api.binId } }, deadline), {
    retries: 3,
    minTimeout: 50,
    shouldRetry: ({ error }) => isWorthRetrying(error as RequestError),
  });
}

/** Checks a scan once `turn`, the previous check, has finished. Its timeout runs from now. */
export async function check(token: string, turn: Promise<unknown>, checker: CheckDeps): Promise<object> {
  const { api, connection, outbox, onlineOnly } = checker;
  const deadline = AbortSignal.timeout(connection.checkTimeoutMs);
  const ownBagDeadline = performance.now() + Math.min(ownBagWaitMs, connection.checkTimeoutMs / 2);
  // Until its confirmation gets through, the server would let the same code open the flap again.
  const isDeposited = outbox.holds(token);
  await turn;
  while (isDeposited && outbox.holds(token)) {
    if (connection.isDown || performance.now() > ownBagDeadline) return { result: 'already_used' };
    await sleep(ownBagPollMs);
  }

  const accepted = (): Category[] | undefined => (onlineOnly ? undefined : connection.categories);
  const decideAlone = (): object | undefined => {
    const categories = accepted();
    return categories && decideOffline(token, categories);
  };
  if (connection.isDown && accepted()) return decideAlone() ?? offlineError;

  try {
    const verdict = await askServer(api, token, deadline);
    connection.setDown(false);
    return verdict;
  } catch (error) {
    const { isVerdict, answer } = error as RequestError;
    connection.setDown(!isVerdict);
    return isVerdict ? answer : (decideAlone() ?? answer);
  }
}
