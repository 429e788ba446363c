import type { Category } from '@recycling/contract';

/** What a word does in a query, besides naming a thing. */
export type Role =
  /** Changes nothing: "where", "old", "blue". */
  | 'filler'
  /** What a jar or a bottle held. */
  | 'food'
  | 'drink'
  /** Stands for any bottle, box or bag. */
  | 'packaging'
  /** A material that a bin takes. */
  | Category
  /** A material that no bin takes: "ceramic". */
  | 'spoiler'
  /** Something hazardous, which rules every bin out: "petrol". */
  | 'hazard'
  | Condition;

export type Condition = 'dirty' | 'wet' | 'broken' | 'full';

/** How a language is searched. All of it sees text as `foldText` leaves it. */
export interface Grammar {
  /** The same for a word's plural and cases. It must use no lookbehind, which Safari lacks before 16.4. */
  stem(word: string): string;
  /** Small words that names and queries do without. */
  glue: string;
  /** More such words. Those that follow one only describe the thing: "box of matches". */
  prepositions: string;
  /** Turns of phrase whose words would mislead one by one, each with what to read in its place. */
  phrases: [RegExp, string][];
  roles: Record<Role, string>;
}
