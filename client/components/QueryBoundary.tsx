import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiQuery } from '@/hooks/useApiQuery';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

interface Props<Data> {
  read: ApiQuery<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, cached or fresh. Without data, shows a spinner, or the error and a retry button. */
export function QueryBoundary<Data>({ read: { data, failure, refresh }, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  if (data !== undefined) return children(data);
  if (!failure) return <Spinner />;
  return (
    <EmptyState icon="cloud-offline-outline" title={t('common.loadFailed')} hint={failure.text}>
      <Button look="secondary" icon="refresh" label={t('common.retry')} onPress={() => refresh()} />
    </EmptyState>
  );
}
