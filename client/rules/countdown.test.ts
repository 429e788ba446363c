import { activeCode } from '@/testing/samples';

import { minutesLeft, statusOf } from './countdown';

test('a code works up to and including its expiry, and never reads 0 minutes or over 72 hours', () => {
  const code = activeCode('glass');
  const expiry = Date.parse(code.expiresAt);
  expect([expiry, expiry + 1].map((now) => statusOf(code, now))).toEqual(['active', 'expired']);
  expect([72 * 3_600_000 + 900, 61_000, 0].map((left) => minutesLeft(code, expiry - left))).toEqual([4320, 2, 1]);
});
