import { v7 as timeOrderedId } from 'uuid';

import { check } from './check';
import { Heartbeats } from './heartbeats';
import type { InputLine, Ref } from './inputLine';
import { LineWatch } from './lineWatch';
import { Outbox } from './outbox';
import type { Answer, Surroundings } from './surroundings';

export interface Conduct {
  checkTimeoutMs: number;
  onlineOnly: boolean;
}

/** All that a bin does on the network, whoever gives the orders. */
export class Agent {
  readonly outbox: Outbox;
  readonly heartbeats: Heartbeats;
  /** Checks are answered in order, and a confirmation never overtakes the check that came before it. */
  private checked: Promise<void> = Promise.resolve();

  private constructor(
    private readonly around: Surroundings,
    readonly line: LineWatch,
    private readonly onlineOnly: boolean,
  ) {
    this.outbox = new Outbox(around, line);
    this.heartbeats = new Heartbeats(around, line);
  }

  /** Takes up what an earlier run left, and answers that through `answerLeftover`. */
  static async start(
    around: Surroundings,
    { checkTimeoutMs, onlineOnly }: Conduct,
    answerLeftover: (ref: Ref | undefined) => Answer,
  ): Promise<Agent> {
    const { folder, link, tell } = around;
    const line = new LineWatch(around, checkTimeoutMs, await folder.categoriesOf(link.binId));
    const agent = new Agent(around, line, onlineOnly);
    for (const confirmation of await folder.leftovers((file) => tell(`Passing over ${file}, which is incomplete.`))) {
      agent.outbox.resume(confirmation, answerLeftover(confirmation.ref));
    }
    void line.probe();
    return agent;
  }

  take({ ref, order }: InputLine, answer: Answer): void {
    const { outbox, line, onlineOnly, checked } = this;
    const { link } = this.around;
    if ('deposited' in order) {
      outbox.add({ ...order, ref, binId: link.binId, scanId: timeOrderedId() }, answer, checked);
    } else if ('scanned' in order) {
      this.checked = check(order.scanned, checked, { link, line, outbox, onlineOnly }).then(answer);
    } else if ('status' in order) {
      void this.heartbeats.changeState(order).then((heard) => answer({ ...order, heard }));
    } else {
      this.checked = checked.then(() => answer(order));
    }
  }

  /** Settles when all is answered or the agent stops, with the number of confirmations that stay on disk. */
  async finish(): Promise<number> {
    await this.checked;
    const kept = await this.outbox.finish();
    await this.heartbeats.finish();
    await this.line.finish();
    return kept;
  }
}
