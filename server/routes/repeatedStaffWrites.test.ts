import { calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { pruneOldRows } from '../controllers/maintenance';
import { lifetimes } from '../rules/lifetimes';
import { Caller } from '../testing/caller';
import { everyRow } from '../testing/everyRow';
import { addEpisode, addReward } from '../testing/offers';
import { atOnce } from '../testing/races';
import { sendTwice, writesOf } from '../testing/sentTwice';
import { signInOperator } from '../testing/staff';
import { TestCity } from '../testing/testCity';

const note = 'Asked by phone';
const retired = { retired: true };
const bin = { name: 'Trg', address: '', lat: 44.98, lon: 16.71, categories: ['glass'], status: 'online' };
const partner = { name: 'Klas', category: '', emails: ['till@example.org'] };
const entry = { item: 'Zvono', aliases: [], category: null, note: '', language: 'sr' };
const quiz = { questions: [{ prompt: 'Where?', options: ['Here', 'There'], correctIndex: 0 }] };
const episode = { title: 'Jars', durationMin: 2, slides: [{ text: 'Rinse', imageUrl: '' }], quiz };

async function start() {
  const city = await TestCity.start();
  return { city, operator: await signInOperator(city) };
}

async function reward({ operator }) {
  const { id: partnerId } = await operator.call(adminCalls.addPartner, { body: partner });
  return { partnerId, title: 'A bun', cost: 10, stock: 14, validDays: 7 };
}

/** As a form sends it, with the version that it has read. */
async function edit({ operator }, add, list, body, change) {
  const params = await operator.call(add, { body });
  const { version } = (await operator.call(list)).items.find(({ id }) => id === params.id);
  return { params, body: { ...body, ...change, version } };
}

async function voucher({ city }) {
  const owner = await city.owner();
  await owner.dispose(await city.bin());
  return owner.call(calls.redeemReward, { params: { id: await addReward(city, { cost: 5 }) } });
}

async function uncountedBag({ city }) {
  const [owner, reporter] = [await city.owner(), await city.bin()];
  const { id, token } = await owner.issue();
  await owner.call(calls.cancelCode, { params: { id } });
  await reporter.confirm(token);
  return { id, binId: reporter.id };
}

async function family({ city }) {
  const owner = await city.owner();
  const member = await city.memberWith(owner);
  return { id: (await owner.household()).id, userId: member.user.id };
}

const added =
  (add, body) =>
  async ({ operator }) => ({ params: await operator.call(add, { body }), body: retired });

// What an operator sends. A new write fails its test until it has a line here.
const requests = {
  signOutStaff: async () => ({}),
  markVoucherUsed: async (town) => ({ body: { code: (await voucher(town)).code } }),
  addBin: async () => ({ body: bin }),
  changeBin: (town) => edit(town, adminCalls.addBin, adminCalls.listAllBins, bin, { name: 'Park' }),
  retireBin: added(adminCalls.addBin, bin),
  makeServiceCodes: async () => ({}),
  makeBinKey: async ({ city }) => ({ params: await city.bin() }),
  makeBinKeys: async ({ operator }) => ({
    body: { binIds: [(await operator.call(adminCalls.addBin, { body: bin })).id], keyless: true },
  }),
  addPartner: async () => ({ body: partner }),
  changePartner: (town) => edit(town, adminCalls.addPartner, adminCalls.listPartners, partner, { emails: [] }),
  retirePartner: added(adminCalls.addPartner, partner),
  addReward: async (town) => ({ body: await reward(town) }),
  changeReward: async (town) =>
    edit(town, adminCalls.addReward, adminCalls.listAllRewards, await reward(town), { stock: 50, stockShown: 14 }),
  retireReward: async ({ city }) => ({ params: { id: await addReward(city) }, body: retired }),
  addEpisode: async () => ({ body: episode }),
  changeEpisode: (town) => edit(town, adminCalls.addEpisode, adminCalls.listAllEpisodes, episode, { durationMin: 3 }),
  retireEpisode: async ({ city }) => ({ params: { id: await addEpisode(city) }, body: retired }),
  addGuideEntry: async () => ({ body: entry }),
  changeGuideEntry: (town) => edit(town, adminCalls.addGuideEntry, adminCalls.listGuideEntries, entry, { note: 'Ne' }),
  deleteGuideEntry: async ({ operator }) => ({
    params: await operator.call(adminCalls.addGuideEntry, { body: entry }),
  }),
  countBag: async (town) => ({ params: await uncountedBag(town), body: { note } }),
  dismissBag: async (town) => ({ params: await uncountedBag(town), body: { note } }),
  countBinBags: async (town) => ({ params: { id: (await uncountedBag(town)).binId }, body: { note } }),
  takeBack: async ({ city }) => ({ body: { codeId: (await (await city.owner()).dispose(await city.bin())).id, note } }),
  pauseHousehold: async (town) => ({ params: await family(town), body: { paused: true, note } }),
  changeOwner: (town) => family(town).then(({ id, userId }) => ({ params: { id }, body: { userId, note } })),
  changeAddress: async ({ city }) => ({ params: (await city.owner()).user, body: { email: 'new@example.org', note } }),
  endSignIns: async ({ city }) => ({ params: (await city.owner()).user, body: { note } }),
  eraseResident: async ({ city }) => ({ params: (await city.owner()).user, body: { withHousehold: true, note } }),
  async reopenVoucher(town) {
    const { id, code } = await voucher(town);
    const { usedAt } = await town.operator.call(adminCalls.markVoucherUsed, { body: { code } });
    return { params: { id }, body: { usedAt, note } };
  },
};

// These are posts only to keep what is looked for out of URLs.
const reads = ['lookUpVoucher', 'searchScans', 'searchHouseholds', 'previewTakeBack'];
// Their tests are below.
const others = ['signInStaff', 'importFile', 'uploadPicture'];

test.each(writesOf(adminCalls).filter(([name]) => ![...reads, ...others].includes(name)))(
  '%s sent twice has one effect, and reads as done',
  async (name, call) => {
    const town = await start();
    expect(requests[name]).toBeDefined();
    await sendTwice(town.city, call, [town.operator, await requests[name](town)]);
  },
);

test('a sign-in sent twice leaves one token that works', async () => {
  const { city } = await start();
  const email = 'clerk@example.org';
  await (await signInOperator(city, email)).call(adminCalls.signOutStaff);
  const request = { body: { email, passcode: await city.mailPasscode(email) }, idempotencyKey: 'k' };
  await city.visitor.call(adminCalls.signInStaff, request);
  const { token } = await city.visitor.call(adminCalls.signInStaff, request);

  expect(await new Caller(() => city.url, token).call(adminCalls.readStaff)).toMatchObject({ email });
  expect(
    await city.context.database.read.selectFrom('staff_sign_ins').selectAll().where('email', '=', email).execute(),
  ).toHaveLength(1);
});

test('a picture or an import sent twice has one effect, and reads as done', async () => {
  const { operator } = await start();
  const twice = async (path, body) => {
    const send = async () => (await operator.fetch(path, { method: 'POST', body })).body;
    return [await send(), await send()];
  };
  const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const [first, second] = await twice(adminCalls.uploadPicture.path, picture);
  expect([first, second]).toEqual([{ imageUrl: expect.any(String) }, first]);

  const file = 'partner,title,cost,stock,validDays\nKino,Film,50,5,30';
  const reports = await twice(`${adminCalls.importFile.path}?kind=rewards&apply=true`, file);
  expect(reports).toMatchObject([{ outcome: 'applied' }, { outcome: 'applied' }]);
  expect((await operator.call(adminCalls.listAllRewards)).items).toMatchObject([{ title: 'Film', stock: 5 }]);
});

test('repeats that arrive together all get the one answer', async () => {
  const town = await start();
  const request = { body: await reward(town), idempotencyKey: 'k' };
  const replies = await atOnce(10, () => town.operator.call(adminCalls.addReward, request));
  const { items } = await town.operator.call(adminCalls.listAllRewards);
  expect(items).toHaveLength(1);
  expect(replies).toEqual(Array(10).fill({ id: items[0].id }));
});

test("a key is its sender's own, is not spent by a refusal, and fits one body", async () => {
  const town = await start();
  const { city, operator } = town;
  const { code } = await voucher(town);
  const use = (caller, body, more) =>
    caller.attempt(adminCalls.markVoucherUsed, { body, idempotencyKey: 'k', ...more });

  expect((await use(operator, { code: 'WRONG' })).status).toBe(404);
  expect((await use(operator, { code }, { replayOnly: true })).body.error).toBe('not_done');
  expect((await use(operator, { code })).status).toBe(200);
  expect((await use(await signInOperator(city), { code })).body.error).toBe('voucher_used');
  expect((await use(operator, { code: (await voucher(town)).code })).body.error).toBe('key_reused');
});

test('a take-back that is repeated after its household has gone gets the first reply', async () => {
  const { city, operator } = await start();
  const owner = await city.owner();
  const request = { body: { codeId: (await owner.dispose(await city.bin())).id, note }, idempotencyKey: 'k' };
  const first = await operator.call(adminCalls.takeBack, request);
  await owner.call(calls.deleteAccount);

  expect(await operator.call(adminCalls.takeBack, request)).toEqual(first);
  expect((await operator.attempt(adminCalls.takeBack, { ...request, idempotencyKey: 'other' })).status).toBe(404);
});

test("a stored reply gives no bin's key away, and goes with its key after a week", async () => {
  const { city, operator } = await start();
  const { database } = city.context;
  const stored = () => database.read.selectFrom('idempotency_keys').select('result').execute();
  const { key } = await operator.call(adminCalls.makeBinKey, {
    params: await city.bin(),
    idempotencyKey: 'my-own-key',
  });

  expect(Buffer.from((await stored())[0].result).toString()).not.toContain(key);
  expect(await everyRow(database)).not.toContain('my-own-key');
  city.now += lifetimes.idempotencyKey + 1;
  await pruneOldRows(city.context, new AbortController().signal);
  expect(await stored()).toEqual([]);
});
