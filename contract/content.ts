import * as z from 'zod';

import { categories, categorySchema, languageSchema, typedLine } from './fields';
import { binStatusSchema } from './records';

// What an operator may enter, in a form or in an imported file.

const degrees = (limit: number): z.ZodNumber => {
  const range = `must lie between -${limit} and ${limit}`;
  return z.number('must be a number of degrees, such as 44.9808').min(-limit, range).max(limit, range);
};

export const givenIdSchema = typedLine(1, 100);

export const farthestBinKm = 100;

export const binFieldsSchema = z.object({
  name: typedLine(1, 200),
  address: typedLine(0, 200),
  lat: degrees(90),
  lon: degrees(180),
  categories: z
    .array(categorySchema)
    .min(1, 'must name at least one of plastic, paper, glass and metal')
    .overwrite((given) => categories.filter((category) => given.includes(category))),
  status: binStatusSchema,
});
export type BinFields = z.infer<typeof binFieldsSchema>;

export const guideFieldsSchema = z.object({
  item: typedLine(1, 100),
  aliases: z.array(typedLine(1, 100)).max(30, 'must be at most 30'),
  category: categorySchema.nullable(),
  note: typedLine(0, 500),
  language: languageSchema,
});
export type GuideFields = z.infer<typeof guideFieldsSchema>;

export const importLimits = { megabytes: 20, rows: 100_000 } as const;

export const importOptionsSchema = z.object({
  encoding: z.string().optional(),
  sheet: z.string().optional(),
  columns: z.record(z.string(), z.string()).optional().describe('For a field, the header of its column.'),
  categories: z.string().optional().describe('For bins whose row names none, such as "glass,paper".'),
  language: z.string().optional().describe('For guide entries whose row names none.'),
  skipBadRows: z.boolean().optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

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
