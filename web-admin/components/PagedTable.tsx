import type { Page } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pages } from '../hooks/usePages';
import { QueryBoundary } from './QueryBoundary';
import { type Columns, Table } from './Table';

interface Props<Row> {
  label: string;
  read: Pages<Page<Row>>;
  columns: Columns<Row>;
  empty: string;
}

export function PagedTable<Row extends { id: string }>({ read, ...table }: Props<Row>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryBoundary read={read}>
      {({ pages }) => (
        <>
          <Table {...table} rows={pages.flatMap(({ items }) => items)} rowsAtATime={Infinity} />
          {read.hasNextPage && (
            <button type="button" className="more" disabled={read.isFetching} onClick={() => read.fetchNextPage()}>
              {t('oversight.showMore')}
            </button>
          )}
        </>
      )}
    </QueryBoundary>
  );
}
