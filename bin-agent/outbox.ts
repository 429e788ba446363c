import { setTimeout as sleep } from 'node:timers/promises';

import { calls } from '@recycling/contract';

import type { ConnectionMonitor } from './connectionMonitor';
import type { Confirmation } from './queueFolder';
import type { RequestError } from './apiClient';
import type { Answer, AgentDeps } from './agentDeps';
import { backgroundTimeoutMs, withTimeout } from './timeout';

/** Random in part, so that a city's bins do not all return at once. */
const pauseMs = (failures: number): number => Math.min(50 * 2 ** failures * (1 + Math.random()), 30_000);

interface QueuedBag {
  confirmation: Confirmation;
  answer: Answer;
  /** When the bag went in, by the monotonic clock, if that is known. */
  since: number | undefined;
  /** Settles when it may be sent, and says whether it is on disk. */
  ready: Promise<boolean>;
}

/** Sends confirmations one at a time, each until the server has judged it. */
export class Outbox {
  private readonly queuedBags = new Set<QueuedBag>();
  private storing: Promise<unknown> = Promise.resolve();
  private sending: Promise<void> | undefined;
  private lastError = '';
  private failures = 0;

  constructor(
    private readonly deps: AgentDeps,
    private readonly connection: ConnectionMonitor,
  ) {
    // Or one lost reply after an outage would cost the longest pause.
    connection.on('back', () => (this.failures = 0));
  }

  get waiting(): Confirmation[] {
    return [...this.queuedBags].map(({ confirmation }) => confirmation);
  }

  /** Stores it at once, and sends it no sooner than `turn`. */
  add(bag: Confirmation, answer: Answer, turn: Promise<unknown>): void {
    const { clock } = this.deps;
    const confirmation = { ...bag, depositedAt: clock.wall() };
    const stored = this.storing.then(() => this.store(confirmation));
    this.storing = stored;
    this.enqueue({ confirmation, answer, since: clock.monotonic(), ready: turn.then(() => stored) });
  }

  /** Takes up one that an earlier run stored. */
  resume(confirmation: Confirmation, answer: Answer): void {
    const { clock } = this.deps;
    const ageMs = clock.wall() - (confirmation.depositedAt ?? Infinity);
    const since = ageMs >= 0 ? clock.monotonic() - ageMs : undefined;
    this.enqueue({ confirmation, answer, since, ready: Promise.resolve(true) });
  }

  holds(token: string): boolean {
    return this.waiting.some(({ deposited }) => deposited === token);
  }

  /** Settles when all are answered or the agent stops, with the number that stay on disk for the next run. */
  async finish(): Promise<number> {
    await this.sending;
    let kept = 0;
    for (const { ready, answer } of this.queuedBags) {
      if (await ready) kept += 1;
      else answer({ error: 'unavailable', message: 'It could be neither stored nor sent. Give this line again.' });
    }
    return kept;
  }

  private async store(confirmation: Confirmation): Promise<boolean> {
    try {
      await this.deps.folder.add(confirmation);
      return true;
    } catch (error) {
      // The bag is in, so a failed disk is no reason to drop it.
      this.deps.log(`Cannot store a confirmation, so it is sent from memory: ${(error as Error).message}`);
      return false;
    }
  }

  private enqueue(queued: QueuedBag): void {
    this.queuedBags.add(queued);
    this.sending ??= this.sendAll();
  }

  private async sendAll(): Promise<void> {
    while (this.queuedBags.size > 0 && !this.deps.stop.aborted) {
      await this.sendOldest().catch((failure: RequestError) => this.pauseAfter(failure));
    }
    this.sending = undefined;
  }

  private async pauseAfter({ message, retryAfterMs, isVerdict }: RequestError): Promise<void> {
    const { stop, log } = this.deps;
    if (stop.aborted) return;
    if (message !== this.lastError) log(`A confirmation waits and will be sent again. ${message}`);
    this.lastError = message;
    if (!isVerdict && !this.connection.isDown) void this.connection.probe();
    if (retryAfterMs > 0) await sleep(retryAfterMs, undefined, { signal: stop }).catch(() => undefined);
    await this.connection.pause(pauseMs(this.failures++));
  }

  private async sendOldest(): Promise<void> {
    const { api, folder, clock, stop, log } = this.deps;
    const [queued] = this.queuedBags;
    if (!queued) return;
    await queued.ready;
    const { deposited: token, category, weightGrams, scanId, binId } = queued.confirmation;
    const secondsAgo = queued.since === undefined ? undefined : Math.round(clock.monotonic() - queued.since) / 1000;
    const body = { token, binId: api.binId, category, weightGrams, scanId, secondsAgo };

    const reply = await withTimeout(backgroundTimeoutMs, stop, (signal) =>
      api.send(calls.confirmDisposal, { body }, signal),
    ).catch((failure: RequestError) => {
      if (failure.isFinal) return failure.answer;
      // To the back, so that one which the server chokes on holds up no other.
      if (failure.code === 'internal' && this.queuedBags.delete(queued)) this.queuedBags.add(queued);
      throw failure;
    });

    this.lastError = '';
    this.failures = 0;
    this.queuedBags.delete(queued);
    queued.answer(reply);
    // Another bin that shares the folder stored it, and may well take this category.
    if (binId !== api.binId && 'result' in reply && reply.result === 'category_mismatch') return;
    await folder.remove(queued.confirmation).catch(({ message }: Error) => log(`Cannot tidy the queue: ${message}`));
  }
}
