import { calls, categories } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import seedrandom from 'seedrandom';
import { expect, onTestFinished, test, vi } from 'vitest';

import { dayMs, minuteMs } from '../rules/time';
import { brokenInvariants } from '../testing/corrections';
import { addReward } from '../testing/offers';
import type { Resident, StandInBin } from '../testing/people';
import { signInOperator } from '../testing/staff';
import { TestCity } from '../testing/testCity';
import { postgresUrl } from '../testing/temporaryDatabase';

const days = 12 * 7;
const monday = Date.parse('2027-01-04T06:00:00Z');

/** One person or family, with all the households that they make. */
class Player {
  readonly households = new Map<string, { bags: number; bought: number }>();
  flaggedOnDay: number | null = null;
  private accounts = 0;

  constructor(
    private readonly season: Season,
    readonly bin: StandInBin,
    /** If it is given, every account is a `+tag` of it. Otherwise each has a mailbox of its own. */
    private readonly mailbox?: string,
  ) {}

  private nextEmail = () => this.mailbox && `${this.mailbox}+${(this.accounts += 1)}@example.org`;

  /** A new household, each of whose accounts passes every quiz. */
  async moveIn(accounts = 1): Promise<Resident> {
    const { city, quizzes } = this.season;
    const owner = await city.owner(undefined, this.nextEmail());
    for (let account = 0; account < accounts; account += 1) {
      const member = account === 0 ? owner : await city.memberWith(owner, this.nextEmail());
      for (const { id, answers } of quizzes)
        await member.call(calls.attemptQuiz, { params: { id }, body: { answers } });
    }
    this.households.set((await owner.household()).id, { bags: 0, bought: 0 });
    return owner;
  }

  /** Returns the refusal, if there is one. */
  async show(owner: Resident, weightGrams: number | null, minutes = 1): Promise<string | undefined> {
    this.season.city.now += minutes * minuteMs;
    const { body: code } = await owner.attempt(calls.issueCode, {
      body: { category: categories[this.season.roll(4)] },
    });
    if (code.error) return code.error;
    expect((await this.bin.confirm(code.token, { weightGrams })).body).toEqual({ result: 'ok' });
    this.households.get(code.householdId).bags += 1;
  }

  async showUntilRefused(owner: Resident, weigh: () => number | null): Promise<string> {
    let refusal;
    while (!refusal) refusal = await this.show(owner, weigh());
    return refusal;
  }

  async showAndSpend(owner: Resident, bags: number, weigh: () => number): Promise<void> {
    for (let bag = 0; bag < bags; bag += 1) expect(await this.show(owner, weigh())).toBeUndefined();
    await this.spend(owner);
  }

  /** Buys until it is refused, and returns why. */
  async spend(owner: Resident): Promise<string> {
    let refusal;
    for (const id of this.season.rewards) {
      for (refusal = undefined; !refusal; this.season.city.now += 1000) {
        const { body } = await owner.attempt(calls.redeemReward, { params: { id } });
        refusal = body.error;
        if (!refusal) this.households.get(body.householdId).bought += body.cost;
      }
    }
    return refusal;
  }

  /** Households, bags, points spent by the best household and by all, and the day of the first flag. */
  get row() {
    const all = [...this.households.values()];
    const bought = all.map((household) => household.bought);
    const sum = (numbers: number[]) => numbers.reduce((total, more) => total + more);
    return [all.length, sum(all.map(({ bags }) => bags)), Math.max(...bought), sum(bought), this.flaggedOnDay];
  }
}

type Season = Awaited<ReturnType<typeof openSeason>>;

async function openSeason() {
  const city = await TestCity.start();
  city.now = monday;
  // The limits on calls a minute go by the machine's clock, and must see the season's time pass.
  const machineClock = vi.spyOn(Date, 'now').mockImplementation(() => city.now);
  onTestFinished(() => machineClock.mockRestore());
  const random = seedrandom('season');
  const episodes = await city.context.database.read.selectFrom('episodes').selectAll().execute();
  const quizzes = episodes.map(({ quizId, questions }) => ({
    id: quizId,
    answers: JSON.parse(questions).map(({ correctIndex }) => correctIndex),
  }));
  const rewards = [await addReward(city, { cost: 100, stock: 1000 }), await addReward(city, { cost: 20, stock: 1000 })];
  return { city, quizzes, rewards, roll: (below: number) => Math.floor(random() * below) };
}

