import { Refusal } from './refusal';

/** A queue for each key, from which only so many are served at once. */
export class Lanes {
  private readonly lanes = new Map<string, { served: number; waiting: (() => void)[] }>();

  constructor(
    private readonly mostServed: number,
    private readonly mostWaiting: number,
  ) {}

  waitingIn(key: string): number {
    return this.lanes.get(key)?.waiting.length ?? 0;
  }

  /** Waits for a place, and returns what gives it up. That may be called more than once. */
  async enter(key: string): Promise<() => void> {
    const lane = this.lanes.get(key) ?? { served: 0, waiting: [] };
    this.lanes.set(key, lane);
    if (lane.served < this.mostServed) lane.served += 1;
    else if (lane.waiting.length < this.mostWaiting) await new Promise<void>((admit) => lane.waiting.push(admit));
    else throw new Refusal('rate_limited', `The limit is ${this.mostWaiting} calls waiting for an answer.`, 1000);

    let hasLeft = false;
    return () => {
      if (hasLeft) return;
      hasLeft = true;
      const admitNext = lane.waiting.shift();
      if (admitNext) admitNext();
      else if ((lane.served -= 1) === 0) this.lanes.delete(key);
    };
  }
}
