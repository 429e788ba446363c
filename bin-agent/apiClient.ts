import { EventEmitter } from 'node:events';

import {
  type Call,
  type CallReply,
  type CallRequest,
  type ErrorCode,
  errorSchema,
  errorStatuses,
  parseReply,
  toHttpRequest,
} from '@recycling/contract';

import type { BinClock } from './agentDeps';
import type { ErrorReply } from './inputLine';
import type { Transport, TransportResponse } from './transport';

/** People are waiting for their points, so a `Retry-After` header may not hold up the queue for long. */
const maxRetryAfterMs = 15 * 60_000;
/** No call waits longer than this, so a reply's `Date` is right to within it. */
const maxReplyAgeMs = 60_000;

export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }

  /** The server has decided on this scan, and a retry would get the same result. */
  get isFinal(): boolean {
    return ['bad_request', 'unknown_token', 'too_large'].includes(this.code);
  }

  /** Nothing works until someone corrects the agent's key or bin id. */
  get isAuthError(): boolean {
    return ['unauthorized', 'wrong_bin'].includes(this.code);
  }

  /** The server has responded, so the bin must not fall back to its offline decision. */
  get isVerdict(): boolean {
    return this.isFinal || this.isAuthError || this.code === 'rate_limited';
  }

  get answer(): ErrorReply {
    return { error: this.code, message: this.message };
  }
}

function parseRetryAfter({ headers: { 'retry-after': asked = '', date = '' } }: TransportResponse): number {
  // A date is measured against the reply's own, since the bin's clock may be wrong.
  const ms = /^\d+$/.test(asked) ? Number(asked) * 1000 : Date.parse(asked) - Date.parse(date);
  return ms > 0 ? Math.min(ms, maxRetryAfterMs) : 0;
}

/** Accepts only responses that match the contract: a captive portal or a proxy also returns 200, 401 and 404. */
function parseResponse<C extends Call>(
  call: C,
  response: TransportResponse,
): { reply: CallReply<C> } | RequestError | undefined {
  try {
    if (response.status === call.status) return { reply: parseReply(call, call.reply && JSON.parse(response.body)) };
    const { error, message } = errorSchema.parse(JSON.parse(response.body));
    const code = error as ErrorCode;
    if (errorStatuses[code] !== response.status || code === 'not_found') return undefined;
    return new RequestError(code, message, parseRetryAfter(response));
  } catch {
    return undefined;
  }
}

interface ApiClientOptions {
  server: string;
  binId: string;
  key: string;
  clock: BinClock;
  transport: Transport;
}

/**
 * Makes the bin's calls, and takes the time from their responses. Emits `time` when it is first known, or has jumped.
 */
export class ApiClient extends EventEmitter<{ time: []; authError: [RequestError] }> {
  readonly binId: string;
  /** The server's clock less the bin's monotonic one. */
  private clockOffsetMs: number | undefined;

  constructor(private readonly options: ApiClientOptions) {
    super();
    this.binId = options.binId;
  }

  /** What the server's clock read at a moment of this run. It is unknown until the first valid reply. */
  toServerTime(monotonicMs: number): number | undefined {
    return this.clockOffsetMs === undefined ? undefined : Math.round(monotonicMs + this.clockOffsetMs);
  }

  /** One attempt. It throws `RequestError` and nothing else. */
  send<C extends Call>(call: C, request: CallRequest<C>, signal: AbortSignal): Promise<CallReply<C>> {
    return this.exchange(call, request, signal).catch((error: RequestError) => {
      if (error.isAuthError) this.emit('authError', error);
      throw error;
    });
  }

  private async exchange<C extends Call>(call: C, request: CallRequest<C>, signal: AbortSignal): Promise<CallReply<C>> {
    const { server, key, clock, transport } = this.options;
    if (!/^[!-~]+$/.test(key)) throw new RequestError('unauthorized', 'BIN_KEY does not hold a key.');
    const { method, url: path, data } = toHttpRequest(call, request);
    const [url, sentAt] = [server + path, clock.monotonic()];
    const headers = { Authorization: `Bearer ${key}` };
    const response = await transport({ method, url, headers, body: JSON.stringify(data), signal }).catch(
      ({ message, code, cause }: NodeJS.ErrnoException) => {
        const reason = cause instanceof Error ? cause.message : message || code;
        throw new RequestError('unavailable', `No answer from ${server}: ${reason}`);
      },
    );
    const readAt = clock.monotonic();
    // An old reply tells nothing of the time or the network as they are now.
    if (readAt - sentAt > maxReplyAgeMs) {
      throw new RequestError('unavailable', `The bin was suspended before it read the answer from ${server}.`);
    }

    const parsed = parseResponse(call, response);
    if (!parsed) {
      throw new RequestError(
        response.status === errorStatuses.rate_limited ? 'rate_limited' : 'unavailable',
        `${url} answered ${response.status}, but not as the bin API does. Check --server and the network.`,
        parseRetryAfter(response),
      );
    }
    // An empty response could come from a captive portal.
    if (response.body) this.learnTime(Date.parse(response.headers.date ?? ''), readAt);
    if (parsed instanceof RequestError) throw parsed;
    return parsed.reply;
  }

  private learnTime(date: number, now: number): void {
    if (Number.isNaN(date)) return;
    const hasJumped = Math.abs(date - (this.toServerTime(now) ?? Infinity)) > maxReplyAgeMs;
    this.clockOffsetMs = date - now;
    if (hasJumped) this.emit('time');
  }
}
