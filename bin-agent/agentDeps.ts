import type { ApiClient } from './apiClient';
import type { QueueFolder } from './queueFolder';

/** Prints the single response to an input line. */
export type Answer = (reply: object) => void;

/** In milliseconds. */
export interface BinClock {
  /** It outlasts a restart, but may be wrong, and may be set at any moment. */
  wall(): number;
  /** It cannot be set and it counts suspension, but it starts anew at each boot. */
  monotonic(): number;
}

/** What the agent's parts share. */
export interface AgentDeps {
  api: ApiClient;
  folder: QueueFolder;
  clock: BinClock;
  /** Aborts when the agent is told to stop, or its key is rejected. */
  stop: AbortSignal;
  /** Logs a message for people. Standard output is kept for the firmware. */
  log(message: string): void;
}
