import { EventEmitter, once } from 'node:events';

import { calls, type Category } from '@recycling/contract';

import type { CallFailed } from './apiClient';
import type { AgentDeps } from './agentDeps';
import { backgroundTimeoutMs, withTimeout } from './timeout';

const refreshEveryMs = 5 * 60_000;
const firstProbeMs = 1000;
const maxProbeGapMs = 10_000;

/**
 * Knows whether the server answers in time for someone who stands at the bin. It finds out by asking for the bin's
 * settings, which so stay fresh. It emits `back` when a line that was down works again.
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
  learn(isDown: boolean): void {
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

  /** Waits for `ms`, or until the line is back or the agent stops. */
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
    const { api: link, stop } = this.deps;
    this.probeGapMs = Math.min(this.probeGapMs * 2, maxProbeGapMs);
    // A slow line counts as down, but its answer is still worth having.
    let isSlow = false;
    const watch = setTimeout(() => this.learn((isSlow = true)), this.checkTimeoutMs);
    const reply = await withTimeout(backgroundTimeoutMs, stop, (signal) => link.send(calls.readBinSettings, {}, signal))
      .catch((failure: CallFailed) => failure)
      .finally(() => clearTimeout(watch));

    this.learn(isSlow || (reply instanceof Error && !reply.isVerdict));
    if (!(reply instanceof Error)) await this.keep(reply.categories);
  }

  private async keep(categories: Category[]): Promise<void> {
    const { folder, api: link, log: tell } = this.deps;
    if (categories.join() === this.categories?.join()) return;
    this.categories = categories;
    await folder
      .save('settings', { binId: link.binId, categories })
      .catch(({ message }: Error) =>
        tell(`Cannot store the bin's settings, so a restart will forget them: ${message}`),
      );
  }
}
