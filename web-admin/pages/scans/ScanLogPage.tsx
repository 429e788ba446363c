import { limits } from '@recycling/contract';
import { adminCalls, type ScanSearch } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayField, type TypedDay } from '../../components/form/DayField';
import { Options } from '../../components/form/fields';
import { Input, Select } from '../../components/form/FormField';
import { Page } from '../../components/Page';
import { useApiQuery } from '../../hooks/useApi';
import { usePageState } from '../../hooks/usePageState';
import { BinFilter } from '../bins/BinFilter';
import { ScanTable } from './ScanTable';

export function ScanLogPage(): ReactElement {
  const { t } = useTranslation();
  const [binId, setBinId] = usePageState<string | null>('bin', null);
  const [result, setResult] = usePageState<ScanSearch['result']>('result', null);
  const [day, setDay] = usePageState<TypedDay>('day', undefined);
  const [typed, setTyped] = usePageState('code', '');
  const bins = useApiQuery(adminCalls.listAllBins, {}).data?.items ?? [];
  const { data: digits, error } = adminCalls.searchScans.body.shape.digits.safeParse(typed.trim() || null);

  return (
    <Page title={t('common.nav.scans')} hint={t('scans.hint')}>
      <div className="card pair" role="search">
        <Input
          label={t('scans.code')}
          hint={t('scans.codeHint', { digits: limits.referenceDigits })}
          inputMode="numeric"
          value={typed}
          onChange={({ target }) => setTyped(target.value)}
        />
        <BinFilter bins={bins} binId={binId} onChange={setBinId} />
        <Select
          label={t('scans.result')}
          value={result ?? ''}
          onChange={({ target }) => setResult((target.value || null) as ScanSearch['result'])}
        >
          <Options names={{ '': t('scans.anyResult'), ...t('scans.results', { returnObjects: true }) }} />
        </Select>
        <DayField label={t('helpdesk.day')} day={day} onChange={setDay} />
      </div>
      {error && <p className="card empty">{t('scans.tooFewDigits', { digits: limits.referenceDigits })}</p>}
      {!error && day !== null && <ScanTable search={{ binId, result, digits, day }} />}
    </Page>
  );
}
