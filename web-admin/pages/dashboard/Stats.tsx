import { categories, tones } from '@recycling/contract';
import { type Dashboard, dashboardRules } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MdHome, MdPendingActions, MdRecycling, MdWarningAmber } from 'react-icons/md';
import { Link } from 'react-router';

import { StatCard } from '../../components/StatCard';
import { formatNumber } from '../../locales/formats';

const countBags = (week?: Dashboard['weeks'][number]): number =>
  categories.reduce((sum, category) => sum + (week?.[category] ?? 0), 0);

export function Stats({ weeks, households, binsInService, binsInTrouble, uncountedBags }: Dashboard): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="stats">
      <StatCard
        label={t('dashboard.thisWeek')}
        value={formatNumber(countBags(weeks.at(-1)))}
        note={t('dashboard.lastWeek', { bags: countBags(weeks.at(-2)) })}
        tone={tones.good}
        Icon={MdRecycling}
      />
      <StatCard
        label={t('dashboard.active')}
        value={formatNumber(households.active)}
        note={t('dashboard.activeOf', { all: households.all, weeks: dashboardRules.activeWeeks })}
        tone={tones.info}
        Icon={MdHome}
      />
      <StatCard
        label={t('common.nav.bags')}
        value={formatNumber(uncountedBags)}
        note={uncountedBags > 0 ? <Link to="/uncounted-bags">{t('dashboard.settle')}</Link> : t('dashboard.settled')}
        tone={uncountedBags > 0 ? tones.warning : tones.neutral}
        Icon={MdPendingActions}
      />
      <StatCard
        label={t('dashboard.toVisit')}
        value={formatNumber(binsInTrouble.length)}
        note={t('dashboard.inService', { bins: binsInService })}
        tone={binsInTrouble.length > 0 ? tones.warning : tones.neutral}
        Icon={MdWarningAmber}
      />
    </div>
  );
}
