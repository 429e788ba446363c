import { onTestFinished } from 'vitest';

import { type AgentSetup, RunningAgent } from './runningAgent';

export { type AgentSetup, queuedIn } from './runningAgent';

/** An agent that ends with the test at the latest. */
export class AgentProcess extends RunningAgent {
  constructor(setup: AgentSetup) {
    super(setup);
    onTestFinished(async () => void (await this.stop('SIGKILL')));
  }
}
