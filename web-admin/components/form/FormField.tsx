import { type ComponentProps, type ReactElement, type ReactNode, useId } from 'react';

interface ControlProps {
  id: string;
  'aria-describedby': string;
  'aria-invalid': boolean;
}

export interface Labels {
  label: string;
  hint?: string;
  error?: string;
}

interface Props extends Labels {
  children: (control: ControlProps) => ReactNode;
}

export function FieldErrorText({ message }: { message?: string }): ReactElement | null {
  return message ? <small className="field-error">{message}</small> : null;
}

export function FormField({ label, hint, error, children }: Props): ReactElement {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children({ id, 'aria-describedby': `${id}-note`, 'aria-invalid': Boolean(error) })}
      <div id={`${id}-note`}>{error ? <FieldErrorText message={error} /> : hint && <small>{hint}</small>}</div>
    </div>
  );
}

export function Input({ label, hint, error, ...input }: Labels & ComponentProps<'input'>): ReactElement {
  return (
    <FormField label={label} hint={hint} error={error}>
      {(control) => <input autoComplete="off" {...control} {...input} />}
    </FormField>
  );
}

export function Select({ label, hint, error, ...select }: Labels & ComponentProps<'select'>): ReactElement {
  return (
    <FormField label={label} hint={hint} error={error}>
      {(control) => <select {...control} {...select} />}
    </FormField>
  );
}
