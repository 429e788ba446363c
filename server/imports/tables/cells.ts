import type * as z from 'zod';

import { Refusal } from '../../refusal';
import type { Reading } from '../kind';
import { quoted } from '../limits';
import { wordKey } from './header';

export class BadRow extends Error {}

/** Lists a `BadRow` that `work` throws. */
export function attempt({ badRows }: Pick<Reading<unknown>, 'badRows'>, line: number, work: () => void): void {
  try {
    work();
  } catch (error) {
    if (!(error instanceof BadRow)) throw error;
    badRows.push({ line, message: error.message });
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
      if (!meaning) throw new BadRow(`${column} ${quoted(text)} is none of ${all.join(', ')}`);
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

/** Applies the rules that the admin's forms apply. */
export function checked<Value>(schema: z.ZodType<Value>, value: unknown, column = ''): Value {
  const { data, error } = schema.safeParse(value);
  if (error)
    throw new BadRow(error.issues.map(({ path, message }) => `${String(path[0] ?? column)} ${message}`).join('; '));
  return data;
}

/** Reads an option that stands in for a cell. */
export function readOption<Value>(text: string | undefined, read: (text: string) => Value): Value | undefined {
  try {
    return text === undefined ? undefined : read(text);
  } catch (error) {
    throw error instanceof BadRow ? new Refusal('bad_request', `--${error.message}.`) : error;
  }
}
