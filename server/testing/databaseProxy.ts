import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { onTestFinished } from 'vitest';

/** `cut` resets every connection, as a restart does. `silent` swallows all bytes, as a failed switch does. */
type ProxyState = 'whole' | 'cut' | 'silent';

export interface DatabaseProxy {
  /** The same database, reached through the cable. */
  url: string;
  set(state: ProxyState): void;
}

/** A TCP relay to PostgreSQL, with which a test can take the database away from its own servers alone. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432), noDelay: true };
  const sockets = new Set<Socket>();
  let state: ProxyState = 'whole';

  function carry(from: Socket, to: Socket): void {
    sockets.add(from);
    from.on('data', (bytes) => state === 'whole' && to.write(bytes));
    from.on('end', () => state === 'whole' && to.end());
    from.on('error', () => undefined);
    from.on('close', () => {
      sockets.delete(from);
      if (state !== 'silent') to.destroy();
    });
  }

  const relay = createServer({ noDelay: true, allowHalfOpen: true }, (near) => {
    if (state === 'cut') return void near.destroy();
    const far = connect(target);
    carry(near, far);
    carry(far, near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function set(next: ProxyState): void {
    state = next;
    if (next !== 'silent') sockets.forEach((socket) => socket.destroy());
  }
  onTestFinished(() => {
    set('cut');
    relay.close();
  });

  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  return { url: url.href, set };
}
