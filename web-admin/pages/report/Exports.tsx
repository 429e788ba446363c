import { adminCalls, type ExportFormat } from '@recycling/contract/admin';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MdDownload } from 'react-icons/md';

import { download } from '../../api/http';
import { ErrorNotice } from '../../components/ErrorNotice';
import { describeError } from '../../locales/errorMessages';

const kinds = ['disposals', 'issued', 'used'] as const;

/** The rows behind the report's figures, for the same days. */
export function Exports({ days }: { days: { from: string; to: string } }): ReactElement {
  const { t } = useTranslation();
  const [format, setFormat] = useState<ExportFormat>('xlsx');
  const downloading = useMutation({
    mutationFn: (kind: (typeof kinds)[number]) =>
      kind === 'disposals'
        ? download(adminCalls.exportDisposals, { query: { ...days, format } })
        : download(adminCalls.exportVouchers, { query: { ...days, format, by: kind } }),
  });

  return (
    <div className="card stack exports">
      <div className="actions" role="radiogroup" aria-label={t('report.exports.format')}>
        {(['xlsx', 'csv'] as const).map((each) => (
          <label key={each} className="choice">
            <input type="radio" name="format" checked={format === each} onChange={() => setFormat(each)} />
            {t(`report.exports.${each}`)}
          </label>
        ))}
      </div>
      <div className="actions">
        {kinds.map((kind) => (
          <button key={kind} type="button" disabled={downloading.isPending} onClick={() => downloading.mutate(kind)}>
            <MdDownload aria-hidden /> {t(`report.exports.${kind}`)}
          </button>
        ))}
      </div>
      <small>{t('report.exports.hint')}</small>
      {downloading.isPending && <progress aria-label={t('report.exports.downloading')} />}
      <ErrorNotice message={describeError(downloading.error)} />
    </div>
  );
}
