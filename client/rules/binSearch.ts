import { type Bin, foldText } from '@recycling/contract';

const longestQuery = 100;

// What people write around a street's name, and the city's list mostly leaves out.
const isFiller = (word: string): boolean => /^(ulica|ulici|ul|broj|br|bb|street|st|no)$/.test(word);
// Such as 14, 14a, or the "a" of "14 a".
const isHouseNumber = (word: string): boolean => /^(\d.*|.)$/.test(word);

/**
 * Finds the bins whose name and address hold every typed word, in any case, script or diacritics. If none does, it lets
 * go of words such as "Ulica", and then of house numbers.
 */
export function createBinSearch(bins: Bin[]): (query: string) => Bin[] {
  const indexed = bins.map((bin) => ({ bin, text: foldText(`${bin.name} ${bin.address}`) }));
  return (query) => {
    const typed = foldText(query.slice(0, longestQuery)).split(' ');
    const telling = typed.filter((word) => !isFiller(word));
    for (const words of [typed, telling, telling.filter((word) => !isHouseNumber(word))]) {
      const found = indexed.filter(({ text }) => words.every((word) => text.includes(word)));
      if (words.length > 0 && found.length > 0) return found.map(({ bin }) => bin);
    }
    return [];
  };
}
