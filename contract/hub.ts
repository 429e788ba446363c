import * as z from 'zod';

import { receiptSchema, refusalSchema } from './records';

export const hubPath = '/hub';

/** Each event has one argument and goes to the household's members only. */
export const hubEvents = {
  codeUsed: receiptSchema,
  pointsChanged: z.object({ points: z.int() }),
  codeRejected: z.object({ codeId: z.string(), result: refusalSchema, binId: z.string(), binName: z.string() }),
  householdChanged: z.object({}),
};
export type HubEventName = keyof typeof hubEvents;
export type HubArgument<Name extends HubEventName> = z.infer<(typeof hubEvents)[Name]>;
