import { categories, categoryTones } from '@recycling/contract';
import { adminCalls, type Dashboard } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { StackedBarChart } from '../../components/StackedBarChart';
import { ErrorNotice } from '../../components/ErrorNotice';
import { BinLink, HouseholdLink } from '../../components/Links';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Page } from '../../components/Page';
import { BinStatusPill } from '../../components/Pill';
import { TableSection } from '../../components/Table';
import { Warning } from '../../components/Warning';
import { useApiQuery } from '../../hooks/useApi';
import { useCityTime } from '../../hooks/useStaff';
import { useCrewTasks } from '../bins/useCrewTasks';
import { Stats } from './Stats';
import { Flags } from './Flags';

function FailingChecks({ names }: { names: Dashboard['failingChecks'] }): ReactElement | null {
  const { t } = useTranslation();
  if (names.length === 0) return null;
  return <ErrorNotice message={[...names, 'advice' as const].map((name) => t(`dashboard.checks.${name}`)).join(' ')} />;
}

function UnspentPoints(points: Dashboard['points']): ReactElement {
  const line = useTranslation().t('dashboard.points', { ...points });
  return points.unspent > points.stockCost ? <Warning text={line} /> : <p>{line}</p>;
}

function BinsToVisit({ bins }: { bins: Dashboard['binsInTrouble'] }): ReactElement {
  const { t } = useTranslation();
  const describeTasks = useCrewTasks();
  const crewSheet = (
    <Link className="quiet" to="/bins/crew-sheet">
      {t('crew.title')}
    </Link>
  );
  return (
    <TableSection
      label={t('dashboard.toVisit')}
      actions={crewSheet}
      rows={bins}
      pageSize={10}
      columns={{
        [t('bins.bin')]: BinLink,
        [t('bins.address')]: ({ address }) => address,
        [t('common.status')]: (bin) => <BinStatusPill bin={bin} />,
        [t('crew.task')]: describeTasks,
      }}
      empty={t('crew.none')}
    />
  );
}

function Paused({ households }: { households: Dashboard['paused'] }): ReactElement {
  const { t } = useTranslation();
  const cityTime = useCityTime();
  return (
    <TableSection
      label={t('dashboard.paused')}
      rows={households}
      pageSize={10}
      columns={{
        [t('helpdesk.household')]: ({ id, name }) => <HouseholdLink id={id} name={name} />,
        [t('dashboard.pausedSince')]: ({ pausedAt }) => pausedAt && cityTime(pausedAt),
      }}
    />
  );
}

export function DashboardPage(): ReactElement {
  const { t } = useTranslation();
  const series = categories.map((key) => ({
    key,
    name: t(`common.categories.${key}`),
    colour: categoryTones[key].ink,
  }));
  return (
    <Page title={t('common.nav.dashboard')} hint={t('dashboard.hint')}>
      <QueryBoundary query={useApiQuery(adminCalls.readDashboard, {}, { isLive: true })}>
        {(dashboard) => (
          <>
            <FailingChecks names={dashboard.failingChecks} />
            <Stats {...dashboard} />
            <UnspentPoints {...dashboard.points} />
            <StackedBarChart
              title={t('dashboard.chart')}
              rows={dashboard.weeks.map((week) => ({ ...week, day: week.firstDay }))}
              series={series}
              height={260}
            />
            <Flags flags={dashboard.flags} />
            <BinsToVisit bins={dashboard.binsInTrouble} />
            {dashboard.paused.length > 0 && <Paused households={dashboard.paused} />}
          </>
        )}
      </QueryBoundary>
    </Page>
  );
}
