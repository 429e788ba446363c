import { join } from 'node:path';

import { calls, categories, type DisposalCode } from '@recycling/contract';
import seedrandom from 'seedrandom';
import { expect, test } from 'vitest';

import { FakeClocks } from '../../bin-agent/testing/fakeClocks';
import { auditLedger } from '../controllers/audit';
import { dayMs, hourMs, minuteMs } from '../rules/time';
import { randomToken } from '../lib/secrets';
import { AgentProcess, queuedIn } from '../testing/agentProcess';
import { startFaultProxy } from '../testing/faultProxy';
import type { Resident } from '../testing/people';
import { TestCity } from '../testing/testCity';

const stepMs = 6 * hourMs;
const steps = 56;
// A Wednesday, so the fortnight touches three weeks. No step is near a midnight.
const firstStep = Date.parse('2027-01-06T03:30:00Z');
const weekOfBag = (time: number) => Math.floor((time - Date.parse('2027-01-03T23:00:00Z')) / (7 * dayMs));
const patiently = { timeout: 60_000, interval: 10 };

/** For each bin, the steps at which its connection fails and returns, and those after which it is killed. */
const mishaps = [
  { outages: [[10, 26]], kills: [14, 20] },
  {
    outages: [
      [16, 21],
      [38, 54],
    ],
    kills: [30, 45],
  },
  {
    outages: [
      [3, 19],
      [44, 49],
    ],
    kills: [8],
    clockErrorMs: -400 * dayMs,
  },
  { outages: [[44, 56]], kills: [] },
  { outages: [], kills: [5, 40] },
];

async function streetBin(city: TestCity, mishap: (typeof mishaps)[number], random: () => number) {
  const [bin, proxy] = await Promise.all([city.bin(), startFaultProxy(() => city.url)]);
  const queue = join(city.environment.storage.folder, `queue-${bin.id}`);
  const clocks = new FakeClocks(`${queue}.clocks`);
  let clockErrorMs = mishap.clockErrorMs ?? 0;
  clocks.setWall(city.now + clockErrorMs);
  const start = () => new AgentProcess({ server: proxy.url, bin, queue, ...clocks.setup });
  let agent = start();
  let isDown = false;
  proxy.intercept = ({ path }) => {
    if (isDown) return 'drop the request';
    return path === '/bin/disposals' && random() < 0.2 ? 'drop the reply' : 'pass';
  };
  await agent.ask({ status: 'online' });
  await agent.endInput();
  agent = start();

  return {
    isDown: () => isDown,
    async enter(step: number) {
      clocks.pass(stepMs);
      clocks.setWall(city.now + clockErrorMs);
      const wasDown = isDown;
      isDown = mishap.outages.some(([from, to]) => step >= from && step < to);
      if (!wasDown || isDown) return;
      clocks.setWallBy(-clockErrorMs);
      clockErrorMs = 0;
      await expect.poll(() => queuedIn(queue), patiently).toEqual([]);
    },
    /** Says whether the flap opened. */
    async show(token: string) {
      if ((await agent.ask(token)).result !== 'ok') return false;
      const answered = agent.ask({ deposited: token });
      await (isDown ? expect.poll(() => queuedIn(queue).join(), patiently).toContain(token) : answered);
      return true;
    },
    async leave(step: number) {
      if (!mishap.kills.includes(step)) return;
      await agent.stop('SIGKILL');
      agent = start();
      await agent.ask('');
    },
  };
}

test('in a fortnight of outages every good bag counts once, in its own week', { timeout: 300_000 }, async () => {
  const random = seedrandom('fortnight');
  const pick = <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)];
  const city = await TestCity.start();
  city.now = firstStep - stepMs;
  const bins = [];
  for (const mishap of mishaps) bins.push(await streetBin(city, mishap, seedrandom(`bin ${bins.length}`)));
  const owners: Resident[] = [];
  while (owners.length < 100) owners.push(...(await Promise.all(Array.from({ length: 10 }, () => city.owner()))));

  type Trip = { owner: Resident; code: DisposalCode; step: number; kind: string; wentInAt?: number };
  const trips: Trip[] = [];
  const tally = { offline: 0, cheatsLetIn: 0 };
  for (let step = 0; step <= steps; step += 1) {
    city.now += stepMs;
    await Promise.all(bins.map((bin) => bin.enter(step)));

    for (let count = 0; count < 8 && step < steps; count += 1) {
      const owner = owners[(step * 37 + count * 11) % owners.length];
      const kind = pick(['honest', 'honest', 'honest', 'honest', 'honest', 'twice', 'cancelled', 'overdue']);
      const code = await owner.issue(pick(categories));
      if (kind === 'cancelled') await owner.call(calls.cancelCode, { params: { id: code.id } });
      trips.push({ owner, code, kind, step: step + (kind === 'overdue' ? 13 : Math.floor(random() * 12)) });
    }

    for (const trip of trips.filter((candidate) => candidate.step === step && step < steps)) {
      const bin = pick(bins);
      const isLetIn = await bin.show(trip.code.token);
      if (trip.kind === 'honest' || trip.kind === 'twice') {
        expect(isLetIn).toBe(true);
        trip.wentInAt = city.now;
        tally.offline += Number(bin.isDown());
      } else {
        tally.cheatsLetIn += Number(isLetIn);
      }
      if (trip.kind === 'twice') await pick(bins.filter((other) => other !== bin)).show(trip.code.token);
    }
    if (step < steps) tally.cheatsLetIn += Number(await pick(bins).show(randomToken(pick(categories))));
    await Promise.all(bins.map((bin) => bin.leave(step)));
  }

  for (const owner of owners) {
    const { items } = await owner.call(calls.listCodes, { query: { status: 'used' } });
    const bags = trips.filter((trip) => trip.owner === owner && trip.wentInAt);
    expect(items.map(({ id }) => id).sort()).toEqual(bags.map(({ code }) => code.id).sort());
    for (const { code, wentInAt } of bags) {
      const usedAt = Date.parse(items.find(({ id }) => id === code.id).usedAt);
      expect(Math.abs(usedAt - wentInAt)).toBeLessThan(10 * minuteMs);
    }
    const [first, second, third] = [0, 1, 2].map((week) => bags.some(({ wentInAt }) => weekOfBag(wentInAt) === week));
    const bonus = (first && second ? 10 : 0) + (second && third ? (first ? 15 : 10) : 0);
    expect((await owner.household()).points).toBe(10 * bags.length + bonus);
  }
  expect(tally.offline).toBeGreaterThan(50);
  expect(tally.cheatsLetIn).toBeGreaterThan(20);
  expect((await auditLedger(city.context.database)).flatMap(({ offenders }) => offenders)).toEqual([]);
});
