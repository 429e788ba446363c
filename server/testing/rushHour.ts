import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { calls } from '@recycling/contract';
import { onTestFinished } from 'vitest';

import type { Answer } from './caller';
import type { Resident, StandInBin } from './people';
import type { TownWithDatabase } from './testCity';

const households = 4;
const peoplePerHousehold = 3;

/** People who dispose of bags without a pause. Like the app and the agent, they repeat a call that failed. */
export class RushHour {
  /** The codes for which a bin has heard that its scan counted. None is ever posted again. */
  readonly acknowledged: string[] = [];
  /** Calls that had to be repeated. */
  readonly setbacks = { unanswered: 0, unavailable: 0 };
  private isOver = false;
  private isAbandoned = false;
  private people: Promise<unknown> = Promise.resolve();

  static async begin(town: TownWithDatabase): Promise<RushHour> {
    const rush = new RushHour();
    const stations = await Promise.all(
      Array.from({ length: households }, () => Promise.all([town.owner(), town.bin()])),
    );
    rush.people = Promise.all(
      stations.flatMap((station) => Array.from({ length: peoplePerHousehold }, () => rush.keepDisposing(...station))),
    );
    // The failure shows in `forMore` or `end`.
    rush.people.catch(() => undefined);
    onTestFinished(() => void (rush.isAbandoned = true));
    return rush;
  }

  async forMore(disposals: number): Promise<void> {
    const goal = this.acknowledged.length + disposals;
    while (this.acknowledged.length < goal) await Promise.race([this.people, sleep(5)]);
  }

  /** Lets everyone finish their bag, and returns the acknowledged codes in order. */
  async end(): Promise<string[]> {
    this.isOver = true;
    await this.people;
    return this.acknowledged.toSorted();
  }

  private async insist(call: () => Promise<Answer>): Promise<Answer['body']> {
    while (!this.isAbandoned) {
      const answer = await Promise.resolve()
        .then(call)
        .catch(() => undefined);
      if (!answer) this.setbacks.unanswered += 1;
      else if (answer.status === 503) this.setbacks.unavailable += 1;
      else if (answer.status < 300) return answer.body;
      else throw new Error(`Answered ${answer.status} ${JSON.stringify(answer.body)}`);
      await sleep(25);
    }
    throw new Error('The test has ended.');
  }

  private async keepDisposing(resident: Resident, bin: StandInBin): Promise<void> {
    while (!this.isOver) {
      const key = randomUUID();
      const request = { body: { category: 'glass' as const }, idempotencyKey: key };
      const { id, token } = await this.insist(() => resident.attempt(calls.issueCode, request));
      const reply = await this.insist(() => bin.confirm(token, { scanId: key }));
      if (reply.result !== 'ok' && !reply.sameScan) throw new Error(`The bin was told ${JSON.stringify(reply)}`);
      this.acknowledged.push(id);
    }
  }
}
