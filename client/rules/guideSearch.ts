import { foldText, type GuideEntry, type Language } from '@recycling/contract';
import editsBetween from 'damerau-levenshtein';

const mostResults = 8;
const longestQuery = 60;
const costs = { wholeWord: 0, wordStart: 2, typo: 10, typoInWordStart: 12, alias: 0.5, extraWord: 0.6 };

const wordsOf = (text: string): string[] => foldText(text).split(' ').filter(Boolean);

/** How far a typed word is from a word of the guide. */
function wordCost(typed: string, word: string): number {
  if (word.startsWith(typed)) return word === typed ? costs.wholeWord : costs.wordStart;
  if (typed.length < 4) return Infinity;
  const allowed = typed.length < 8 ? 1 : 2;
  if (Math.abs(word.length - typed.length) <= allowed && editsBetween(typed, word).steps <= allowed) return costs.typo;
  const mayBeUnfinished = typed.length > 4 && word.length > typed.length;
  return mayBeUnfinished && editsBetween(typed, word.slice(0, typed.length)).steps <= 1
    ? costs.typoInWordStart
    : Infinity;
}

function costsOf(typed: string): (word: string) => number {
  const known = new Map<string, number>();
  return (word) => {
    const cost = known.get(word) ?? wordCost(typed, word);
    known.set(word, cost);
    return cost;
  };
}

type GuideSearch = (query: string, language: Language) => GuideEntry[];

/** Finds entries by item or alias, best first, forgiving case, diacritics, script and a typo. */
export function createGuideSearch(entries: GuideEntry[]): GuideSearch {
  const indexed = entries.map((entry) => ({ entry, names: [entry.item, ...entry.aliases].map(wordsOf) }));

  return (query, language) => {
    const typed = wordsOf(query.slice(0, longestQuery)).map(costsOf);
    if (typed.length === 0) return [];

    const found = indexed
      .map(({ entry, names }) => {
        const scores = names.map((words, position) => {
          const miss = typed.reduce((sum, costOf) => sum + Math.min(...words.map(costOf)), 0);
          const padding = Math.min(Math.abs(words.length - typed.length), 2) * costs.extraWord;
          return { miss, rank: miss + padding + (position > 0 ? costs.alias : 0) };
        });
        return { entry, ...scores.reduce((best, score) => (score.rank < best.rank ? score : best)) };
      })
      .filter(({ miss }) => miss < Infinity)
      .sort((a, b) => a.rank - b.rank);

    // Guesses at a typo show only when nothing matches as typed, and the other language only when it matches better.
    const asTyped = found.filter(({ miss }) => miss < costs.typo);
    const likely = asTyped.length > 0 ? asTyped : found;
    const ownBest = likely.find(({ entry }) => entry.language === language)?.miss ?? Infinity;
    return likely
      .filter(({ entry, miss }) => entry.language === language || miss < ownBest)
      .slice(0, mostResults)
      .map(({ entry }) => entry);
  };
}
