import { adminCalls, type ManagedCode } from '@recycling/contract/admin';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BinLink } from '../../components/Links';
import { PagedTable } from '../../components/PagedTable';
import { CategoryPill } from '../../components/Pill';
import { NameAndDetail } from '../../components/Table';
import { useApiPages } from '../../hooks/useApiPages';
import { useCityTime } from '../../hooks/useStaff';
import { CountableAt, SettleBag, TakeBagBack } from '../bags/BagActions';
import { BagStatePill, CodeStatusPill, ScanResultPill } from '../scans/Pills';

function Scans({ code: { scans, scanCount } }: { code: ManagedCode }): ReactElement {
  const { t } = useTranslation();
  const cityTime = useCityTime();
  if (scanCount === 0) return <small>{t('households.codes.noScan')}</small>;
  return (
    <details>
      <summary>{t('households.codes.scans', { count: scanCount })}</summary>
      {scans.map((scan) => (
        <p key={scan.id} className="scan">
          {t(`scans.steps.${scan.kind}`)} <ScanResultPill {...scan} />
          <small>
            <BinLink id={scan.binId} name={scan.binName} />, {cityTime(scan.at)}
          </small>
        </p>
      ))}
      {scanCount > scans.length && <small>{t('households.codes.moreScans')}</small>}
    </details>
  );
}

export function Codes({ householdId }: { householdId: string }): ReactElement {
  const { t } = useTranslation();
  const cityTime = useCityTime();

  function renderBag({ bag }: ManagedCode): ReactNode {
    if (!bag) return null;
    const { state, weightGrams: grams, binName, at } = bag;
    return (
      <>
        <BagStatePill state={state} /> {grams !== null && t('helpdesk.grams', { grams })}
        <small>{`${binName}, ${cityTime(at)}`}</small>
      </>
    );
  }
  function renderActions({ id, digits, bag }: ManagedCode): ReactNode {
    if (!bag) return null;
    if (bag.countableAt) return <CountableAt time={bag.countableAt} />;
    const which = { codeId: id, subject: `${t('scans.code')} ${digits}, ${bag.binName}, ${cityTime(bag.at)}` };
    return (
      <div className="row-actions">
        {(bag.state === 'uncounted' || bag.state === 'dismissed') && <SettleBag how="countBag" {...which} />}
        {(bag.state === 'confirmed' || bag.state === 'counted') && <TakeBagBack {...which} />}
      </div>
    );
  }
  return (
    <PagedTable
      label={t('households.tabs.codes')}
      query={useApiPages(adminCalls.listHouseholdCodes, { params: { id: householdId } })}
      columns={{
        [t('scans.code')]: ({ digits, createdAt }) => <NameAndDetail name={digits} detail={cityTime(createdAt)} />,
        [t('common.status')]: ({ category, status }) => (
          <>
            <CategoryPill category={category} /> <CodeStatusPill status={status} />
          </>
        ),
        [t('bags.bag')]: renderBag,
        [t('bins.scans')]: (code) => <Scans code={code} />,
        [t('common.actions')]: renderActions,
      }}
      empty={t('households.codes.none')}
    />
  );
}
