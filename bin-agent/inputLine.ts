import { calls, categories, type ErrorCode, idSchema, scannedTextSchema } from '@recycling/contract';
import * as z from 'zod';

const maxLineLength = 4096;

/** The firmware's own name for a line, which the answer repeats. */
export const refSchema = z.union([idSchema, z.number()]).optional().catch(undefined);
export type Ref = NonNullable<z.infer<typeof refSchema>>;

// The bag is already in, so an invalid optional value is dropped rather than cost the household its points.
const { category, weightGrams } = calls.confirmDisposal.body.shape;
export const bagSchema = z.object({
  deposited: scannedTextSchema,
  category: category.catch(undefined),
  weightGrams: weightGrams.catch(null),
});

const reportSchema = calls.reportHeartbeat.body.omit({ binId: true });
export type BinState = z.infer<typeof reportSchema>;

/** An invalid value is dropped. */
export const binStateSchema = reportSchema.transform(
  (state) =>
    Object.fromEntries(Object.entries(state).filter(([, value]) => value !== null && value !== undefined)) as BinState,
);

const commandSchemas = {
  deposited: bagSchema,
  scanned: z.object({ scanned: scannedTextSchema }),
  status: binStateSchema,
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

// For replacing what printf writes for a sensor with no reading, which is not valid JSON.
const sensors = ['weightGrams', 'batteryPercent', ...categories].join('|');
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

  const ref = refSchema.parse((fields as { ref?: unknown }).ref);

  // A second command may have been smuggled in by a QR code, through firmware that does not escape what it scans.
  const [name, ...others] = (Object.keys(commandSchemas) as CommandName[]).filter((key) => key in fields);
  if (!name || others.length > 0) {
    return { ref, command: badRequest('A line must have exactly one of "scanned", "deposited" and "status".') };
  }
  const { data: command, error } = commandSchemas[name].safeParse(fields);
  if (error) return { ref, command: toValidationError(error) };
  return { ref, command: confirmOnScan && 'scanned' in command ? { deposited: command.scanned } : command };
}
