import { calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import { expect, test } from 'vitest';

import { sumOf } from '../../rules/collections';
import { dayMs, hourMs, isoTime } from '../../rules/time';
import { brokenInvariants, cancelledBag } from '../../testing/corrections';
import { listenToHub } from '../../testing/hubListener';
import { addReward } from '../../testing/offers';
import { atOnce } from '../../testing/races';
import { signInOperator } from '../../testing/staff';
import { TestCity } from '../../testing/testCity';

const note = 'The key was stolen';

async function start() {
  const city = await TestCity.start({ RATE_LIMIT_FACTOR: '10' });
  const [owner, bin] = [await city.owner(), await city.bin()];
  city.now += 7 * dayMs;
  const operator = await signInOperator(city);
  const takeBack = (body, idempotencyKey?: string) =>
    operator.call(adminCalls.takeBack, { body: { ...body, note }, idempotencyKey });
  const corrections = async () =>
    (await owner.call(calls.listPoints)).items
      .filter(({ reason }) => reason === 'correction')
      .map(({ delta }) => delta);
  return { city, operator, owner, bin, takeBack, corrections };
}

test('a bag is taken back once, and its bonus and week go, and the best streak and badge stay', async () => {
  const { city, operator, owner, bin, takeBack, corrections } = await start();
  city.now -= 7 * dayMs;
  await owner.dispose(bin);
  city.now += 7 * dayMs;
  const code = await owner.dispose(bin);
  const hub = await listenToHub(owner);

  const body = { codeId: code.id };
  expect([await takeBack(body, 'key'), await takeBack(body, 'key'), await takeBack(body)]).toEqual([
    { bags: 1, points: 20 },
    { bags: 1, points: 20 },
    { bags: 0, points: 0 },
  ]);

  expect(await owner.household()).toMatchObject({
    points: 10,
    lifetimePoints: 10,
    spendable: 20,
    currentStreakWeeks: 1,
    bestStreakWeeks: 2,
    lastActiveWeek: '2027-W01',
  });
  expect(await corrections()).toEqual([-20]);
  await expect.poll(() => hub.events).toContainEqual(['pointsChanged', { points: 10 }]);
  expect(await owner.call(calls.readCode, { params: code })).toMatchObject({
    status: 'used',
    receipt: { takenBack: true },
  });
  expect((await owner.call(calls.readAchievements)).weeks.slice(0, 2)).toMatchObject([
    { disposals: 0 },
    { disposals: 1 },
  ]);
  expect((await bin.confirm(code.token)).body.result).toBe('already_used');
  expect((await operator.call(adminCalls.listStaffActions)).items).toMatchObject([{ action: 'bag_taken_back', note }]);
  expect(await brokenInvariants(city.context.database)).toEqual([]);
});

test('points go as far as the balance goes, with no entry of 0, and the whole bag leaves what may be spent', async () => {
  const { city, operator, owner, bin, takeBack, corrections } = await start();
  const [first, second] = [
    await owner.dispose(bin),
    await owner.dispose(bin),
    await owner.dispose(bin),
    await owner.dispose(bin),
  ];
  await owner.call(calls.redeemReward, { params: { id: await addReward(city, { cost: 36 }) } });

  expect([await takeBack({ codeId: first.id }), await takeBack({ codeId: second.id })]).toEqual([
    { bags: 1, points: 4 },
    { bags: 1, points: 0 },
  ]);

  expect(await owner.household()).toMatchObject({ points: 0, lifetimePoints: 36, spendable: 4 });
  expect([await corrections(), (await operator.call(adminCalls.readReport)).bags]).toEqual([[-4], 2]);
  await owner.dispose(bin);
  expect(await takeBack({ codeId: second.id })).toEqual({ bags: 0, points: 0 });
  expect(await brokenInvariants(city.context.database)).toEqual([]);
});

test('a counted bag can be taken back, and then not counted again', async () => {
  const { city, operator, owner, bin, takeBack, corrections } = await start();
  const params = await cancelledBag(owner, bin);
  const count = () => operator.call(adminCalls.countBag, { params, body: { note } });
  await count();
  city.now += 1;
  await takeBack({ codeId: params.id });
  await count();
  expect([await corrections(), (await operator.call(adminCalls.listUncountedBags)).items]).toEqual([[-10, 10], []]);
  expect(await brokenInvariants(city.context.database)).toEqual([]);
});

test("a span takes that bin's bags at both ends, and those that a thief dated earlier", async () => {
  const { city, operator, owner, bin, takeBack } = await start();
  const [thief, otherBin] = [await city.owner(), await city.bin()];
  const backdated = await thief.issue();
  await owner.dispose(bin);
  city.now += 2 * hourMs;
  const from = isoTime(city.now);
  await thief.dispose(bin);
  await owner.dispose(otherBin);
  await bin.confirm(backdated.token, { secondsAgo: 3600 });
  city.now += hourMs;
  const span = { binId: bin.id, from, to: isoTime(city.now) };
  await thief.dispose(bin);
  city.now += 1;
  await owner.dispose(bin);

  expect(await operator.call(adminCalls.previewTakeBack, { body: span })).toMatchObject({ bags: 3, households: 1 });
  expect(await takeBack(span)).toEqual({ bags: 3, points: 30 });
  expect([(await thief.household()).points, (await owner.household()).points]).toEqual([0, 30]);
  expect(await takeBack({ binId: bin.id, from: '2027-01-13', to: '2027-01-13' })).toEqual({ bags: 2, points: 20 });
});

test('it refuses a code with no bag, an unknown bin, a span that runs backwards, and a mix of the two forms', async () => {
  const { operator, owner, bin } = await start();
  const { id: codeId } = await owner.issue();
  const days = { from: '2027-01-01', to: '2027-01-02' };
  const bodies = [
    { codeId },
    { binId: 'nowhere', ...days },
    { binId: bin.id, from: days.to, to: days.from },
    { binId: bin.id, from: days.from },
    { binId: bin.id, ...days, codeId },
    { codeId, note: ' ' },
  ];
  const answers = await Promise.all(
    bodies.map((body) => operator.attempt(adminCalls.takeBack, { body: { note, ...body } })),
  );
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 400, 400, 400, 400]);
});

