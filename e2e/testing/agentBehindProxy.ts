import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream';

import { expect } from '@playwright/test';

import { RunningAgent } from '../../server/testing/runningAgent';
import type { DemoCity } from './demoCity';

export interface AgentBehindProxy {
  agent: RunningAgent;
  disconnect(): void;
  reconnect(): void;
}

/** The real agent in the sample bin that takes everything, behind a TCP proxy that can be disconnected, for as long as `use` runs. */
export async function useAgentBehindProxy(
  city: DemoCity,
  use: (bin: AgentBehindProxy) => Promise<void>,
): Promise<void> {
  const sockets = new Set<Socket>();
  let isDisconnected = false;
  const proxy = createServer((socket) => {
    if (isDisconnected) return void socket.destroy();
    const { hostname, port } = new URL(city.url);
    sockets.add(socket);
    pipeline(socket, connect(Number(port), hostname), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const queue = await mkdtemp(join(tmpdir(), 'recycling-queue-'));
  const server = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  const agent = new RunningAgent({ server, bin: await city.bin(), queue });
  try {
    await expect.poll(() => existsSync(join(queue, 'settings'))).toBe(true);
    await use({
      agent,
      disconnect() {
        isDisconnected = true;
        for (const socket of sockets) socket.destroy();
      },
      reconnect() {
        isDisconnected = false;
      },
    });
  } finally {
    await agent.stop('SIGKILL');
    proxy.close();
    await rm(queue, { recursive: true, force: true });
  }
}
