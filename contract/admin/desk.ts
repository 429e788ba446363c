import * as z from 'zod';

import type { Call } from '../call';
import { accountCalls } from '../calls/accounts';
import { typedCodeSchema } from '../fields';
import { voucherSchema, voucherStatusSchema } from '../rewards';

const staffSchema = z
  .object({
    email: z.string(),
    isOperator: z.boolean(),
    partners: z.array(z.string()).describe('The names of the partners whose vouchers this address may take.'),
    timeZone: z.string(),
    today: z.iso.date().describe('In the city.'),
  })
  .meta({ id: 'Staff' });
export type Staff = z.infer<typeof staffSchema>;

const deskVoucherSchema = voucherSchema
  .pick({ code: true, title: true, partner: true, expiresAt: true, usedAt: true })
  .extend({ status: voucherStatusSchema })
  .meta({ id: 'DeskVoucher' });
export type DeskVoucher = z.infer<typeof deskVoucherSchema>;

// The voucher code is sent in the body, because proxies log URLs.
const atDesk = {
  method: 'post',
  access: 'staff',
  body: z.object({ code: typedCodeSchema }),
  status: 200,
  reply: deskVoucherSchema,
} as const;

export const deskCalls = {
  signInStaff: {
    ...accountCalls.signIn,
    summary: "Trade an operator's or a partner's passcode for a staff token",
    path: '/admin/api/sign-in',
    reply: z.object({ token: z.string(), staff: staffSchema }),
    errors: [...accountCalls.signIn.errors, 'forbidden'],
  },
  signOutStaff: {
    summary: 'End this staff sign-in',
    method: 'post',
    path: '/admin/api/sign-out',
    access: 'staff',
    status: 204,
    doneIf: ['unauthorized'],
  },
  readStaff: {
    summary: 'Who is signed in, and as what',
    method: 'get',
    path: '/admin/api/staff',
    access: 'staff',
    status: 200,
    reply: staffSchema,
  },
  lookUpVoucher: {
    ...atDesk,
    summary: 'What a voucher is for',
    path: '/admin/api/desk/look-ups',
    errors: ['not_found'],
  },
  markVoucherUsed: {
    ...atDesk,
    summary: 'Mark a voucher used, once',
    path: '/admin/api/desk/uses',
    idempotent: true,
    errors: ['not_found', 'voucher_used', 'voucher_expired'],
  },
} as const satisfies Record<string, Call>;
