import { calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import { describe, expect, test } from 'vitest';

import { addHousehold } from '../../models/households';
import { initialTotals } from '../../rules/newHousehold';
import { hourMs } from '../../rules/time';
import { runCommand } from '../../testing/commandLine';
import { everyRow } from '../../testing/everyRow';
import { smtpRefusal } from '../../testing/launchDay';
import { cityWithMail } from '../../testing/mailServer';
import { addReward } from '../../testing/offers';
import { signInOperator } from '../../testing/staff';
import { TestCity } from '../../testing/testCity';

const note = 'Asked by phone';

async function start(given?: TestCity) {
  const city = given ?? (await TestCity.start({ RATE_LIMIT_FACTOR: '10' }));
  const operator = await signInOperator(city, 'clerk@example.org');
  const [ana, bin] = [await city.owner('Kovač home', 'ana@example.org'), await city.bin()];
  const params = { id: (await ana.household()).id };
  return {
    ...{ city, operator, ana, bin, params },
    search: (text: string, cursor?: string) => operator.call(adminCalls.searchHouseholds, { body: { text, cursor } }),
    log: async (householdId?: string) =>
      (await operator.call(adminCalls.listStaffActions, { query: { householdId } })).items,
    async buy() {
      await ana.dispose(bin);
      return ana.call(calls.redeemReward, { params: { id: await addReward(city, { cost: 10 }) } });
    },
  };
}

describe('the search', () => {
  test("finds a household by a member's address, its name, a code's digits or a voucher's code", async () => {
    const { city, ana, params, search, buy } = await start();
    await city.memberWith(ana, 'marko@example.org');
    await city.owner('Petrović home');
    const [{ token }, { code }] = [await ana.issue(), await buy()];
    const spaced = (text: string) => `${text.slice(0, 4)} ${text.slice(4)}`;

    for (const text of [' Marko@Example.org', 'KOVAC', 'Ковач', 'home kov', spaced(token.slice(0, 8)), token]) {
      expect((await search(text)).items, text).toMatchObject([{ ...params, ownerEmail: 'ana@example.org' }]);
    }
    expect((await search(spaced(code).toLowerCase())).items).toMatchObject([params]);
    for (const text of ['ovac', 'kovac petrovic', token.slice(0, 7), 'nobody@example.org', '%', '_', "'"]) {
      expect(await search(text), text).toEqual({ items: [], nextCursor: null, resident: null });
    }
  });

  test('tells namesakes apart, and finds a name of signs and an account with no household', async () => {
    const { city, search } = await start();
    await city.owner('Kovač home', 'other@example.org');
    await city.owner('🏠 🌻');
    await city.signIn('alone@example.org');

    expect((await search('kovač home')).items.map(({ ownerEmail }) => ownerEmail)).toEqual([
      'ana@example.org',
      'other@example.org',
    ]);
    expect((await search('🌻')).items).toMatchObject([{ name: '🏠 🌻' }]);
    expect(await search('alone@example.org')).toMatchObject({ items: [], resident: { email: 'alone@example.org' } });
  });

  test('gives each of many households once, whole words first', async () => {
    const { city, ana, search } = await start();
    await city.context.database.write(async (tx) => {
      for (let index = 0; index < 120; index += 1) {
        const name = ['Marković home', 'Marko and Marković, home', 'Marko'][index % 3];
        await addHousehold(tx, {
          ...initialTotals,
          id: `h${index}`,
          name,
          joinCode: `J${index}`,
          ownerId: ana.user.id,
          createdAt: 0,
        });
      }
    });
    async function everyPage(text: string, cursor?: string) {
      const { items, nextCursor } = await search(text, cursor);
      return nextCursor ? [...items, ...(await everyPage(text, nextCursor))] : items;
    }

    const all = await everyPage('marko');
    expect([all.length, new Set(all.map(({ id }) => id)).size]).toEqual([120, 120]);
    expect(all.slice(80).filter(({ name }) => name !== 'Marković home')).toEqual([]);
    expect(await everyPage('home marko')).toHaveLength(80);
  });
});

describe("a household's page", () => {
  test('shows members, ledger and vouchers in pages, and no code whole', async () => {
    const { city, operator, ana, params, buy } = await start();
    await city.memberWith(ana, 'marko@example.org');
    await city.signIn('marko@example.org');
    const [first, second, active] = [await buy(), await buy(), await ana.issue()];
    const read = (call, query = {}) => operator.call(call, { params, query });

    expect(await read(adminCalls.readHousehold)).toMatchObject({
      name: 'Kovač home',
      ownerId: ana.user.id,
      members: [
        { email: 'ana@example.org', signIns: 1 },
        { email: 'marko@example.org', signIns: 2 },
      ],
    });
    expect(await read(adminCalls.listHouseholdPoints)).toEqual(await ana.call(calls.listPoints));
    const { items, nextCursor } = await read(adminCalls.listHouseholdVouchers, { limit: 1 });
    expect(items).toMatchObject([{ id: second.id, codeEnd: second.code.slice(-4) }]);
    expect((await read(adminCalls.listHouseholdVouchers, { cursor: nextCursor })).items).toMatchObject([
      { id: first.id },
    ]);

    const reads = [adminCalls.readHousehold, adminCalls.listHouseholdCodes, adminCalls.listHouseholdVouchers];
    const sent = JSON.stringify(await Promise.all(reads.map((call) => operator.attempt(call, { params }))));
    for (const secret of [active.token, first.code, (await ana.household()).joinCode])
      expect(sent).not.toContain(secret);
  });

  test("shows what became of each code's bag, however often the code was shown", async () => {
    const { city, operator, ana, bin, params } = await start();
    const [confirmed, takenBack] = [await ana.dispose(bin), await ana.dispose(bin)];
    const [uncounted, dismissed, counted] = [await ana.issue(), await ana.issue(), await ana.issue()];
    const unused = await ana.issue();
    city.now += 73 * hourMs;
    for (const { token } of [uncounted, dismissed, counted]) await bin.confirm(token, { weightGrams: 700 });
    for (let count = 0; count < 10; count += 1) await bin.check(uncounted.token);
    await operator.call(adminCalls.dismissBag, { params: dismissed, body: { note } });
    await operator.call(adminCalls.countBag, { params: counted, body: { note } });
    await operator.call(adminCalls.takeBack, { body: { codeId: takenBack.id, note } });

    const { items } = await operator.call(adminCalls.listHouseholdCodes, { params });

    expect(items).toMatchObject([
      { id: unused.id, status: 'expired', digits: unused.token.slice(0, 8), bag: null, scans: [], scanCount: 0 },
      { id: counted.id, status: 'expired', bag: { state: 'counted', weightGrams: 700 } },
      { id: dismissed.id, bag: { state: 'dismissed' } },
      { id: uncounted.id, bag: { state: 'uncounted', binName: 'Bin 1', weightGrams: 700 }, scanCount: 11 },
      { id: takenBack.id, bag: { state: 'taken_back' } },
      { id: confirmed.id, bag: { state: 'confirmed' }, scans: [{ kind: 'disposal', result: 'ok', binId: bin.id }] },
    ]);
    expect(items[3].scans.map(({ kind }) => kind)).toEqual([...Array(6).fill('check'), 'disposal']);
  });
});

describe('an action', () => {
  test('pauses and resumes, and is logged once with who, when and why', async () => {
    const { city, operator, ana, params, log } = await start();
    const pause = (paused: boolean) => operator.call(adminCalls.pauseHousehold, { params, body: { paused, note } });

    await Promise.all([pause(true), pause(true)]);
    await expect(ana.issue()).rejects.toThrow('codes_paused');
    city.now += hourMs;
    await pause(false);

    expect((await ana.issue()).status).toBe('active');
    expect(await log(params.id)).toMatchObject([
      { action: 'resumed', at: '2027-01-06T11:00:00.000Z' },
      {
        action: 'paused',
        at: '2027-01-06T10:00:00.000Z',
        operator: 'clerk@example.org',
        note,
        household: 'Kovač home',
      },
    ]);
  });

  test('reopens a voucher under a new code, and a late repeat does not undo its next use', async () => {
    const { city, operator, ana, buy, log } = await start();
    const voucher = await buy();
    const use = (code: string) => operator.call(adminCalls.markVoucherUsed, { body: { code } });
    const request = { params: voucher, body: { note, usedAt: (await use(voucher.code)).usedAt } };

    await Promise.all([1, 2].map(() => operator.call(adminCalls.reopenVoucher, request)));

    const [reopened] = (await ana.call(calls.listVouchers)).items;
    expect(reopened).toMatchObject({ status: 'issued', usedAt: null, expiresAt: voucher.expiresAt });
    await expect(use(voucher.code)).rejects.toThrow('not_found');
    city.now += 1;
    await use(reopened.code);
    await expect(operator.call(adminCalls.reopenVoucher, request)).rejects.toThrow('record_changed');
    expect(await log()).toMatchObject([{ action: 'voucher_reopened', subject: 'A loaf' }]);
  });

  test('cannot reopen a voucher after its expiry', async () => {
    const { city, operator, buy } = await start();
    const voucher = await buy();
    const { usedAt } = await operator.call(adminCalls.markVoucherUsed, { body: voucher });
    city.now = Date.parse(voucher.expiresAt) + 1;

    const request = { params: voucher, body: { note, usedAt } };
    await expect((await signInOperator(city)).call(adminCalls.reopenVoucher, request)).rejects.toThrow(
      'voucher_expired',
    );
  });

  test('makes a member the owner, and nobody else', async () => {
    const { city, operator, ana, params, log } = await start();
    const [marko, stranger] = [await city.memberWith(ana, 'marko@example.org'), await city.owner()];
    const handTo = ({ user }) => operator.call(adminCalls.changeOwner, { params, body: { userId: user.id, note } });

    await expect(handTo(stranger)).rejects.toThrow('not_found');
    await handTo(marko);
    await handTo(marko);

    expect((await ana.household()).ownerId).toBe(marko.user.id);
    expect(await log()).toMatchObject([{ action: 'owner_changed', subject: 'marko' }]);
  });

  test('changes an address, tells the old one, and shuts it out', async () => {
    const { city, operator, ana, log } = await start();
    await city.signIn('taken@example.org');
    const passcode = await city.mailPasscode('ana@example.org');
    const change = (email: string) =>
      operator.call(adminCalls.changeAddress, { params: ana.user, body: { email, note } });

    await expect(change('taken@example.org')).rejects.toThrow('address_taken');
    await change('Ana@New.example');
    await change('ana@new.example');

    expect(city.environment.mailbox.letters.filter(({ passcode }) => !passcode)).toMatchObject([
      { to: 'ana@example.org', text: expect.stringMatching(/to ana@new\.example[^]+Grad mijenja/) },
    ]);
    expect((await city.visitor.attempt(calls.signIn, { body: { email: 'ana@example.org', passcode } })).status).toBe(
      401,
    );
    expect((await city.signIn('ana@new.example')).user.id).toBe(ana.user.id);
    expect((await city.signIn('ana@example.org')).user.householdId).toBeNull();
    expect(await log()).toMatchObject([{ action: 'address_changed' }]);
  });

  test('changes an address whose mailbox is gone, and logs that it could not be told', async () => {
    let isGone = false;
    const { city, mailbox } = await cityWithMail({
      onRcptTo: (_to, _session, done) => done(isGone ? smtpRefusal(550) : null),
    });
    city.environment.mailbox = mailbox;
    const { operator, ana, log } = await start(city);
    isGone = true;

    await operator.call(adminCalls.changeAddress, { params: ana.user, body: { email: 'ana@new.example', note } });

    expect((await ana.call(calls.readAccount)).user.email).toBe('ana@new.example');
    expect(await log()).toMatchObject([{ action: 'address_changed_unmailed' }]);
  });

  test('changes no address while the old one cannot be told', async () => {
    const { city, operator, ana, log } = await start();
    await city.environment.mailbox.close();

    const body = { email: 'ana@new.example', note };
    expect((await operator.attempt(adminCalls.changeAddress, { params: ana.user, body })).status).toBe(503);

    expect((await ana.call(calls.readAccount)).user.email).toBe('ana@example.org');
    expect(await log()).toEqual([]);
  });

  test("ends one member's sign-ins, and a repeat leaves a new one alone", async () => {
    const { city, operator, ana } = await start();
    const [secondPhone, marko] = [await city.signIn('ana@example.org'), await city.memberWith(ana)];
    const request = { params: ana.user, body: { note }, idempotencyKey: 'once' };

    await operator.call(adminCalls.endSignIns, request);
    const newPhone = await city.signIn('ana@example.org');
    await operator.call(adminCalls.endSignIns, request);

    const answers = await Promise.all([ana, secondPhone, marko, newPhone].map((who) => who.attempt(calls.readAccount)));
    expect(answers.map(({ status }) => status)).toEqual([401, 401, 200, 200]);
  });

  test('needs a note', async () => {
    const { operator, ana } = await start();
    const { status, body } = await operator.attempt(adminCalls.endSignIns, { params: ana.user, body: { note: ' ' } });
    expect([status, body.message]).toEqual([400, expect.stringMatching(/^note: /)]);
  });
});

describe('an erasure', () => {
  test.each(['an operator', 'the member'])('by %s leaves nothing of the member in the log', async (who) => {
    const { city, operator, ana, params, log } = await start();
    const zlatko = await city.memberWith(ana, 'zlatko@example.org');
    await operator.call(adminCalls.endSignIns, { params: ana.user, body: { note: 'Zlatko has her phone' } });
    await operator.call(adminCalls.pauseHousehold, {
      params,
      body: { paused: true, note: 'zlatko@example.org asked' },
    });
    await operator.call(adminCalls.changeAddress, { params: zlatko.user, body: { email: 'zlatko@new.example', note } });

    if (who === 'the member') await zlatko.call(calls.deleteAccount);
    else await operator.call(adminCalls.eraseResident, { params: zlatko.user, body: { note, withHousehold: false } });

    expect((await everyRow(city.context.database)).match(new RegExp(`zlatko|${zlatko.user.id}`, 'gi'))).toBeNull();
    expect(await log(params.id)).toMatchObject([
      ...(who === 'the member' ? [] : [{ action: 'account_erased', note, subject: null }]),
      { action: 'paused', operator: 'clerk@example.org', note: '' },
      { action: 'sign_ins_ended', note: '' },
    ]);
  });

  test('reaches the notes of a household that the person has left, and their address in any note', async () => {
    const { city, operator, ana, params, log } = await start();
    const [zlatko, stranger] = [await city.memberWith(ana, 'zlatko@example.org'), await city.owner()];
    const noteOn = ({ user }, text: string) =>
      operator.call(adminCalls.endSignIns, { params: user, body: { note: text } });
    await noteOn(zlatko, note);
    await operator.call(adminCalls.pauseHousehold, { params, body: { paused: true, note: 'Zlatko asked' } });
    await noteOn(stranger, 'Reported by Zlatko@Example.org');
    await noteOn(stranger, 'Reported by vesna@example.org');
    await ana.call(calls.removeMember, { params: { ...params, userId: zlatko.user.id } });

    await operator.call(adminCalls.eraseResident, { params: zlatko.user, body: { note, withHousehold: false } });

    expect((await log()).map((row) => row.note)).toEqual([note, 'Reported by vesna@example.org', '', '']);
  });

  test('leaves the notes that are older than the account', async () => {
    const { city, operator, ana, params, log } = await start();
    await operator.call(adminCalls.pauseHousehold, { params, body: { paused: true, note: 'Empty bags' } });
    city.now += 1000;

    await (await city.memberWith(ana)).call(calls.deleteAccount);

    expect(await log()).toMatchObject([{ action: 'paused', note: 'Empty bags' }]);
  });

  test('takes a household only with its last member, and only if the operator was told so', async () => {
    const { city, operator, ana, params, log, buy } = await start();
    await buy();
    const marko = await city.memberWith(ana);
    await operator.call(adminCalls.pauseHousehold, { params, body: { paused: true, note: 'Kovač again' } });
    const erase = (withHousehold: boolean, text = note) =>
      operator.call(adminCalls.eraseResident, { params: ana.user, body: { note: text, withHousehold } });

    await expect(erase(false)).rejects.toThrow('owner_has_members');
    await expect(erase(true)).rejects.toThrow('record_changed');
    await marko.call(calls.deleteAccount);
    await expect(erase(false)).rejects.toThrow('record_changed');
    await expect(erase(true, 'ANA wrote to us')).rejects.toThrow('note_names_resident');
    await erase(true);

    expect((await everyRow(city.context.database)).match(new RegExp(`\\bkova[cč]|ana@|${params.id}`, 'gi'))).toBeNull();
    expect(await log()).toMatchObject([
      { action: 'household_erased', operator: 'clerk@example.org', note },
      { action: 'paused', note: '' },
    ]);
    expect(await operator.call(adminCalls.readReport)).toMatchObject({ bags: 1, vouchersIssued: 1 });
    expect((await runCommand(['audit'], city.environment.env)).code).toBe(0);
  });
});
