import { adminCalls, type LoggedAction } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HouseholdLink } from '../../components/Links';
import { PagedTable } from '../../components/PagedTable';
import { type Columns, NameAndDetail } from '../../components/Table';
import { useApiPages } from '../../hooks/useApiPages';
import { useCityTime } from '../../hooks/useStaff';

/** Of one household, or of all. */
export function StaffLog({ householdId }: { householdId?: string }): ReactElement {
  const { t } = useTranslation();
  const cityTime = useCityTime();
  const householdColumn: Columns<LoggedAction> = {
    [t('helpdesk.household')]: (row) =>
      row.householdId && row.household && <HouseholdLink id={row.householdId} name={row.household} />,
  };
  return (
    <PagedTable<LoggedAction>
      label={t('households.tabs.log')}
      query={useApiPages(adminCalls.listStaffActions, { query: { householdId } })}
      columns={{
        [t('helpdesk.time')]: ({ at }) => cityTime(at),
        ...(householdId === undefined && householdColumn),
        [t('households.log.action')]: ({ action, subject }) => (
          <NameAndDetail name={t(`households.log.actions.${action}`)} detail={subject ?? ''} />
        ),
        [t('helpdesk.note')]: ({ note }) => note || <span className="hint">{t('households.log.noNote')}</span>,
        [t('households.log.operator')]: ({ operator }) => operator,
      }}
      empty={t('households.log.none')}
    />
  );
}
