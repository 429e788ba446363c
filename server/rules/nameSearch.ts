import { foldText } from '@recycling/contract';

/**
 * The words by which a household's name is found, whatever their case, diacritics or script. They are stored, so a
 * change to how text folds needs a migration.
 */
export function wordsOfName(name: string): string[] {
  // A name made only of symbols, such as emoji, is indexed as it is.
  return [...new Set((foldText(name) || name.trim()).split(/\s+/))];
}

interface WordRow {
  word: string;
  householdId: string;
  words: string;
}

export function wordRowsOf({ id, name }: { id: string; name: string }): WordRow[] {
  return wordsOfName(name).map((word, _index, words) => ({ word, householdId: id, words: words.join(' ') }));
}
