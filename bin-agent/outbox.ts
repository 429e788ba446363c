import { setTimeout as sleep } from 'node:timers/promises';

import { calls } from '@recycling/contract';

import type { AgentDeps, Answer } from './agentDeps';
import type { RequestError } from './apiClient';
import type { ConnectionMonitor } from './connectionMonitor';
import type { Confirmation } from './queueFolder';
import { backgroundTimeoutMs, backoffMs, setAlarm, withTimeout } from './timers';

const firstPauseMs = 50;
const maxPauseMs = 5 * 60_000;
/** A wall clock that is this close to the server's is taken to have been right all along. */
const wallToleranceMs = 2 * 60_000;

interface QueuedBag {
  confirmation: Confirmation;
  answer: Answer;
  /** When the bag went in, by the monotonic clock. Undefined for a bag from an earlier run. */
  since?: number;
  /** Settles when it may be sent. */
  ready?: Promise<unknown>;
}

/** Sends confirmations one at a time, and retries each until the server has accepted or rejected it. */
export class Outbox {
  private readonly bags = new Set<QueuedBag>();
  private sending: Promise<void> | undefined;
  private lastError = '';
  private failures = 0;
  /** Ends the pause between two tries, but not one that the server has asked for. */
  retryNow = (): void => undefined;

  constructor(
    private readonly deps: AgentDeps,
    private readonly connection: ConnectionMonitor,
  ) {
    deps.stop.addEventListener('abort', () => this.retryNow());
    connection.on('change', () => {
      if (connection.isDown) return;
      // Resets the backoff, or one lost response after an outage would cost the longest pause.
      this.failures = 0;
      this.retryNow();
    });
    // Bags that went in before the time was known are stored again with it, in case they outlast this run.
    deps.api.on('time', () => {
      for (const { confirmation, since } of this.bags) if (since !== undefined) void this.store(confirmation, since);
    });
  }

  get waiting(): Confirmation[] {
    return [...this.bags].map(({ confirmation }) => confirmation);
  }

  /** Stores it at once, and sends it no sooner than `turn`. */
  add(bag: Confirmation, answer: Answer, turn: Promise<unknown>): void {
    const { clock } = this.deps;
    const [confirmation, since] = [{ ...bag, depositedAt: clock.wall() }, clock.monotonic()];
    this.enqueue({ confirmation, answer, since, ready: Promise.all([turn, this.store(confirmation, since)]) });
  }

  /** Queues a confirmation that an earlier run stored. */
  resume(confirmation: Confirmation, answer: Answer): void {
    this.enqueue({ confirmation, answer });
  }

  holds(token: string): boolean {
    return this.waiting.some(({ deposited }) => deposited === token);
  }

  /** Settles when all are answered or the agent stops, with the number that stay on disk for the next run. */
  async finish(): Promise<number> {
    const { folder } = this.deps;
    await this.sending;
    await folder.flush();
    const lost = [...this.bags].filter(({ confirmation }) => !folder.has(confirmation));
    for (const { answer } of lost) {
      answer({ error: 'unavailable', message: 'It could be neither stored nor sent. Give this line again.' });
    }
    return this.bags.size - lost.length;
  }

  private store(confirmation: Confirmation, since: number): Promise<void> {
    return this.deps.folder.add({ ...confirmation, serverTime: this.deps.api.toServerTime(since) });
  }

  private enqueue(bag: QueuedBag): void {
    this.bags.add(bag);
    this.retryNow();
    this.sending ??= this.sendAll();
  }

  private async sendAll(): Promise<void> {
    while (this.bags.size > 0 && !this.deps.stop.aborted) {
      await this.sendOldest().catch((error: RequestError) => this.pauseAfter(error));
    }
    this.sending = undefined;
  }

  private async pauseAfter({ message, retryAfterMs, isVerdict }: RequestError): Promise<void> {
    const { clock, stop, log } = this.deps;
    if (stop.aborted) return;
    if (message !== this.lastError) log(`A confirmation waits and will be sent again. ${message}`);
    this.lastError = message;
    if (!isVerdict && !this.connection.isDown) void this.connection.probe();
    if (retryAfterMs > 0) await sleep(retryAfterMs, undefined, { signal: stop }).catch(() => undefined);
    if (stop.aborted) return;

    // Only a pause that runs its full length makes the next one longer.
    await new Promise<void>((resolve) => {
      const cancel = setAlarm(clock, backoffMs(this.failures, firstPauseMs, maxPauseMs), () => {
        this.failures += 1;
        resolve();
      });
      this.retryNow = () => resolve(cancel());
    });
  }

  /** The monotonic clock dates a bag of this run, and the server's clock one of an earlier run. */
  private async findAgeMs({ since, confirmation }: QueuedBag): Promise<number | undefined> {
    const { api, clock } = this.deps;
    if (since !== undefined) return clock.monotonic() - since;

    const error = api.toServerTime(clock.monotonic()) === undefined && (await this.connection.probe());
    if (error) throw error;
    const now = api.toServerTime(clock.monotonic()) ?? NaN;
    const isWallRight = Math.abs(clock.wall() - now) <= wallToleranceMs;
    const { serverTime, depositedAt = NaN } = confirmation;
    const ageMs = serverTime === undefined ? (isWallRight ? clock.wall() - depositedAt : NaN) : now - serverTime;
    return ageMs >= 0 ? ageMs : undefined;
  }

  private async sendOldest(): Promise<void> {
    const { api, folder, stop } = this.deps;
    const [bag] = this.bags;
    if (!bag) return;
    await bag.ready;
    const ageMs = await this.findAgeMs(bag);
    const { deposited: token, category, weightGrams, scanId, binId } = bag.confirmation;
    const secondsAgo = ageMs === undefined ? undefined : Math.round(ageMs / 1000);
    const body = { token, binId: api.binId, category, weightGrams, scanId, secondsAgo };

    const reply = await withTimeout(backgroundTimeoutMs, stop, (signal) =>
      api.send(calls.confirmDisposal, { body }, signal),
    ).catch((error: RequestError) => {
      if (error.isFinal) return error.answer;
      // Moved to the back, so that a confirmation that makes the server fail does not block the others.
      if (error.code === 'internal' && this.bags.delete(bag)) this.bags.add(bag);
      throw error;
    });

    this.lastError = '';
    this.failures = 0;
    this.bags.delete(bag);
    bag.answer(reply);
    if (this.connection.isDown) void this.connection.probe();
    // It was stored by another bin that shares the folder and may accept this category, so its file is kept.
    if (binId !== api.binId && 'result' in reply && reply.result === 'category_mismatch') return;
    folder.remove(bag.confirmation);
  }
}
