import type { QueueFolder } from './queueFolder';
import type { ServerLink } from './serverLink';

/** Prints a line's one answer. */
export type Answer = (reply: object) => void;

/** What the agent's parts share. */
export interface Surroundings {
  link: ServerLink;
  folder: QueueFolder;
  /** Fires when the agent is told to stop, or its key is refused. */
  stop: AbortSignal;
  /** For people. Standard output is kept for the firmware. */
  tell(message: string): void;
}
