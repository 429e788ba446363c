import { foldText, type Language } from '@recycling/contract';

import { english } from './english';
import { local } from './local';
import type { Grammar } from './roles';

/** A language that has none is searched word for word. */
export const grammars: Partial<Record<Language, Grammar>> = { en: english, sr: local };

export const stemOf = (word: string, language: Language): string => grammars[language]?.stem(word) ?? word;

const all = Object.values(grammars);
const prepositions = all.flatMap((grammar) => grammar.prepositions.split(' '));
const glue = new Set([...prepositions, ...all.flatMap((grammar) => grammar.glue.split(' '))]);
const preposition = new RegExp(`\\b(?:${prepositions.join('|')})\\b`);

export const wordsOf = (text: string): string[] =>
  foldText(text)
    .split(' ')
    .filter((word) => word && !glue.has(word));

/** A query's words, parted at its prepositions. */
export function clausesOf(query: string): string[][] {
  const phrases = all.flatMap((grammar) => grammar.phrases);
  const plain = phrases.reduce((text, [phrase, meaning]) => text.replace(phrase, meaning), foldText(query));
  return plain.split(preposition).map(wordsOf);
}
