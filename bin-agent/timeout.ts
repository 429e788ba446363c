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

/** How long a call that nobody is waiting for may take. */
export const backgroundTimeoutMs = 15_000;
