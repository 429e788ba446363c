import {
  ApiError,
  type Call,
  type CallReply,
  type CallRequest,
  hasErrorCode,
  parseReply,
  toApiError,
  toHttpRequest,
} from '@recycling/contract';
import axios, { type AxiosResponse } from 'axios';

import { useSession } from './session';

/** The stored record has changed since it was shown, by someone else's write or by one whose response was lost. */
export const isStale = (error: unknown): boolean => hasErrorCode(error, 'record_changed', 'key_reused');

export async function send<C extends Call>(
  call: C,
  request: CallRequest<C>,
  token = useSession.getState().token,
): Promise<AxiosResponse> {
  const { language } = useSession.getState();
  const { headers, ...parts } = toHttpRequest(call, request);
  if (call.uploadMb && (parts.data as Blob).size > call.uploadMb * 2 ** 20) {
    throw new ApiError('too_large', {
      message: `The file is larger than the limit of ${call.uploadMb} MB.`,
      status: 413,
    });
  }

  const response = await axios({
    ...parts,
    headers: { ...headers, Authorization: token && `Bearer ${token}`, 'Accept-Language': language },
    responseType: call.download ? 'blob' : 'json',
    timeout: call.uploadMb || call.download ? 0 : 30_000,
    validateStatus: null,
  }).catch(() => Promise.reject(new ApiError('no_answer')));
  if (response.status === call.status) return response;

  const body: unknown = call.download ? await new Response(response.data).json().catch(() => null) : response.data;
  const error = toApiError({ ...response, data: body });
  if (error.code === 'unauthorized' && useSession.getState().token === token) useSession.setState({ token: null });
  throw error;
}

/** A write cannot be sent without the key that `useApiMutation` gives it. */
type Keyed<C> = C extends { idempotent: true } ? { idempotencyKey: string } : unknown;

export async function callApi<C extends Call>(call: C, request: CallRequest<C> & Keyed<C>): Promise<CallReply<C>> {
  return parseReply(call, (await send(call, request)).data);
}

export function saveFile(file: Blob, fileName: string): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

/** A link cannot carry the token, so the file is fetched first and then handed to the browser. */
export async function download<C extends Call>(call: C, request: CallRequest<C>): Promise<void> {
  const { data, headers } = await send(call, request);
  saveFile(data, /filename="?([^";]+)/.exec(headers['content-disposition'])?.[1] ?? '');
}
