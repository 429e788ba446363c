import { adminCalls, type ExportFormat, isBackwards } from '@recycling/contract/admin';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MdDownload } from 'react-icons/md';

import { download } from '../../api/http';
import { ErrorNotice } from '../../components/ErrorNotice';
import { DayField, type TypedDay } from '../../components/form/DayField';
import { Page } from '../../components/Page';
import { describeError } from '../../locales/errorMessages';

const exportCalls = { disposals: adminCalls.exportDisposals, vouchers: adminCalls.exportVouchers };
type Kind = keyof typeof exportCalls;

export function ExportsPage(): ReactElement {
  const { t } = useTranslation();
  const [from, setFrom] = useState<TypedDay>();
  const [to, setTo] = useState<TypedDay>();
  const [format, setFormat] = useState<ExportFormat>('xlsx');
  const isValid = from !== null && to !== null && !isBackwards(from, to);
  const fetching = useMutation({
    mutationFn: (kind: Kind) =>
      download(exportCalls[kind], { query: { from: from ?? undefined, to: to ?? undefined, format } }),
  });

  return (
    <Page title={t('common.nav.exports')} hint={t('exporting.hint')}>
      <div className="card stack narrow">
        <div className="pair">
          <DayField label={t('exporting.from')} hint={t('exporting.fromHint')} day={from} onChange={setFrom} />
          <DayField
            label={t('exporting.to')}
            hint={t('exporting.toHint')}
            error={isBackwards(from, to) ? t('errors.to') : undefined}
            day={to}
            onChange={setTo}
          />
        </div>
        <fieldset>
          <legend>{t('exporting.format')}</legend>
          {(['xlsx', 'csv'] as const).map((each) => (
            <label key={each} className="choice">
              <input type="radio" name="format" checked={format === each} onChange={() => setFormat(each)} />
              {t(`exporting.formats.${each}`)}
            </label>
          ))}
        </fieldset>
        <div className="actions">
          {(Object.keys(exportCalls) as Kind[]).map((kind) => (
            <button
              key={kind}
              type="button"
              className="primary"
              disabled={fetching.isPending || !isValid}
              onClick={() => fetching.mutate(kind)}
            >
              <MdDownload aria-hidden /> {t(`exporting.download.${kind}`)}
            </button>
          ))}
        </div>
        {fetching.isPending && <progress aria-label={t('exporting.downloading')} />}
        <ErrorNotice message={describeError(fetching.error)} />
      </div>
    </Page>
  );
}
