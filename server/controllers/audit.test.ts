import { calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { dayMs } from '../rules/time';
import { runCommand } from '../testing/commandLine';
import { brokenInvariants, cancelledBag, weighedBag } from '../testing/corrections';
import { addEpisode, addReward, rightAnswers } from '../testing/offers';
import { signInOperator } from '../testing/staff';
import { TestCity } from '../testing/testCity';
import { auditLedger } from './audit';

async function cityWithHistory() {
  const city = await TestCity.start();
  const [owner, bin] = await Promise.all([city.owner(), city.bin()]);
  await owner.dispose(bin, 'glass');
  city.now += 7 * dayMs;
  await owner.dispose(bin, 'paper');
  await owner.issue('metal');
  await owner.call(calls.redeemReward, { params: { id: await addReward(city, { cost: 20 }) } });
  await owner.call(calls.attemptQuiz, { params: { id: await addEpisode(city) }, body: { answers: rightAnswers } });
  const damage = (statement: string) => city.context.database.write((tx) => sql.raw(statement).execute(tx));
  return { city, owner, bin, damage };
}

test('the command passes a sound ledger and fails a damaged one', async () => {
  const { city, damage } = await cityWithHistory();
  expect(await runCommand(['audit'], city.environment.env)).toMatchObject({ code: 0, stderr: '' });

  await damage('update households set points = points - 1');
  const { code, stdout, stderr } = await runCommand(['audit'], city.environment.env);
  expect(code).toBe(1);
  expect(stdout).toMatch(/^BROKEN {2}Each household's balance/m);
  expect(stderr).toMatch(/^The ledger breaks 1 of its \d+ invariants\.\n$/);
});

test.each([
  ['update households set "lifetimePoints" = 99', /lifetime points/],
  [`update codes set status = 'used' where category = 'metal'`, /used code has a disposal/],
  [`update codes set status = 'active' where category = 'glass'`, /disposal has a code/],
  [`delete from point_entries where reason = 'disposal'`, /disposal entries/],
  [`update point_entries set delta = 11 where reason = 'disposal'`, /disposal entries/],
  [
    `update point_entries set "refId" = "householdId" where id = (select min(id) from point_entries)`,
    /disposal entries/,
  ],
  ['delete from vouchers', /redeem entries/],
  ['update vouchers set cost = 1', /redeem entries/],
  [`delete from point_entries where reason = 'quiz'`, /quiz entries/],
  ['update quiz_attempts set score = 3', /only for a pass/],
  [`update households set "ownerId" = 'nobody'`, /its owner/],
  ['update disposals set "pointsAwarded" = 11', /disposal entries/],
  [
    `insert into point_entries select "householdId", at, 'x', 10, 'disposal', 'x' from point_entries where reason = 'quiz'`,
    /count of bags/,
  ],
  ['update households set "disposalCount" = 3', /count of bags/],
  [`update households set "categoriesSeen" = 'glass'`, /count of bags/],
  ['update disposals set "streakBonus" = 0', /on its receipts/],
  ['update households set "bestStreakWeeks" = 1', /streak and bonuses/],
  ['update households set "bestStreakWeeks" = 3', /streak and bonuses/],
  [`update households set "lastActiveWeek" = '2027-W03'`, /streak and bonuses/],
  ['update active_weeks set bonus = 0', /streak and bonuses/],
  ['update active_weeks set bonus = 15 where bonus = 10', /streak and bonuses/],
  [`delete from active_weeks where bonus = 0`, /weeks agree/],
  [`update disposals set week = '2027-W01'`, /weeks agree/],
  [`update point_entries set "refId" = '2027-W01' where reason = 'streak'`, /entries for its bonus/],
  [`update point_entries set delta = 1 where reason = 'streak'`, /entries for its bonus/],
  [`update disposals set week = '2026-W01' where category = 'glass'`, /weeks agree/],
  [`insert into active_weeks select id, '2026-W01', 0 from households`, /weeks agree/],
  [`update households set "activeMonths" = ''`, /active months/],
  [`update households set "activeMonths" = '2026-12,'`, /active months/],
  [`update households set "activeMonths" = "activeMonths" || '2027-05,'`, /active months/],
  ['update bag_totals set "glassBags" = "paperBags", "paperBags" = "glassBags"', /totals equal/],
  ['update bag_totals set "metalGrams" = 1', /totals equal/],
  ['delete from bag_totals', /totals equal/],
  [`update household_badges set "badgeId" = 'ten-disposals'`, /badges agree/],
])('it finds: %s', async (statement, invariant) => {
  const { city, damage } = await cityWithHistory();
  await damage(statement);
  const findings = await auditLedger(city.context.database);
  expect(findings.find((finding) => invariant.test(finding.invariant))?.offenders.length).toBeGreaterThan(0);
});

test('it finds a mailbox with three households in 30 days, deleted ones included, unless the setting allows them', async () => {
  const { city, damage } = await cityWithHistory();
  for (const tag of [1, 2, 3]) {
    city.now += 15 * dayMs;
    const owner = await city.owner('Home', `ana+${tag}@example.org`);
    await owner.issue();
    if (tag < 3) await owner.call(calls.deleteAccount);
  }
  expect(await brokenInvariants(city.context.database)).toEqual([]);

  await damage(`update mailbox_records set at = at - 1 where at = ${city.now}`);

  expect(await brokenInvariants(city.context.database)).toEqual([
    'A mailbox makes codes for at most 2 households in any 30 days',
  ]);
  expect(await runCommand(['audit'], { ...city.environment.env, RATE_LIMIT_FACTOR: '2' })).toMatchObject({ code: 0 });
});

test('it passes after a badge is added, and awards it with the next bag', async () => {
  const { city, owner, bin, damage } = await cityWithHistory();
  await damage(`insert into badges values ('two-disposals', 5, 'Two disposals', 'disposals>=2', 'sprout')`);
  expect(await brokenInvariants(city.context.database)).toEqual([]);

  expect((await owner.dispose(bin)).receipt.badges).toMatchObject([{ id: 'two-disposals' }]);
  expect(await brokenInvariants(city.context.database)).toEqual([]);
});

test('it passes bags that were paid at another rate, and takes back what they earned', async () => {
  const { city, owner, bin, damage } = await cityWithHistory();
  const { id: codeId } = await owner.dispose(bin);
  await damage(`update disposals set "pointsAwarded" = 12 where "codeId" = '${codeId}'`);
  await damage(`update point_entries set delta = 12 where "refId" = '${codeId}'`);
  await damage(
    'update households set points = points + 2, "lifetimePoints" = "lifetimePoints" + 2, "bagPoints" = "bagPoints" + 2',
  );
  expect(await brokenInvariants(city.context.database)).toEqual([]);

  const operator = await signInOperator(city);
  expect(await operator.call(adminCalls.takeBack, { body: { note: 'Empty', codeId } })).toMatchObject({ points: 12 });
  expect(await brokenInvariants(city.context.database)).toEqual([]);
});

test('it passes a streak that runs through new years of 52 and 53 weeks', async () => {
  const city = await TestCity.start();
  const bin = await city.bin();
  for (const start of ['2026-12-09', '2027-12-08', '2028-12-06']) {
    city.setTime(`${start}T12:00:00Z`);
    const owner = await city.owner();
    for (let week = 0; week < 7; week += 1, city.now += 7 * dayMs) await owner.dispose(bin);
  }
  expect(await brokenInvariants(city.context.database)).toEqual([]);
});

test('it covers counted bags, take-backs and the totals of deleted households', async () => {
  const city = await TestCity.start();
  const { database } = city.context;
  const [owner, leaver, bin, operator] = [
    await city.owner(),
    await city.owner(),
    await city.bin(),
    await signInOperator(city),
  ];
  const body = { note: 'Checked' };
  await operator.call(adminCalls.countBag, { params: await cancelledBag(owner, bin), body });
  await operator.call(adminCalls.takeBack, { body: { ...body, codeId: (await weighedBag(owner, bin, 900)).id } });
  const { householdId } = await weighedBag(leaver, bin, 700);
  await leaver.call(calls.redeemReward, { params: { id: await addReward(city, { cost: 10 }) } });
  await leaver.call(calls.deleteHousehold, { params: { id: householdId } });
  expect(await brokenInvariants(database)).toEqual([]);

  const damages: [string, RegExp][] = [
    ['delete from take_backs', /Take-backs and/],
    ['update take_backs set points = 11', /takes no more/],
    [`delete from point_entries where delta < 0`, /Take-backs and/],
    [`update point_entries set reason = 'disposal' where reason = 'correction' and delta > 0`, /disposal has a code/],
    [`update point_entries set reason = 'correction' where reason = 'disposal'`, /disposal entries/],
    [`update point_entries set "refId" = 'free' where reason = 'correction' and delta > 0`, /disposal has a code/],
    ['update households set "bagPoints" = 20', /may spend/],
    ['update take_backs set bonus = 5', /those that were taken back/],
    ['update households set "takenBackAt" = null', /is told so/],
    ['update households set "startedPaused" = 1', /A pause/],
    ['delete from deleted_bags', /totals equal/],
    ['update deleted_bags set grams = 1', /totals equal/],
    [`update bag_totals set day = '2031-01-01'`, /totals equal/],
    ['update deleted_vouchers set used = 2', /no more vouchers/],
  ];
  for (const [statement, invariant] of damages) {
    const undone = database.write(async (tx) => {
      await sql.raw(statement).execute(tx);
      throw new Error((await brokenInvariants({ ...database, report: (work) => work(tx) })).join('; '));
    });
    await expect(undone, statement).rejects.toThrow(invariant);
  }
});

const copyOfEntry = (reason: string) =>
  `insert into point_entries select "householdId", at, id || 'x', delta, reason, "refId" from point_entries where reason = '${reason}'`;

test('the schema itself refuses a negative balance and a second credit, and the audit a second bonus', async () => {
  const { city, damage } = await cityWithHistory();
  await expect(damage('update households set points = -1')).rejects.toThrow(/check constraint/i);
  await expect(damage('insert into disposals select * from disposals')).rejects.toThrow(/unique constraint/i);
  await expect(damage(copyOfEntry('disposal'))).rejects.toThrow(/unique constraint/i);

  await damage(copyOfEntry('streak'));
  const findings = await auditLedger(city.context.database);
  expect(findings.find(({ invariant }) => /those of its weeks/.test(invariant))?.offenders).toHaveLength(1);
});
