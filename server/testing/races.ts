import { calls } from '@recycling/contract';
import { expect } from 'vitest';

import type { Answer } from './caller';
import { behindBarrier } from './barrier';
import type { TownWithDatabase } from './testCity';

export function atOnce<Result>(count: number, start: (index: number) => Promise<Result>): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => start(index)));
}

const errorCode = ({ status, body }: Answer): string => body.result ?? body.error ?? String(status);

/** How often each result, error code or bare status came. */
export function tally(answers: Answer[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const code of answers.map(errorCode)) counts[code] = (counts[code] ?? 0) + 1;
  return counts;
}

/** Each throws unless the race ends as the rules say. They need loose rate limits. */
export const races: Record<string, (town: TownWithDatabase) => Promise<void>> = {
  async '100 posts of one token credit once'(town) {
    const [owner, bins] = await Promise.all([town.owner(), Promise.all([town.bin(), town.bin()])]);
    const { token } = await owner.issue();

    const answers = await behindBarrier(town.environment.database, 2, () =>
      Promise.all(bins.map((bin) => atOnce(50, (n) => bin.confirm(token, { scanId: `s${n}` })))),
    );

    expect(tally(answers.flat())).toEqual({ ok: 1, already_used: 99 });
    expect(await owner.household()).toMatchObject({ points: 10, lifetimePoints: 10 });
  },

  async '40 requests make 5 codes'(town) {
    const owner = await town.owner();
    const member = await town.memberWith(owner);

    const answers = await behindBarrier(town.environment.database, 6, () =>
      atOnce(40, (n) => (n % 4 < 2 ? owner : member).attempt(calls.issueCode, { body: { category: 'paper' } })),
    );

    expect(tally(answers)).toEqual({ 201: 5, code_limit: 35 });
    expect((await owner.call(calls.listCodes)).items).toHaveLength(5);
  },

  async 'a cancel and a scan have one winner'(town) {
    const [owner, bin] = await Promise.all([town.owner(), town.bin()]);
    let scansWon = 0;

    for (let round = 0; round < 10; round += 1) {
      const { id, token } = await owner.issue();
      const cancel = (): Promise<Answer> => owner.attempt(calls.cancelCode, { params: { id } });
      const scan = (): Promise<Answer> => bin.confirm(token);
      const answers = await behindBarrier(town.environment.database, 2, () =>
        Promise.all((round % 2 ? [cancel, scan] : [scan, cancel]).map((start) => start())),
      );

      const { status } = await owner.call(calls.readCode, { params: { id } });
      expect(tally(answers)).toEqual(status === 'used' ? { ok: 1, code_used: 1 } : { 200: 1, expired: 1 });
      if (status === 'used') scansWon += 1;
    }

    const { items } = await owner.call(calls.listPoints);
    expect(items.filter(({ reason }) => reason === 'disposal')).toHaveLength(scansWon);
  },

  async '15 people joining fill 10 places'(town) {
    const [owner, people] = await Promise.all([town.owner(), atOnce(15, () => town.signIn())]);
    const { joinCode } = await owner.household();

    const answers = await behindBarrier(town.environment.database, 10, () =>
      Promise.all(people.map((person) => person.attempt(calls.joinHousehold, { body: { code: joinCode } }))),
    );

    expect(tally(answers)).toEqual({ 200: 9, household_full: 6 });
    expect((await owner.household()).members).toHaveLength(10);
  },
};
