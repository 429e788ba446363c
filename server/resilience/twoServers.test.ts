import { calls } from '@recycling/contract';
import { describe, expect, test } from 'vitest';

import { type HubListener, listenToHub } from '../testing/hubListener';
import { freshEmail } from '../testing/people';
import { atOnce, tally } from '../testing/races';
import { ServerFleet } from '../testing/serverFleet';
import { postgresUrl } from '../testing/temporaryDatabase';

const patiently = { timeout: 20_000 };
const namesHeard = (hub: HubListener) => () => hub.events.map(([name]) => name);

describe.runIf(postgresUrl)('across two servers', () => {
  test('a household hears each event once on either, and its neighbour nothing', async () => {
    const fleet = await ServerFleet.start();
    const [owner, neighbour, bin] = await Promise.all([fleet.owner(), fleet.owner(), fleet.bin()]);
    const hubs = await atOnce(2, (index) => listenToHub(fleet.at(index, owner)));
    const neighbourHub = await listenToHub(fleet.at(1, neighbour));

    const { token } = await owner.issue();
    await bin.confirm(token);
    await (await fleet.bin()).confirm(token);
    await neighbour.issue();

    const expected = ['householdChanged', 'codeUsed', 'pointsChanged', 'codeRejected'];
    for (const hub of hubs) await expect.poll(namesHeard(hub), patiently).toEqual(expected);
    await expect.poll(namesHeard(neighbourHub), patiently).toEqual(['householdChanged']);
  });

  test('a sign-out on one ends the token and its hub connection on the other', async () => {
    const fleet = await ServerFleet.start();
    const owner = await fleet.owner();
    const hub = await listenToHub(fleet.at(1, owner));

    await fleet.at(0, owner).call(calls.signOut);

    expect((await fleet.at(1, owner).attempt(calls.readAccount)).status).toBe(401);
    await expect.poll(() => hub.connection.state, patiently).toBe('Disconnected');
  });

  test('a member removed on one is told so on the other, and hears no more of the household', async () => {
    const fleet = await ServerFleet.start();
    const [owner, bin] = await Promise.all([fleet.owner(), fleet.bin()]);
    const member = fleet.at(1, await fleet.memberWith(owner));
    const { id } = await owner.household();
    // Its own event arrives after those of the join, so from here on the hub has nothing old to pass on.
    const hub = await listenToHub(member);
    const { token } = await owner.issue();
    await bin.confirm(token);
    await expect.poll(() => namesHeard(hub)().at(-1), patiently).toBe('pointsChanged');
    hub.events.length = 0;

    await fleet.at(0, owner).call(calls.removeMember, { params: { id, userId: member.user.id } });
    expect((await member.attempt(calls.listCodes)).body.error).toBe('no_household');
    await owner.dispose(bin);
    await member.call(calls.createHousehold, { body: { name: 'On my own' } });
    await member.dispose(bin);

    await expect.poll(() => hub.events.at(-1), patiently).toEqual(['pointsChanged', { points: 10 }]);
    expect(namesHeard(hub)()).toEqual(['householdChanged', 'householdChanged', 'codeUsed', 'pointsChanged']);
  });

  test('passcodes sent, wrong passcodes and a right passcode are each counted once', async () => {
    const fleet = await ServerFleet.start();
    const verify = (email: string, passcode: string) =>
      fleet.visitor.attempt(calls.signIn, { body: { email, passcode } });
    const [flooded, guessed, replayed] = [freshEmail(), freshEmail(), freshEmail()];

    const sends = await atOnce(12, () => fleet.visitor.attempt(calls.requestPasscode, { body: { email: flooded } }));
    expect(tally(sends)).toEqual({ 202: 5, rate_limited: 7 });

    const right = await fleet.mailPasscode(guessed);
    const guesses = await atOnce(20, () => verify(guessed, right === '000000' ? '111111' : '000000'));
    expect(tally(guesses)).toEqual({ invalid_passcode: 5, rate_limited: 15 });
    expect(tally(await atOnce(2, () => verify(guessed, right)))).toEqual({ rate_limited: 2 });

    const passcode = await fleet.mailPasscode(replayed);
    expect(tally(await atOnce(4, () => verify(replayed, passcode)))).toEqual({ 200: 1, invalid_passcode: 3 });
  });

  test('a household gets 25 codes a week, and one code for one Idempotency-Key', async () => {
    const fleet = await ServerFleet.start();
    const [owner, bin] = await Promise.all([fleet.owner(), fleet.bin()]);
    const body = { category: 'metal' as const };

    const repeats = await atOnce(10, () => owner.call(calls.issueCode, { body, idempotencyKey: 'one tap' }));
    expect(new Set(repeats.map(({ id }) => id)).size).toBe(1);

    for (let bag = 0; bag < 22; bag += 1) await owner.dispose(bin);
    const lastOnes = await atOnce(10, () => owner.attempt(calls.issueCode, { body }));
    expect(tally(lastOnes)).toEqual({ 201: 2, weekly_code_limit: 8 });
  });
});
