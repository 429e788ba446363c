import * as z from 'zod';

// Phones are updated late, so a server may send enum values (a category, a status, a reason) that the app does not
// know.

const unknown = 'unknown';

/** For a record that must show even so: the app reads an unknown enum value as `unknown`, which the server never sends. */
export function orUnknown<Word extends string>(
  words: z.ZodEnum<{ [W in Word]: W }>,
): z.ZodType<Word | typeof unknown, Word | typeof unknown> {
  return z.enum([...words.options, unknown]).meta({ enum: words.options });
}

/** A response depends on an enum value that this version does not know. */
export class UnknownEnumError extends Error {}

const dropped = Symbol('passed over');

function dropUnknownEnums(schema: z.core.$ZodType, value: unknown): unknown {
  if (value === null || value === undefined) return value;
  if (schema instanceof z.ZodEnum) {
    if (typeof value !== 'string' || schema.options.includes(value)) return value;
    return schema.options.includes(unknown) ? unknown : dropped;
  }
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    return value.map((item) => dropUnknownEnums(schema.element, item)).filter((item) => item !== dropped);
  }
  if (schema instanceof z.ZodObject && typeof value === 'object') {
    const fields = Object.entries(schema.shape).map(([name, field]) => [
      name,
      dropUnknownEnums(field, Reflect.get(value, name)),
    ]);
    return fields.some(([, field]) => field === dropped) ? dropped : Object.fromEntries(fields);
  }
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodDefault || schema instanceof z.ZodNullable) {
    const inner = dropUnknownEnums(schema.unwrap(), value);
    if (inner !== dropped) return inner;
    if (!(schema instanceof z.ZodNullable)) return undefined;
    // A null enum has its own meaning, such as "not for these bins", so it is dropped instead. A null record is just
    // absent.
    return typeof value === 'string' ? dropped : null;
  }
  return value;
}

/**
 * Reads a reply or a hub event as the app does. An unknown enum value drops the smallest part that holds it: an item of a
 * list, an optional field or a record that may be null. If that is the whole answer, this throws `UnknownEnumError`.
 */
export function parseTolerantly<Answer>(schema: z.ZodType<Answer>, answer: unknown): Answer {
  const strict = schema.safeParse(answer);
  if (strict.success) return strict.data;
  const known = dropUnknownEnums(schema, answer);
  if (known === dropped) throw new UnknownEnumError();
  return schema.parse(known);
}
