import { calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import { describe, expect, test } from 'vitest';

import { digest } from '../lib/secrets';
import { toMailbox } from '../rules/mailboxes';
import { dayMs } from '../rules/time';
import { brokenInvariants } from '../testing/corrections';
import { everyRow } from '../testing/everyRow';
import type { Resident } from '../testing/people';
import { signInOperator } from '../testing/staff';
import { TestCity } from '../testing/testCity';
import { pruneOldRows } from './maintenance';

const attemptCode = (who: Resident) => who.attempt(calls.issueCode, { body: { category: 'glass' } });
const outcome = async (who: Resident) => (await attemptCode(who)).body.error ?? 'ok';
const deleteHousehold = async (who: Resident) => who.call(calls.deleteHousehold, { params: await who.household() });
const createHousehold = (who: Resident) => who.call(calls.createHousehold, { body: { name: 'New home' } });

test.each([
  ['ana+1@example.org', 'ana@example.org'],
  ['ana+a+b@example.org', 'ana@example.org'],
  ['a.na@example.org', 'a.na@example.org'],
  ['a.n.a+x.y@gmail.com', 'ana@gmail.com'],
  ['a.na@googlemail.com', 'ana@gmail.com'],
  ['a.na@gmail.com.example.org', 'a.na@gmail.com.example.org'],
])('%s is the mailbox %s', (email, mailbox) => {
  expect(toMailbox(email)).toBe(mailbox);
});

describe('the limit of two households', () => {
  test('refuses a third until the older of the two is 30 days old, and the two go on', async () => {
    const city = await TestCity.start();
    const first = await city.owner('One', 'ana@gmail.com');
    const second = await city.owner('Two', 'a.na+2@gmail.com');
    const third = await city.owner('Three', 'an.a@googlemail.com');
    await first.issue();
    city.now += dayMs;
    await second.issue();

    const refused = await attemptCode(third);
    expect(refused).toMatchObject({ status: 429, body: { error: 'household_limit' } });
    expect(Number(refused.headers.get('Retry-After'))).toBe((29 * dayMs) / 1000);
    const batch = { body: { categories: ['glass' as const] }, idempotencyKey: 'trip' };
    expect((await third.attempt(calls.issueCodes, batch)).body.error).toBe('household_limit');
    expect([await outcome(second), await outcome(await city.memberWith(third))]).toEqual(['ok', 'ok']);

    city.now += 29 * dayMs - 1;
    expect(await outcome(third)).toBe('household_limit');
    city.now += 1;
    expect([await outcome(third), await outcome(first)]).toEqual(['ok', 'household_limit']);
  });

  test('lets two through of several that ask at once', async () => {
    const city = await TestCity.start();
    const owners = [];
    for (const tag of [1, 2, 3, 4, 5]) owners.push(await city.owner('Home', `ana+${tag}@example.org`));
    expect((await Promise.all(owners.map(outcome))).filter((result) => result === 'ok')).toHaveLength(2);
  });

  test('stops no spouse who joins up, nobody who moves out, and no daughter who runs two', async () => {
    const city = await TestCity.start();
    const [wife, husband] = [await city.owner(), await city.owner()];
    const son = await city.memberWith(wife);
    const daughter = await city.owner('Hers', 'mila@example.org');
    const forMother = await city.owner("Her mother's", 'mila+mama@example.org');
    const everyone = [wife, husband, son, daughter, forMother];
    for (const who of everyone) await who.issue();

    await deleteHousehold(husband);
    await husband.call(calls.joinHousehold, { body: { code: (await wife.household()).joinCode } });
    await son.call(calls.removeMember, { params: { id: (await wife.household()).id, userId: son.user.id } });
    await createHousehold(son);

    expect(await Promise.all(everyone.map(outcome))).toEqual(everyone.map(() => 'ok'));
  });

  test('counts no household whose code was refused, and none from a clock that ran far ahead', async () => {
    const city = await TestCity.start();
    const [full, ahead] = [await city.owner(), await city.owner('Ahead', 'ana+1@example.org')];
    for (let code = 0; code < 5; code += 1) await full.issue();
    expect(await outcome(await city.memberWith(full, 'ana@example.org'))).toBe('code_limit');
    city.now += 20 * dayMs;
    await ahead.issue();
    city.now -= 20 * dayMs;

    for (const tag of [2, 3]) expect(await outcome(await city.owner('Home', `ana+${tag}@example.org`))).toBe('ok');
  });

  test('RATE_LIMIT_FACTOR multiplies it', async () => {
    const ana = await (await TestCity.start({ RATE_LIMIT_FACTOR: '2' })).signIn('ana@example.org');
    const outcomes = [];
    for (let household = 0; household < 6; household += 1) {
      await createHousehold(ana);
      outcomes.push(await outcome(ana));
      await deleteHousehold(ana);
    }
    expect(outcomes.filter((result) => result === 'ok')).toHaveLength(4);
  });

  test('outlasts the accounts by 30 days, as a salted hash and nothing else', async () => {
    const [city, otherCity] = [await TestCity.start(), await TestCity.start()];
    const records = ({ context } = city) => context.database.read.selectFrom('mailbox_records').selectAll().execute();
    await (await otherCity.owner('Home', 'ana@example.org')).issue();
    for (const email of ['ana@example.org', 'ana+2@example.org']) {
      const owner = await city.owner('Home', email);
      await owner.issue();
      await owner.call(calls.deleteAccount);
    }

    const [record] = await records();
    expect(record).toMatchObject({ householdId: null });
    expect([digest('ana@example.org'), (await records(otherCity))[0].mailboxHash]).not.toContain(record.mailboxHash);
    expect(await everyRow(city.context.database)).not.toContain('@example.org');
    expect(await outcome(await city.owner('Home', 'ana@example.org'))).toBe('household_limit');

    city.now += 30 * dayMs + 1;
    await pruneOldRows(city.context, new AbortController().signal);
    expect(await records()).toEqual([]);
  });
});

describe('a pause', () => {
  async function pausedOwner() {
    const city = await TestCity.start();
    const ana = await city.owner('Paused', 'ana@example.org');
    const member = await city.memberWith(ana);
    const { id } = await ana.household();
    const setPaused = async (paused: boolean, params = { id }) =>
      (await signInOperator(city)).call(adminCalls.pauseHousehold, { params, body: { paused, note: 'Empty bags' } });
    await setPaused(true);
    let tag = 0;
    const startOver = () => city.owner('Again', `ana+${(tag += 1)}@example.org`);
    return { city, ana, member, params: { id }, setPaused, startOver };
  }
  type Story = Awaited<ReturnType<typeof pausedOwner>>;
  const note = 'She asked';

  const waysOut: Record<string, (story: Story) => Promise<unknown>> = {
    'deleting the household': ({ ana }) => deleteHousehold(ana),
    'deleting the account with it': ({ ana }) => ana.call(calls.deleteAccount, { query: { deleteHousehold: true } }),
    'naming an heir': ({ ana, member }) => ana.call(calls.deleteAccount, { query: { heir: member.user.id } }),
    'handing it over': ({ ana, member, params }) =>
      ana.call(calls.transferHousehold, { params, body: { userId: member.user.id } }),
    'having the city change the owner': async ({ city, member, params }) =>
      (await signInOperator(city)).call(adminCalls.changeOwner, { params, body: { userId: member.user.id, note } }),
    'having the city change the address': async ({ city, ana }) =>
      (await signInOperator(city)).call(adminCalls.changeAddress, {
        params: ana.user,
        body: { email: 'other@example.org', note },
      }),
  };

  test.each(Object.keys(waysOut))('follows its owner for 30 days from %s', async (way) => {
    const story = await pausedOwner();
    const { city, startOver } = story;
    city.now += 40 * dayMs;
    await waysOut[way](story);

    city.now += 30 * dayMs - 1;
    const again = await startOver();
    expect(await outcome(again)).toBe('codes_paused');
    await story.setPaused(false, await again.household());
    city.now += 1;
    expect(await outcome(await startOver())).toBe('ok');
    expect(await brokenInvariants(city.context.database)).toEqual([]);
  });

  test('follows a mailbox that still owns it, and the operator sees why and can resume', async () => {
    const { city, params, setPaused, startOver } = await pausedOwner();
    city.now += 90 * dayMs;
    const again = await startOver();
    const operator = await signInOperator(city);
    const read = async (household) => operator.call(adminCalls.readHousehold, { params: household });

    expect([await read(params), await read(await again.household())]).toMatchObject([
      { startedPaused: false },
      { startedPaused: true, pausedAt: new Date(city.now).toISOString() },
    ]);
    await setPaused(false, await again.household());
    expect([await outcome(again), await read(await again.household())]).toMatchObject(['ok', { startedPaused: false }]);
  });

  test('follows no mere member, and no earlier owner once it is resumed', async () => {
    const story = await pausedOwner();
    const { city, ana, member, params, setPaused, startOver } = story;
    const lodger = await city.memberWith(ana);
    await lodger.call(calls.removeMember, { params: { ...params, userId: lodger.user.id } });
    await createHousehold(lodger);
    expect(await outcome(lodger)).toBe('ok');

    await waysOut['handing it over'](story);
    await setPaused(false);
    await deleteHousehold(member);
    await createHousehold(member);
    expect([await outcome(await startOver()), await outcome(member)]).toEqual(['ok', 'ok']);
  });

  test("that is lifted behind the service's back is found by the audit", async () => {
    const story = await pausedOwner();
    const { database } = story.city.context;
    await waysOut['handing it over'](story);
    await database.write((tx) => tx.updateTable('households').set({ codesPausedAt: null }).execute());
    expect(await brokenInvariants(database)).toEqual([expect.stringMatching(/^A pause/)]);
  });
});
