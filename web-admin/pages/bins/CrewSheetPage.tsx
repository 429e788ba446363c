import { adminCalls, listCrewTasks } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BinLink } from '../../components/Links';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Page } from '../../components/Page';
import { PrintButton } from '../../components/PrintButton';
import { Table } from '../../components/Table';
import { useApiQuery } from '../../hooks/useApi';
import { useCityTime } from '../../hooks/useStaff';
import { useCrewTasks } from './useCrewTasks';

export function CrewSheetPage(): ReactElement {
  const { t } = useTranslation();
  const cityTime = useCityTime();
  const describeTasks = useCrewTasks();
  const query = useApiQuery(adminCalls.listAllBins, {}, { isLive: true });
  const hint = query.data ? t('crew.hint', { time: cityTime(new Date(query.dataUpdatedAt).toISOString()) }) : '';

  return (
    <Page title={t('crew.title')} hint={hint} actions={<PrintButton disabled={!query.data} />}>
      <QueryBoundary query={query}>
        {({ items }) => (
          <Table
            label={t('crew.title')}
            rows={items.filter((bin) => listCrewTasks(bin).length > 0)}
            pageSize={Infinity}
            columns={{
              [t('crew.done')]: () => <span className="tick-box" />,
              [t('bins.bin')]: BinLink,
              [t('bins.id')]: ({ id, firmware }) => (
                <>
                  {id} {firmware && <small>{`${t('binPage.firmware')} ${firmware}`}</small>}
                </>
              ),
              [t('bins.address')]: ({ address, lat, lon }) => address || `${lat}, ${lon}`,
              [t('crew.task')]: describeTasks,
            }}
            empty={t('crew.none')}
          />
        )}
      </QueryBoundary>
    </Page>
  );
}
