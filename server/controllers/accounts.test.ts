import { calls } from '@recycling/contract';
import { expect, test } from 'vitest';

import { dayMs } from '../rules/time';
import { everyRow } from '../testing/everyRow';
import { listenToHub } from '../testing/hubListener';
import { TestCity } from '../testing/testCity';
import { auditLedger } from './audit';
import { pruneOldRows } from './maintenance';

test('a sign-in lasts 180 days from its last use', async () => {
  const city = await TestCity.start();
  const user = await city.signIn();
  for (const [days, status] of [
    [179, 200],
    [179, 200],
    [181, 401],
  ] as const) {
    city.now += days * dayMs;
    expect((await user.attempt(calls.readAccount)).status).toBe(status);
    await expect
      .poll(
        async () =>
          (await city.context.database.read.selectFrom('sign_ins').selectAll().execute())[0]?.lastUsedAt === city.now,
      )
      .toBe(status === 200);
  }
});

test('signing out ends that sign-in, on the hub too, and no other', async () => {
  const city = await TestCity.start();
  const phone = await city.owner();
  const tablet = await city.signIn(phone.user.email);
  const [phoneHub, tabletHub] = [await listenToHub(phone), await listenToHub(tablet)];

  await phone.call(calls.signOut);

  expect((await phone.attempt(calls.readAccount)).status).toBe(401);
  await expect.poll(() => phoneHub.connection.state).toBe('Disconnected');
  await tablet.issue();
  await expect.poll(() => tabletHub.events).toContainEqual(['householdChanged', {}]);
});

test("signing out the other phones ends them, on the hub too, and keeps this one and the other members'", async () => {
  const city = await TestCity.start();
  const stolen = await city.owner();
  const [phone, member] = [await city.signIn(stolen.user.email), await city.memberWith(stolen)];
  const [stolenHub, phoneHub] = [await listenToHub(stolen), await listenToHub(phone)];

  await phone.call(calls.signOutOthers);

  const answers = await Promise.all([stolen, phone, member].map((who) => who.attempt(calls.readAccount)));
  expect(answers.map(({ status }) => status)).toEqual([401, 200, 200]);
  await expect.poll(() => stolenHub.connection.state).toBe('Disconnected');
  expect(phoneHub.connection.state).toBe('Connected');
});

test("members see each other's names, not addresses", async () => {
  const city = await TestCity.start();
  const owner = await city.owner('Kovač home', 'first@example.org');
  const member = await city.memberWith(owner, 'second@example.org');
  await member.call(calls.renameUser, { body: { displayName: ' Млађи ' } });

  const { body } = await owner.attempt(calls.readAccount);
  expect(body.household.members).toEqual([
    { id: owner.user.id, displayName: 'first', role: 'owner' },
    { id: member.user.id, displayName: 'Млађи', role: 'member' },
  ]);
  expect(JSON.stringify(body)).not.toContain('second@');
});

test('no passcode, sign-in token or key is stored or logged, and no code token is logged', async () => {
  const city = await TestCity.start();
  const [owner, bin] = [await city.owner(), await city.bin()];
  const passcode = await city.mailPasscode(owner.user.email);
  const { token } = await owner.issue();
  await bin.check(token);

  const stored = await everyRow(city.context.database);
  for (const secret of [`"${passcode}"`, owner.token, bin.key]) expect(stored).not.toContain(secret);
  expect(stored.split(token)).toHaveLength(2);
  expect(city.logLines).toEqual([]);
});

test("deleting a member's account leaves no trace of them, and the household its points", async () => {
  const city = await TestCity.start();
  const [owner, bin] = [await city.owner(), await city.bin()];
  const member = await city.memberWith(owner, 'leaver@example.org');
  await member.call(calls.renameUser, { body: { displayName: 'Old Name' } });
  const code = await member.dispose(bin);
  await member.call(calls.issueCode, { body: { category: 'glass' }, idempotencyKey: 'k' });
  await city.mailPasscode(member.user.email);

  await member.call(calls.deleteAccount);

  const stored = await everyRow(city.context.database);
  for (const trace of ['leaver', 'Old Name', member.user.id]) expect(stored).not.toContain(trace);
  expect((await member.attempt(calls.readAccount)).status).toBe(401);
  expect(await owner.household()).toMatchObject({ points: 10, members: [{ id: owner.user.id }] });
  expect(await owner.call(calls.readCode, { params: { id: code.id } })).toEqual({ ...code, createdBy: null });
});

test('an owner who is alone takes the household with them', async () => {
  const city = await TestCity.start();
  const [owner, bin] = [await city.owner('Gone home'), await city.bin()];
  const { householdId } = await owner.dispose(bin);
  const { token } = await owner.issue();

  await owner.call(calls.deleteAccount);

  expect(await everyRow(city.context.database)).not.toMatch(new RegExp(`Gone home|${householdId}`));
  expect((await bin.confirm(token)).status).toBe(404);
  expect((await auditLedger(city.context.database)).flatMap(({ offenders }) => offenders)).toEqual([]);
});

test('an owner with members must say that it goes for everyone', async () => {
  const city = await TestCity.start();
  const owner = await city.owner();
  const member = await city.memberWith(owner);

  expect(await owner.attempt(calls.deleteAccount)).toMatchObject({ status: 409, body: { error: 'owner_has_members' } });
  await owner.call(calls.deleteAccount, { query: { deleteHousehold: true } });

  expect(await member.call(calls.readAccount)).toMatchObject({ user: { householdId: null }, household: null });
});

test('old passcodes, sign-ins, keys and scans are pruned, and the ledger is not', async () => {
  const city = await TestCity.start({ RATE_LIMIT_FACTOR: '10' });
  const [owner, bin] = [await city.owner(), await city.bin()];
  await owner.dispose(bin);
  await owner.call(calls.issueCode, { body: { category: 'glass' }, idempotencyKey: 'k' });
  await city.mailPasscode(owner.user.email);
  await Promise.all(Array.from({ length: 220 }, () => bin.check('1')));
  const tables = ['passcodes', 'idempotency_keys', 'scans', 'sign_ins', 'disposals'] as const;
  const leftAfterDays = async (days: number) => {
    city.now += days * dayMs;
    await pruneOldRows(city.context, new AbortController().signal);
    const rows = tables.map((table) => city.context.database.read.selectFrom(table).selectAll().execute());
    return (await Promise.all(rows)).map(({ length }) => length);
  };

  expect(await leftAfterDays(0)).toEqual([1, 1, 221, 1, 1]);
  expect(await leftAfterDays(8)).toEqual([0, 0, 221, 1, 1]);
  expect(await leftAfterDays(83)).toEqual([0, 0, 0, 1, 1]);
  expect(await leftAfterDays(90)).toEqual([0, 0, 0, 0, 1]);
});
