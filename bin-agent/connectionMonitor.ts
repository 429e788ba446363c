import { EventEmitter } from 'node:events';

import { calls, type Category } from '@recycling/contract';

import type { AgentDeps } from './agentDeps';
import type { RequestError } from './apiClient';
import { backgroundTimeoutMs, withTimeout } from './timers';

/**
 * Tracks whether the server responds fast enough for someone who stands at the bin, and emits `change` when that
 * changes. It probes by fetching the bin's settings, which also keeps them fresh.
 */
export class ConnectionMonitor extends EventEmitter<{ change: [] }> {
  isDown = false;
  private probing: Promise<RequestError | undefined> | undefined;

  constructor(
    private readonly deps: AgentDeps,
    readonly checkTimeoutMs: number,
    /** The categories that the bin accepts, once the server has sent them. */
    public categories: Category[] | undefined,
  ) {
    super();
  }

  setDown(isDown: boolean): void {
    if (isDown === this.isDown || this.deps.stop.aborted) return;
    this.isDown = isDown;
    this.deps.log(isDown ? 'The server does not answer in time.' : 'The server answers again.');
    this.emit('change');
  }

  /** Fetches the settings, or joins the request that is under way. Resolves to the error, if there was one. */
  probe(): Promise<RequestError | undefined> {
    this.probing ??= this.fetchSettings().finally(() => (this.probing = undefined));
    return this.probing;
  }

  private async fetchSettings(): Promise<RequestError | undefined> {
    const { api, folder, stop } = this.deps;
    // A slow connection counts as down, but its answer is still worth having.
    let isSlow = false;
    const watch = setTimeout(() => this.setDown((isSlow = true)), this.checkTimeoutMs);
    const reply = await withTimeout(backgroundTimeoutMs, stop, (signal) => api.send(calls.readBinSettings, {}, signal))
      .catch((error: RequestError) => error)
      .finally(() => clearTimeout(watch));

    this.setDown(isSlow || (reply instanceof Error && !reply.isVerdict));
    if (reply instanceof Error) return reply;
    if (reply.categories.join() !== this.categories?.join()) {
      this.categories = reply.categories;
      folder.saveSettings({ binId: api.binId, categories: reply.categories });
    }
    return undefined;
  }
}
