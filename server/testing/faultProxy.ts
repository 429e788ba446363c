import { createServer, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

import { listen } from '../service/httpServer';

/** A GET has an empty body. */
export interface ProxiedRequest {
  path: string;
  body: Record<string, unknown>;
}

export type Fault =
  | 'pass'
  | 'drop the request'
  | 'drop the reply'
  | 'cut the reply short'
  | 'never answer'
  | { status: number; headers?: Record<string, string>; body: string };

export interface FaultProxy {
  url: string;
  posts: ProxiedRequest[];
  /** Chooses what happens to each request. */
  intercept: (post: ProxiedRequest) => Fault;
}

/** The network between a bin and the server that `target` names, until the test ends. */
export async function startFaultProxy(target: () => string): Promise<FaultProxy> {
  const proxy: FaultProxy = { url: '', posts: [], intercept: () => 'pass' };

  async function forward(
    path: string,
    authorization: string,
    body: string,
    response: ServerResponse,
  ): Promise<unknown> {
    const post = { path, body: JSON.parse(body || '{}') };
    proxy.posts.push(post);
    const fault = proxy.intercept(post);
    if (typeof fault === 'object') return response.writeHead(fault.status, fault.headers).end(fault.body);
    if (fault === 'never answer') return undefined;
    if (fault === 'drop the request') return response.destroy();

    const answer = await fetch(target() + path, { headers: { authorization }, ...(body && { method: 'POST', body }) });
    const reply = await answer.text();
    if (fault === 'drop the reply') return response.destroy();
    response.writeHead(answer.status, Object.fromEntries(answer.headers));
    return fault === 'pass' ? response.end(reply) : response.write(reply.slice(0, 5), () => response.destroy());
  }

  const server = createServer((request, response) => {
    text(request)
      .then((body) => forward(request.url ?? '', request.headers.authorization ?? '', body, response))
      .catch(() => response.destroy());
  });
  proxy.url = await listen(server, '127.0.0.1', 0);
  onTestFinished(() => void server.close().closeAllConnections());
  return proxy;
}
