import { tones } from '@recycling/contract';
import { adminCalls, type ManagedHousehold } from '@recycling/contract/admin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MdCardGiftcard, MdLocalFireDepartment, MdStars } from 'react-icons/md';
import { useParams } from 'react-router';

import { callApi } from '../../api/http';
import { StatCard } from '../../components/StatCard';
import { shortReference } from '../../components/Links';
import { QueryBoundary } from '../../components/QueryBoundary';
import { NoteButton } from '../../components/NoteDialog';
import { Page } from '../../components/Page';
import { Warning } from '../../components/Warning';
import { useApiQuery } from '../../hooks/useApi';
import { useCityTime } from '../../hooks/useStaff';
import { formatNumber } from '../../locales/formats';
import { Codes } from './Codes';
import { Ledger } from './Ledger';
import { Members } from './Members';
import { StaffLog } from './StaffLog';
import { Vouchers } from './Vouchers';

const lists = { codes: Codes, ledger: Ledger, vouchers: Vouchers, log: StaffLog };
type ListName = keyof typeof lists;

function PauseButton({ household: { id, name, pausedAt } }: { household: ManagedHousehold }): ReactElement {
  const { t } = useTranslation();
  return (
    <NoteButton
      {...t(pausedAt ? 'households.resume' : 'households.pause', { returnObjects: true, name })}
      run={({ note }, idempotencyKey) =>
        callApi(adminCalls.pauseHousehold, { params: { id }, body: { paused: !pausedAt, note }, idempotencyKey })
      }
    />
  );
}

function HouseholdDetails({ household }: { household: ManagedHousehold }): ReactElement {
  const { t } = useTranslation();
  const cityTime = useCityTime();
  const [shown, setShown] = useState<ListName>('codes');
  const List = lists[shown];
  const { id, name, points, spendable = 0, pausedAt } = household;
  const pauseKey = household.startedPaused ? 'households.startedPaused' : 'households.pausedSince';

  return (
    <Page
      title={name}
      hint={t('households.since', { reference: shortReference(id), time: cityTime(household.createdAt) })}
      actions={<PauseButton household={household} />}
    >
      {pausedAt && <Warning text={t(pauseKey, { time: cityTime(pausedAt) })} />}
      <div className="stats">
        <StatCard
          label={t('households.points')}
          value={formatNumber(points)}
          note={t('households.earned', { points: household.lifetimePoints })}
          tone={tones.good}
          Icon={MdStars}
        />
        <StatCard
          label={t('households.maySpend')}
          value={formatNumber(Math.min(points, spendable))}
          note={t('households.maySpendWhy')}
          tone={tones.info}
          Icon={MdCardGiftcard}
        />
        <StatCard
          label={t('households.streak')}
          value={formatNumber(household.currentStreakWeeks)}
          note={t('households.bestStreak', { weeks: household.bestStreakWeeks })}
          tone={tones.warning}
          Icon={MdLocalFireDepartment}
        />
      </div>
      <Members members={household.members} household={household} />
      <div className="actions section">
        {(Object.keys(lists) as ListName[]).map((list) => (
          <button key={list} type="button" aria-pressed={list === shown} onClick={() => setShown(list)}>
            {t(`households.tabs.${list}`)}
          </button>
        ))}
      </div>
      <List householdId={id} />
    </Page>
  );
}

export function HouseholdPage(): ReactElement {
  const { id = '' } = useParams();
  return (
    <QueryBoundary query={useApiQuery(adminCalls.readHousehold, { params: { id } })}>
      {(household) => <HouseholdDetails key={id} household={household} />}
    </QueryBoundary>
  );
}
