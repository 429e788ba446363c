import { tones } from '@recycling/contract';
import { adminCalls, type UncountedBag, usualCancelledBags } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';

import { BinLink, HouseholdLink } from '../../components/Links';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { CategoryPill, Pill } from '../../components/Pill';
import { useApiQuery } from '../../hooks/useApi';
import { useApiPages } from '../../hooks/useApiPages';
import { useCityTime } from '../../hooks/useStaff';
import { formatNumber } from '../../locales/formats';
import { CountableAt, CountBinBags, SettleBag } from './BagActions';
import { BinFilter } from '../bins/BinFilter';

export function UncountedBagsPage(): ReactElement {
  const { t } = useTranslation();
  const cityTime = useCityTime();
  const [parameters, setParameters] = useSearchParams();
  const binId = parameters.get('bin');
  const bins = useApiQuery(adminCalls.listAllBins, {}).data?.items ?? [];
  const bin = bins.find(({ id }) => id === binId);
  const query = useApiPages(adminCalls.listUncountedBags, { query: { binId: binId ?? undefined } });

  function renderActions({ id, householdName, binName, at, countableAt }: UncountedBag): ReactElement {
    const subject = `${householdName}, ${binName}, ${cityTime(at)}`;
    return (
      <div className="row-actions">
        {!countableAt && <SettleBag how="countBag" codeId={id} subject={subject} />}
        <SettleBag how="dismissBag" codeId={id} subject={subject} />
      </div>
    );
  }
  return (
    <Page title={t('common.nav.bags')} hint={t('bags.hint')}>
      <div className="card filters" role="search">
        <BinFilter
          bins={bins}
          binId={binId}
          onChange={(id) => setParameters(id ? { bin: id } : {}, { replace: true })}
        />
        {!bin && <small>{t('bags.chooseBin')}</small>}
        {bin && Boolean(query.data?.pages[0]?.items.length) && <CountBinBags bin={bin} />}
      </div>
      <PagedTable
        label={t('common.nav.bags')}
        query={query}
        columns={{
          [t('bags.wentIn')]: (bag) => (
            <>
              <BinLink id={bag.binId} name={bag.binName} /> <small>{cityTime(bag.at)}</small>
            </>
          ),
          [t('helpdesk.household')]: ({ householdId, householdName, householdBags }) => (
            <>
              <HouseholdLink id={householdId} name={householdName} />
              <small>
                {t('bags.soFar')}{' '}
                <Pill tone={householdBags > usualCancelledBags ? tones.danger : tones.neutral}>
                  {formatNumber(householdBags)}
                </Pill>
              </small>
            </>
          ),
          [t('bags.bag')]: ({ category, weightGrams: grams, result, status, countableAt }) => (
            <>
              <CategoryPill category={category} /> {grams !== null && t('helpdesk.grams', { grams })}
              <small>{t(`bags.reasons.${result === 'expired' ? status : result}`)}</small>
              {countableAt && <CountableAt time={countableAt} />}
            </>
          ),
          [t('common.actions')]: renderActions,
        }}
        empty={t('bags.none')}
      />
    </Page>
  );
}
