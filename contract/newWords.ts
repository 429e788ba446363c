import * as z from 'zod';

// Phones are updated late, so a server may send words (a category, a status, a reason) that the app has never heard.

const unknown = 'unknown';

/** For a record that must show even so: the app reads a new word as `unknown`, which the server never sends. */
export function orUnknown<Word extends string>(
  words: z.ZodEnum<{ [W in Word]: W }>,
): z.ZodType<Word | typeof unknown, Word | typeof unknown> {
  return z.enum([...words.options, unknown]).meta({ enum: words.options });
}

/** An answer hinges on a word that this version does not know. */
export class NewWordError extends Error {}

const passedOver = Symbol('passed over');

function withoutNewWords(schema: z.core.$ZodType, value: unknown): unknown {
  if (value === null || value === undefined) return value;
  if (schema instanceof z.ZodEnum) {
    if (typeof value !== 'string' || schema.options.includes(value)) return value;
    return schema.options.includes(unknown) ? unknown : passedOver;
  }
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    return value.map((item) => withoutNewWords(schema.element, item)).filter((item) => item !== passedOver);
  }
  if (schema instanceof z.ZodObject && typeof value === 'object') {
    const fields = Object.entries(schema.shape).map(([name, field]) => [
      name,
      withoutNewWords(field, Reflect.get(value, name)),
    ]);
    return fields.some(([, field]) => field === passedOver) ? passedOver : Object.fromEntries(fields);
  }
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodDefault || schema instanceof z.ZodNullable) {
    const inner = withoutNewWords(schema.unwrap(), value);
    if (inner !== passedOver) return inner;
    if (!(schema instanceof z.ZodNullable)) return undefined;
    // A null word has a meaning of its own, such as "not for these bins". A null record is just not there.
    return typeof value === 'string' ? passedOver : null;
  }
  return value;
}

/**
 * Reads a reply or a hub event as the app does. A new word takes with it the least that can be left out: its place in a
 * list, an optional field or a record that may be null. If that is the whole answer, this throws `NewWordError`.
 */
export function readKnown<Answer>(schema: z.ZodType<Answer>, answer: unknown): Answer {
  const strict = schema.safeParse(answer);
  if (strict.success) return strict.data;
  const known = withoutNewWords(schema, answer);
  if (known === passedOver) throw new NewWordError();
  return schema.parse(known);
}
