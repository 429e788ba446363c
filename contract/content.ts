import * as z from 'zod';

import { categories, categorySchema, idSchema, languageSchema, typedLine } from './fields';
import { byLanguage, languages } from './languages';
import { quizRules } from './learning';
import { binStatusSchema } from './records';
import { inLanguage, type Translated } from './translations';
import { cleanText } from './typedText';

// What an operator may enter, in a form or in an imported file.

const degrees = (limit: number): z.ZodNumber => {
  const range = `must lie between -${limit} and ${limit}`;
  return z.number('must be a number of degrees, such as 44.9808').min(-limit, range).max(limit, range);
};

export const givenIdSchema = typedLine(1, 100);

export const maxBinDistanceKm = 100;

export const binFieldsSchema = z.object({
  name: typedLine(1, 200),
  address: typedLine(0, 200),
  lat: degrees(90),
  lon: degrees(180),
  categories: z
    .array(categorySchema)
    .min(1, `must name at least one of ${categories.slice(0, -1).join(', ')} and ${categories.at(-1)}`)
    .overwrite((given) => categories.filter((category) => given.includes(category))),
  status: binStatusSchema,
});
export type BinFields = z.infer<typeof binFieldsSchema>;

export const maxAliases = 60;

export const guideFieldsSchema = z.object({
  item: typedLine(1, 100),
  aliases: z.array(typedLine(1, 100)).max(maxAliases, `must be at most ${maxAliases}`),
  category: categorySchema.nullable(),
  note: typedLine(0, 500),
  language: languageSchema,
  key: typedLine(0, 100).optional(),
});
export type GuideFields = z.infer<typeof guideFieldsSchema>;

function wholeNumber(least: number, most: number): z.ZodNumber {
  const error = `must be a whole number from ${least} to ${most.toLocaleString('en')}`;
  return z.int({ error, abort: true }).min(least, error).max(most, error);
}

export const partnerFieldsSchema = z.object({
  name: typedLine(1, 100),
  category: typedLine(0, 100),
  address: typedLine(0, 200).optional().describe('Where people take a voucher. If left out, it stays as it is.'),
});
export type PartnerFields = z.infer<typeof partnerFieldsSchema>;

export const rewardTitleSchema = typedLine(1, 200);

export const rewardFieldsSchema = z.object({
  partnerId: idSchema,
  title: translated(typedLine(0, 200)),
  cost: wholeNumber(1, 1_000_000),
  stock: wholeNumber(0, 1_000_000_000),
  validDays: wholeNumber(1, 3650),
  perHousehold: wholeNumber(1, 1000).nullish(),
});

/** A language that is empty or left out shows another's text. */
function translated(text: z.ZodString, mayBeEmpty = false): z.ZodType<Translated, Translated> {
  const inEach = z.strictObject(
    byLanguage(() => text.optional()),
    `must have no language but ${languages.join(' and ')}`,
  );
  const shape = languages.map((language) => `"${language}": …`).join(', ');
  return z
    .union([text, inEach], `must be a text, or {${shape}} with a text for each language`)
    .refine((given) => mayBeEmpty || inLanguage(given, languages[0]) !== '', 'must not be empty');
}

const shortText = (longest: number): z.ZodString =>
  z
    .string()
    .overwrite(cleanText)
    .regex(/^[\P{Cc}\t\r\n]*$/u, 'must not hold control characters')
    .max(longest, `must have at most ${longest} characters`);

const pictureAddress = shortText(2000).refine(
  (text) => /^(\/(?![/\\]).+)?$/.test(text) || (/^https?:\/\//i.test(text) && z.url().safeParse(text).success),
  'must be empty, a path such as /pictures/jar.png, or an http(s) address',
);

function pageSchema<Item extends z.ZodType>(item: Item, least: number, most: number): z.ZodArray<Item> {
  const error = `must be a list of ${least} to ${most}`;
  return z.array(item, error).min(least, error).max(most, error);
}

export const episodeLimits = { slides: 50, questions: quizRules.maxQuestions, options: 10 } as const;

const slideFieldsSchema = z.object(
  { text: translated(shortText(2000)), imageUrl: translated(pictureAddress, true) },
  'must have a text and an imageUrl',
);

const questionFieldsSchema = z
  .object(
    {
      prompt: translated(shortText(500)),
      options: pageSchema(translated(shortText(200)), 2, episodeLimits.options),
      correctIndex: wholeNumber(0, episodeLimits.options - 1),
    },
    'must have a prompt, options and a correctIndex',
  )
  .refine(({ options, correctIndex }) => correctIndex < options.length, {
    path: ['correctIndex'],
    error: 'must point to one of the options, counting from 0',
  });

export const episodeFieldsSchema = z.object({
  title: translated(shortText(200)),
  durationMin: wholeNumber(1, 600),
  slides: pageSchema(slideFieldsSchema, 1, episodeLimits.slides),
  quiz: z.object(
    { questions: pageSchema(questionFieldsSchema, 1, episodeLimits.questions) },
    'must hold the questions',
  ),
});
export type EpisodeFields = z.infer<typeof episodeFieldsSchema>;

export const importLimits = { megabytes: 20, rows: 100_000 } as const;

export interface ImportOptions {
  encoding?: string;
  sheet?: string;
  /** Each as FIELD=HEADER. With an empty header, that field's column is ignored. */
  columns?: string[];
  /** For bins whose row names none, such as "glass,paper". */
  categories?: string;
  /** For guide entries whose row names none. */
  language?: string;
  skipBadRows?: boolean;
}

export const importReportSchema = z.object({
  outcome: z.enum(['previewed', 'applied', 'stopped']).describe('Bad rows stop an import, and nothing is written.'),
  counts: z.object({ added: z.int(), changed: z.int(), unchanged: z.int(), bad: z.int() }),
  changes: z
    .array(
      z.object({
        line: z.int(),
        id: z.string(),
        label: z.string(),
        action: z.enum(['add', 'change']),
        fields: z.array(z.object({ name: z.string(), from: z.unknown(), to: z.unknown() })),
      }),
    )
    .describe('The first 1,000.'),
  badRows: z.array(z.object({ line: z.int(), message: z.string() })).describe('The first 1,000.'),
  notes: z.array(z.string()).describe('How the file was read, and what deserves a look.'),
});
export type ImportReport = z.infer<typeof importReportSchema>;
