import type { Page } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pages } from '../hooks/useApiPages';
import { QueryBoundary } from './QueryBoundary';
import { type Columns, Table } from './Table';

interface Props<Row> {
  label: string;
  query: Pages<Page<Row>>;
  columns: Columns<Row>;
  empty: string;
}

export function PagedTable<Row extends { id: string }>({ query, ...table }: Props<Row>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryBoundary query={query}>
      {({ pages }) => (
        <>
          <Table {...table} rows={pages.flatMap(({ items }) => items)} pageSize={Infinity} />
          {query.hasNextPage && (
            <button type="button" className="more" disabled={query.isFetching} onClick={() => query.fetchNextPage()}>
              {t('helpdesk.showMore')}
            </button>
          )}
        </>
      )}
    </QueryBoundary>
  );
}
