import { adminCalls, crewJobsOf } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BinLink } from '../components/Links';
import { Loaded } from '../components/Loaded';
import { Page } from '../components/Page';
import { PrintButton } from '../components/PrintButton';
import { Table } from '../components/Table';
import { useRead } from '../hooks/useCalls';
import { useCityTime } from '../hooks/useStaff';
import { useCrewJobs } from './bins/useCrewJobs';

export function CrewSheetPage(): ReactElement {
  const { t } = useTranslation();
  const cityTime = useCityTime();
  const jobsOf = useCrewJobs();
  const read = useRead(adminCalls.listAllBins, {}, { isLive: true });
  const hint = read.data ? t('crew.hint', { time: cityTime(new Date(read.dataUpdatedAt).toISOString()) }) : '';

  return (
    <Page title={t('crew.title')} hint={hint} actions={<PrintButton disabled={!read.data} />}>
      <Loaded read={read}>
        {({ items }) => (
          <Table
            label={t('crew.title')}
            rows={items.filter((bin) => crewJobsOf(bin).length > 0)}
            rowsAtATime={Infinity}
            columns={{
              [t('crew.done')]: () => <span className="tick-box" />,
              [t('bins.bin')]: BinLink,
              [t('bins.id')]: ({ id }) => id,
              [t('bins.address')]: ({ address, lat, lon }) => address || `${lat}, ${lon}`,
              [t('crew.job')]: (bin) => jobsOf(bin).join(' · '),
            }}
            empty={t('crew.none')}
          />
        )}
      </Loaded>
    </Page>
  );
}
