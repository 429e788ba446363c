import { expect, test } from 'vitest';

import { ApiError, isOutcomeUnknown, toApiError } from './apiError';

const refusal = (status, error, message = '') => toApiError({ status, data: { error, message }, headers: {} });

test.each([
  ['no reply', new ApiError('no_answer'), true],
  ["a proxy's page", toApiError({ status: 404, data: '<html>', headers: {} }), true],
  ['a server fault with a new code', refusal(503, 'overheated'), true],
  ['a rate limit', refusal(429, 'rate_limited'), true],
  ['a lapsed sign-in', refusal(401, 'unauthorized'), true],
  ['a refusal', refusal(409, 'out_of_stock'), false],
  ['a refusal with a new code', refusal(409, 'sold_out'), false],
  ['success', null, false],
])('whether the outcome is unknown after %s', (_name, error, expected) => {
  expect(isOutcomeUnknown(error)).toBe(expected);
});

test('an error names the refused field and the wait', () => {
  expect(refusal(400, 'bad_request', 'cost: too small').field).toBe('cost');
  const data = { error: 'rate_limited', message: '' };
  expect(toApiError({ status: 429, data, headers: { 'retry-after': '90' } }).retryAfterSeconds).toBe(90);
});
