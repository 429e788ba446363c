import { ApiError, isOutcomeUnknown } from '@recycling/contract';

interface Unanswered<Result> {
  key: string;
  write: (key: string) => Promise<Result>;
  wasDone?: () => Promise<boolean>;
}

const newKey = (): string =>
  [Date.now(), Math.random(), Math.random()].map((part) => part.toString(36).replace('0.', '')).join('-');

/** The tries at one kind of write whose outcome is not known, by name. */
class Attempts<Result> {
  private readonly unanswered = new Map<string, Unanswered<Result>>();

  get hasUnanswered(): boolean {
    return this.unanswered.size > 0;
  }

  /** Only success ends a key that went unanswered: a later refusal, such as a rate limit, says nothing of that try. */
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

  /** Ends each try that the server has done, but for the one named. Repeating it then only fetches its result. */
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

/** These outlast the screen that made them, and end with the sign-in. */
export function getAttempts<Result>(action: (input: never, key: string) => Promise<Result>): Attempts<Result> {
  if (!byAction.has(action)) byAction.set(action, new Attempts());
  return byAction.get(action) as Attempts<Result>;
}
