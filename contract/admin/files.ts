import * as z from 'zod';

import type { Call } from '../call';
import { importLimits, importReportSchema } from '../content';
import { typedLine } from '../fields';
import { daySchema } from './report';

export const pictureTypes = ['image/png', 'image/jpeg', 'image/webp'] as const;

const importQuerySchema = z.object({
  kind: z.enum(['bins', 'rewards', 'episodes', 'guide']),
  apply: z.stringbool().default(false).describe('Without it, nothing is written.'),
  skipBadRows: z.stringbool().default(false),
  encoding: typedLine(1, 40).optional(),
  sheet: typedLine(1, 100).optional(),
  categories: typedLine(1, 100).optional(),
  language: typedLine(1, 40).optional(),
  columns: z
    .string()
    .max(1000)
    .refine((text) => text.includes('='), 'must have a FIELD=HEADER on each line, such as lat=LATITUD')
    .optional()
    .describe('FIELD=HEADER on each line. With no header, the column is passed over.'),
});
export type ImportQuery = z.infer<typeof importQuerySchema>;

export const exportTypes = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
} as const;
export type ExportFormat = keyof typeof exportTypes;

/** csv-stringify's options for each file that staff may open in Excel. */
export const csvOptions = {
  escape_formulas: true,
  cast: {
    // Where the list separator is a semicolon, as in Bosnia, Excel begins a cell after one, even inside quotes.
    string: (text: string): string => text.replace(/;(?=[\s"]*[=+\-@])/g, ";'"),
    date: (time: Date): string => time.toISOString(),
  },
};

const exportQuerySchema = z.object({
  from: daySchema.optional(),
  to: daySchema.optional(),
  format: z.enum(['csv', 'xlsx']).default('csv').describe("CSV has its times in UTC, and XLSX in the city's time."),
});
export type ExportQuery = z.infer<typeof exportQuerySchema>;

const exporting = {
  method: 'get',
  access: 'operator',
  query: exportQuerySchema,
  status: 200,
  download: [exportTypes.csv, exportTypes.xlsx],
} as const;

export const fileCalls = {
  importFile: {
    summary: 'Preview or apply an import',
    method: 'post',
    path: '/admin/api/imports',
    access: 'operator',
    query: importQuerySchema,
    uploadMb: importLimits.megabytes,
    status: 200,
    reply: importReportSchema,
  },
  exportDisposals: { ...exporting, summary: 'Disposals, with no personal data', path: '/admin/api/exports/disposals' },
  exportVouchers: {
    ...exporting,
    summary: 'Vouchers, with no code or personal data',
    path: '/admin/api/exports/vouchers',
    query: exportQuerySchema.extend({
      by: z
        .enum(['issued', 'used'])
        .default('issued')
        .describe('Whether the range is for their purchase or their use.'),
    }),
  },
  uploadPicture: {
    summary: 'Store a PNG, JPEG or WebP picture for a slide',
    method: 'post',
    path: '/admin/api/pictures',
    access: 'operator',
    uploadMb: 2,
    status: 201,
    reply: z.object({ imageUrl: z.string() }),
  },
  readPicture: {
    summary: 'An uploaded picture',
    method: 'get',
    // Outside /admin/, which a city may keep to its own network.
    path: '/pictures/uploaded/{id}',
    access: 'anyone',
    status: 200,
    download: pictureTypes,
  },
} as const satisfies Record<string, Call>;
