import type * as z from 'zod';

import type { ParsedFile } from '../kind';
import { FileError, RowError, type Message, type MessageValue, message, quoted } from '../message';
import { wordKey } from './header';

/** Runs `work`, and adds any `RowError` that it throws to the bad rows. */
export function collectRowError(
  { badRows }: Pick<ParsedFile<unknown>, 'badRows'>,
  line: number,
  work: () => void,
): void {
  try {
    work();
  } catch (error) {
    if (!(error instanceof RowError)) throw error;
    badRows.push({ line, error: error.detail });
  }
}

/** Parses a cell that holds one of a few values, each written as itself or as one of its synonyms. */
export function enumParser<Value extends string>(words: Record<Value, string[]>): EnumParser<Value> {
  const all = Object.keys(words) as Value[];
  const toKey = (word: string): string => wordKey(word) || word;
  const values = new Map(all.flatMap((value) => [value, ...words[value]].map((word) => [toKey(word), value])));
  const find = (text: string): Value | undefined => values.get(text) ?? values.get(toKey(text));
  return {
    find,
    read(column, text) {
      const value = find(text);
      if (!value) throw new RowError('noneOf', { column, text: quoted(text), words: all });
      return value;
    },
  };
}

interface EnumParser<Value> {
  find(text: string): Value | undefined;
  read(column: string, text: string): Value;
}

export const yesOrNo = enumParser({
  yes: ['y', 'true', '1', 'x', '+', '✓', '✔', 'da', 'd', 'tačno', 'točno', 'istina'],
  no: ['', 'n', 'false', '0', '-', '–', '/', 'ne', 'netačno', 'netočno'],
});

/** A schema says what is wrong in English. Other languages say it from the kind of issue and its limit. */
export function describeIssue(issue: z.core.$ZodIssue, column: MessageValue): Message {
  const describe = (key: Message['key'], limit: unknown = 0): Message =>
    message(key, { column, reason: issue.message, limit: Number(limit) });
  if (issue.input === '') return describe('blank');
  if (issue.code === 'invalid_type' && issue.expected === 'number' && typeof issue.input === 'string') {
    return describe('quotedNumber');
  }
  if (issue.code === 'custom' && issue.params?.longest) return describe('tooLong', issue.params.longest);
  if (issue.code === 'too_big') return describe(issue.origin === 'string' ? 'tooLong' : 'tooBig', issue.maximum);
  return issue.code === 'too_small' ? describe('tooSmall', issue.minimum) : describe('invalid');
}

/** Applies the rules that the admin's forms apply. */
export function validate<Value>(schema: z.ZodType<Value>, value: unknown, column = ''): Value {
  const { data, error } = schema.safeParse(value, { reportInput: true });
  if (!error) return data;
  throw new RowError('errors', {
    errors: error.issues.map((issue) => describeIssue(issue, column || String(issue.path[0]))),
  });
}

/** Reads an option that stands in for a cell. */
export function readOption<Value>(text: string | undefined, read: (text: string) => Value): Value | undefined {
  try {
    return text === undefined ? undefined : read(text);
  } catch (error) {
    throw error instanceof RowError ? new FileError('badOption', { error: error.detail }) : error;
  }
}
