import { toNestErrors } from '@hookform/resolvers';
import type { FieldValues, Resolver } from 'react-hook-form';
import type * as z from 'zod';

import { describeIssue } from '../../locales/errorMessages';

/** Checks a form with the server's own schema, whose messages are English and for programmers. */
export function schemaResolver<Values extends FieldValues>(schema: z.ZodType<Values, Values>): Resolver<Values> {
  return (values, _context, options) => {
    const { data, error } = schema.safeParse(values, { reportInput: true });
    if (!error) return { values: data, errors: {} };
    // Reversed, so that a field keeps its first error.
    const fieldErrors = error.issues
      .map((issue) => [issue.path.join('.'), { type: issue.code, message: describeIssue(issue) }])
      .reverse();
    return { values: {}, errors: toNestErrors<Values>(Object.fromEntries(fieldErrors), options) };
  };
}
