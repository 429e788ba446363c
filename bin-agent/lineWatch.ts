import { EventEmitter, once } from 'node:events';

import { calls, type Category } from '@recycling/contract';

import type { CallFailed } from './serverLink';
import type { Surroundings } from './surroundings';
import { patientCallMs, withTimeLimit } from './timeLimit';

const refreshEveryMs = 5 * 60_000;
const firstProbeMs = 1000;
const longestProbeGapMs = 10_000;

/**
 * Knows whether the server answers in time for someone who stands at the bin. It finds out by asking for the bin's
 * settings, which so stay fresh. It emits `back` when a line that was down works again.
 */
export class LineWatch extends EventEmitter<{ back: [] }> {
  isDown = false;
  private probing: Promise<void> | undefined;
  private timer: NodeJS.Timeout | undefined;
  private probeGapMs = firstProbeMs;

  constructor(
    private readonly around: Surroundings,
    readonly checkTimeoutMs: number,
    /** What the bin takes, if the server has ever said. */
    public categories: Category[] | undefined,
  ) {
    super();
  }

  /** Takes note of whether a call got its verdict in time. */
  learn(isDown: boolean): void {
    if (isDown === this.isDown || this.around.stop.aborted) return;
    this.isDown = isDown;
    this.probeGapMs = firstProbeMs;
    this.planProbe();
    this.around.tell(isDown ? 'The server does not answer in time.' : 'The server answers again.');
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
    await withTimeLimit(ms, this.around.stop, (signal) => once(this, 'back', { signal })).catch(() => undefined);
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
    const { link, stop } = this.around;
    this.probeGapMs = Math.min(this.probeGapMs * 2, longestProbeGapMs);
    // A slow line counts as down, but its answer is still worth having.
    let isSlow = false;
    const watch = setTimeout(() => this.learn((isSlow = true)), this.checkTimeoutMs);
    const reply = await withTimeLimit(patientCallMs, stop, (signal) => link.send(calls.readBinSettings, {}, signal))
      .catch((failure: CallFailed) => failure)
      .finally(() => clearTimeout(watch));

    this.learn(isSlow || (reply instanceof Error && !reply.isVerdict));
    if (!(reply instanceof Error)) await this.keep(reply.categories);
  }

  private async keep(categories: Category[]): Promise<void> {
    const { folder, link, tell } = this.around;
    if (categories.join() === this.categories?.join()) return;
    this.categories = categories;
    await folder
      .save('settings', { binId: link.binId, categories })
      .catch(({ message }: Error) =>
        tell(`Cannot store the bin's settings, so a restart will forget them: ${message}`),
      );
  }
}
