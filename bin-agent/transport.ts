import { once } from 'node:events';
import http, { type IncomingHttpHeaders, type IncomingMessage } from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';

import type { BinClock } from './agentDeps';

interface TransportRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: string | undefined;
  signal: AbortSignal;
}

export interface TransportResponse {
  status: number;
  headers: IncomingHttpHeaders;
  body: string;
}

export type Transport = (request: TransportRequest) => Promise<TransportResponse>;

/** Long enough for a bag to follow its check, and shorter than the server, nginx or a mobile network will wait. */
const idleMs = 60_000;

/**
 * HTTP with as few bytes as it takes, since a bin pays for each. `fetch` would add a browser's headers, and lose its
 * TLS session between calls.
 */
export function createTransport(server: string, clock: BinClock): Transport {
  const client = new URL(server).protocol === 'https:' ? https : http;
  const agent = new client.Agent({
    keepAlive: true,
    timeout: idleMs,
    // Node would otherwise send a TCP keep-alive probe every second.
    keepAliveMsecs: 2 * idleMs,
    // Node's default list, with its many old ciphers, adds 100 bytes to every handshake.
    ciphers: 'TLS_AES_128_GCM_SHA256:TLS_AES_256_GCM_SHA384:TLS_CHACHA20_POLY1305_SHA256:ECDHE+AESGCM:ECDHE+CHACHA20',
  });
  let lastUsedAt = clock.monotonic();

  return async ({ method, url, headers, body, signal }) => {
    // Timers stand still while a bin is suspended, and the network has forgotten its connections by then.
    if (clock.monotonic() - lastUsedAt > idleMs) agent.destroy();
    lastUsedAt = clock.monotonic();
    const request = client.request(url, { method, headers, agent, signal });
    request.removeHeader('Connection');
    const [response] = (await once(request.end(body), 'response')) as [IncomingMessage];
    // From here on, an error also ends the response, where `text` reports it.
    request.on('error', () => undefined);
    return { status: response.statusCode ?? 0, headers: response.headers, body: await text(response) };
  };
}
