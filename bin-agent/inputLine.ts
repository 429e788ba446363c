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

const commandSchemas = {
  deposited: bagSchema,
  scanned: z.object({ scanned: scannedTextSchema }),
  status: calls.reportHeartbeat.body.omit({ binId: true }),
};
type CommandName = keyof typeof commandSchemas;

export interface ErrorReply {
  error: ErrorCode;
  message: string;
}

export interface InputLine {
  ref?: Ref;
  command: z.infer<(typeof commandSchemas)[CommandName]> | ErrorReply;
}

const badRequest = (message: string): ErrorReply => ({ error: 'bad_request', message });
const toValidationError = ({ issues }: z.ZodError): ErrorReply =>
  badRequest(issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; '));

// What printf makes of a sensor that has no reading, none of which is JSON.
const sensors = ['weightGrams', ...categories].join('|');
const missingReading = new RegExp(String.raw`("(?:${sensors})"\s*:)\s*(?:[+-]?(?:nan|inf|infinity)\s*)?(?=[,}])`, 'gi');

function parseFields(text: string): object | undefined {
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
    return { command: { error: 'too_large', message: `The limit for a line is ${maxLineLength} characters.` } };
  }
  const fields = parseFields(text.trim());
  if (!fields) return { command: badRequest('A line that begins with "{" must be a JSON object.') };

  const reference = referenceSchema.safeParse(fields);
  if (reference.error) return { command: toValidationError(reference.error) };
  const { ref } = reference.data;

  const [name, ...others] = (Object.keys(commandSchemas) as CommandName[]).filter((key) => key in fields);
  if (!name || others.length > 0) {
    return { ref, command: badRequest('A line must have exactly one of "scanned", "deposited" and "status".') };
  }
  const { data: command, error } = commandSchemas[name].safeParse(fields);
  if (error) return { ref, command: toValidationError(error) };
  return { ref, command: confirmOnScan && 'scanned' in command ? { deposited: command.scanned } : command };
}
