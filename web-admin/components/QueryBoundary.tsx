import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { explain } from '../locales/explain';
import { ErrorNotice } from './ErrorNotice';

interface Props<Data> {
  read: { data: Data | undefined; error: Error | null; refetch(): unknown };
  children: (data: Data) => ReactNode;
}

/** A failed refresh keeps what was loaded, under the error. */
export function QueryBoundary<Data>({ read: { data, error, refetch }, children }: Props<Data>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ErrorNotice message={explain(error)} onRetry={() => refetch()} />
      {data === undefined ? !error && <progress aria-label={t('common.loading')} /> : children(data)}
    </>
  );
}
