import * as z from 'zod';

import { languages } from './languages';
import { cleanCode, cleanText, codeInInvitation } from './typedText';

export const categories = ['plastic', 'paper', 'glass', 'metal'] as const;
export const categorySchema = z.enum(categories);
export type Category = z.infer<typeof categorySchema>;

export const byCategory = <Value>(valueOf: (category: Category) => Value): Record<Category, Value> =>
  Object.fromEntries(categories.map((category) => [category, valueOf(category)])) as Record<Category, Value>;

export const languageSchema = z.enum(languages);

export const timeSchema = z.iso.datetime();

/** One line that a person typed. Its length counts characters, so an emoji is one. */
export function typedLine(shortest: number, longest: number): z.ZodString {
  return z
    .string()
    .overwrite(cleanText)
    .regex(/^\P{Cc}*$/u, 'must not hold control characters')
    .refine(
      (text) => {
        const { length } = [...text];
        return length >= shortest && length <= longest;
      },
      { error: `must have ${shortest} to ${longest} characters`, params: { shortest, longest } },
    )
    .meta({ minLength: shortest, maxLength: longest });
}

export const idSchema = z.string().regex(/^\P{Cc}{1,100}$/u, 'must be an id of 1 to 100 characters');

export const householdNameSchema = typedLine(2, 40);
export const displayNameSchema = typedLine(1, 64);

/** A passcode, household code or voucher code, however it was typed or pasted. */
export const typedCodeSchema = z.string().max(100).overwrite(cleanCode).min(1, 'must not be empty');

/** A household code, by itself or in a whole invitation. */
export const joinCodeSchema = z
  .string()
  .max(1000)
  .overwrite((text) => cleanCode(codeInInvitation(text)))
  .min(1, 'must not be empty');

// An AIM prefix such as "]Q1", as it arrives through a US, local or German keyboard layout.
const scannerPrefix = /^[\]đĐђЂ+]\p{L}[\dA-Za-z]/u;
const isPadding = (character: string): boolean => /[\s\p{Cc}]/u.test(character);

// A loop, because a pattern for trailing padding takes quadratic time on hostile input.
function trimPadding(text: string): string {
  let start = 0;
  let end = text.length;
  while (start < end && isPadding(text.charAt(start))) start += 1;
  while (end > start && isPadding(text.charAt(end - 1))) end -= 1;
  return text.slice(start, end);
}

/** What a scanner read, less what scanners add. It need not be a token. */
export const scannedTextSchema = z
  .string()
  .overwrite((text) => trimPadding(trimPadding(text).replace(scannerPrefix, '')))
  .min(1, 'must not be empty');
