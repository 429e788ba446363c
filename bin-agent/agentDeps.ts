import type { QueueFolder } from './queueFolder';
import type { ApiClient } from './apiClient';

/** Prints a line's one answer. */
export type Answer = (reply: object) => void;

/** Milliseconds. */
interface BinClock {
  /** It outlasts a restart, but may be wrong, and may be set at any moment. */
  wall(): number;
  /** It runs evenly, from an unknown start. */
  monotonic(): number;
}

/** What the agent's parts share. */
export interface AgentDeps {
  api: ApiClient;
  folder: QueueFolder;
  clock: BinClock;
  /** Fires when the agent is told to stop, or its key is refused. */
  stop: AbortSignal;
  /** For people. Standard output is kept for the firmware. */
  log(message: string): void;
}
