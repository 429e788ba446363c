import { calls, categories, type ErrorCode, idSchema, scannedTextSchema } from '@recycling/contract';
import * as z from 'zod';

const maxLineLength = 4096;

const { category, weightGrams } = calls.confirmDisposal.body.shape;
const refSchema = z.union([idSchema, z.number()], 'must be a number or 1 to 100 characters');
export type Ref = z.infer<typeof refSchema>;

/** The firmware's own name for a line, which the answer repeats. */
export const referenceSchema = z.object({ ref: refSchema.optional() });

export const bagSchema = z.object({
  deposited: scannedTextSchema,
  category,
  // A faulty scale costs no points.
  weightGrams: weightGrams.catch(null),
});

const orderSchemas = {
  deposited: bagSchema,
  scanned: z.object({ scanned: scannedTextSchema }),
  status: calls.reportHeartbeat.body.omit({ binId: true }),
};
type OrderName = keyof typeof orderSchemas;

export interface Failure {
  error: ErrorCode;
  message: string;
}

export interface InputLine {
  ref?: Ref;
  order: z.infer<(typeof orderSchemas)[OrderName]> | Failure;
}

const malformed = (message: string): Failure => ({ error: 'bad_request', message });
const faultsOf = ({ issues }: z.ZodError): Failure =>
  malformed(issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; '));

// What printf makes of a sensor that has no reading, none of which is JSON.
const sensors = ['weightGrams', ...categories].join('|');
const missingReading = new RegExp(String.raw`("(?:${sensors})"\s*:)\s*(?:[+-]?(?:nan|inf|infinity)\s*)?(?=[,}])`, 'gi');

function fieldsOf(text: string): object | undefined {
  if (!text.startsWith('{')) return { scanned: text };
  try {
    return JSON.parse(text.replace(missingReading, '$1null')) as object;
  } catch {
    return undefined;
  }
}

/** What a line from the firmware asks for. */
export function readInputLine(text: string, confirmOnScan: boolean): InputLine {
  if (text.length > maxLineLength) {
    return { order: { error: 'too_large', message: `The limit for a line is ${maxLineLength} characters.` } };
  }
  const fields = fieldsOf(text.trim());
  if (!fields) return { order: malformed('A line that begins with "{" must be a JSON object.') };

  const reference = referenceSchema.safeParse(fields);
  if (reference.error) return { order: faultsOf(reference.error) };
  const { ref } = reference.data;

  const [name, ...others] = (Object.keys(orderSchemas) as OrderName[]).filter((key) => key in fields);
  if (!name || others.length > 0) {
    return { ref, order: malformed('A line must have exactly one of "scanned", "deposited" and "status".') };
  }
  const { data: order, error } = orderSchemas[name].safeParse(fields);
  if (error) return { ref, order: faultsOf(error) };
  return { ref, order: confirmOnScan && 'scanned' in order ? { deposited: order.scanned } : order };
}
