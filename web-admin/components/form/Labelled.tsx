import { createContext, type ReactElement, type ReactNode, use, useId } from 'react';
import { type FieldError, get, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

interface ControlProps {
  id: string;
  'aria-describedby': string;
  'aria-invalid': boolean;
}

interface Props {
  label: string;
  hint?: string;
  fault?: string;
  children: (control: ControlProps) => ReactNode;
}

export function Fault({ message }: { message?: string }): ReactElement | null {
  return message ? <small className="fault">{message}</small> : null;
}

export function Labelled({ label, hint, fault, children }: Props): ReactElement {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children({ id, 'aria-describedby': `${id}-note`, 'aria-invalid': Boolean(fault) })}
      <div id={`${id}-note`}>{fault ? <Fault message={fault} /> : hint && <small>{hint}</small>}</div>
    </div>
  );
}

/** What someone else has saved meanwhile in fields that were also changed in this form. */
export const ConflictsContext = createContext<Record<string, unknown>>({});

/** What is wrong with the form's field of that name. `names` has the words for the values of a choice. */
export function useFault(name: string, names?: Record<string, string>): string | undefined {
  const { t } = useTranslation();
  const fault = get(useFormState().errors, name) as FieldError | undefined;
  const conflicts = use(ConflictsContext);
  const message = fault?.message ?? fault?.root?.message;
  if (message || !(name in conflicts)) return message;

  const saved = conflicts[name] ?? '';
  const value = names ? names[String(saved)] : typeof saved === 'object' ? '' : String(saved);
  return value ? t('forms.changedTo', { value }) : t('forms.changedToo');
}
