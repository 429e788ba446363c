import { createServer, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

import { listen } from '../service/httpServer';

/** The bin's one GET shows as a post with an empty body. */
export interface Post {
  path: string;
  body: Record<string, unknown>;
  /** By `performance.now()`. */
  at: number;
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
  posts: Post[];
  /** Decides the fate of each post from now on. */
  meddle: (post: Post) => Fault;
}

/** The network between a bin and the server that `target` names, until the test ends. */
export async function startFaultProxy(target: () => string): Promise<FaultProxy> {
  const proxy: FaultProxy = { url: '', posts: [], meddle: () => 'pass' };

  async function carry(path: string, authorization: string, body: string, response: ServerResponse): Promise<unknown> {
    const post = { path, body: JSON.parse(body || '{}'), at: performance.now() };
    proxy.posts.push(post);
    const fate = proxy.meddle(post);
    if (typeof fate === 'object') return response.writeHead(fate.status, fate.headers).end(fate.body);
    if (fate === 'never answer') return undefined;
    if (fate === 'drop the request') return response.destroy();

    const answer = await fetch(target() + path, { headers: { authorization }, ...(body && { method: 'POST', body }) });
    const reply = await answer.text();
    if (fate === 'drop the reply') return response.destroy();
    response.writeHead(answer.status, Object.fromEntries(answer.headers));
    return fate === 'pass' ? response.end(reply) : response.write(reply.slice(0, 5), () => response.destroy());
  }

  const server = createServer((request, response) => {
    text(request)
      .then((body) => carry(request.url ?? '', request.headers.authorization ?? '', body, response))
      .catch(() => response.destroy());
  });
  proxy.url = await listen(server, '127.0.0.1', 0);
  onTestFinished(() => void server.close().closeAllConnections());
  return proxy;
}