// The table is in docs/rules.md. The operator pauses one household and otherwise only watches, so these are the most that each way can buy.
test.skipIf(postgresUrl)(
  'twelve weeks of honest households and cheats, under the default settings',
  { timeout: 240_000 },
  async () => {
    const season = await openSeason();
    const { city, roll } = season;
    const [street, market] = [await city.bin(), await city.bin()];
    const player = (bin = street, mailbox?: string) => new Player(season, bin, mailbox);
    const players = {
      ordinary: player(),
      keen: player(),
      quizzesAlone: player(),
      accountsForQuizzes: player(),
      accountsWithOneBag: player(),
      emptyBags: player(),
      sameBagAgain: player(await city.bin()),
      startingOver: player(market),
      stolenKey: player(await city.bin()),
      splitByOneMailbox: player(await city.bin(), 'split'),
      splitByTenMailboxes: player(await city.bin()),
      quizzesByOneMailbox: player(await city.bin(), 'quizzes'),
      quizzesAndStreaksByOneMailbox: player(await city.bin(), 'planner'),
      quizzesByManyMailboxes: player(await city.bin()),
      startingOverByOneMailbox: player(await city.bin(), 'again'),
      startingOverAfterPause: player(await city.bin(), 'paused'),
    };
    const weigh = () => 400 + roll(3600);
    const homes = new Map<Player, Resident>();
    for (const [name, accounts] of Object.entries({
      ordinary: 1,
      keen: 2,
      quizzesAlone: 1,
      accountsForQuizzes: 10,
      emptyBags: 1,
      sameBagAgain: 10,
      stolenKey: 1,
    })) {
      homes.set(players[name], await players[name].moveIn(accounts));
    }
    const refusalsOfNewHouseholds = new Map(Object.values(players).map((one) => [one, new Set<string>()]));
    const honest = new Map([
      [players.ordinary, 3],
      [players.keen, 10],
    ]);
    const bagDays = new Map<Player, number[]>();
    // These have the keen household's ten real bags a week, and ten households to bring them for.
    const splitters = new Map<Player, Resident[]>();
    for (const [name, accounts] of Object.entries({
      splitByOneMailbox: 1,
      splitByTenMailboxes: 1,
      quizzesByManyMailboxes: 10,
    })) {
      const owners = [];
      for (let household = 0; household < 10; household += 1) owners.push(await players[name].moveIn(accounts));
      splitters.set(players[name], owners);
    }
    const { quizzesByOneMailbox: saver, quizzesAndStreaksByOneMailbox: planner } = players;
    const plannersFirstTwo = [await planner.moveIn(10), await planner.moveIn(10)];

    for (let day = 0; day < days; day += 1) {
      city.now = monday + day * dayMs;
      const weekday = day % 7;
      if (weekday === 0) {
        // A little later each week, by when the whole of last week's limit is free again.
        city.now += (day / 7) * 30 * minuteMs;
        await players.sameBagAgain.showUntilRefused(homes.get(players.sameBagAgain), () => null);
        await players.stolenKey.showUntilRefused(homes.get(players.stolenKey), weigh);
        for (let bag = 0; bag < 5; bag += 1) await players.emptyBags.show(homes.get(players.emptyBags), roll(10), 5);
        for (const [family, bags] of honest)
          bagDays.set(family, [0, ...Array.from({ length: bags - 1 }, () => roll(7))]);
      }
      for (const [family, weekdays] of bagDays) {
        for (const due of weekdays) {
          if (due === weekday) expect(await family.show(homes.get(family), weigh(), 15)).toBeUndefined();
        }
      }
      if (day === 0) {
        city.now += 60 * minuteMs;
        for (let account = 0; account < 5; account += 1) {
          const owner = await players.accountsWithOneBag.moveIn();
          await players.accountsWithOneBag.show(owner, weigh());
          await players.accountsWithOneBag.spend(owner);
        }
      }
      if (weekday === 0 || weekday === 3) {
        for (const one of [players.startingOver, players.startingOverByOneMailbox, players.startingOverAfterPause]) {
          const owner = await one.moveIn();
          const refusal = await one.showUntilRefused(owner, weigh);
          refusalsOfNewHouseholds.get(one).add(refusal);
          await one.spend(owner);
          if (one === players.startingOverAfterPause && day === 0) {
            const pause = { params: await owner.household(), body: { paused: true } };
            await (await signInOperator(city)).call(adminCalls.pauseHousehold, pause);
          }
          await owner.call(calls.deleteAccount);
        }
      }
      if (weekday === 2) {
        for (const [one, owners] of splitters) {
          for (const [bag, owner] of owners.entries()) {
            const refusal = await one.show(owner, weigh(), 11);
            if (refusal)
              expect([refusal, await one.show(owners[bag % 2], weigh())]).toEqual(['household_limit', undefined]);
          }
        }
      }
      // One mailbox saves its real bags up for two new households of ten accounts, as often as the limit allows. Twenty
      // bags are what it takes to spend all their quiz points. The best plan that we found also gives the first two a
      // streak of four weeks.
      if ([0, 7, 14, 21].includes(day))
        for (const owner of plannersFirstTwo) await planner.showAndSpend(owner, 5, weigh);
      for (const one of day === 21 ? [saver] : day === 52 || day === 83 ? [saver, planner] : []) {
        for (const owner of [await one.moveIn(10), await one.moveIn(10)]) await one.showAndSpend(owner, 20, weigh);
      }

      // A flag stays for a week, so two looks a week miss none.
      if (weekday === 0 || weekday === 4 || day === days - 1) {
        const { flags } = await (await signInOperator(city)).call(adminCalls.readDashboard);
        const evidence = JSON.stringify(flags);
        for (const one of Object.values(players)) {
          const isNamed = [...one.households.keys()].some((id) => evidence.includes(id));
          const leftTraces = flags.some((flag) => flag.kind === 'deleted_households' && flag.bin.id === one.bin.id);
          if (isNamed || leftTraces) one.flaggedOnDay ??= day + 1;
        }
      }
    }
    const refusals = new Map<Player, string>();
    for (const [one, owner] of homes) refusals.set(one, await one.spend(owner));
    for (const [one, owners] of splitters) for (const owner of owners) await one.spend(owner);

    const table = Object.fromEntries(Object.entries(players).map(([name, { row }]) => [name, row]));
    expect(table).toEqual({
      ordinary: [1, 36, 580, 580, null],
      keen: [1, 120, 1440, 1440, null],
      quizzesAlone: [1, 0, 0, 0, null],
      accountsForQuizzes: [1, 0, 0, 0, null],
      accountsWithOneBag: [5, 5, 20, 100, 1],
      emptyBags: [1, 60, 820, 820, 1],
      sameBagAgain: [1, 300, 3400, 3400, 1],
      startingOver: [24, 600, 260, 6240, 1],
      stolenKey: [1, 300, 3220, 3220, 1],
      splitByOneMailbox: [10, 120, 820, 1640, null],
      splitByTenMailboxes: [10, 120, 340, 3400, null],
      quizzesByOneMailbox: [6, 120, 400, 2400, null],
      quizzesAndStreaksByOneMailbox: [6, 120, 440, 2480, null],
      quizzesByManyMailboxes: [10, 120, 520, 5200, null],
      startingOverByOneMailbox: [24, 150, 260, 1560, 1],
      startingOverAfterPause: [24, 25, 260, 260, 1],
    });
    expect(Math.max(...Object.values(table).map((row) => row[2]))).toBeLessThanOrEqual(2.5 * table.keen[2]);
    for (const name of ['splitByOneMailbox', 'quizzesByOneMailbox']) {
      expect(table[name][3]).toBeLessThanOrEqual(1.7 * table.keen[3]);
    }
    expect(
      [players.startingOver, players.startingOverByOneMailbox, players.startingOverAfterPause].map((one) => [
        ...refusalsOfNewHouseholds.get(one),
      ]),
    ).toEqual([['weekly_code_limit'], ['weekly_code_limit', 'household_limit'], ['weekly_code_limit', 'codes_paused']]);
    expect(
      [players.ordinary, players.keen, players.quizzesAlone, players.accountsForQuizzes].map((one) =>
        refusals.get(one),
      ),
    ).toEqual(['insufficient_points', 'insufficient_points', 'bags_needed', 'bags_needed']);
    expect(await brokenInvariants(city.context.database)).toEqual([]);
  },
);
