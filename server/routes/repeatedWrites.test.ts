import { calls } from '@recycling/contract';
import { expect, test } from 'vitest';

import { addEpisode, addReward, rightAnswers } from '../testing/offers';
import { freshEmail } from '../testing/people';
import { type Sending, sendTwice, writesOf } from '../testing/sentTwice';
import { TestCity } from '../testing/testCity';

async function family(city: TestCity) {
  const owner = await city.owner();
  const member = await city.memberWith(owner);
  return { owner, member, id: (await owner.household()).id, userId: member.user.id };
}

async function scan(city: TestCity): Promise<Sending> {
  const [bin, { token }] = [await city.bin(), await (await city.owner()).issue()];
  return [bin, { body: { token, binId: bin.id, scanId: 'one' } }];
}

// A new write fails its test until it has a line here.
const ways: Record<string, ((city: TestCity) => Promise<Sending>)[]> = {
  signOut: [async (city) => [await city.signIn()]],
  // With a household it replaces the codes each time, which privacy.test.ts covers.
  signOutOthers: [(city) => city.signIn().then(async ({ user }) => [await city.signIn(user.email)])],
  renameUser: [async (city) => [await city.owner(), { body: { displayName: 'Ana' } }]],
  deleteAccount: [
    async (city) => [await city.owner()],
    (city) => family(city).then(({ owner, userId }) => [owner, { query: { heir: userId } }]),
  ],
  createHousehold: [async (city) => [await city.signIn(), { body: { name: 'Kovač home' } }]],
  joinHousehold: [
    async (city) => [await city.signIn(), { body: { code: (await (await city.owner()).household()).joinCode } }],
  ],
  regenerateJoinCode: [(city) => family(city).then(({ owner, id }) => [owner, { params: { id } }])],
  transferHousehold: [
    (city) => family(city).then(({ owner, id, userId }) => [owner, { params: { id }, body: { userId } }]),
  ],
  removeMember: [
    (city) => family(city).then(({ owner, id, userId }) => [owner, { params: { id, userId } }]),
    (city) => family(city).then(({ member, id, userId }) => [member, { params: { id, userId } }]),
  ],
  deleteHousehold: [(city) => family(city).then(({ owner, id }) => [owner, { params: { id } }])],
  issueCode: [async (city) => [await city.owner(), { body: { category: 'glass' } }]],
  issueCodes: [async (city) => [await city.owner(), { body: { categories: ['glass', 'glass', 'paper'] } }]],
  markCode: [
    (city) => city.owner().then(async (owner) => [owner, { params: await owner.issue(), body: { bagIn: true } }]),
  ],
  cancelCode: [(city) => city.owner().then(async (owner) => [owner, { params: await owner.issue() }])],
  checkCode: [scan],
  confirmDisposal: [
    (city) => scan(city).then(([bin, request]) => [bin, request, { result: 'already_used', sameScan: true }]),
  ],
  reportHeartbeat: [(city) => city.bin().then((bin) => [bin, { body: { binId: bin.id, status: 'full' } }])],
  reportBinProblem: [async (city) => [await city.owner(), { params: { id: (await city.bin()).id } }]],
  markWatched: [async (city) => [await city.owner(), { params: { id: await addEpisode(city) } }]],
  attemptQuiz: [
    async (city) => [await city.owner(), { params: { id: await addEpisode(city) }, body: { answers: rightAnswers } }],
  ],
  redeemReward: [
    async (city) => {
      const owner = await city.owner();
      await owner.dispose(await city.bin());
      return [owner, { params: { id: await addReward(city, { cost: 5 }) } }];
    },
  ],
};

// What these store is secret and must differ, so passcodes.test.ts has their tests.
const signingIn = ['requestPasscode', 'signIn'];

test.each(writesOf(calls).filter(([name]) => !signingIn.includes(name)))(
  '%s sent twice has one effect, and reads as done',
  async (name, call) => {
    const city = await TestCity.start();
    expect(ways[name]).toBeDefined();
    for (const way of ways[name]) await sendTwice(city, call, await way(city));
  },
);

test('requestPasscode and signIn sent twice end in one sign-in that works', async () => {
  const city = await TestCity.start();
  const email = freshEmail();
  const passcode = await city.mailPasscode(email);
  await city.mailPasscode(email);
  const request = { body: { email, passcode }, idempotencyKey: 'one-long-and-random-key' };

  await city.visitor.call(calls.signIn, request);
  const { token } = await city.visitor.call(calls.signIn, request);

  const { user } = await city.visitor.withHeaders({ Authorization: `Bearer ${token}` }).call(calls.readAccount);
  expect(user.email).toBe(email);
  expect(await city.context.database.read.selectFrom('sign_ins').selectAll().execute()).toHaveLength(1);
});

test.each(writesOf(calls).filter(([, { idempotent, access }]) => idempotent && access === 'member'))(
  '%s can be asked after without being done',
  async (name, call) => {
    const city = await TestCity.start();
    const [caller, request] = await ways[name][0](city);
    const send = (replayOnly: boolean) => caller.attempt(call, { ...request, idempotencyKey: 'k', replayOnly });

    expect((await send(true)).body.error).toBe('not_done');
    expect((await send(true)).body.error).toBe('not_done');
    const { body } = await send(false);
    expect((await send(true)).body).toEqual(body);
  },
);

test("a resident's key fits one body, and its repeat gets the record as it now stands", async () => {
  const owner = await (await TestCity.start()).owner();
  const ask = (category) => owner.attempt(calls.issueCode, { body: { category }, idempotencyKey: 'k' });
  const { body: code } = await ask('glass');
  await owner.call(calls.cancelCode, { params: code });

  expect(await ask('plastic')).toMatchObject({ status: 409, body: { error: 'key_reused' } });
  expect(await ask('glass')).toMatchObject({ status: 201, body: { id: code.id, status: 'cancelled' } });
});

test.each([
  [{ 'Idempotency-Replay': 'only' }, 'bad_request'],
  [{ 'Idempotency-Replay': 'yes', 'Idempotency-Key': 'k' }, 'bad_request'],
  [{ 'Idempotency-Replay': 'Only', 'Idempotency-Key': 'k' }, 'not_done'],
])('%o spends nothing and cancels nothing', async (headers, error) => {
  const city = await TestCity.start();
  const [owner, request] = await ways.redeemReward[0](city);
  const code = await owner.call(calls.issueCode, { body: { category: 'glass' } });
  const asker = owner.withHeaders(headers);

  expect((await asker.attempt(calls.redeemReward, request)).body.error).toBe(error);
  expect((await asker.attempt(calls.cancelCode, { params: code })).body.error).toBe('bad_request');
  expect((await owner.call(calls.listVouchers)).items).toEqual([]);
  expect((await owner.call(calls.readCode, { params: code })).status).toBe('active');
});
