import { type Flag, flagRules } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BinLink, HouseholdLink } from '../../components/Links';
import { NameAndDetail, TableSection } from '../../components/Table';
import { useCityTime } from '../../hooks/useStaff';

function Households({ flag }: { flag: Flag }): ReactElement | null {
  const { t } = useTranslation();
  if ('household' in flag) return <HouseholdLink {...flag.household} />;
  if (!('households' in flag)) return null;
  return (
    <details>
      <summary>{t('dashboard.flags.showHouseholds', { shown: flag.households.length })}</summary>
      {flag.households.map((household) => (
        <p key={household.id}>
          <HouseholdLink {...household} />
        </p>
      ))}
    </details>
  );
}

export function Flags({ flags }: { flags: Flag[] }): ReactElement {
  const { t } = useTranslation();
  const cityTime = useCityTime();

  function describeEvidence(flag: Flag): string {
    const since = 'since' in flag && cityTime(flag.since);
    return t(`dashboard.flags.${flag.kind}.evidence`, { replace: { ...flag, since, days: flagRules.days } });
  }
  return (
    <TableSection
      label={t('dashboard.flags.title')}
      hint={t('dashboard.flags.hint', flagRules)}
      rows={flags}
      pageSize={10}
      columns={{
        [t('dashboard.flags.what')]: (flag) => (
          <NameAndDetail name={t(`dashboard.flags.${flag.kind}.name`)} detail={describeEvidence(flag)} />
        ),
        [t('helpdesk.household')]: (flag) => <Households flag={flag} />,
        [t('bins.bin')]: (flag) => 'bin' in flag && <BinLink {...flag.bin} />,
        // Only the day of a deleted household's bag is kept.
        [t('dashboard.flags.latest')]: ({ kind, at }) => kind !== 'deleted_households' && cityTime(at),
      }}
      empty={t('dashboard.flags.none')}
    />
  );
}
