import { ApiError } from './apiError';

/** A semaphore for each key, which limits how many callers run at once. */
export class KeyedSemaphore {
  private readonly slots = new Map<string, { served: number; waiting: (() => void)[] }>();

  constructor(
    private readonly concurrency: number,
    private readonly maxWaiting: number,
  ) {}

  waitingIn(key: string): number {
    return this.slots.get(key)?.waiting.length ?? 0;
  }

  /** Waits for a slot, and returns a function that releases it. That may be called more than once. */
  async enter(key: string): Promise<() => void> {
    const slot = this.slots.get(key) ?? { served: 0, waiting: [] };
    this.slots.set(key, slot);
    if (slot.served < this.concurrency) slot.served += 1;
    else if (slot.waiting.length < this.maxWaiting) await new Promise<void>((admit) => slot.waiting.push(admit));
    else throw new ApiError('rate_limited', `The limit is ${this.maxWaiting} calls waiting for an answer.`, 1000);

    let hasLeft = false;
    return () => {
      if (hasLeft) return;
      hasLeft = true;
      const resumeNext = slot.waiting.shift();
      if (resumeNext) resumeNext();
      else if ((slot.served -= 1) === 0) this.slots.delete(key);
    };
  }
}
