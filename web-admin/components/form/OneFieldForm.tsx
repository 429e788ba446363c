import type { ComponentProps, ReactElement } from 'react';

import { describeError } from '../../locales/errorMessages';
import { ErrorNotice } from '../ErrorNotice';
import { FormField } from './FormField';

interface Props {
  /** The group of translations that explains the server's errors. */
  area: string;
  label: string;
  hint: string;
  button: string;
  input: ComponentProps<'input'>;
  onType: (text: string) => void;
  mutation: { mutate(): void; isPending: boolean; error: Error | null };
}

export function OneFieldForm({ area, label, hint, button, input, onType, mutation }: Props): ReactElement {
  return (
    <form
      className="card stack"
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        mutation.mutate();
      }}
    >
      <FormField label={label} hint={hint}>
        {(control) => <input autoFocus {...control} {...input} onChange={({ target }) => onType(target.value)} />}
      </FormField>
      <ErrorNotice message={describeError(mutation.error, area)} />
      <button className="primary" disabled={mutation.isPending}>
        {button}
      </button>
    </form>
  );
}
