import {
  ApiError,
  type Call,
  type CallReply,
  type CallRequest,
  calls,
  hasErrorCode,
  isOutcomeUnknown,
  type Locale,
  parseTolerantly,
  toApiError,
  toHttpRequest,
  UnknownEnumError,
} from '@recycling/contract';
import { create } from 'axios';

import { useConnection } from '@/store/connection';
import { usePreferences } from '@/store/preferences';
import { syncServerClock } from '@/store/serverClock';
import { setSession, useSession } from '@/store/session';

import { serverUrl } from './serverUrl';

const http = create({ baseURL: serverUrl, timeout: 15_000, validateStatus: null });

async function sendOnce<C extends Call>(
  call: C,
  request: CallRequest<C>,
  language: Locale = usePreferences.getState().language,
): Promise<CallReply<C>> {
  const { session } = useSession.getState();
  const { headers, ...rest } = toHttpRequest(call, request);
  headers['Accept-Language'] = language;
  if (session) headers.Authorization = `Bearer ${session.token}`;

  const wasOffline = !useConnection.getState().isOnline;
  const response = await http.request({ ...rest, headers }).catch(() => undefined);
  const isAnswering = response !== undefined && response.status < 500;
  if (isAnswering !== useConnection.getState().isAnswering) useConnection.setState({ isAnswering });
  if (!response) throw new ApiError('no_answer');
  // The phone's network status can lag behind. A response to a request sent before it went offline proves nothing.
  if (wasOffline) useConnection.setState({ isOnline: true });
  // A late reply must not reach the next person who signs in.
  if (session !== useSession.getState().session) throw new ApiError('unauthorized');

  if (response.status >= 300) {
    if (response.status === 401 && call.access !== 'anyone') setSession(null, { wasRevoked: true });
    throw toApiError(response);
  }
  try {
    const reply = (call.reply && parseTolerantly(call.reply, response.data)) as CallReply<C>;
    // A reply that may be cached can come back after a 304 with its old date.
    if (response.headers['cache-control'] === 'no-store') syncServerClock(String(response.headers.date));
    return reply;
  } catch (error) {
    throw new ApiError(error instanceof UnknownEnumError ? 'app_too_old' : 'internal');
  }
}

/** Makes a call of the contract and checks its reply. Throws only `ApiError`. */
export const send: typeof sendOnce = (call, request, ...rest) =>
  sendOnce(call, request, ...rest).catch((failure: ApiError) => {
    if (isOutcomeUnknown(failure) && call.idempotent && 'idempotencyKey' in (request as object)) {
      failure.wasDone = () =>
        sendOnce(call, Object.assign({ replayOnly: true }, request), ...rest).then(
          () => true,
          (error: unknown) => (hasErrorCode(error, 'not_done') ? false : Promise.reject(error)),
        );
    }
    throw failure;
  });

/** For a write that may be a retry. Returns nothing when the error code means that it is already done. */
export const sendUnlessDone = <C extends Call>(call: C, request: CallRequest<C>): Promise<CallReply<C> | undefined> =>
  send(call, request).catch((error) =>
    hasErrorCode(error, ...(call.doneIf ?? [])) ? undefined : Promise.reject(error),
  );

/** Ends a sign-in that this phone no longer uses. */
export async function revokeSession(token: string): Promise<void> {
  const headers = { Authorization: `Bearer ${token}` };
  const response = await http.request({ ...toHttpRequest(calls.signOut, {}), headers });
  if (response.status !== calls.signOut.status && response.status !== 401) throw toApiError(response);
}
