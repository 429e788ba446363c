import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

const stopWaitMs = 10_000;

export function createHttpServer(app: RequestListener): Server {
  // Idle connections outlast a proxy's, so that it never sends into one that is closing.
  return createServer({ keepAliveTimeout: 65_000, requestTimeout: 120_000 }, app);
}

/** Returns the address that it listens at. */
export async function listen(server: Server, host: string, port: number): Promise<string> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new Error(`Cannot listen at HOST ${host} and PORT ${port}: ${(error as Error).message}`, { cause: error });
  }
  return `http://${host.includes(':') ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`;
}

/** Takes no new calls, and lets those under way finish. */
export async function drain(server: Server): Promise<void> {
  server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), stopWaitMs);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(sweep);
  clearTimeout(deadline);
}
