import {
  type Call,
  type CallReply,
  type CallRequest,
  parseReply,
  errorSchema,
  errorStatuses,
  type ErrorCode,
  toHttpRequest,
} from '@recycling/contract';

import type { ErrorReply } from './inputLine';

/** People are waiting for their points, so no header may park the queue for long. */
const maxPauseMs = 15 * 60_000;

export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }

  /** The server has judged what was scanned, and would say the same again. */
  get isFinal(): boolean {
    return ['bad_request', 'unknown_token', 'too_large'].includes(this.code);
  }

  /** Nothing works until someone mends the agent's key or bin id. */
  get isAuthError(): boolean {
    return ['unauthorized', 'wrong_bin'].includes(this.code);
  }

  /** The server has answered, so the bin must not decide for itself. */
  get isVerdict(): boolean {
    return this.isFinal || this.isAuthError || this.code === 'rate_limited';
  }

  get answer(): ErrorReply {
    return { error: this.code, message: this.message };
  }
}

export interface ApiClient {
  binId: string;
  /** One attempt. It throws `CallFailed` and nothing else. */
  send<C extends Call>(call: C, request: CallRequest<C>, signal: AbortSignal): Promise<CallReply<C>>;
}

function parseRetryAfter(headers: Headers): number {
  const asked = headers.get('Retry-After') ?? '';
  // A date is measured against the reply's own, since a bin's clock may be anywhere.
  const ms = /^\d+$/.test(asked) ? Number(asked) * 1000 : Date.parse(asked) - Date.parse(headers.get('Date') ?? '');
  return ms > 0 ? Math.min(ms, maxPauseMs) : 0;
}

/** Only what the contract declares is believed: a captive portal or a proxy answers 200, 401 and 404 too. */
function parseResponse<C extends Call>(call: C, { status, headers, url }: Response, text: string): CallReply<C> {
  let failure = new RequestError(
    status === errorStatuses.rate_limited ? 'rate_limited' : 'unavailable',
    `${url} answered ${status}, but not as the bin API does. Check --server and the network.`,
    parseRetryAfter(headers),
  );
  try {
    if (status === call.status) return parseReply(call, call.reply && JSON.parse(text));
    const { error, message } = errorSchema.parse(JSON.parse(text));
    const code = error as ErrorCode;
    if (errorStatuses[code] === status && code !== 'not_found') {
      failure = new RequestError(code, message, failure.retryAfterMs);
    }
  } catch {
    // It is someone else's reply.
  }
  throw failure;
}

export function createApiClient(
  {
    server,
    binId,
    key,
    fetch = globalThis.fetch,
  }: { server: string; binId: string; key: string; fetch?: typeof globalThis.fetch },
  onAuthError: (failure: RequestError) => void,
): ApiClient {
  async function send<C extends Call>(call: C, request: CallRequest<C>, signal: AbortSignal): Promise<CallReply<C>> {
    if (!/^[!-~]+$/.test(key)) throw new RequestError('unauthorized', 'BIN_KEY does not hold a key.');
    const { method, url, data } = toHttpRequest(call, request);
    const [response, text] = await fetch(server + url, {
      method,
      headers: { Authorization: `Bearer ${key}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(data),
      redirect: 'manual',
      signal,
    })
      .then(async (head) => [head, await head.text()] as const)
      .catch(({ message, cause }: Error & { cause?: Error }) => {
        throw new RequestError('unavailable', `No answer from ${server}: ${cause?.message || message}`);
      });
    return parseResponse(call, response, text);
  }

  return {
    binId,
    send: (call, request, signal) =>
      send(call, request, signal).catch((failure: RequestError) => {
        if (failure.isAuthError) onAuthError(failure);
        throw failure;
      }),
  };
}
