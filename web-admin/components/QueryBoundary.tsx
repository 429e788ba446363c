import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../locales/errorMessages';
import { ErrorNotice } from './ErrorNotice';

interface Props<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  children: (data: Data) => ReactNode;
}

/** A failed refresh keeps what was loaded, under the error. */
export function QueryBoundary<Data>({ query: { data, error, refetch }, children }: Props<Data>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ErrorNotice message={describeError(error)} onRetry={() => refetch()} />
      {data === undefined ? !error && <progress aria-label={t('common.loading')} /> : children(data)}
    </>
  );
}
