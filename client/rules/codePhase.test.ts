import { activeCode, receiptFor } from '@/testing/samples';

import { phaseOf } from './codePhase';

const code = activeCode('glass');
const hoursOn = (hours) => Date.parse(code.createdAt) + hours * 3_600_000;
const scan = (result, hours) => ({
  kind: 'check',
  result,
  binId: 'b1',
  binName: 'Centar',
  at: new Date(hoursOn(hours)).toISOString(),
});
const expired = { status: 'expired' };

test.each([
  ['a new code', {}, false, 1, 'active'],
  ['a check a moment ago', { lastScan: scan('ok', 1) }, false, 1.1, 'checked'],
  ['a check long ago', { lastScan: scan('ok', 1) }, false, 2, 'active'],
  ['a refusal', { lastScan: scan('category_mismatch', 1) }, false, 1, 'active'],
  ['set aside', { lastScan: scan('ok', 1) }, true, 1, 'waiting'],
  ['out of time, unheard', {}, false, 73, 'unknown'],
  ['out of time for weeks, unheard', {}, false, 1000, 'unknown'],
  ['expired', expired, false, 73, 'expired'],
  ['expired after a passed check', { ...expired, lastScan: scan('ok', 71) }, false, 73, 'unknown'],
  ['expired while set aside', expired, true, 72 + 14 * 24, 'waiting'],
  ['set aside past the last day for a report', expired, true, 73 + 14 * 24, 'expired'],
  ['set aside, and refused as expired', { ...expired, lastScan: scan('expired', 73) }, true, 74, 'expired'],
  ['set aside, and cancelled by another member', { status: 'cancelled' }, true, 1, 'cancelled'],
  ['set aside, and confirmed', { status: 'used', receipt: receiptFor(code) }, true, 100, 'used'],
  ['counted by the city', { ...expired, receipt: receiptFor(code) }, false, 100, 'counted'],
])('%s', (_name, change, isSetAside, hours, phase) => {
  expect(phaseOf({ ...code, ...change }, isSetAside, hoursOn(hours))).toBe(phase);
});
