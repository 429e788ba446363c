import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { join } from 'node:path';

import { minuteMs } from '../../server/rules/time';
import type { Nginx } from '../../server/testing/nginx';
import { type AgentSetup, RunningAgent } from '../../server/testing/runningAgent';
import { FakeClocks } from './fakeClocks';

const minutesInDay = 24 * 60;
const forgetAfterMs = 3 * minuteMs;
const bagTakesMs = 20_000;

export interface DataUse {
  /** TCP payload, both ways. */
  bytes: number;
  connections: number;
}

interface MeteredDay {
  nginx: Nginx;
  bin: AgentSetup['bin'];
  /** Keeps the queue from one day to the next. */
  folder: string;
  /** The day's bags. Each is checked, and goes in 20 seconds later. */
  tokens: string[];
  statusEveryMinutes: number;
  flags?: string[];
}

/**
 * Runs the built agent through one day on fake clocks, behind a mobile network that silently forgets a connection
 * after 3 idle minutes. Each day starts the agent anew, so it includes one full TLS handshake.
 */
export async function meterDay({
  nginx,
  bin,
  folder,
  tokens,
  statusEveryMinutes,
  flags,
}: MeteredDay): Promise<DataUse> {
  const use = { bytes: 0, connections: 0 };
  let now = 0;
  const network = createServer((near) => {
    const far = connect(Number(new URL(nginx.url).port), '127.0.0.1');
    let lastUsedAt = now;
    const forward = (from: Socket, to: Socket): unknown =>
      from
        .setNoDelay()
        .on('data', (chunk) => {
          use.bytes += chunk.length;
          if (now - lastUsedAt > forgetAfterMs) return;
          lastUsedAt = now;
          to.write(chunk);
        })
        .on('error', () => to.destroy())
        .on('close', () => to.end());
    use.connections += 1;
    forward(near, far);
    forward(far, near);
  });
  await once(network.listen(0, '127.0.0.1'), 'listening');

  const clocks = new FakeClocks(join(folder, 'clocks'));
  const { program, env } = clocks.setup;
  const server = `https://localhost:${(network.address() as AddressInfo).port}`;
  const queue = join(folder, 'queue');
  const agent = new RunningAgent({
    server,
    bin,
    queue,
    flags,
    program,
    env: { ...env, NODE_EXTRA_CA_CERTS: nginx.caFile },
  });
  const passUntil = (time: number): void => {
    clocks.pass(time - now);
    now = time;
  };

  // Never within a minute of a heartbeat, where a bag would share its connection.
  const bags = new Map(tokens.map((token, index) => [5 + 10 * Math.floor((index * 144) / tokens.length), token]));
  try {
    for (let minute = 0; minute < minutesInDay; minute += 1) {
      const token = bags.get(minute);
      if (token) {
        passUntil(minute * minuteMs);
        const check = await agent.ask(token);
        passUntil(now + bagTakesMs);
        const deposit = await agent.ask({ deposited: token, category: check.category, weightGrams: 1250 });
        if (check.offline || deposit.result !== 'ok')
          throw new Error(`A bag failed: ${JSON.stringify([check, deposit])}`);
      } else if (minute % statusEveryMinutes === 0) {
        passUntil(minute * minuteMs);
        const level = 10 + Math.floor(minute / 20);
        const fill = { plastic: level, paper: level, glass: level, metal: level };
        await agent.ask({ status: 'online', fill, batteryPercent: 100 - level, firmware: '2.14.1' });
      }
    }
    await agent.endInput();
  } finally {
    await agent.stop('SIGKILL');
    await once(network.close(), 'close');
  }
  return use;
}
