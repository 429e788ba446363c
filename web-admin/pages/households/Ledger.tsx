import { type PointEntry, tones } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedTable } from '../../components/PagedTable';
import { Pill } from '../../components/Pill';
import { NameAndDetail } from '../../components/Table';
import { useApiPages } from '../../hooks/useApiPages';
import { useCityTime } from '../../hooks/useStaff';

export function Ledger({ householdId }: { householdId: string }): ReactElement {
  const { t } = useTranslation();
  const cityTime = useCityTime();
  const describeEntry = ({ category, binName, reward, episode }: PointEntry): string =>
    [category && t(`common.categories.${category}`), binName, reward, episode].filter(Boolean).join(', ');

  return (
    <PagedTable
      label={t('households.tabs.ledger')}
      query={useApiPages(adminCalls.listHouseholdPoints, { params: { id: householdId } })}
      columns={{
        [t('helpdesk.time')]: ({ at }) => cityTime(at),
        [t('households.ledger.reason')]: (entry) => (
          <NameAndDetail name={t(`households.ledger.reasons.${entry.reason}`)} detail={describeEntry(entry)} />
        ),
        [t('households.points')]: ({ delta }) => (
          <Pill tone={delta > 0 ? tones.good : tones.neutral}>{t('households.ledger.delta', { delta })}</Pill>
        ),
      }}
      empty={t('households.ledger.none')}
    />
  );
}
