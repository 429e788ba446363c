import type { ReactElement, ReactNode } from 'react';

import { describeError } from '../../locales/errorMessages';
import { ErrorNotice } from '../ErrorNotice';

interface Props {
  /** The group of translations that explains the server's errors. */
  area: string;
  button: string;
  mutation: { mutate(): void; isPending: boolean; error: Error | null };
  children: ReactNode;
}

export function CardForm({ area, button, mutation, children }: Props): ReactElement {
  return (
    <form
      className="card stack"
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        mutation.mutate();
      }}
    >
      {children}
      <ErrorNotice message={describeError(mutation.error, area)} />
      <button className="primary" disabled={mutation.isPending}>
        {button}
      </button>
    </form>
  );
}
