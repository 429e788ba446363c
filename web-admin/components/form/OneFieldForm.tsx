import type { ComponentProps, ReactElement } from 'react';

import { explain } from '../../locales/explain';
import { ErrorNotice } from '../ErrorNotice';
import { Labelled } from './Labelled';

interface Props {
  /** Whose texts explain a refusal. */
  area: string;
  label: string;
  hint: string;
  button: string;
  input: ComponentProps<'input'>;
  onType: (text: string) => void;
  write: { mutate(): void; isPending: boolean; error: Error | null };
}

export function OneFieldForm({ area, label, hint, button, input, onType, write }: Props): ReactElement {
  return (
    <form
      className="card stack"
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        write.mutate();
      }}
    >
      <Labelled label={label} hint={hint}>
        {(control) => <input autoFocus {...control} {...input} onChange={({ target }) => onType(target.value)} />}
      </Labelled>
      <ErrorNotice message={explain(write.error, area)} />
      <button className="primary" disabled={write.isPending}>
        {button}
      </button>
    </form>
  );
}
