import { calls } from '@recycling/contract';
import { describe, expect, test } from 'vitest';

import { hourMs } from '../rules/time';
import { listenToHub } from '../testing/hubListener';
import { TestCity } from '../testing/testCity';
import { replaceBinKey } from './binKeys';

async function atTheBin() {
  const city = await TestCity.start();
  const [owner, bin] = await Promise.all([city.owner(), city.bin()]);
  const code = await owner.issue('plastic');
  const reread = () => owner.call(calls.readCode, { params: { id: code.id } });
  const points = async () => (await owner.household()).points;
  const scanLog = () =>
    city.context.database.read
      .selectFrom('scans')
      .select(['binId', 'kind', 'result', 'codeId'])
      .orderBy('id')
      .execute();
  return { city, owner, bin, code, reread, points, scanLog };
}

describe('a confirmation', () => {
  test('uses the code, credits 10 points, unlocks the first badge and tells the household', async () => {
    const { owner, bin, code, reread, points } = await atTheBin();
    const hub = await listenToHub(owner);

    const answer = await bin.confirm(code.token, { category: 'plastic', weightGrams: 1250 });

    const receipt = {
      codeId: code.id,
      category: 'plastic',
      binId: 'b1',
      binName: 'Bin 1',
      usedAt: '2027-01-06T10:00:00.000Z',
      weightGrams: 1250,
      pointsAwarded: 10,
      streakBonus: 0,
      badges: [{ id: 'first-disposal', name: 'First disposal', rule: 'disposals>=1', icon: 'sprout' }],
    };
    expect([answer.status, answer.body]).toEqual([200, { result: 'ok' }]);
    expect(await reread()).toEqual({
      ...code,
      status: 'used',
      usedAt: receipt.usedAt,
      binId: 'b1',
      receipt,
      lastScan: { kind: 'disposal', result: 'ok', binId: 'b1', binName: 'Bin 1', at: receipt.usedAt },
    });
    expect(await points()).toBe(10);
    expect((await owner.call(calls.listPoints)).items).toMatchObject([
      { delta: 10, reason: 'disposal', refId: code.id },
    ]);
    await expect
      .poll(() => hub.events)
      .toEqual([
        ['codeUsed', receipt],
        ['pointsChanged', { points: 10 }],
      ]);
  });

  test('repeated is already_used, and only the bin whose scan counted hears sameScan', async () => {
    const { city, owner, bin, code, points } = await atTheBin();
    const otherBin = await city.bin();
    await bin.confirm(code.token, { scanId: 's1' });
    await expect.poll(points).toBe(10);
    const hub = await listenToHub(owner);
    city.now += hourMs;

    expect((await bin.confirm(code.token, { scanId: 's1' })).body).toEqual({ result: 'already_used', sameScan: true });
    expect((await otherBin.confirm(code.token, { scanId: 's1' })).body).toEqual({ result: 'already_used' });
    expect((await bin.confirm(code.token, { scanId: 's2' })).body).toEqual({ result: 'already_used' });

    expect(await points()).toBe(10);
    await expect
      .poll(() => hub.events)
      .toEqual([
        ['codeRejected', { codeId: code.id, result: 'already_used', binId: 'b2', binName: 'Bin 2' }],
        ['codeRejected', { codeId: code.id, result: 'already_used', binId: 'b1', binName: 'Bin 1' }],
      ]);
  });

  test('repeated without any scanId is not the same scan', async () => {
    const { bin, code } = await atTheBin();
    await bin.confirm(code.token);
    expect((await bin.confirm(code.token, { scanId: null })).body).toEqual({ result: 'already_used' });
  });

  test('at the wrong bin, or under another category, leaves the code active', async () => {
    const { city, bin, code, reread, points } = await atTheBin();
    const glassBin = await city.bin(['glass']);

    expect((await glassBin.confirm(code.token)).body).toEqual({ result: 'category_mismatch' });
    expect((await bin.confirm(code.token, { category: 'glass' })).body).toEqual({ result: 'category_mismatch' });

    expect([(await reread()).status, await points()]).toEqual(['active', 0]);
    expect((await bin.confirm(code.token)).body).toEqual({ result: 'ok' });
  });

  test('is good at the very millisecond of expiry', async () => {
    const { city, bin, code } = await atTheBin();
    city.setTime(code.expiresAt);
    expect((await bin.confirm(code.token)).body).toEqual({ result: 'ok' });
  });

  test('at hour 73, with neither an age nor a check, is expired, is logged, and outlasts a clock set back', async () => {
    const { city, bin, code, reread, points, scanLog } = await atTheBin();
    city.now += 73 * hourMs;
    expect((await bin.confirm(code.token)).body).toEqual({ result: 'expired' });
    city.now -= 24 * hourMs;
    expect((await bin.confirm(code.token)).body).toEqual({ result: 'expired' });

    expect([(await reread()).status, await points()]).toEqual(['expired', 0]);
    expect((await scanLog()).map(({ kind, result }) => `${kind} ${result}`)).toEqual([
      'disposal expired',
      'disposal expired',
    ]);
  });

  test('of a cancelled code is expired, and the code stays cancelled', async () => {
    const { owner, bin, code, reread, points } = await atTheBin();
    await owner.call(calls.cancelCode, { params: { id: code.id } });
    expect((await bin.confirm(code.token)).body).toEqual({ result: 'expired' });
    expect([(await reread()).status, await points()]).toEqual(['cancelled', 0]);
  });

  test('answers already_used before expired, and expired before category_mismatch', async () => {
    const { city, owner, bin, code } = await atTheBin();
    const unused = await owner.issue('plastic');
    const glassBin = await city.bin(['glass']);
    await bin.confirm(code.token);
    city.now += 73 * hourMs;
    expect((await glassBin.confirm(code.token)).body.result).toBe('already_used');
    expect((await glassBin.confirm(unused.token)).body.result).toBe('expired');
  });

  test('keeps a believable weight, and pays whatever the scale says', async () => {
    const { owner, bin, points } = await atTheBin();
    const stored = [];
    for (const weightGrams of [1250.6, 0, 200_000, 200_001, -1, 1e300, null]) {
      const { id, token } = await owner.issue();
      await bin.confirm(token, { weightGrams });
      stored.push((await owner.call(calls.readCode, { params: { id } })).receipt?.weightGrams);
    }
    expect(stored).toEqual([1251, 0, 200_000, null, null, null, null]);
    expect(await points()).toBe(70);
  });

  test('counts at a bin that has reported itself full', async () => {
    const { bin, code } = await atTheBin();
    await bin.call(calls.reportHeartbeat, { body: { binId: bin.id, status: 'full' } });
    expect((await bin.confirm(code.token)).body).toEqual({ result: 'ok' });
  });
});

