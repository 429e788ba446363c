import { EventEmitter, once } from 'node:events';

import { calls, type Category } from '@recycling/contract';

import type { RequestError } from './apiClient';
import type { AgentDeps } from './agentDeps';
import { backgroundTimeoutMs, withTimeout } from './timeout';

const refreshEveryMs = 5 * 60_000;
const firstProbeMs = 1000;
const maxProbeGapMs = 10_000;

/**
 * Knows whether the server answers in time for someone who stands at the bin. It finds out by asking for the bin's
 * settings, which also keeps them fresh. It emits `back` when the connection is restored.
 */
export class ConnectionMonitor extends EventEmitter<{ back: [] }> {
  isDown = false;
  private probing: Promise<void> | undefined;
  private timer: NodeJS.Timeout | undefined;
  private probeGapMs = firstProbeMs;

  constructor(
    private readonly deps: AgentDeps,
    readonly checkTimeoutMs: number,
    /** What the bin takes, if the server has ever said. */
    public categories: Category[] | undefined,
  ) {
    super();
  }

  /** Takes note of whether a call got its verdict in time. */
  setDown(isDown: boolean): void {
    if (isDown === this.isDown || this.deps.stop.aborted) return;
    this.isDown = isDown;
    this.probeGapMs = firstProbeMs;
    this.planProbe();
    this.deps.log(isDown ? 'The server does not answer in time.' : 'The server answers again.');
    if (!isDown) this.emit('back');
  }

  probe(): Promise<void> {
    this.probing ??= this.fetchSettings().finally(() => {
      this.probing = undefined;
      this.planProbe();
    });
    return this.probing;
  }

  /** Waits for `ms`, or until the connection is back or the agent stops. */
  async pause(ms: number): Promise<void> {
    await withTimeout(ms, this.deps.stop, (signal) => once(this, 'back', { signal })).catch(() => undefined);
  }

  async finish(): Promise<void> {
    await this.probing;
    clearTimeout(this.timer);
  }

  private planProbe(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.probe(), this.isDown ? this.probeGapMs : refreshEveryMs).unref();
  }

  private async fetchSettings(): Promise<void> {
    const { api, stop } = this.deps;
    this.probeGapMs = Math.min(this.probeGapMs * 2, maxProbeGapMs);
    // A slow connection counts as down, but its answer is still worth having.
    let isSlow = false;
    const watch = setTimeout(() => this.setDown((isSlow = true)), this.checkTimeoutMs);
    const reply = await withTimeout(backgroundTimeoutMs, stop, (signal) => api.send(calls.readBinSettings, {}, signal))
      .catch((failure: RequestError) => failure)
      .finally(() => clearTimeout(watch));

    this.setDown(isSlow || (reply instanceof Error && !reply.isVerdict));
    if (!(reply instanceof Error)) await this.keep(reply.categories);
  }

  private async keep(categories: Category[]): Promise<void> {
    const { folder, api, log } = this.deps;
    if (categories.join() === this.categories?.join()) return;
    this.categories = categories;
    await folder
      .save('settings', { binId: api.binId, categories })
      .catch(({ message }: Error) => log(`Cannot store the bin's settings, so a restart will forget them: ${message}`));
  }
}
