import { adminCalls, type LoggedScan, type ScanSearch } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BinLink, HouseholdLink } from '../../components/Links';
import { PagedTable } from '../../components/PagedTable';
import { CategoryPill } from '../../components/Pill';
import { type Columns, Table } from '../../components/Table';
import { useApiPages } from '../../hooks/useApiPages';
import { useCityTime } from '../../hooks/useStaff';
import { BagStatePill, CodeStatusPill, ScanResultPill } from './Pills';

export function ScanTable({ search }: { search: ScanSearch }): ReactElement {
  const { t } = useTranslation();
  const cityTime = useCityTime();
  const log = useApiPages(adminCalls.searchScans, { body: search });
  const codes = search.digits ? log.data?.pages[0]?.codes : undefined;
  const binColumn: Columns<LoggedScan> = {
    [t('bins.bin')]: ({ binId, binName }) => <BinLink id={binId} name={binName} />,
  };

  return (
    <>
      {codes && (
        <Table
          label={t('scans.codes')}
          rows={codes}
          columns={{
            [t('scans.codeOf')]: (code) => <HouseholdLink id={code.householdId} name={code.household} />,
            [t('helpdesk.category')]: ({ category }) => <CategoryPill category={category} />,
            [t('common.status')]: ({ status }) => <CodeStatusPill status={status} />,
            [t('scans.made')]: ({ createdAt }) => cityTime(createdAt),
            [t('scans.goodUntil')]: ({ expiresAt }) => cityTime(expiresAt),
          }}
          empty={t('scans.noCode')}
        />
      )}
      <PagedTable<LoggedScan>
        label={t('bins.scans')}
        query={log}
        columns={{
          [t('helpdesk.time')]: ({ at, bagAt }) => (
            <>
              {cityTime(at)}
              {bagAt && cityTime(bagAt) !== cityTime(at) && (
                <small>{t('scans.wentIn', { time: cityTime(bagAt) })}</small>
              )}
            </>
          ),
          ...(search.binId === null && binColumn),
          [t('scans.step')]: ({ kind }) => t(`scans.steps.${kind}`),
          [t('scans.result')]: (scan) => (
            <>
              <ScanResultPill {...scan} /> {scan.outcome && <BagStatePill state={scan.outcome} />}
            </>
          ),
          [t('helpdesk.category')]: ({ category, weightGrams: grams }) => (
            <>
              {category && <CategoryPill category={category} />} {grams !== null && t('helpdesk.grams', { grams })}
            </>
          ),
          [t('helpdesk.household')]: ({ householdId, household }) =>
            householdId && household && <HouseholdLink id={householdId} name={household} />,
        }}
        empty={t('scans.none')}
      />
    </>
  );
}
