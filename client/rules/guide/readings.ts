import { categories, type Category, type GuideEntry, type Language } from '@recycling/contract';

import { stemOf } from './grammar';
import type { Item, Name, TypedWord } from './guideIndex';
import type { Role } from './roles';

/** One name of the guide, held against a query. */
export interface Reading {
  name: Name;
  /** In the app's language, if the item has that. */
  entry: GuideEntry;
  matched: TypedWord[];
  others: TypedWord[];
  /** How many of the name's words were not typed. */
  missing: number;
  doubt: number;
  /** How many words were typed in the very form that the name has. */
  exact: number;
  /** "Dish soap" is no "soap dish". */
  isInOrder: boolean;
  /** It names the thing itself: the box in "phone box" and in "box of matches". */
  hasHead: boolean;
  isForeign: boolean;
}

export const plays = (word: TypedWord, ...roles: Role[]): boolean => roles.some((role) => word.roles.has(role));
export const namesNothing = (word: TypedWord): boolean => plays(word, 'filler', 'dirty', 'wet', 'broken', 'full');

const entryIn = ({ entries }: Item, language: Language): GuideEntry =>
  entries.find((entry) => entry.language === language) ?? (entries[0] as GuideEntry);

/**
 * A "ceramic jar" or a "plastic jar" is not the jar that goes with glass. A hazard leads to a bin only as part of a
 * name that is typed whole: "medicine box" does, and "medicine" does not.
 */
function isContradicted({ entry: { category }, matched, others, missing }: Reading): boolean {
  if (!category) return false;
  if (missing > 0 && matched.some((word) => plays(word, 'hazard'))) return true;
  return others.some((word) => !plays(word, category) && plays(word, 'spoiler', 'hazard', ...categories));
}

/** Every name that shares a telling word with the query, and that no other word rules out. */
export function readingsOf(clauses: TypedWord[][], language: Language): Reading[] {
  const words = clauses.flat();
  const head = clauses.map((clause) => clause.filter((word) => !namesNothing(word)).at(-1)).find(Boolean);

  function read(name: Name): Reading {
    const matched = words.filter(({ names }) => names.has(name));
    const others = words.filter(({ names }) => !names.has(name));
    const hits = matched.flatMap(({ names }) => names.get(name) ?? []);
    const typedStems = hits.map(({ stem }) => stem);
    const stems = name.words.map((word) => stemOf(word, name.language));
    const exact = matched.filter(({ text }) => name.words.includes(text)).length;
    const isForeign = name.language !== language;
    // "Vine" is no case of "vino" to someone who reads English.
    const mayBeChance = isForeign && exact === 0 && words.length === 1 && name.words.join().length < 5;
    const hasGuessedCondition = others.some((word) => word.isGuessed && namesNothing(word));
    return {
      name,
      entry: entryIn(name.item, language),
      matched,
      others,
      missing: stems.filter((stem) => !typedStems.includes(stem)).length,
      doubt: hits.reduce((sum, { doubt }) => sum + doubt, Number(mayBeChance || hasGuessedCondition)),
      exact,
      isInOrder: typedStems.join() === stems.join(),
      hasHead: !head || matched.includes(head),
      isForeign,
    };
  }

  return [...new Set(words.flatMap(({ names }) => [...names.keys()]))]
    .map(read)
    .filter((reading) => !isContradicted(reading))
    .filter(({ matched, missing }) => !matched.every(namesNothing) || (missing === 0 && !head));
}

/**
 * The typed words that an entry does not account for, and that might therefore change the answer.
 * `whole` holds the readings whose names were typed in full.
 */
export function looseWords(reading: Reading, whole: Reading[]): TypedWord[] {
  const { name, matched, others, hasHead } = reading;
  const { category } = reading.entry;
  const readingsWith = (word: TypedWord): Reading[] => whole.filter((other) => other.matched.includes(word));
  const rivalsFor = (word: TypedWord): Reading[] =>
    readingsWith(word).filter((other) => !other.entry.category !== !category);
  const agrees = (word: TypedWord): boolean =>
    !word.isGuessed &&
    ([...word.names.keys()].some(({ item }) => item === name.item) ||
      readingsWith(word).some((other) => other.entry.category === category));

  /** What no bin takes stays so whatever is said of it. Its box is another matter, and so is "hair mousse". */
  function looseForNoBin(word: TypedWord): boolean {
    if (plays(word, 'plastic', 'glass', 'metal') || (plays(word, 'paper') && matched.length > 1)) return false;
    return rivalsFor(word).length > 0 || (!agrees(word) && (!hasHead || plays(word, 'packaging')));
  }

  function looseFor(bin: Category, word: TypedWord): boolean {
    if (plays(word, bin, 'packaging')) return false;
    // "Cardboard juice box" holds the name "juice box".
    if (rivalsFor(word).some((rival) => rival.matched.length > 1)) return true;
    // "Rice paper" and "tea glass" name only the material.
    const namesThing = matched.some((typed) => !plays(typed, bin));
    const isMaterialTyped = [...matched, ...others].some((typed) => plays(typed, bin));
    // A jar is glass whatever food it held, but a "box" for food may be made of anything.
    if (plays(word, 'food', 'drink')) return !namesThing || (bin === 'paper' && !isMaterialTyped);
    return rivalsFor(word).length > 0 || !agrees(word);
  }

  return others.filter((word) => !namesNothing(word) && (category ? looseFor(category, word) : looseForNoBin(word)));
}
