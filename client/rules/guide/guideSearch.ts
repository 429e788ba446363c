import { categories, type Category, type GuideEntry, type Language } from '@recycling/contract';

import { wordsOf } from './grammar';
import { indexGuide, type TypedWord } from './guideIndex';
import { looseWords, namesNothing, plays, type Reading, readingsOf } from './readings';
import type { Condition } from './roles';

export interface GuideMatch {
  entry: GuideEntry;
  /** An answer accounts for every word as typed. A guess does not, and a related entry says more than was typed. */
  standing: 'answer' | 'guess' | 'related';
  /** The alias that was typed, where the entry's title would not make one think of it. */
  alias?: string;
}

type Found = Omit<GuideMatch, 'standing'>;

export type GuideSearch = (query: string, language: Language) => GuideMatch[];

/** With the number of typed words that its entry leaves unaccounted for. */
type Judged = Reading & { loose: number };

const mostGuesses = 5;
const mostRelated = 3;

/** In these conditions a thing is answered by another entry: the one named "dirty paper", "broken glass" and so on. */
const conditions: { role: Condition; spoils: readonly Category[]; named: string }[] = [
  { role: 'broken', spoils: ['glass'], named: 'broken' },
  { role: 'wet', spoils: ['paper'], named: 'dirty' },
  { role: 'dirty', spoils: categories, named: 'dirty' },
  { role: 'full', spoils: categories, named: 'full' },
];

function sortedBy<Thing>(things: Thing[], ranksOf: (thing: Thing) => number[]): Thing[] {
  return things
    .map((thing) => ({ thing, ranks: ranksOf(thing) }))
    .sort((a, b) => a.ranks.map((rank, at) => rank - (b.ranks[at] ?? 0)).find(Boolean) ?? 0)
    .map(({ thing }) => thing);
}

/** Each entry once, by its first reading. */
function entriesOf(readings: Reading[]): Found[] {
  const found = new Map<GuideEntry, Found>();
  for (const { entry, name } of readings) {
    if (found.has(entry)) continue;
    const title = wordsOf(entry.item);
    const isNews =
      !title.every((word) => name.words.includes(word)) && !name.words.every((word) => title.includes(word));
    found.set(entry, { entry, alias: isNews && entry.aliases.includes(name.text) ? name.text : undefined });
  }
  return [...found.values()];
}

/** Names that fit equally well are all answers: a "bottle" may be plastic or glass. */
function answersAmong(judged: Judged[], words: TypedWord[]): Found[] {
  const isBroken = words.some((word) => plays(word, 'broken'));
  const fitOf = ({ matched, entry, hasHead, exact, isInOrder, isForeign }: Judged): number[] => [
    -matched.length,
    // Of a plastic cup and a china one, it is the china one that breaks.
    Number(isBroken && entry.category !== null),
    Number(!hasHead),
    -exact,
    Number(!isInOrder),
    Number(isForeign),
  ];
  const sure = judged.filter(({ missing, loose, doubt }) => missing + loose + doubt === 0);
  const ranked = sortedBy(sure, (reading) => [...fitOf(reading), reading.name.place]);
  return entriesOf(ranked.filter((reading) => ranked[0] && fitOf(reading).join() === fitOf(ranked[0]).join()));
}

/** Longer names that hold the query and lead to another bin, as "jar lid" does for "jar". */
function relatedAmong(judged: Judged[], answers: Found[]): Found[] {
  const longer = judged.filter(
    ({ doubt, loose, isForeign, others }) => doubt + loose === 0 && !isForeign && others.every(namesNothing),
  );
  const related = entriesOf(sortedBy(longer, ({ missing, name }) => [missing, name.place])).filter(({ entry }) =>
    answers.every((answer) => answer.entry.category !== entry.category),
  );
  // A few of dozens would be chosen at random.
  return related.length <= mostRelated ? related : [];
}

function guessesAmong(judged: Judged[]): Found[] {
  const distanceOf = ({ loose, missing, doubt }: Judged): number => loose + Math.min(missing, 2) + doubt / 4;
  const possible = judged.filter(({ missing, loose, others, entry }) =>
    // A word that is not accounted for may name a hazard, as in "Raid can", so it rules every bin out.
    loose > 0 ? missing === 0 && !entry.category : missing === 0 || others.every(namesNothing),
  );
  const ranked = sortedBy(possible, (reading) => {
    const { matched, hasHead, exact, isForeign, name } = reading;
    return [distanceOf(reading), -matched.length, Number(!hasHead), -exact, Number(isForeign), name.place];
  });
  const near = ranked.filter((reading) => ranked[0] && distanceOf(reading) < distanceOf(ranked[0]) + 1);
  return entriesOf(near).slice(0, mostGuesses);
}

const standingAs = (standing: GuideMatch['standing'], found: Found[]): GuideMatch[] =>
  found.map((one) => ({ ...one, standing }));

/** Finds what a query in any language and script is about, best first, and gives the entries in `language`. */
export async function createGuideSearch(entries: GuideEntry[]): Promise<GuideSearch> {
  const readQuery = await indexGuide(entries);

  return (query, language) => {
    const entryNamed = (name: string): GuideEntry | undefined =>
      readingsOf(readQuery(name), language).find(({ missing, others, doubt }) => missing + others.length + doubt === 0)
        ?.entry;

    const clauses = readQuery(query);
    const words = clauses.flat();
    const readings = readingsOf(clauses, language);
    const whole = readings.filter(({ missing }) => missing === 0);
    const judged = readings.map((reading): Judged => {
      const { category } = reading.entry;
      const condition = conditions.find(
        ({ role, spoils }) => category && spoils.includes(category) && reading.others.some((word) => plays(word, role)),
      );
      const instead = condition && reading.missing === 0 && entryNamed(`${condition.named} ${category}`);
      const loose = looseWords(reading, whole).length + (condition && !instead ? 1 : 0);
      return { ...reading, entry: instead || reading.entry, loose };
    });

    const answers = answersAmong(judged, words);
    const telling = words.filter((word) => !namesNothing(word));
    const isOnlyFood = telling.length > 0 && telling.every((word) => plays(word, 'food'));
    const food = answers.length === 0 && isOnlyFood && entryNamed('food');
    if (food) answers.push({ entry: food });

    return answers.length > 0
      ? [...standingAs('answer', answers), ...standingAs('related', relatedAmong(judged, answers))]
      : standingAs('guess', guessesAmong(judged));
  };
}
