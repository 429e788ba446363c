import { tones } from '@recycling/contract';
import { adminCalls, type ManagedVoucher } from '@recycling/contract/admin';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '../../api/http';
import { NoteButton } from '../../components/NoteDialog';
import { PagedTable } from '../../components/PagedTable';
import { Pill } from '../../components/Pill';
import { NameAndDetail } from '../../components/Table';
import { useApiPages } from '../../hooks/useApiPages';
import { useCityTime } from '../../hooks/useStaff';

const statusTones = { issued: tones.good, used: tones.info, expired: tones.neutral, unknown: tones.neutral };

export function Vouchers({ householdId }: { householdId: string }): ReactElement {
  const { t } = useTranslation();
  const cityTime = useCityTime();

  function renderActions({ id, title, usedAt, expiresAt }: ManagedVoucher): ReactNode {
    if (!usedAt) return null;
    return (
      <div className="row-actions">
        <NoteButton
          {...t('households.reopen', { returnObjects: true, title, time: cityTime(expiresAt) })}
          subject={title}
          run={({ note }, idempotencyKey) =>
            callApi(adminCalls.reopenVoucher, { params: { id }, body: { note, usedAt }, idempotencyKey })
          }
        />
      </div>
    );
  }
  return (
    <PagedTable
      label={t('households.tabs.vouchers')}
      query={useApiPages(adminCalls.listHouseholdVouchers, { params: { id: householdId } })}
      columns={{
        [t('households.vouchers.reward')]: ({ title, partner }) => <NameAndDetail name={title} detail={partner} />,
        [t('scans.code')]: ({ codeEnd }) => `…${codeEnd}`,
        [t('households.vouchers.bought')]: ({ issuedAt }) => cityTime(issuedAt),
        [t('scans.goodUntil')]: ({ expiresAt }) => cityTime(expiresAt),
        [t('common.status')]: ({ status, usedAt }) => (
          <>
            <Pill tone={statusTones[status]}>{t(`households.vouchers.statuses.${status}`)}</Pill>
            {usedAt && <small>{cityTime(usedAt)}</small>}
          </>
        ),
        [t('common.actions')]: renderActions,
      }}
      empty={t('households.vouchers.none')}
    />
  );
}
