import { setTimeout as sleep } from 'node:timers/promises';

import { calls } from '@recycling/contract';

import type { LineWatch } from './lineWatch';
import type { Confirmation } from './queueFolder';
import type { CallFailed } from './serverLink';
import type { Answer, Surroundings } from './surroundings';
import { patientCallMs, withTimeLimit } from './timeLimit';

/** Random in part, so that a city's bins do not all return at once. */
const pauseMs = (failures: number): number => Math.min(50 * 2 ** failures * (1 + Math.random()), 30_000);

interface Parcel {
  confirmation: Confirmation;
  answer: Answer;
  /** When the bag went in, by the monotonic clock, if that is known. */
  since: number | undefined;
  /** Settles when it may be sent, and says whether it is on disk. */
  ready: Promise<boolean>;
}

/** Sends confirmations one at a time, each until the server has judged it. */
export class Outbox {
  private readonly parcels = new Set<Parcel>();
  private storing: Promise<unknown> = Promise.resolve();
  private sending: Promise<void> | undefined;
  private lastTrouble = '';
  private failures = 0;

  constructor(
    private readonly around: Surroundings,
    private readonly line: LineWatch,
  ) {
    // Or one lost reply after an outage would cost the longest pause.
    line.on('back', () => (this.failures = 0));
  }

  get waiting(): Confirmation[] {
    return [...this.parcels].map(({ confirmation }) => confirmation);
  }

  /** Stores it at once, and sends it no sooner than `turn`. */
  add(bag: Confirmation, answer: Answer, turn: Promise<unknown>): void {
    const { clock } = this.around;
    const confirmation = { ...bag, depositedAt: clock.wall() };
    const stored = this.storing.then(() => this.store(confirmation));
    this.storing = stored;
    this.enqueue({ confirmation, answer, since: clock.monotonic(), ready: turn.then(() => stored) });
  }

  /** Takes up one that an earlier run stored. */
  resume(confirmation: Confirmation, answer: Answer): void {
    const { clock } = this.around;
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
    while (this.parcels.size > 0 && !this.around.stop.aborted) {
      await this.sendOldest().catch((failure: CallFailed) => this.pauseAfter(failure));
    }
    this.sending = undefined;
  }

  private async pauseAfter({ message, retryAfterMs, isVerdict }: CallFailed): Promise<void> {
    const { stop, tell } = this.around;
    if (stop.aborted) return;
    if (message !== this.lastTrouble) tell(`A confirmation waits and will be sent again. ${message}`);
    this.lastTrouble = message;
    if (!isVerdict && !this.line.isDown) void this.line.probe();
    if (retryAfterMs > 0) await sleep(retryAfterMs, undefined, { signal: stop }).catch(() => undefined);
    await this.line.pause(pauseMs(this.failures++));
  }

  private async sendOldest(): Promise<void> {
    const { link, folder, clock, stop, tell } = this.around;
    const [parcel] = this.parcels;
    if (!parcel) return;
    await parcel.ready;
    const { deposited: token, category, weightGrams, scanId, binId } = parcel.confirmation;
    const secondsAgo = parcel.since === undefined ? undefined : Math.round(clock.monotonic() - parcel.since) / 1000;
    const body = { token, binId: link.binId, category, weightGrams, scanId, secondsAgo };

    const reply = await withTimeLimit(patientCallMs, stop, (signal) =>
      link.send(calls.confirmDisposal, { body }, signal),
    ).catch((failure: CallFailed) => {
      if (failure.isFinal) return failure.answer;
      // To the back, so that one which the server chokes on holds up no other.
      if (failure.word === 'internal' && this.parcels.delete(parcel)) this.parcels.add(parcel);
      throw failure;
    });

    this.lastTrouble = '';
    this.failures = 0;
    this.parcels.delete(parcel);
    parcel.answer(reply);
    // Another bin that shares the folder stored it, and may well take this category.
    if (binId !== link.binId && 'result' in reply && reply.result === 'category_mismatch') return;
    await folder.remove(parcel.confirmation).catch(({ message }: Error) => tell(`Cannot tidy the queue: ${message}`));
  }
}
