import { type BinStatus, calls, type Fill } from '@recycling/contract';

import type { ConnectionMonitor } from './connectionMonitor';
import type { RequestError } from './apiClient';
import type { AgentDeps } from './agentDeps';
import { backgroundTimeoutMs, withTimeout } from './timeout';

/** The city shows a bin as offline after 30 silent minutes, so several can be lost. */
const beatEveryMs = 5 * 60_000;
const firstRetryMs = 1000;

interface State {
  status: BinStatus;
  fill?: Fill;
}

/** Tells the server that the bin is alive, always with the status and fill that the firmware gave last. */
export class Heartbeats {
  private saving: Promise<unknown> = Promise.resolve();
  private beating: Promise<unknown> = Promise.resolve();
  private unsaved: State | undefined;
  private timer: NodeJS.Timeout | undefined;
  private retryMs = firstRetryMs;

  constructor(
    private readonly deps: AgentDeps,
    private readonly connection: ConnectionMonitor,
  ) {}

  /** Says whether the server heard. They go one after another, so that an old status cannot overtake a new one. */
  beat(): Promise<boolean> {
    const heard = this.beating.then(() => this.send());
    this.beating = heard;
    return heard;
  }

  changeState(state: State): Promise<boolean> {
    this.saving = this.saving.then(() => this.save(state));
    return this.beat();
  }

  async finish(): Promise<void> {
    await this.beating;
    clearTimeout(this.timer);
  }

  private async save({ status, fill = this.unsaved?.fill }: State): Promise<void> {
    try {
      await this.deps.folder.save('status', status);
      if (fill) await this.deps.folder.save('fill', fill);
      this.unsaved = undefined;
    } catch (error) {
      this.unsaved = { status, fill };
      this.deps.log(`Cannot store the bin's status, so a restart will forget it: ${(error as Error).message}`);
    }
  }

  private async send(): Promise<boolean> {
    const { api, folder, stop, log } = this.deps;
    await this.saving;
    const body = {
      binId: api.binId,
      ...(this.unsaved ?? { status: await folder.status(), fill: await folder.fill() }),
    };
    try {
      await withTimeout(backgroundTimeoutMs, stop, (signal) => api.send(calls.reportHeartbeat, { body }, signal));
      this.retryMs = firstRetryMs;
      this.beatAfter(beatEveryMs);
      return true;
    } catch (error) {
      const { message, retryAfterMs } = error as RequestError;
      if (!stop.aborted && this.retryMs === firstRetryMs) log(`A heartbeat did not get through. ${message}`);
      if (!this.connection.isDown) void this.connection.probe();
      this.beatAfter(Math.max(this.retryMs, retryAfterMs));
      this.retryMs = Math.min(this.retryMs * 2, beatEveryMs);
      return false;
    }
  }

  private beatAfter(ms: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.beat(), ms).unref();
  }
}