test('a check names the category and uses nothing up', async () => {
  const { city, owner, bin, code, reread, points } = await atTheBin();
  const glassBin = await city.bin(['glass']);
  const hub = await listenToHub(owner);

  expect((await bin.check(code.token)).body).toEqual({ result: 'ok', category: 'plastic' });
  expect((await glassBin.check(code.token)).body).toEqual({ result: 'category_mismatch', category: 'plastic' });

  expect([(await reread()).status, await points()]).toEqual(['active', 0]);
  await expect
    .poll(() => hub.events.filter(([name]) => name !== 'householdChanged'))
    .toEqual([
      ['codeChecked', { codeId: code.id, binId: 'b1', binName: 'Bin 1' }],
      ['codeRejected', { codeId: code.id, result: 'category_mismatch', binId: 'b2', binName: 'Bin 2' }],
    ]);
});

test("a scanner's additions are dropped, other text is unknown, and no text is a 400", async () => {
  const { bin, code, scanLog } = await atTheBin();
  expect((await bin.confirm(`đQ1${code.token}\r\n`)).body).toEqual({ result: 'ok' });

  for (const text of ['0'.repeat(32), '3871234567890', 'https://example.org/?a=\u0000b', 'x'.repeat(9000)]) {
    expect(await bin.confirm(text)).toMatchObject({ status: 404, body: { error: 'unknown_token' } });
  }
  expect(await bin.confirm('\r\n')).toMatchObject({ status: 400, body: { message: 'token: must not be empty' } });
  expect((await scanLog()).slice(1)).toEqual(
    Array(4).fill({ binId: 'b1', kind: 'disposal', result: 'unknown_token', codeId: null }),
  );
});

test("a bin may not post under another's id, nor with a key that has been replaced", async () => {
  const { city, bin, code, points } = await atTheBin();
  const other = await city.bin();
  expect((await bin.confirm(code.token, { binId: other.id })).status).toBe(403);
  expect((await bin.attempt(calls.reportHeartbeat, { body: { binId: other.id, status: 'full' } })).status).toBe(403);
  await replaceBinKey(city.context.database, bin.id);
  expect((await bin.confirm(code.token)).status).toBe(401);
  expect(await points()).toBe(0);
});

test('a bin past its posts for the minute gets a 429, and other bins do not', async () => {
  const city = await TestCity.start({ RATE_LIMIT_FACTOR: '0.01' });
  const [noisy, quiet] = [await city.bin(), await city.bin()];
  const statuses = [];
  for (let post = 0; post < 6; post += 1) statuses.push((await noisy.check('1')).status);
  const refused = await noisy.check('1');

  expect(statuses).toEqual(Array(6).fill(404));
  expect(refused).toMatchObject({ status: 429, body: { message: 'The limit is 6 posts a minute for each bin.' } });
  expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(0);
  expect((await quiet.check('1')).status).toBe(404);
});

test('a queue that is being emptied leaves room for checks', async () => {
  const bin = await (await TestCity.start({ RATE_LIMIT_FACTOR: '0.01' })).bin();
  for (let post = 0; post < 6; post += 1) await bin.confirm('1');

  expect([(await bin.confirm('1')).status, (await bin.check('1')).status]).toEqual([429, 404]);
});
