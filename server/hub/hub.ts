import { type IncomingMessage, type Server, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';

import { hubPath } from '@recycling/contract';
import { WebSocketServer } from 'ws';

import type { Context } from '../lib/context';
import { identifyUser } from '../controllers/shared/callers';
import { readBearerToken } from '../middleware/access';
import { type ErrorReply, errorReply } from '../middleware/errors';
import { ApiError } from '../lib/apiError';
import { hubConnectionsPerUser } from '../rules/rateLimits';
import { Subscribers, type Subscriber } from './subscribers';
import { HubConnection } from './connection';

const maxMessageBytes = 4096;
const retryAfterMs = 30_000;

function refuseUpgrade(socket: Duplex, { status, headers, body }: ErrorReply): void {
  const lines = Object.entries({ ...headers, 'Content-Type': 'application/json', Connection: 'close' });
  const head = [`HTTP/1.1 ${status} ${STATUS_CODES[status]}`, ...lines.map((line) => line.join(': '))].join('\r\n');
  socket.end(`${head}\r\n\r\n${JSON.stringify(body)}`, () => socket.destroy());
}

/** Serves the SignalR hub on `server`, and returns what closes it. */
export async function attachHub(server: Server, context: Context): Promise<() => void> {
  const sockets = new WebSocketServer({ noServer: true, clientTracking: false, maxPayload: maxMessageBytes });
  const subscribers = new Subscribers();
  const most = hubConnectionsPerUser(context.settings.rateLimitFactor);
  let isListening = false;

  // A phone that stayed connected while hub messages were missed would never refetch, and might keep revoked access.
  function setListening(connected: boolean): void {
    isListening = connected;
    if (!connected) subscribers.dismissAll('The server is restarting.');
  }

  async function accept(request: IncomingMessage, socket: Duplex, head: Buffer): Promise<void> {
    const [path, query] = (request.url ?? '').split('?');
    if (path !== hubPath) throw new ApiError('not_found', `The hub is at ${hubPath}.`);
    // A browser cannot give a WebSocket a header.
    const token = readBearerToken(request) || (new URLSearchParams(query).get('access_token') ?? '');
    const { user, tokenHash } = await identifyUser(context, token);
    if (!isListening) throw new ApiError('unavailable', 'The hub is not ready. Try again.', retryAfterMs);
    if (subscribers.connectionsOf(user.id) >= most) {
      throw new ApiError('rate_limited', `The limit is ${most} hub connections for each user.`, retryAfterMs);
    }

    sockets.handleUpgrade(request, socket, head, (webSocket) => {
      // Checked again now that hub messages reach this subscriber, so that a removal or sign-out in between is not
      // missed.
      const connection = new HubConnection(webSocket, async () => {
        const { user: current } = await identifyUser(context, token);
        if (listener.householdId === undefined) subscribers.move(listener, current.householdId);
      });
      const listener: Subscriber = { connection, userId: user.id, tokenHash };
      subscribers.add(listener);
      webSocket.on('close', () => subscribers.remove(listener));
    });
  }

  server.on('upgrade', (request, socket, head) => {
    socket.on('error', () => socket.destroy());
    accept(request, socket, head).catch((error: unknown) => refuseUpgrade(socket, errorReply(error, context.log)));
  });
  await context.database.listen({ onMessage: (message) => subscribers.deliver(message), onConnected: setListening });

  return () => setListening(false);
}