test('take-backs that race each other, purchases, new bags and a deletion take each bag once', async () => {
  const { city, operator, bin, takeBack } = await start();
  const owners = await atOnce(4, () => city.owner());
  const id = await addReward(city, { cost: 15 });
  const codes = await atOnce(12, (index) => owners[index % 4].dispose(bin));
  const span = { binId: bin.id, from: isoTime(city.now), to: isoTime(city.now) };
  const leaver = await city.owner();
  city.now += 1;
  const leaversSpan = { ...span, from: isoTime(city.now), to: isoTime(city.now) };
  const { householdId } = await leaver.dispose(bin);
  city.now += 1;

  const [taken, ofLeaver] = await Promise.all([
    atOnce(18, (index) => takeBack(index % 3 ? { codeId: codes[index % 12].id } : span)),
    takeBack(leaversSpan),
    leaver.call(calls.deleteHousehold, { params: { id: householdId } }),
    atOnce(8, (index) => owners[index % 4].attempt(calls.redeemReward, { params: { id } })),
    atOnce(4, (index) => owners[index].dispose(bin)),
  ]);

  const report = await operator.call(adminCalls.readReport);
  const left = sumOf(await Promise.all(owners.map((owner) => owner.household())), 'points');
  expect([sumOf(taken, 'bags'), report.bags]).toEqual([12, 5 - ofLeaver.bags]);
  expect(left + sumOf(taken, 'points') + 15 * report.vouchersIssued).toBe(160);
  expect(await brokenInvariants(city.context.database)).toEqual([]);
});

test("a span also takes a thief's backdated report that was refused, and then counted", async () => {
  const { city, operator, owner, bin, takeBack } = await start();
  const code = await owner.call(calls.cancelCode, { params: await owner.issue() });
  city.now += 2 * dayMs;
  await bin.confirm(code.token, { secondsAgo: (2 * dayMs) / 1000 });
  await operator.call(adminCalls.countBag, { params: code, body: { note } });

  const span = { binId: bin.id, from: isoTime(city.now - hourMs), to: isoTime(city.now) };
  expect(await takeBack(span)).toEqual({ bags: 1, points: 10 });
});
