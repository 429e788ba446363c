import { type Bin, foldText } from '@recycling/contract';

const maxQueryLength = 100;

// What people write around a street's name, and the city's list mostly leaves out. A lone letter is the "a" of "14 a".
const isFiller = (word: string): boolean => /^(ulica|ulici|ul|broj|br|bb|street|st|no|prijedor[au]?|\D)$/.test(word);
const findNumbers = (text: string): number[] => text.match(/\d+/g)?.map(Number) ?? [];
/** "Svetosavska" and "Svetosavskoj" both give "svetosavsk". */
const dropCaseEnding = (word: string): string => word.replace(/^(.{4,}?)(oj|om|og|ima|[aeiou])$/, '$1');

/**
 * Finds the bins whose name and address hold every typed word, in any script, letter case or grammatical case. A house
 * number only sorts them, the nearest number first, since few houses have a bin of their own.
 */
export function createBinSearch(bins: Bin[]): (query: string) => Bin[] {
  const indexed = bins.map((bin) => ({ bin, text: foldText(`${bin.name} ${bin.address}`) }));

  function search(query: string): Bin[] {
    const folded = foldText(query);
    const typed = folded.split(' ');
    const names = typed.filter((word) => !isFiller(word) && !/^\d/.test(word));
    const words = names.length > 0 ? names.map(dropCaseEnding) : typed;
    const numbers = findNumbers(folded);
    const gapTo = (text: string): number =>
      numbers.reduce((sum, wanted) => sum + Math.min(1e6, ...findNumbers(text).map((n) => Math.abs(n - wanted))), 0);
    return indexed
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .map(({ bin, text }) => ({ bin, gap: gapTo(text) }))
      .sort((a, b) => a.gap - b.gap)
      .map(({ bin }) => bin);
  }

  return (query) => {
    const address = query.slice(0, maxQueryLength);
    const found = search(address);
    // What follows a comma is often a town or a district that the city's list does not name.
    const [street] = address.split(',');
    return found.length === 0 && street && street !== address ? search(street) : found;
  };
}
