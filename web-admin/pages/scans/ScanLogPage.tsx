import { limits } from '@recycling/contract';
import { adminCalls, type ScanSearch } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayField, type TypedDay } from '../../components/form/DayField';
import { Options } from '../../components/form/fields';
import { FormField } from '../../components/form/FormField';
import { Page } from '../../components/Page';
import { useApiQuery } from '../../hooks/useApi';
import { useKeptState } from '../../hooks/useKeptState';
import { BinFilter } from '../bins/BinFilter';
import { ScanTable } from './ScanTable';

export function ScanLogPage(): ReactElement {
  const { t } = useTranslation();
  const [binId, setBinId] = useKeptState<string | null>('bin', null);
  const [result, setResult] = useKeptState<ScanSearch['result']>('result', null);
  const [day, setDay] = useKeptState<TypedDay>('day', undefined);
  const [typed, setTyped] = useKeptState('code', '');
  const bins = useApiQuery(adminCalls.listAllBins, {}).data?.items ?? [];
  const { data: digits, error } = adminCalls.searchScans.body.shape.digits.safeParse(typed.trim() || null);

  return (
    <Page title={t('common.nav.scans')} hint={t('scans.hint')}>
      <div className="card pair" role="search">
        <FormField label={t('scans.code')} hint={t('scans.codeHint', { digits: limits.referenceDigits })}>
          {(control) => (
            <input
              inputMode="numeric"
              autoComplete="off"
              value={typed}
              {...control}
              onChange={({ target }) => setTyped(target.value)}
            />
          )}
        </FormField>
        <BinFilter bins={bins} binId={binId} onChange={setBinId} />
        <FormField label={t('scans.result')}>
          {(control) => (
            <select
              {...control}
              value={result ?? ''}
              onChange={({ target }) => setResult((target.value || null) as ScanSearch['result'])}
            >
              <Options names={{ '': t('scans.anyResult'), ...t('scans.results', { returnObjects: true }) }} />
            </select>
          )}
        </FormField>
        <DayField label={t('helpdesk.day')} day={day} onChange={setDay} />
      </div>
      {error && <p className="card empty">{t('scans.tooFewDigits', { digits: limits.referenceDigits })}</p>}
      {!error && day !== null && <ScanTable search={{ binId, result, digits, day }} />}
    </Page>
  );
}
