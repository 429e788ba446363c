import type * as z from 'zod';

import type { Reading } from '../kind';
import { BadFile, BadRow, type Message, message, quoted } from '../wording/message';
import { wordKey } from './header';

/** Lists a `BadRow` that `work` throws. */
export function attempt({ badRows }: Pick<Reading<unknown>, 'badRows'>, line: number, work: () => void): void {
  try {
    work();
  } catch (error) {
    if (!(error instanceof BadRow)) throw error;
    badRows.push({ line, fault: error.told });
  }
}

/** Returns the reader of a cell that holds one of a few words. Each meaning is also a word for itself. */
export function wordReader<Meaning extends string>(words: Record<Meaning, string[]>): WordReader<Meaning> {
  const all = Object.keys(words) as Meaning[];
  const keyOf = (word: string): string => wordKey(word) || word;
  const meanings = new Map(
    all.flatMap((meaning) => [meaning, ...words[meaning]].map((word) => [keyOf(word), meaning])),
  );
  const find = (text: string): Meaning | undefined => meanings.get(text) ?? meanings.get(keyOf(text));
  return {
    find,
    read(column, text) {
      const meaning = find(text);
      if (!meaning) throw new BadRow('noneOf', { column, text: quoted(text), words: all });
      return meaning;
    },
  };
}

interface WordReader<Meaning> {
  find(text: string): Meaning | undefined;
  read(column: string, text: string): Meaning;
}

export const yesOrNo = wordReader({
  yes: ['y', 'true', '1', 'x', '+', '✓', '✔', 'da', 'd', 'tačno', 'točno', 'istina'],
  no: ['', 'n', 'false', '0', '-', '–', '/', 'ne', 'netačno', 'netočno'],
});

/** A schema says what is wrong in English. Other languages say it from the kind of fault and its limit. */
export function describeFault(issue: z.core.$ZodIssue, column: NonNullable<Message['values']>[string]): Message {
  const told = (key: Message['key'], limit: unknown = 0): Message =>
    message(key, { column, reason: issue.message, limit: Number(limit) });
  if (issue.input === '') return told('blank');
  if (issue.code === 'custom' && issue.params?.longest) return told('tooLong', issue.params.longest);
  if (issue.code === 'too_big') return told(issue.origin === 'string' ? 'tooLong' : 'tooBig', issue.maximum);
  return issue.code === 'too_small' ? told('tooSmall', issue.minimum) : told('invalid');
}

/** Applies the rules that the admin's forms apply. */
export function checked<Value>(schema: z.ZodType<Value>, value: unknown, column = ''): Value {
  const { data, error } = schema.safeParse(value, { reportInput: true });
  if (!error) return data;
  throw new BadRow('faults', {
    faults: error.issues.map((issue) => describeFault(issue, column || String(issue.path[0]))),
  });
}

/** Reads an option that stands in for a cell. */
export function readOption<Value>(text: string | undefined, read: (text: string) => Value): Value | undefined {
  try {
    return text === undefined ? undefined : read(text);
  } catch (error) {
    throw error instanceof BadRow ? new BadFile('badOption', { fault: error.told }) : error;
  }
}
