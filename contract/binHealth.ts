import * as z from 'zod';

import { typedLine } from './fields';

/** A battery under this puts its bin on the crew's sheet. */
export const lowBatteryPercent = 20;

/** An invalid value becomes null, so that it never gets the heartbeat rejected. */
const lenient = <Value>(schema: z.ZodType<Value, Value>) => schema.nullish().catch(null);

/** What a bin says of itself, in a heartbeat or in the agent's status line. */
export const binHealthSchema = z.object({
  batteryPercent: lenient(z.number().min(0).max(100)).describe('Without it, the last one holds.'),
  firmware: lenient(typedLine(1, 40)).describe('Without it, the last one holds.'),
  fault: lenient(typedLine(1, 100)).describe('Without it, the last one is cleared.'),
});

export const nextHeartbeatSchema = lenient(z.number().min(60).max(86_400)).describe(
  'When the next heartbeat is due. The bin is silent 15 minutes after that, and never before 30 minutes.',
);
