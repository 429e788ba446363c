import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { calls, categoryNamedBy } from '@recycling/contract';

import { Agent } from '../bin-agent/agent';
import { readInputLine } from '../bin-agent/inputLine';
import { QueueFolder } from '../bin-agent/queueFolder';
import { ApiClient } from '../bin-agent/apiClient';
import { createTransport, type Transport } from '../bin-agent/transport';
import type { Context } from '../server/lib/context';
import { replaceBinKey } from '../server/controllers/binKeys';
import { binsInService, findBinByKey } from '../server/models/bins';
import { hourMs } from '../server/rules/time';
import { digest } from '../server/lib/secrets';
import { listFullCategories } from '../server/rules/binStatus';
import type { HeldBag, ScanInput, ScanOutcome } from './demoCalls';

interface StandIn {
  agent: Agent;
  key: string;
  stop(): Promise<unknown>;
}

interface Reply {
  result?: string;
  error?: string;
}

const queueName = (binId: string): string => `queue-${encodeURIComponent(binId)}`;

/**
 * Runs the real agent for each bin that the page uses, on the demo's clock, over a connection that the page can cut.
 */
export class StandInBins {
  isConnected = true;
  /** The HTTP traffic since the latest scan. */
  exchange: string[] = [];
  private serverUrl = '';
  private readonly running = new Map<string, StandIn>();
  private pending: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly context: Context,
    private readonly folder: string,
  ) {}

  /** Sends the confirmations that were still queued when the demo last stopped. */
  async open(serverUrl: string): Promise<void> {
    this.serverUrl = serverUrl;
    const names = await readdir(this.folder);
    for (const { id } of await binsInService(this.context.database.read)) {
      if (!names.includes(queueName(id))) continue;
      const queue = await QueueFolder.open(join(this.folder, queueName(id)));
      if ((await queue.leftovers()).length > 0) await this.ensureAgent(id);
    }
  }

  get heldBags(): HeldBag[] {
    return [...this.running.values()].flatMap(({ agent }) =>
      agent.outbox.waiting.map(({ binId, deposited, depositedAt = null }) => ({
        binId,
        category: categoryNamedBy(deposited) ?? null,
        depositedAt,
      })),
    );
  }

  async connect(isConnected: boolean): Promise<void> {
    this.isConnected = isConnected;
    for (const binId of this.running.keys()) await (await this.ensureAgent(binId)).connection.probe();
  }

  /** What a bin's firmware does: check the code, and confirm it once the bag is in. */
  async show(binId: string, { token, bagGoesIn, weightGrams }: ScanInput): Promise<ScanOutcome> {
    this.exchange = [];
    if (await this.isFull(binId, token)) return { outcome: 'full' };

    const agent = await this.ensureAgent(binId);
    const ask = (order: object): Promise<Reply> =>
      new Promise((resolve) => agent.take(readInputLine(JSON.stringify(order), false), resolve));
    const toOutcome = ({ result, error }: Reply): string => result ?? error ?? '';

    const checked = toOutcome(await ask({ scanned: token }));
    if (checked !== 'ok' || !bagGoesIn) return { outcome: checked === 'ok' ? 'no_bag' : checked };
    const confirming = ask({ deposited: token, weightGrams });
    return { outcome: this.isConnected ? toOutcome(await confirming) : 'held' };
  }

  async close(): Promise<void> {
    await Promise.all([...this.running.values()].map(({ stop }) => stop()));
  }

  /** Real firmware knows this from its sensors. The stand-in goes by what the admin says. */
  private async isFull(binId: string, token: string): Promise<boolean> {
    const bin = (await binsInService(this.context.database.read)).find(({ id }) => id === binId);
    const category = categoryNamedBy(token);
    return bin !== undefined && (bin.status === 'full' || listFullCategories(bin).some((full) => full === category));
  }

  /** One at a time, so that no bin gets two agents. A bin whose key someone has replaced takes a new one. */
  private ensureAgent(binId: string): Promise<Agent> {
    const found = this.pending.then(async () => {
      const known = this.running.get(binId);
      if (known && (await findBinByKey(this.context.database.read, { keyHash: digest(known.key) }))) return known.agent;
      await known?.stop();
      this.running.delete(binId);
      const standIn = await this.install(binId);
      this.running.set(binId, standIn);
      return standIn.agent;
    });
    this.pending = found.catch(() => undefined);
    return found;
  }

  private async install(binId: string): Promise<StandIn> {
    const key = await replaceBinKey(this.context.database, binId);
    const clock = { wall: this.context.clock, monotonic: this.context.clock };
    const stopping = new AbortController();
    // A bin gets its settings when it is installed, before its connection can fail.
    let isInstalled = false;
    const send = createTransport(this.serverUrl, clock);
    const transport: Transport = async (request) => {
      const path = request.url.slice(this.serverUrl.length);
      const isSettings = path === calls.readBinSettings.path;
      if (!this.isConnected && (isInstalled || !isSettings)) throw new Error('the bin is disconnected');
      const response = await send(request);
      if (!isSettings) this.exchange.push(`POST ${path} → ${response.status} ${response.body}`);
      return response;
    };

    const agent = await Agent.start(
      {
        api: new ApiClient({ server: this.serverUrl, binId, key, clock, transport }).on('authError', () =>
          stopping.abort(),
        ),
        folder: await QueueFolder.open(join(this.folder, queueName(binId))),
        clock,
        stop: stopping.signal,
        log: () => undefined,
      },
      { checkTimeoutMs: 5000, heartbeatMs: hourMs, onlineOnly: false },
      () => () => undefined,
    );
    await agent.connection.probe();
    isInstalled = true;
    const stop = (): Promise<unknown> => {
      stopping.abort();
      return agent.finish();
    };
    return { agent, key, stop };
  }
}
