import { ApiError, isOutcomeUnknown } from '@recycling/contract';

interface Unanswered<Result> {
  key: string;
  write: (key: string) => Promise<Result>;
  wasDone?: () => Promise<boolean>;
}

const newKey = (): string =>
  [Date.now(), Math.random(), Math.random()].map((part) => part.toString(36).replace('0.', '')).join('-');

/** The attempts at one kind of write whose outcome is unknown, by name. */
class Attempts<Result> {
  private readonly unanswered = new Map<string, Unanswered<Result>>();

  get hasUnanswered(): boolean {
    return this.unanswered.size > 0;
  }

  /**
   * Once an attempt goes unanswered, its idempotency key is kept until a success: a later error, such as a rate limit,
   * says nothing about that attempt.
   */
  async run(name: string, write: (key: string) => Promise<Result>): Promise<Result> {
    const key = this.unanswered.get(name)?.key ?? newKey();
    try {
      const result = await write(key);
      this.unanswered.delete(name);
      return result;
    } catch (error) {
      const wasDone = error instanceof ApiError ? error.wasDone : undefined;
      if (isOutcomeUnknown(error)) this.unanswered.set(name, { key, write, wasDone });
      throw error;
    }
  }

  /** Settles each attempt, other than `except`, that the server has completed. Retrying one only fetches its result. */
  async resolveCompleted(onDone: (result: Result) => void, except?: string): Promise<void> {
    for (const [name, { key, write, wasDone }] of [...this.unanswered]) {
      if (name === except || !(await wasDone?.())) continue;
      const result = await write(key);
      if (this.unanswered.get(name)?.key !== key) continue;
      this.unanswered.delete(name);
      onDone(result);
    }
  }
}

let byAction = new WeakMap<object, Attempts<unknown>>();

export function clearAttempts(): void {
  byAction = new WeakMap();
}

/** Attempts outlive the screen that made them, and are cleared when the session ends. */
export function getAttempts<Result>(action: (input: never, key: string) => Promise<Result>): Attempts<Result> {
  if (!byAction.has(action)) byAction.set(action, new Attempts());
  return byAction.get(action) as Attempts<Result>;
}
