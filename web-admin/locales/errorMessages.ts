import { ApiError } from '@recycling/contract';
import i18next, { type ParseKeys, t } from 'i18next';
import type * as z from 'zod';

/**
 * An error message for staff. Translations under `AREA.errors` take precedence over those under `errors`, and in each
 * the invalid field's name over the error code.
 */
export function describeError(error: Error | null | undefined, area?: string): string | undefined {
  if (!error) return undefined;
  const names = error instanceof ApiError ? [error.field, error.code].filter(Boolean) : [];
  const keys = [`${area}.errors`, 'errors'].flatMap((group) => names.map((name) => `${group}.${name}`));
  return t([...keys, 'errors.other'] as ParseKeys[]);
}

const isBlank = (value: unknown): boolean =>
  value && typeof value === 'object' ? Object.values(value).every(isBlank) : !String(value ?? '').trim();

/** A validation message for staff. The admin's own schemas may give a translation key as their message. */
export function describeIssue(issue: z.core.$ZodIssue): string {
  if (i18next.exists(issue.message)) return t(issue.message as ParseKeys);
  if (issue.code === 'too_small' || issue.code === 'too_big') {
    const isSmall = issue.code === 'too_small';
    const limit = Number(isSmall ? issue.minimum : issue.maximum);
    if (issue.origin === 'string') return describeLength(issue.input, isSmall, limit);
    return t(`forms.validation.${isSmall ? (issue.origin === 'array' ? 'fewest' : 'least') : 'most'}`, { limit });
  }
  if (issue.code === 'custom' && issue.params?.longest) {
    const isSmall = [...String(issue.input)].length < issue.params.shortest;
    return describeLength(issue.input, isSmall, isSmall ? issue.params.shortest : issue.params.longest);
  }
  if (issue.code === 'invalid_type' && issue.expected === 'int') return t('forms.validation.wholeNumber');
  if (issue.code === 'invalid_type' && issue.expected === 'number') return t('forms.validation.number');
  // Only a choice can be left without any value.
  if (issue.input === undefined) return t('forms.validation.choose');
  if (isBlank(issue.input)) return t('forms.validation.required');
  if (issue.code === 'custom' && issue.params?.format === 'email') return t('forms.validation.email');
  return t(issue.code === 'invalid_format' && issue.format === 'date' ? 'forms.validation.day' : 'errors.bad_request');
}

function describeLength(text: unknown, isSmall: boolean, limit: number): string {
  return isBlank(text)
    ? t('forms.validation.required')
    : t(`forms.validation.${isSmall ? 'shortest' : 'longest'}`, { limit });
}
