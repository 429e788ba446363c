import { v7 as timeOrderedId } from 'uuid';

import { check } from './check';
import { Heartbeats } from './heartbeats';
import type { InputLine, Ref } from './inputLine';
import { ConnectionMonitor } from './connectionMonitor';
import { Outbox } from './outbox';
import type { Answer, AgentDeps } from './agentDeps';

export interface AgentOptions {
  checkTimeoutMs: number;
  onlineOnly: boolean;
}

/** All that a bin does on the network, for real firmware and for the demo. */
export class Agent {
  readonly outbox: Outbox;
  readonly heartbeats: Heartbeats;
  /** Checks are answered in order, and a confirmation never overtakes the check that came before it. */
  private checked: Promise<void> = Promise.resolve();

  private constructor(
    private readonly deps: AgentDeps,
    readonly connection: ConnectionMonitor,
    private readonly onlineOnly: boolean,
  ) {
    this.outbox = new Outbox(deps, connection);
    this.heartbeats = new Heartbeats(deps, connection);
  }

  /** Takes up what an earlier run left, and answers that through `answerLeftover`. */
  static async start(
    deps: AgentDeps,
    { checkTimeoutMs, onlineOnly }: AgentOptions,
    answerLeftover: (ref: Ref | undefined) => Answer,
  ): Promise<Agent> {
    const { folder, api, log } = deps;
    const connection = new ConnectionMonitor(deps, checkTimeoutMs, await folder.readCategories(api.binId));
    const agent = new Agent(deps, connection, onlineOnly);
    for (const confirmation of await folder.leftovers((file) => log(`Passing over ${file}, which is incomplete.`))) {
      agent.outbox.resume(confirmation, answerLeftover(confirmation.ref));
    }
    void connection.probe();
    return agent;
  }

  take({ ref, command }: InputLine, answer: Answer): void {
    const { outbox, connection, onlineOnly, checked } = this;
    const { api } = this.deps;
    if ('deposited' in command) {
      outbox.add({ ...command, ref, binId: api.binId, scanId: timeOrderedId() }, answer, checked);
    } else if ('scanned' in command) {
      this.checked = check(command.scanned, checked, { api, connection, outbox, onlineOnly }).then(answer);
    } else if ('status' in command) {
      void this.heartbeats.changeState(command).then((heard) => answer({ ...command, heard }));
    } else {
      this.checked = checked.then(() => answer(command));
    }
  }

  /** Settles when all is answered or the agent stops, with the number of confirmations that stay on disk. */
  async finish(): Promise<number> {
    await this.checked;
    const kept = await this.outbox.finish();
    await this.heartbeats.finish();
    await this.connection.finish();
    return kept;
  }
}
