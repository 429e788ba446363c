import { type Bin, foldText } from '@recycling/contract';

const longestQuery = 100;

/** Finds the bins whose name and address hold every typed word, in any case, script or diacritics. */
export function createBinSearch(bins: Bin[]): (query: string) => Bin[] {
  const indexed = bins.map((bin) => ({ bin, text: foldText(`${bin.name} ${bin.address}`) }));
  return (query) => {
    const words = foldText(query.slice(0, longestQuery)).split(' ');
    return indexed.filter(({ text }) => words.every((word) => text.includes(word))).map(({ bin }) => bin);
  };
}
