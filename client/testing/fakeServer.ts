// Canned replies for the native paths. The browser tests run the same screens against the real server.
import {
  type Call,
  type CallReply,
  errorStatuses,
  type ErrorCode,
  type HttpRequest,
  pathParameter,
} from '@recycling/contract';

import type { HubHandlers } from '@/api/hub';

type Reply = { status: number; data: unknown };
const replies = new Map<Call, (request: HttpRequest) => Reply | Promise<Reply>>();

export const server: { hub?: HubHandlers } = {};

export function resetServer(): void {
  replies.clear();
  delete server.hub;
}

export function answer<C extends Call>(
  call: C,
  reply: (request: HttpRequest) => CallReply<C> | Promise<CallReply<C>>,
): void {
  replies.set(call, async (request) => ({ status: call.status, data: await reply(request) }));
}

export function refuse(call: Call, error: ErrorCode): void {
  replies.set(call, () => ({ status: errorStatuses[error], data: { error, message: error } }));
}

/** A call that has been given no answer fails as it would with no signal. */
async function request(sent: HttpRequest): Promise<object> {
  for (const [{ method, path }, reply] of replies) {
    if (method === sent.method && new RegExp(`^${path.replace(pathParameter, '[^/]+')}$`).test(sent.url)) {
      return { ...(await reply(sent)), headers: { 'cache-control': 'no-store', date: new Date().toUTCString() } };
    }
  }
  throw new Error('Network Error');
}

export const axios = { create: (): object => ({ request }) };

export const hub = {
  openHub(_token: string, handlers: HubHandlers, onLiveChange: (isLive: boolean) => void): object {
    server.hub = handlers;
    onLiveChange(true);
    return { reconnectNow() {}, close() {} };
  },
};
