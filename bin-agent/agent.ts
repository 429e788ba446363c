import { v7 as timeOrderedId } from 'uuid';

import type { AgentDeps, Answer } from './agentDeps';
import { check } from './check';
import { ConnectionMonitor } from './connectionMonitor';
import { Heartbeats } from './heartbeats';
import type { InputLine, Ref } from './inputLine';
import { Outbox } from './outbox';

export interface AgentOptions {
  checkTimeoutMs: number;
  heartbeatMs: number;
  onlineOnly: boolean;
}

/** All that a bin does on the network. */
export class Agent {
  /** Checks are answered in order, and a confirmation never overtakes the check that came before it. */
  private checked: Promise<void> = Promise.resolve();

  private constructor(
    private readonly deps: AgentDeps,
    private readonly onlineOnly: boolean,
    readonly connection: ConnectionMonitor,
    readonly outbox: Outbox,
    readonly heartbeats: Heartbeats,
  ) {}

  /** Resumes the confirmations that an earlier run left, and reports their results through `answerLeftover`. */
  static async start(
    deps: AgentDeps,
    { checkTimeoutMs, heartbeatMs, onlineOnly }: AgentOptions,
    answerLeftover: (ref: Ref | undefined) => Answer,
  ): Promise<Agent> {
    const { folder, api } = deps;
    const connection = new ConnectionMonitor(deps, checkTimeoutMs, await folder.readCategories(api.binId));
    const heartbeats = new Heartbeats(deps, connection, heartbeatMs, await folder.readState());
    const outbox = new Outbox(deps, connection);
    for (const confirmation of await folder.leftovers()) outbox.resume(confirmation, answerLeftover(confirmation.ref));
    return new Agent(deps, onlineOnly, connection, outbox, heartbeats);
  }

  take({ ref, command }: InputLine, answer: Answer): void {
    const { outbox, connection, onlineOnly, checked } = this;
    const { api } = this.deps;
    if ('deposited' in command) {
      outbox.add({ ...command, ref, binId: api.binId, scanId: timeOrderedId() }, answer, checked);
    } else if ('scanned' in command) {
      outbox.retryNow();
      if (connection.isDown) void connection.probe();
      this.checked = check(command.scanned, checked, { api, connection, outbox, onlineOnly }).then(answer);
    } else if ('status' in command) {
      void this.heartbeats.report(command).then((heard) => answer({ ...command, heard }));
    } else {
      this.checked = checked.then(() => answer(command));
    }
  }

  /** Settles when all is answered or the agent stops, with the number of confirmations that stay on disk. */
  async finish(): Promise<number> {
    await this.checked;
    const kept = await this.outbox.finish();
    await this.heartbeats.finish();
    await this.deps.folder.flush();
    return kept;
  }
}
