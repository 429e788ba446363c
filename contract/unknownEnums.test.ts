import { describe, expect, test } from 'vitest';
import * as z from 'zod';

import { type Call, calls, hubEvents, UnknownEnumError, parseTolerantly } from '.';

type Json = ReturnType<typeof JSON.parse>;

const newWord = 'a_new_word';

/** A full answer with two items in each list. The path of each word outside the second items goes into `words`. */
function sampleOf(schema: z.core.$ZodType, words: string[], path = ''): Json {
  if (schema instanceof z.ZodEnum) {
    words.push(path);
    return schema.options[0];
  }
  if (schema instanceof z.ZodObject) {
    const fields = Object.entries(schema.shape);
    return Object.fromEntries(fields.map(([name, field]) => [name, sampleOf(field, words, `${path}/${name}`)]));
  }
  if (schema instanceof z.ZodArray) return [sampleOf(schema.element, words, `${path}/0`), sampleOf(schema.element, [])];
  if ('innerType' in schema._zod.def) return sampleOf(schema._zod.def.innerType as z.ZodType, words, path);
  if (schema instanceof z.ZodLiteral) return schema.value;
  return ['text', '2027-01-06T10:00:00.000Z', '2027-01-06', 1, true].find(
    (plain) => z.safeParse(schema, plain).success,
  );
}

function withNewWord(schema: z.ZodType, path: string) {
  const answer = sampleOf(schema, []);
  const steps = path.split('/').slice(1);
  steps.slice(0, -1).reduce((inside, step) => inside[step], answer)[steps.at(-1)!] = newWord;
  return answer;
}

const replies = Object.entries<Call>(calls).flatMap(([name, { access, reply }]) =>
  reply && access !== 'bin' ? [[name, reply] as const] : [],
);
const places = [...replies, ...Object.entries(hubEvents)].flatMap(([name, schema]) => {
  const words: string[] = [];
  sampleOf(schema, words);
  return words.map((path) => ({ name, path, schema: schema as z.ZodType }));
});

// These are one code, or news of one. The app passes over such an event, and asks for an update to show such a code.
const isAboutOneCode = ({ name, path }: { name: string; path: string }) =>
  /^(\w+Code|code[A-Z]\w+)$/.test(name) && /^\/(category|status|result)$/.test(path);

describe('a new word', () => {
  test.each(places.filter((place) => !isAboutOneCode(place)))('at $name$path leaves the rest', ({ schema, path }) => {
    const answer = withNewWord(schema, path);
    const read: Json = parseTolerantly(schema, answer);

    expect(schema.safeParse(answer).success).toBe(false);
    expect(JSON.stringify(read)).not.toContain(newWord);
    if (answer.items) expect(read.items.at(-1)).toEqual(answer.items[1]);
    if (answer.household) expect(read.household).not.toBeNull();
    // What the app keeps of it opens again.
    expect(schema.parse(JSON.parse(JSON.stringify(read)))).toEqual(read);
  });

  test.each(places.filter(isAboutOneCode))('at $name$path is told from a fault', ({ schema, path }) => {
    expect(() => parseTolerantly(schema, withNewWord(schema, path))).toThrow(UnknownEnumError);
  });

  test.each(places.filter(({ name }) => ['listPoints', 'listVouchers'].includes(name)))(
    'at $name$path costs no row',
    ({ schema, path }) => {
      expect((parseTolerantly(schema, withNewWord(schema, path)) as Json).items).toHaveLength(2);
    },
  );

  test("leaves a bin its other categories, and does not turn a guide entry into 'not for these bins'", () => {
    const read = (call: Call, path: string): Json => parseTolerantly(call.reply!, withNewWord(call.reply!, path));

    expect(read(calls.listBins, '/items/0/categories/0').items[0].categories).toEqual(['plastic']);
    expect(read(calls.listGuide, '/items/0/category').items).toHaveLength(1);
  });
});

test('an answer of the wrong shape is still a fault', () => {
  expect(() => parseTolerantly(calls.listBins.reply, { items: [{ id: 7 }], nextCursor: null })).toThrow(z.ZodError);
});

test("the server's own input takes no new word", () => {
  expect(calls.issueCode.body.safeParse({ category: newWord }).success).toBe(false);
  expect(calls.listCodes.query.safeParse({ status: 'unknown' }).success).toBe(false);
});
