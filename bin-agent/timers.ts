import type { BinClock } from './agentDeps';

/** How long a call that nobody is waiting for may take. */
export const backgroundTimeoutMs = 15_000;

/**
 * Runs `work` with a signal that fires after `ms`, or with `stop`. `AbortSignal.any` would do, but on Node 20 it loses
 * a timeout to the garbage collector and leaks through a signal that lives as long as the process.
 */
export async function withTimeout<Result>(
  ms: number,
  stop: AbortSignal,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(new Error(`nothing came in ${ms / 1000} seconds`)), ms);
  const passOn = (): void => limit.abort(stop.reason);
  if (stop.aborted) passOn();
  stop.addEventListener('abort', passOn);
  try {
    return await work(limit.signal);
  } finally {
    clearTimeout(timer);
    stop.removeEventListener('abort', passOn);
  }
}

/** Calls `onDue` once, after `ms`. Node's timers stand still while a bin is suspended, so this watches the clock too. */
export function setAlarm(clock: BinClock, ms: number, onDue: () => void): () => void {
  const dueAt = clock.monotonic() + ms;
  const timer = setTimeout(ring, ms);
  const watch = setInterval(() => clock.monotonic() >= dueAt && ring(), 1000);
  function cancel(): void {
    clearTimeout(timer);
    clearInterval(watch);
  }
  function ring(): void {
    cancel();
    onDue();
  }
  return cancel;
}

/** Doubles with each failure. It is partly random, so that a city's bins do not all return at once. */
export const backoffMs = (failures: number, firstMs: number, maxMs: number): number =>
  Math.min(firstMs * 2 ** failures * (1 + Math.random()), maxMs);
