import type { ReactElement, ReactNode } from 'react';

import { ErrorNotice } from './ErrorNotice';

interface Props<Data> {
  read: { data: Data | undefined; error: Error | null; refetch(): unknown };
  children: (data: Data) => ReactNode;
}

/** A failed refresh keeps what was loaded, under the error. */
export function Loaded<Data>({ read: { data, error, refetch }, children }: Props<Data>): ReactElement {
  return (
    <>
      <ErrorNotice message={error?.message} onRetry={() => refetch()} />
      {data === undefined ? !error && <progress aria-label="Loading" /> : children(data)}
    </>
  );
}
