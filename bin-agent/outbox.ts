import { setTimeout as sleep } from 'node:timers/promises';

import { calls } from '@recycling/contract';
import pRetry from 'p-retry';

import type { Confirmation } from './queueFolder';
import type { CallFailed } from './serverLink';
import type { Answer, Surroundings } from './surroundings';
import { patientCallMs, withTimeLimit } from './timeLimit';

const backoff = { retries: Infinity, minTimeout: 50, maxTimeout: 30_000, randomize: true };

interface Parcel {
  confirmation: Confirmation;
  answer: Answer;
  /** Settles when it may be sent, and says whether it is on disk. */
  ready: Promise<boolean>;
}

/** Sends confirmations one at a time, each until the server has judged it. */
export class Outbox {
  private readonly parcels = new Set<Parcel>();
  private storing: Promise<unknown> = Promise.resolve();
  private sending: Promise<void> | undefined;
  private lastTrouble = '';

  constructor(private readonly around: Surroundings) {}

  /** Stores it at once, and sends it no sooner than `turn`. */
  add(confirmation: Confirmation, answer: Answer, turn: Promise<unknown>): void {
    const stored = this.storing.then(() => this.store(confirmation));
    this.storing = stored;
    this.enqueue({ confirmation, answer, ready: turn.then(() => stored) });
  }

  /** Takes up one that an earlier run stored. */
  resume(confirmation: Confirmation, answer: Answer): void {
    this.enqueue({ confirmation, answer, ready: Promise.resolve(true) });
  }

  holds(token: string): boolean {
    return [...this.parcels].some(({ confirmation }) => confirmation.deposited === token);
  }

  /** Settles when all are answered or the agent stops, with the number that stay on disk for the next run. */
  async finish(): Promise<number> {
    await this.sending;
    let kept = 0;
    for (const { ready, answer } of this.parcels) {
      if (await ready) kept += 1;
      else answer({ error: 'unavailable', message: 'It could be neither stored nor sent. Give this line again.' });
    }
    return kept;
  }

  private async store(confirmation: Confirmation): Promise<boolean> {
    try {
      await this.around.folder.add(confirmation);
      return true;
    } catch (error) {
      // The bag is in, so a failed disk is no reason to drop it.
      this.around.tell(`Cannot store a confirmation, so it is sent from memory: ${(error as Error).message}`);
      return false;
    }
  }

  private enqueue(parcel: Parcel): void {
    this.parcels.add(parcel);
    this.sending ??= this.sendAll();
  }

  private async sendAll(): Promise<void> {
    const { stop } = this.around;
    const onFailedAttempt = ({ error }: { error: Error }): Promise<void> => this.pauseAfter(error as CallFailed);
    try {
      do await pRetry(() => this.sendOldest(), { ...backoff, signal: stop, onFailedAttempt });
      while (this.parcels.size > 0);
    } catch (error) {
      if (!stop.aborted) throw error;
    }
    this.sending = undefined;
  }

  private async pauseAfter({ message, retryAfterMs }: CallFailed): Promise<void> {
    const { stop, tell } = this.around;
    stop.throwIfAborted();
    if (message !== this.lastTrouble) tell(`A confirmation waits and will be sent again. ${message}`);
    this.lastTrouble = message;
    await sleep(retryAfterMs, undefined, { signal: stop });
  }

  private async sendOldest(): Promise<void> {
    const { link, folder, stop, tell } = this.around;
    const [parcel] = this.parcels;
    if (!parcel) return;
    await parcel.ready;
    const { deposited: token, category, weightGrams, scanId, binId } = parcel.confirmation;
    const body = { token, binId: link.binId, category, weightGrams, scanId };

    const reply = await withTimeLimit(patientCallMs, stop, (signal) =>
      link.send(calls.confirmDisposal, { body }, signal),
    ).catch((failure: CallFailed) => {
      if (failure.isFinal) return failure.answer;
      // To the back, so that one which the server chokes on holds up no other.
      if (failure.word === 'internal' && this.parcels.delete(parcel)) this.parcels.add(parcel);
      throw failure;
    });

    this.lastTrouble = '';
    this.parcels.delete(parcel);
    parcel.answer(reply);
    // Another bin that shares the folder stored it, and may well take this category.
    if (binId !== link.binId && 'result' in reply && reply.result === 'category_mismatch') return;
    await folder.remove(parcel.confirmation).catch(({ message }: Error) => tell(`Cannot tidy the queue: ${message}`));
  }
}
