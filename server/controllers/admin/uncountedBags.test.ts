import { calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import { expect, test } from 'vitest';

import { dayMs, hourMs, isoTime } from '../../rules/time';
import { brokenInvariants, cancelledBag } from '../../testing/corrections';
import { listenToHub } from '../../testing/hubListener';
import { atOnce, tally } from '../../testing/races';
import { signInOperator } from '../../testing/staff';
import { TestCity } from '../../testing/testCity';

const body = { note: 'The resident called' };

async function start() {
  const city = await TestCity.start({ RATE_LIMIT_FACTOR: '10' });
  const [operator, owner, bin] = [await signInOperator(city), await city.owner('Kovač home'), await city.bin()];
  const list = async (query = {}) => (await operator.call(adminCalls.listUncountedBags, { query })).items;
  const count = (params: { id: string }) => operator.attempt(adminCalls.countBag, { params, body });
  return { city, operator, owner, bin, list, count };
}

test('the list has one row for each unused code on which a bag was refused, which can be counted once the code has ended', async () => {
  const { city, operator, owner, bin, list, count } = await start();
  const glassBin = await city.bin(['glass']);
  const [late, misplaced, checked, unseen] = [
    await owner.issue('paper'),
    await owner.issue(),
    await owner.issue(),
    await owner.issue(),
  ];
  const rescued = await owner.issue();
  for (const { token } of [misplaced, rescued]) await glassBin.confirm(token);
  await bin.confirm(rescued.token);
  expect(await list()).toMatchObject([{ id: misplaced.id, status: 'active', countableAt: misplaced.expiresAt }]);
  expect((await count(misplaced)).body.error).toBe('code_active');
  expect(await operator.call(adminCalls.countBinBags, { params: glassBin, body })).toEqual({ bags: 0, left: 0 });

  city.now += 73 * hourMs;
  const at = isoTime(city.now);
  await bin.check(checked.token);
  await bin.confirm(late.token, { weightGrams: 800 });
  city.now += 1;
  await glassBin.confirm(late.token);
  const cancelled = await cancelledBag(owner, bin);

  const { householdId } = late;
  expect(await list()).toMatchObject([
    { id: cancelled.id, status: 'cancelled', result: 'expired', householdBags: 3, householdName: 'Kovač home' },
    { id: late.id, at, binId: bin.id, category: 'paper', weightGrams: 800, result: 'expired', householdId },
    { id: misplaced.id, binId: glassBin.id, status: 'expired', result: 'category_mismatch', countableAt: null },
  ]);
  expect(
    [await list({ binId: glassBin.id }), await list({ householdId }), await list({ householdId: 'x' })].map(
      ({ length }) => length,
    ),
  ).toEqual([1, 3, 0]);
  const { nextCursor: cursor } = await operator.call(adminCalls.listUncountedBags, { query: { limit: 2 } });
  expect(await list({ cursor })).toMatchObject([{ id: misplaced.id }]);
  expect((await operator.call(adminCalls.readDashboard)).uncountedBags).toBe(3);
  expect(tally(await Promise.all([checked, unseen, rescued].map(count)))).toEqual({ not_found: 3 });
});

test('a counted bag earns what it would have, in its own week, and its code keeps its status', async () => {
  const { city, owner, bin } = await start();
  await owner.dispose(bin, 'glass');
  city.now += 7 * dayMs;
  const lost = await cancelledBag(owner, bin, 'paper');
  city.now += 7 * dayMs;
  await owner.dispose(bin, 'metal');
  city.now += 7 * dayMs;
  await owner.dispose(bin, 'plastic');
  const staff = await signInOperator(city, 'clerk@example.org');
  expect(await owner.household()).toMatchObject({ points: 40, currentStreakWeeks: 2 });
  const hub = await listenToHub(owner);
  city.now += 1;

  await staff.call(adminCalls.countBag, { params: lost, body });

  expect(await owner.household()).toMatchObject({
    points: 85,
    lifetimePoints: 85,
    spendable: 170,
    currentStreakWeeks: 4,
  });
  await expect.poll(() => hub.events).toContainEqual(['pointsChanged', { points: 85 }]);
  expect((await owner.call(calls.listPoints)).items.filter(({ reason }) => reason === 'correction')).toMatchObject([
    { delta: 10, refId: lost.id, at: isoTime(city.now) },
  ]);
  const { weeks, badges } = await owner.call(calls.readAchievements);
  expect(weeks.slice(0, 4).map(({ disposals }) => disposals)).toEqual([1, 1, 1, 1]);
  expect(badges.filter(({ earnedAt }) => earnedAt).map(({ id }) => id)).toEqual([
    'first-disposal',
    'all-categories',
    'four-week-streak',
  ]);
  expect(await owner.call(calls.readCode, { params: lost })).toMatchObject({
    status: 'cancelled',
    receipt: { weightGrams: 1200 },
  });
  expect((await staff.call(adminCalls.readReport, { query: { from: '2027-01-13', to: '2027-01-13' } })).bags).toBe(1);
  expect((await staff.call(adminCalls.listUncountedBags)).items).toEqual([]);
  expect((await staff.call(adminCalls.listStaffActions)).items).toMatchObject([
    { action: 'bag_counted', operator: 'clerk@example.org', ...body },
  ]);
  expect(await brokenInvariants(city.context.database)).toEqual([]);
});

test('counts of a bag and of its bin, racing with a late report of it, earn once', async () => {
  const { city, operator, owner, bin, list, count } = await start();
  const glassBin = await city.bin(['glass']);
  const codes = await atOnce(5, () => owner.issue());
  for (const { token } of codes) await glassBin.confirm(token);
  city.now += 73 * hourMs;

  const answers = await Promise.all(
    codes.flatMap((code, index) => {
      const acts = [
        () => count(code),
        () => operator.attempt(adminCalls.countBinBags, { params: glassBin, body }),
        () => count(code),
        () => bin.confirm(code.token, { secondsAgo: 7200 }),
      ];
      return (index % 2 ? acts : acts.toReversed()).map((act) => act());
    }),
  );

  expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
  expect([(await owner.household()).points, await list()]).toEqual([50, []]);
  expect(await brokenInvariants(city.context.database)).toEqual([]);
});

test("counting a bin's bags leaves other bins', and the cancelled codes of a household that has many", async () => {
  const { city, operator, owner, bin, list } = await start();
  const [cheat, otherBin] = [await city.owner(), await city.bin()];
  await cancelledBag(owner, bin);
  await cancelledBag(owner, otherBin);
  for (let bag = 0; bag < 4; bag += 1) await cancelledBag(cheat, bin);
  const countBin = (idempotencyKey?: string) =>
    operator.call(adminCalls.countBinBags, { params: bin, body, idempotencyKey });

  expect([await countBin('key'), await countBin('key'), await countBin()]).toEqual([
    { bags: 1, left: 4 },
    { bags: 1, left: 4 },
    { bags: 0, left: 4 },
  ]);
  expect([(await owner.household()).points, (await cheat.household()).points, (await list()).length]).toEqual([
    10, 0, 5,
  ]);
});

test('a dismissed bag leaves the list with no points, and can still be counted', async () => {
  const { operator, owner, bin, list, count } = await start();
  const [params] = [await cancelledBag(owner, bin), await cancelledBag(owner, bin)];
  const dismiss = () => operator.attempt(adminCalls.dismissBag, { params, body });

  expect(tally(await atOnce(3, dismiss))).toEqual({ 204: 3 });
  expect([(await owner.household()).points, await list()]).toMatchObject([0, [{ householdBags: 2 }]]);
  expect((await operator.call(adminCalls.listStaffActions)).items).toHaveLength(1);
  expect(tally([await count(params), await count(params), await dismiss()])).toEqual({ 204: 2, code_used: 1 });
  expect((await owner.household()).points).toBe(10);
});

test('bags that a clock that ran ahead has cost are listed, and count in the present week', async () => {
  const { city, owner, bin, list, count } = await start();
  const issuedBefore = await owner.issue();
  city.now += 100 * dayMs;
  await bin.confirm(issuedBefore.token, { secondsAgo: 1 });
  const issuedMeanwhile = await owner.issue();
  city.now -= 100 * dayMs - hourMs;
  await bin.confirm(issuedMeanwhile.token, { secondsAgo: 1 });

  expect((await list()).map(({ at }) => at)).toEqual(Array(2).fill(isoTime(city.now)));
  for (const code of [issuedBefore, issuedMeanwhile]) expect((await count(code)).status).toBe(204);

  expect(await owner.household()).toMatchObject({ points: 20, currentStreakWeeks: 1, lastActiveWeek: '2027-W01' });
  expect(await brokenInvariants(city.context.database)).toEqual([]);
});

test("the scan log shows what became of a bag, and a colleague's second count or dismissal is told so", async () => {
  const { operator, owner, bin, count } = await start();
  const [counted, dismissed] = [await cancelledBag(owner, bin), await cancelledBag(owner, bin)];
  const [takenBack, kept] = [await owner.dispose(bin), await owner.dispose(bin)];
  await bin.confirm(takenBack.token);
  await count(counted);
  await operator.call(adminCalls.dismissBag, { params: dismissed, body });
  await operator.call(adminCalls.takeBack, { body: { codeId: takenBack.id, ...body } });
  async function outcomes({ token: digits }) {
    const { items } = await operator.call(adminCalls.searchScans, { body: { binId: bin.id, result: null, digits } });
    return items.filter(({ kind }) => kind === 'disposal').map(({ outcome }) => outcome);
  }

  expect(await Promise.all([counted, dismissed, takenBack, kept].map(outcomes))).toEqual([
    ['counted'],
    ['dismissed'],
    [null, 'taken_back'],
    [null],
  ]);
  const again = async (call, params) =>
    (await operator.attempt(call, { params, body, idempotencyKey: 'new' })).body.error;
  expect([await again(adminCalls.countBag, counted), await again(adminCalls.dismissBag, dismissed)]).toEqual([
    'record_changed',
    'record_changed',
  ]);
});
