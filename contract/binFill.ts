import * as z from 'zod';

import { categories, type Category, categorySchema } from './fields';
import type { Bin } from './records';

/** From this many per cent, a category is full. */
export const fullFromPercent = 90;

const percentSchema = z.number().min(0).max(100);

export const fillSchema = z.partialRecord(categorySchema, percentSchema);
export type Fill = z.infer<typeof fillSchema>;

/** Drops invalid readings, so that a faulty sensor does not get its bin's heartbeat rejected. */
function keepValidReadings(given: unknown): Fill | undefined {
  const readings = z.record(z.string(), z.unknown()).safeParse(given).data;
  if (!readings) return undefined;
  const sound = categories.filter((category) => percentSchema.safeParse(readings[category]).success);
  if (sound.length === 0 && Object.keys(readings).length > 0) return undefined;
  return Object.fromEntries(sound.map((category) => [category, readings[category]]));
}

export const reportedFillSchema = z
  .preprocess(keepValidReadings, fillSchema.optional())
  .optional()
  .describe('Per cent by category. Without it, the last one holds.');

/** Whether a bag of this category can go in now, by what the bin last reported. */
export function acceptsNow(bin: Pick<Bin, 'status' | 'categories' | 'fullCategories'>, category: Category): boolean {
  return bin.status === 'online' && bin.categories.includes(category) && !bin.fullCategories.includes(category);
}
