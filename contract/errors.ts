import * as z from 'zod';

/** Every stable error code, with its HTTP status. */
export const errorStatuses = {
  bad_request: 400,
  bad_address: 400,
  unauthorized: 401,
  invalid_passcode: 401,
  insufficient_points: 402,
  forbidden: 403,
  no_household: 403,
  owner_only: 403,
  wrong_bin: 403,
  codes_paused: 403,
  not_found: 404,
  unknown_token: 404,
  not_done: 404,
  already_in_household: 409,
  household_full: 409,
  owner_cannot_leave: 409,
  owner_has_members: 409,
  code_limit: 409,
  code_active: 409,
  code_used: 409,
  code_expired: 409,
  bag_is_in: 409,
  out_of_stock: 409,
  reward_limit: 409,
  bags_needed: 409,
  cost_changed: 409,
  reward_changed: 409,
  quiz_changed: 409,
  voucher_used: 409,
  voucher_expired: 409,
  id_taken: 409,
  name_taken: 409,
  address_taken: 409,
  note_names_resident: 400,
  record_changed: 409,
  key_reused: 409,
  too_large: 413,
  rate_limited: 429,
  weekly_code_limit: 429,
  household_limit: 429,
  internal: 500,
  mail_unavailable: 503,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof errorStatuses;

// Any code is accepted, so that an installed app keeps working when the server adds a new one.
export const errorSchema = z
  .object({
    error: z.string(),
    message: z.string(),
    limit: z.int().optional().describe('The number of codes, at a limit on them.'),
  })
  .meta({ id: 'Error' });
