import { tones } from '@recycling/contract';
import { type Flag, flagRules, type HouseholdSummary } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BinLink, HouseholdLink } from '../../components/Links';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { NameAndDetail, Table } from '../../components/Table';
import { useCityTime } from '../../hooks/useStaff';

function Household({ household }: { household: HouseholdSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <p>
      <HouseholdLink {...household} />{' '}
      {household.pausedAt && <Pill tone={tones.warning}>{t('households.paused')}</Pill>}
    </p>
  );
}

function Households({ flag }: { flag: Flag }): ReactElement | null {
  const { t } = useTranslation();
  if ('household' in flag) return <Household household={flag.household} />;
  if (!('households' in flag)) return null;
  return (
    <details>
      <summary>{t('dashboard.flags.showHouseholds', { shown: flag.households.length })}</summary>
      {flag.households.map((household) => (
        <Household key={household.id} household={household} />
      ))}
    </details>
  );
}

export function Flags({ flags }: { flags: Flag[] }): ReactElement {
  const { t } = useTranslation();
  const cityTime = useCityTime();

  function describeEvidence(flag: Flag): string {
    const { days } = flagRules;
    switch (flag.kind) {
      case 'light_bags':
        return t('dashboard.flags.light_bags.evidence', flag);
      case 'weekly_limit':
        return t('dashboard.flags.weekly_limit.evidence', { ...flag, days });
      case 'new_households':
        return t('dashboard.flags.new_households.evidence', { total: flag.count, since: cityTime(flag.since) });
      case 'replaced_key':
        return t('dashboard.flags.replaced_key.evidence');
      case 'deleted_households':
        return t('dashboard.flags.deleted_households.evidence', { ...flag, days });
    }
  }
  return (
    <Section title={t('dashboard.flags.title')} hint={t('dashboard.flags.hint', flagRules)}>
      <Table
        label={t('dashboard.flags.title')}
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
    </Section>
  );
}
