import { activeCode, receiptFor } from '@/testing/samples';

import { assignCodes, isReady, lastBags, mergeCode, minutesLeft, stateAt } from './codes';

const code = activeCode('glass');
const hoursOn = (hours) => Date.parse(code.createdAt) + hours * 3_600_000;
const timeOn = (hours) => new Date(hoursOn(hours)).toISOString();
const scan = (result) => ({ lastScan: { kind: 'check', result, binId: 'b1', binName: 'Centar', at: timeOn(1) } });
const [bagIn, passed, used] = [{ bagIn: true }, { passedAt: timeOn(1) }, { status: 'used', receipt: receiptFor(code) }];

test.each([
  ['a new code', {}, 72, 'ready'],
  ['a refused code', scan('category_mismatch'), 1, 'ready'],
  ['a printed code', { printed: true }, 1, 'active'],
  ['a passed code that was refused later', { ...passed, ...scan('category_mismatch') }, 2, 'active'],
  ['a code whose cancel got no answer', { mayBeCancelled: true }, 1, 'active'],
  ['a marked code', bagIn, 1, 'waiting'],
  ['out of time, and never shown', {}, 73, 'expired'],
  ['out of time after a passed check', passed, 73, 'waiting'],
  ['marked, on the last day for a report', bagIn, 72 + 14 * 24, 'waiting'],
  ['marked, after that day', bagIn, 73 + 14 * 24, 'expired'],
  ['marked, and refused as expired', { ...bagIn, ...scan('expired') }, 74, 'expired'],
  ['marked, and cancelled first', { ...bagIn, status: 'cancelled' }, 1, 'cancelled'],
  ['marked, and confirmed', { ...bagIn, ...used }, 100, 'used'],
  ['marked, and counted by the city', { ...bagIn, ...used, status: 'expired' }, 100, 'expired'],
])('%s', (_name, change, hours, word) => {
  const current = { ...code, ...change, ...stateAt({ ...code, ...change }, hoursOn(hours)) };
  expect(isReady(current) ? 'ready' : current.isWaiting ? 'waiting' : current.status).toBe(word);
});

test('the countdown never reads 0 minutes or over 72 hours', () => {
  const expiry = Date.parse(code.expiresAt);
  expect([72 * 3_600_000 + 900, 61_000, 0].map((left) => minutesLeft(code, expiry - left))).toEqual([4320, 2, 1]);
});

test('the last bags are those within 30 minutes of the latest, in the order in which they went in', () => {
  const bag = (category, hours) => ({ ...activeCode(category), receipt: { ...used.receipt, usedAt: timeOn(hours) } });
  expect(lastBags([bag('metal', 0.4), bag('glass', 1), bag('paper', 0.5), code])).toEqual(['paper', 'glass']);
  expect(lastBags([code])).toEqual([]);
});

test('no code is given to two bags', () => {
  const bags = [{ category: 'glass' }, { category: 'glass', codeId: 'a' }, { category: 'glass' }];
  const assigned = assignCodes(bags, [{ ...code, id: 'a' }, activeCode('paper'), { ...code, id: 'b' }]);
  expect(assigned.map(({ codeId }) => codeId)).toEqual(['b', 'a', undefined]);
});

test.each([
  ['a receipt for a known code', {}, used, false, true],
  ['a receipt for a code made since the last read', undefined, used, true, true],
  ['an old receipt at the first read', undefined, used, false, undefined],
  ['a receipt that has been seen', used, used, true, undefined],
  ['a receipt that has not', { ...used, isNews: true }, used, true, true],
  ['a marked code that another member had cancelled', bagIn, { status: 'cancelled' }, true, true],
  ['a plain cancel', {}, { status: 'cancelled' }, true, undefined],
])('is it news: %s', (_name, known, told, isNew, isNews) => {
  expect(mergeCode(known && { ...code, ...known }, { ...code, ...told }, isNew).isNews).toBe(isNews);
});
