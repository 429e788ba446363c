import * as z from 'zod';

import { receiptSchema, rejectionSchema } from './records';

export const hubPath = '/hub';

const scanSchema = z.object({ codeId: z.string(), binId: z.string(), binName: z.string() });

/** Each event has one argument and goes to the household's members only. */
export const hubEvents = {
  codeChecked: scanSchema,
  codeUsed: receiptSchema,
  pointsChanged: z.object({ points: z.int() }),
  codeRejected: scanSchema.extend({ result: rejectionSchema }),
  householdChanged: z.object({}),
};
export type HubEventName = keyof typeof hubEvents;
export type HubArgument<Name extends HubEventName> = z.infer<(typeof hubEvents)[Name]>;
