import * as z from 'zod';

import { type Call, pageSchema, pageQuerySchema } from '../call';
import { emailSchema } from '../emailAddress';
import { idSchema, timeSchema, typedLine } from '../fields';
import { disposalCodeSchema, householdSchema, pointEntrySchema, userSchema } from '../records';
import { voucherSchema } from '../rewards';
import { loggedScanSchema } from './scanLog';
import { countableAtSchema } from './corrections';
import { noteSchema } from './staffLog';

const residentSchema = userSchema.pick({ id: true, email: true, displayName: true, createdAt: true }).extend({
  signIns: z.int().describe('On how many devices they are signed in.'),
});
export type ManagedResident = z.infer<typeof residentSchema>;

const foundHouseholdSchema = householdSchema.pick({ id: true, name: true, points: true, createdAt: true }).extend({
  ownerEmail: z.string(),
  pausedAt: timeSchema.nullable(),
});
export type FoundHousehold = z.infer<typeof foundHouseholdSchema>;

const managedHouseholdSchema = householdSchema.omit({ joinCode: true }).extend({
  pausedAt: timeSchema.nullable(),
  startedPaused: z.boolean().describe("It is paused because its founder's mailbox had owned a paused household."),
  members: z.array(residentSchema),
});
export type ManagedHousehold = z.infer<typeof managedHouseholdSchema>;

const managedCodeSchema = disposalCodeSchema.pick({ id: true, category: true, status: true, createdAt: true }).extend({
  digits: z.string().describe('The first few, which open no bin.'),
  bag: z
    .object({
      state: z.enum(['confirmed', 'uncounted', 'dismissed', 'counted', 'taken_back']),
      countableAt: countableAtSchema,
      at: timeSchema,
      binName: z.string(),
      weightGrams: z.int().nullable(),
    })
    .nullable()
    .describe('Null until a bin reports one.'),
  scans: z.array(loggedScanSchema.pick({ id: true, at: true, binId: true, binName: true, kind: true, result: true })),
  scanCount: z.int().describe('`scans` holds only the newest few.'),
});
export type ManagedCode = z.infer<typeof managedCodeSchema>;

const managedVoucherSchema = voucherSchema
  .pick({ id: true, title: true, partner: true, status: true, issuedAt: true, expiresAt: true, usedAt: true })
  .extend({ codeEnd: z.string().describe('The last few characters, which buy nothing.') });
export type ManagedVoucher = z.infer<typeof managedVoucherSchema>;

const reading = { method: 'get', access: 'operator', status: 200 } as const;
const paging = { ...reading, query: pageQuerySchema } as const;
const noted = z.object({ note: noteSchema });
const acting = { method: 'post', access: 'operator', status: 204, idempotent: true, body: noted } as const;

export const managedHouseholdCalls = {
  searchHouseholds: {
    summary: "Households by a member's address, the name, a code's first digits or a voucher's code",
    method: 'post',
    path: '/admin/api/household-searches',
    access: 'operator',
    body: z.object({ text: typedLine(1, 254), cursor: pageQuerySchema.shape.cursor }),
    status: 200,
    reply: pageSchema(foundHouseholdSchema).extend({
      resident: residentSchema.nullable().describe('The account with this address, if it has no household.'),
    }),
  },
  readHousehold: {
    ...reading,
    summary: 'A household and its members',
    path: '/admin/api/households/{id}',
    reply: managedHouseholdSchema,
  },
  listHouseholdPoints: {
    ...paging,
    summary: "A household's ledger, newest first",
    path: '/admin/api/households/{id}/points',
    reply: pageSchema(pointEntrySchema),
  },
  listHouseholdCodes: {
    ...paging,
    summary: "A household's codes with their scans, newest first",
    path: '/admin/api/households/{id}/codes',
    reply: pageSchema(managedCodeSchema),
  },
  listHouseholdVouchers: {
    ...paging,
    summary: "A household's vouchers, newest first",
    path: '/admin/api/households/{id}/vouchers',
    reply: pageSchema(managedVoucherSchema),
  },
  pauseHousehold: {
    ...acting,
    summary: "Pause or resume a household's new codes and purchases",
    method: 'put',
    path: '/admin/api/households/{id}/paused',
    body: z.object({ paused: z.boolean(), note: noteSchema.optional() }),
    errors: ['record_changed'],
  },
  changeOwner: {
    ...acting,
    summary: 'Make another member the owner',
    method: 'put',
    path: '/admin/api/households/{id}/owner',
    body: noted.extend({ userId: idSchema }),
    errors: ['record_changed'],
  },
  reopenVoucher: {
    ...acting,
    summary: 'Undo the marking of a voucher as used. It gets a new code',
    path: '/admin/api/vouchers/{id}/reopen',
    body: noted.extend({ usedAt: timeSchema.describe('The marking to undo. A later one stands.') }),
    errors: ['record_changed', 'voucher_expired'],
  },
  changeAddress: {
    summary: "Mail a resident's address that it is being replaced, then replace it. A repeat changes nothing",
    method: 'put',
    path: '/admin/api/residents/{id}/email',
    access: 'operator',
    body: noted.extend({ email: emailSchema }),
    status: 204,
    errors: ['address_taken', 'mail_unavailable', 'record_changed'],
  },
  endSignIns: {
    ...acting,
    summary: "Sign a resident out on every device, and replace the household's and its unused vouchers' codes",
    path: '/admin/api/residents/{id}/sign-out',
  },
  eraseResident: {
    ...acting,
    summary: "Erase a resident's account, and the household of its last member",
    path: '/admin/api/residents/{id}/erase',
    body: noted.extend({
      withHousehold: z.boolean().describe('Whether the operator was told that the household goes too.'),
    }),
    errors: ['owner_has_members', 'record_changed', 'note_names_resident'],
  },
} as const satisfies Record<string, Call>;
