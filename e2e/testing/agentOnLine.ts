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

export interface AgentOnLine {
  agent: RunningAgent;
  cutLine(): void;
  mendLine(): void;
}

/** The real agent in the sample bin that takes everything, on a line that can be cut, for as long as `use` runs. */
export async function useAgentOnLine(city: DemoCity, use: (bin: AgentOnLine) => Promise<void>): Promise<void> {
  const sockets = new Set<Socket>();
  let isCut = false;
  const line = createServer((near) => {
    if (isCut) return void near.destroy();
    const { hostname, port } = new URL(city.url);
    sockets.add(near);
    pipeline(near, connect(Number(port), hostname), near, () => sockets.delete(near));
  });
  await once(line.listen(0, '127.0.0.1'), 'listening');

  const queue = await mkdtemp(join(tmpdir(), 'recycling-queue-'));
  const server = `http://127.0.0.1:${(line.address() as AddressInfo).port}`;
  const agent = new RunningAgent({ server, bin: await city.bin(), queue });
  try {
    await expect.poll(() => existsSync(join(queue, 'settings'))).toBe(true);
    await use({
      agent,
      cutLine() {
        isCut = true;
        sockets.forEach((socket) => socket.destroy());
      },
      mendLine() {
        isCut = false;
      },
    });
  } finally {
    await agent.stop('SIGKILL');
    line.close();
    await rm(queue, { recursive: true, force: true });
  }
}
