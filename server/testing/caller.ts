import { type Call, type CallReply, type CallRequest, parseReply, toHttpRequest } from '@recycling/contract';

export interface Answer {
  status: number;
  headers: Headers;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- Tests look into replies of every shape.
  body: any;
}

type Given<C extends Call> = object extends CallRequest<C> ? [CallRequest<C>?] : [CallRequest<C>];

/** Someone who makes HTTP calls. `url` is asked each time, so that calls can be spread over servers. */
export class Caller {
  constructor(
    readonly url: () => string,
    readonly token?: string,
    private readonly headers: Record<string, string> = {},
  ) {}

  withHeaders(headers: Record<string, string>): Caller {
    return new Caller(this.url, this.token, { ...this.headers, ...headers });
  }

  async fetch(path: string, init: RequestInit = {}): Promise<Answer> {
    const bearer: Record<string, string> = this.token ? { Authorization: `Bearer ${this.token}` } : {};
    const response = await fetch(this.url() + path, {
      ...init,
      headers: { ...bearer, ...this.headers, ...init.headers },
    });
    const text = await response.text();
    const isJson = text !== '' && response.headers.get('Content-Type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  }

  /** Whatever the server answers. */
  attempt<C extends Call>(call: C, ...[request]: Given<C>): Promise<Answer> {
    const { method, url, params = {}, data, headers } = toHttpRequest(call, (request ?? {}) as CallRequest<C>);
    const query = Object.entries(params).flatMap(([name, value]) =>
      value === undefined ? [] : [[name, String(value)]],
    );
    return this.fetch(query.length > 0 ? `${url}?${new URLSearchParams(query)}` : url, {
      method: method.toUpperCase(),
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(data),
    });
  }

  /** The reply, which must have the status and shape that the contract declares. */
  async call<C extends Call>(call: C, ...request: Given<C>): Promise<CallReply<C>> {
    const { status, body } = await this.attempt(call, ...request);
    if (status !== call.status) throw new Error(`${call.method} ${call.path}: ${status} ${JSON.stringify(body)}`);
    return parseReply(call, body);
  }
}
