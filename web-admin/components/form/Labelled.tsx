import { type ReactElement, type ReactNode, useId } from 'react';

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

export function FieldErrorText({ message }: { message?: string }): ReactElement | null {
  return message ? <small className="fault">{message}</small> : null;
}

export function Labelled({ label, hint, fault, children }: Props): ReactElement {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children({ id, 'aria-describedby': `${id}-note`, 'aria-invalid': Boolean(fault) })}
      <div id={`${id}-note`}>{fault ? <FieldErrorText message={fault} /> : hint && <small>{hint}</small>}</div>
    </div>
  );
}
