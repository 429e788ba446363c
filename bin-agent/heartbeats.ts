import { calls, categories, fullFromPercent } from '@recycling/contract';

import type { AgentDeps } from './agentDeps';
import type { RequestError } from './apiClient';
import type { ConnectionMonitor } from './connectionMonitor';
import type { BinState } from './inputLine';
import { backgroundTimeoutMs, backoffMs, setAlarm, withTimeout } from './timers';

const firstRetryMs = 1000;

/** The part of a state that cannot wait for the next heartbeat, in a form that can be compared. */
const urgentPart = ({ status, fault, fill }: BinState): string =>
  JSON.stringify([status, fault, categories.filter((category) => (fill?.[category] ?? 0) >= fullFromPercent)]);

/** Refreshes the settings and reports the firmware's latest state: on a schedule, and at once when it matters. */
export class Heartbeats {
  private sending: Promise<void> = Promise.resolve();
  /** A heartbeat is queued, and will carry the state as it is when it is sent. */
  private isQueued = false;
  private isHeard = false;
  private hasReported = false;
  /** The end of the sleep that the firmware has announced, by the monotonic clock. */
  private wakesAt = -Infinity;
  private failures = 0;
  private dueAt = -Infinity;
  private cancelAlarm = (): void => undefined;
  private isFinished = false;

  constructor(
    private readonly deps: AgentDeps,
    private readonly connection: ConnectionMonitor,
    private readonly intervalMs: number,
    private state: BinState,
  ) {}

  start(): void {
    // Heartbeats are also how a connection that has gone down is tried again.
    this.connection.on('change', () => this.beat());
    this.beat();
  }

  /** Takes a status line. Once all is on disk, it resolves to whether the latest heartbeat got through. */
  async report({ nextInSeconds, ...given }: BinState): Promise<boolean> {
    const { folder, clock } = this.deps;
    const before = this.state;
    // An omitted reading keeps its last value, but an omitted fault is cleared.
    this.state = { ...before, fault: undefined, ...given };
    folder.saveState(this.state, before);

    // The first line of a run goes at once too, so that whoever fits or updates a bin sees its battery and firmware.
    const isUrgent = !this.hasReported || urgentPart(this.state) !== urgentPart(before);
    this.hasReported = true;
    if (nextInSeconds) this.wakesAt = clock.monotonic() + nextInSeconds * 1000;
    if (isUrgent || nextInSeconds) this.beat();
    await this.sending;
    if (clock.monotonic() >= this.dueAt) this.beat();
    const isHeard = await this.sending.then(() => this.isHeard);
    await folder.flush();
    return isHeard;
  }

  async finish(): Promise<void> {
    this.isFinished = true;
    await this.sending;
    this.cancelAlarm();
  }

  /** They go one after another, so that an old status cannot overtake a new one. */
  private beat(): void {
    if (this.isQueued || this.isFinished) return;
    this.isQueued = true;
    this.dueAt = Infinity;
    this.sending = this.sending.then(() => this.send());
  }

  private async send(): Promise<void> {
    const { api, clock, stop, log } = this.deps;
    this.cancelAlarm();
    let error = await this.connection.probe();
    this.isQueued = false;
    const sentAt = clock.monotonic();
    const nextInSeconds = Math.round(Math.max(this.intervalMs, this.wakesAt - sentAt) / 1000);
    const body = { binId: api.binId, ...this.state, nextInSeconds };
    error ??= await withTimeout(backgroundTimeoutMs, stop, (signal) =>
      api.send(calls.reportHeartbeat, { body }, signal),
    ).then(
      () => undefined,
      (failure: RequestError) => failure,
    );

    this.isHeard = !error;
    if (error && this.failures === 0 && !stop.aborted) log(`A heartbeat did not get through. ${error.message}`);
    this.failures = error || this.connection.isDown ? this.failures + 1 : 0;
    const pauseMs =
      this.failures === 0
        ? this.intervalMs
        : Math.max(backoffMs(this.failures - 1, firstRetryMs, this.intervalMs), error?.retryAfterMs ?? 0);
    // The server counts from when it was sent, and the bin may have been suspended before the reply was read.
    this.dueAt = (this.failures === 0 ? sentAt : clock.monotonic()) + pauseMs;
    this.cancelAlarm = setAlarm(clock, Math.max(this.dueAt - clock.monotonic(), 0), () => this.beat());
  }
}
