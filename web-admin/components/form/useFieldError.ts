import { createContext, use } from 'react';
import { type FieldError, get, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** What someone else has saved meanwhile in fields that were also changed in this form. */
export const ConflictsContext = createContext<Record<string, unknown>>({});

/** What is wrong with the form's field of that name. `names` has the words for the values of a choice. */
export function useFieldError(name: string, names?: Record<string, string>): string | undefined {
  const { t } = useTranslation();
  const fault = get(useFormState().errors, name) as FieldError | undefined;
  const conflicts = use(ConflictsContext);
  const message = fault?.message ?? fault?.root?.message;
  if (message || !(name in conflicts)) return message;

  const saved = conflicts[name] ?? '';
  const value = names ? names[String(saved)] : typeof saved === 'object' ? '' : String(saved);
  return value ? t('forms.changedTo', { value }) : t('forms.changedToo');
}
