import {
  type Call,
  type CallReply,
  type CallRequest,
  checkedReply,
  errorSchema,
  httpRequestOf,
} from '@recycling/contract';
import axios, { type AxiosResponse } from 'axios';

import { useSession } from './session';

/** `word` is the server's stable word, or `no_answer`. */
export class Failure extends Error {
  constructor(
    readonly word: string,
    message: string,
  ) {
    super(message);
  }
}

const noAnswer = (): Failure =>
  new Failure('no_answer', 'The server did not answer. Check the connection and try again.');

async function send<C extends Call>(call: C, request: CallRequest<C>): Promise<AxiosResponse> {
  const { token, language } = useSession.getState();
  const { headers, ...parts } = httpRequestOf(call, request);
  if (call.uploadMb && (parts.data as Blob).size > call.uploadMb * 2 ** 20) {
    throw new Failure('too_large', `The file is larger than the limit of ${call.uploadMb} MB.`);
  }

  const response = await axios({
    ...parts,
    headers: { ...headers, Authorization: token && `Bearer ${token}`, 'Accept-Language': language },
    responseType: call.download ? 'blob' : 'json',
    timeout: call.uploadMb || call.download ? 0 : 30_000,
    validateStatus: null,
  }).catch(() => Promise.reject(noAnswer()));
  if (response.status === call.status) return response;

  const body: unknown = call.download ? await new Response(response.data).json().catch(() => null) : response.data;
  const { data } = errorSchema.safeParse(body);
  if (data?.error === 'unauthorized' && useSession.getState().token === token) useSession.setState({ token: null });
  throw data ? new Failure(data.error, data.message) : noAnswer();
}

export async function ask<C extends Call>(call: C, request: CallRequest<C>): Promise<CallReply<C>> {
  return checkedReply(call, (await send(call, request)).data);
}

/** A link cannot carry the token, so the file is fetched first and then handed to the browser. */
export async function download<C extends Call>(call: C, request: CallRequest<C>, fileName: string): Promise<void> {
  const href = URL.createObjectURL((await send(call, request)).data);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}
