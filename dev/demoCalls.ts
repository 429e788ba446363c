import { binSchema, type Call, type CallReply, categorySchema } from '@recycling/contract';
import { serviceCodesSchema } from '@recycling/contract/admin';
import * as z from 'zod';

const maxJumpHours = 24 * 366;

const scanInputSchema = z.object({ token: z.string(), bagGoesIn: z.boolean(), weightGrams: z.number().nullable() });
export type ScanInput = z.infer<typeof scanInputSchema>;

const outcomeSchema = z.object({
  outcome: z.string().describe("The agent's result or error, `full`, `no_bag` or `held`."),
});
export type ScanOutcome = z.infer<typeof outcomeSchema>;

const heldBagSchema = z.object({
  binId: z.string(),
  category: categorySchema.nullable(),
  depositedAt: z.number().nullable(),
});
export type HeldBag = z.infer<typeof heldBagSchema>;

/** What the demo's page may do that no real caller can. The paths lie under /demo. */
export const demoCalls = {
  readDemo: {
    summary: 'The time, the mail and the bins',
    method: 'get',
    path: '/state',
    access: 'anyone',
    status: 200,
    reply: z.object({
      now: z.number(),
      timeZone: z.string(),
      letters: z.array(z.object({ to: z.string(), subject: z.string(), passcode: z.string() })),
      bins: z.array(binSchema),
      isConnected: z.boolean(),
      heldBags: z.array(heldBagSchema),
      exchange: z.array(z.string()),
    }),
  },
  advanceClock: {
    summary: "Move the server's clock forward",
    method: 'post',
    path: '/clock',
    access: 'anyone',
    body: z.object({ hours: z.number().min(0).max(maxJumpHours) }),
    status: 204,
  },
  showCode: {
    summary: 'Show a code to the stand-in bin',
    method: 'post',
    path: '/bins/{id}/showings',
    access: 'anyone',
    body: scanInputSchema,
    status: 200,
    reply: outcomeSchema,
  },
  connectBins: {
    summary: "Cut or mend the stand-in bin's line",
    method: 'put',
    path: '/connection',
    access: 'anyone',
    body: z.object({ isConnected: z.boolean() }),
    status: 204,
  },
  makeServiceCodes: {
    summary: 'Make the codes of a service card, and end the last set',
    method: 'post',
    path: '/service-codes',
    access: 'anyone',
    status: 201,
    reply: serviceCodesSchema,
  },
  borrowBinKey: {
    summary: 'Make a key, to act as a bin',
    method: 'post',
    path: '/bins/{id}/key',
    access: 'anyone',
    status: 200,
    reply: z.object({ key: z.string() }),
  },
} as const satisfies Record<string, Call>;

export type DemoState = CallReply<typeof demoCalls.readDemo>;
