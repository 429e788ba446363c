import { byLanguage, type GuideEntry, type Language, languages } from '@recycling/contract';
import SearchableMap from 'minisearch/SearchableMap';

import { clausesOf, grammars, stemOf, wordsOf } from './grammar';
import type { Role } from './roles';

/** One thing, with its entry in each language that has one. */
export interface Item {
  entries: GuideEntry[];
}

/** An entry's title or one of its aliases. */
export interface Name {
  item: Item;
  language: Language;
  text: string;
  words: string[];
  /** Its item's place in the guide. */
  place: number;
}

interface Hit {
  stem: string;
  /** 0 for the word in any of its forms, and more for an unfinished word or a typo. */
  doubt: number;
}

export interface TypedWord {
  text: string;
  names: Map<Name, Hit>;
  roles: Set<Role>;
  /** The guide does not know it as it was typed. */
  isGuessed?: true;
}

const longestQuery = 100;
/** Between these the screen gets a turn, so that typing goes on while a slow phone builds the index. */
const itemsPerTurn = 12;
const amountOrLetter = /^(\d+[a-z]{0,2}|.)$/;
const doubts = { unfinished: 1, swap: 2, typo: 3, twoTypos: 5 };

function itemsOf(entries: GuideEntry[]): Item[] {
  const byKey = new Map<string | GuideEntry, Item>();
  for (const entry of entries) {
    const item = byKey.get(entry.key || entry);
    const isFree = !item?.entries.some(({ language }) => language === entry.language);
    if (item && isFree) item.entries.push(entry);
    else byKey.set((isFree && entry.key) || entry, { entries: [entry] });
  }
  return [...byKey.values()];
}

type Stems = SearchableMap<(Name | Role)[]>;
/** Which of the guide's stems a typed one may stand for. */
type Nearness = (stems: Stems, typed: string) => Iterable<string>;
const same: Nearness = (_stems, typed) => [typed];
const begun: Nearness = (stems, typed) => stems.atPrefix(typed).keys();
/** People seldom mistype a word's first letter, and most chance likenesses differ in it. */
const within =
  (edits: number): Nearness =>
  (stems, typed) =>
    [...stems.fuzzyGet(typed, edits).keys()].filter((stem) => stem[0] === typed[0]);

const swapsOf = (word: string): string[] =>
  [...word.slice(1)].map((letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2));

/** Returns the reader of a query, which gives its clauses and says of each word where in the guide it stands. */
export async function indexGuide(entries: GuideEntry[]): Promise<(query: string) => TypedWord[][]> {
  const stems = byLanguage((): Stems => new SearchableMap());
  function add(meaning: Name | Role, words: string[], language: Language): void {
    for (const word of words) stems[language].fetch(stemOf(word, language), () => []).push(meaning);
  }

  /** "pizzabox" leads to the two words that stand side by side in some name. */
  const pairs = new Map<string, string[]>();
  for (const [place, item] of itemsOf(entries).entries()) {
    if (place % itemsPerTurn === 0) await new Promise((resolve) => setTimeout(resolve));
    for (const { item: title, aliases, language } of item.entries) {
      for (const text of [title, ...aliases]) {
        const words = wordsOf(text);
        add({ item, language, text, words, place }, words, language);
        words.slice(1).forEach((word, at) => pairs.set(stemOf(words[at] + word, language), words.slice(at, at + 2)));
      }
    }
  }
  for (const language of languages) {
    for (const [role, words] of Object.entries(grammars[language]?.roles ?? {})) {
      add(role as Role, wordsOf(words), language);
    }
  }

  function look(word: TypedWord, spelling: string, doubt: number, near: Nearness = same): TypedWord {
    for (const language of languages) {
      for (const stem of near(stems[language], stemOf(spelling, language))) {
        for (const meaning of stems[language].get(stem) ?? []) {
          if (typeof meaning === 'string') word.roles.add(meaning);
          else if (!word.names.has(meaning)) word.names.set(meaning, { stem, doubt });
        }
      }
    }
    return word;
  }
  const asTyped = (text: string): TypedWord =>
    look({ text, names: new Map(), roles: new Set(amountOrLetter.test(text) ? ['filler'] : []) }, text, 0);
  const isKnown = ({ names, roles }: TypedWord): boolean => names.size + roles.size > 0;
  const pairFor = (text: string): string[] | undefined =>
    languages.map((language) => pairs.get(stemOf(text, language))).find(Boolean);

  function guessAt(word: TypedWord, isLast: boolean): TypedWord {
    const { text } = word;
    if (isLast && text.length > 1) look(word, text, doubts.unfinished, begun);
    if (text.length > 3) {
      for (const swap of swapsOf(text)) look(word, swap, doubts.swap);
      look(word, text, doubts.typo, within(1));
    }
    if (text.length > 8) look(word, text, doubts.twoTypos, within(2));
    // A guess may raise a doubt, as "gresy" does, but never settle one.
    const roles = new Set([...word.roles].filter((role) => ['dirty', 'broken', 'hazard'].includes(role)));
    return { ...word, roles, isGuessed: true };
  }

  function readClause(texts: string[]): TypedWord[] {
    const words: TypedWord[] = [];
    for (let at = 0; at < texts.length; at += 1) {
      const [text = '', next] = texts.slice(at);
      const joined = next && !pairFor(text + next) ? asTyped(text + next) : undefined;
      const word = asTyped(text);
      if (joined && joined.names.size > 0 && Math.min(text.length, next?.length ?? 0) > 2) {
        words.push(joined);
        at += 1;
      } else if (isKnown(word)) words.push(word);
      else words.push(...(pairFor(text)?.map(asTyped) ?? [guessAt(word, next === undefined)]));
    }
    return words;
  }

  return (query) => clausesOf(query.slice(0, longestQuery)).map(readClause);
}
