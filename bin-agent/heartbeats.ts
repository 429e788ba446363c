import { type BinStatus, calls } from '@recycling/contract';

import type { CallFailed } from './serverLink';
import type { Surroundings } from './surroundings';
import { patientCallMs, withTimeLimit } from './timeLimit';

/** The city shows a bin as offline after 30 silent minutes, so several can be lost. */
const beatEveryMs = 5 * 60_000;
const firstRetryMs = 1000;

/** Tells the server that the bin is alive, always with the status that the firmware gave last. */
export class Heartbeats {
  private saving: Promise<unknown> = Promise.resolve();
  private beating: Promise<unknown> = Promise.resolve();
  private unsavedStatus: BinStatus | undefined;
  private timer: NodeJS.Timeout | undefined;
  private retryMs = firstRetryMs;

  constructor(private readonly around: Surroundings) {}

  /** Says whether the server heard. They go one after another, so that an old status cannot overtake a new one. */
  beat(): Promise<boolean> {
    const heard = this.beating.then(() => this.send());
    this.beating = heard;
    return heard;
  }

  changeStatus(status: BinStatus): Promise<boolean> {
    this.saving = this.saving.then(() => this.save(status));
    return this.beat();
  }

  async finish(): Promise<void> {
    await this.beating;
    clearTimeout(this.timer);
  }

  private async save(status: BinStatus): Promise<void> {
    try {
      await this.around.folder.saveStatus(status);
      this.unsavedStatus = undefined;
    } catch (error) {
      this.unsavedStatus = status;
      this.around.tell(`Cannot store the bin's status, so a restart will forget it: ${(error as Error).message}`);
    }
  }

  private async send(): Promise<boolean> {
    const { link, folder, stop, tell } = this.around;
    await this.saving;
    const body = { binId: link.binId, status: this.unsavedStatus ?? (await folder.status()) };
    try {
      await withTimeLimit(patientCallMs, stop, (signal) => link.send(calls.reportHeartbeat, { body }, signal));
      this.retryMs = firstRetryMs;
      this.beatAfter(beatEveryMs);
      return true;
    } catch (error) {
      const { message, retryAfterMs } = error as CallFailed;
      if (!stop.aborted && this.retryMs === firstRetryMs) tell(`A heartbeat did not get through. ${message}`);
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
