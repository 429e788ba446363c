import { ApiError } from '@recycling/contract';
import i18next, { type ParseKeys, t } from 'i18next';
import type * as z from 'zod';

/**
 * A failure in a clerk's words. The texts under `AREA.errors` come before those under `errors`, and in each the
 * refused field's name comes before the error's code.
 */
export function explain(error: Error | null | undefined, area?: string): string | undefined {
  if (!error) return undefined;
  const names = error instanceof ApiError ? [error.field, error.code].filter(Boolean) : [];
  const keys = [`${area}.errors`, 'errors'].flatMap((group) => names.map((name) => `${group}.${name}`));
  return t([...keys, 'errors.other'] as ParseKeys[]);
}

const isBlank = (value: unknown): boolean =>
  value && typeof value === 'object' ? Object.values(value).every(isBlank) : !String(value ?? '').trim();

/** What a schema finds wrong, in a clerk's words. A schema of the admin's own may give a text's key as its message. */
export function explainFieldError(issue: z.core.$ZodIssue): string {
  if (i18next.exists(issue.message)) return t(issue.message as ParseKeys);
  if (issue.code === 'too_small' || issue.code === 'too_big') {
    const isSmall = issue.code === 'too_small';
    const limit = Number(isSmall ? issue.minimum : issue.maximum);
    if (issue.origin === 'string') return explainLength(issue.input, isSmall, limit);
    return t(`forms.faults.${isSmall ? (issue.origin === 'array' ? 'fewest' : 'least') : 'most'}`, { limit });
  }
  if (issue.code === 'custom' && issue.params?.longest) {
    const isSmall = [...String(issue.input)].length < issue.params.shortest;
    return explainLength(issue.input, isSmall, isSmall ? issue.params.shortest : issue.params.longest);
  }
  if (issue.code === 'invalid_type' && issue.expected === 'int') return t('forms.faults.wholeNumber');
  if (issue.code === 'invalid_type' && issue.expected === 'number') return t('forms.faults.number');
  // Only a choice can be left without any value.
  if (issue.input === undefined) return t('forms.faults.choose');
  if (isBlank(issue.input)) return t('forms.faults.required');
  if (issue.code === 'custom' && issue.params?.format === 'email') return t('forms.faults.email');
  return t(issue.code === 'invalid_format' && issue.format === 'date' ? 'forms.faults.day' : 'errors.bad_request');
}

function explainLength(text: unknown, isSmall: boolean, limit: number): string {
  return isBlank(text) ? t('forms.faults.required') : t(`forms.faults.${isSmall ? 'shortest' : 'longest'}`, { limit });
}
