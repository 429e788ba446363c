import { type FieldError, get, useFormState } from 'react-hook-form';

export function useFieldError(name: string): string | undefined {
  const error = get(useFormState().errors, name) as FieldError | undefined;
  return error?.message ?? error?.root?.message;
}
