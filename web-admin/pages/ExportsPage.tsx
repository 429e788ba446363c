import { adminCalls } from '@recycling/contract/admin';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { MdDownload } from 'react-icons/md';

import { download } from '../api/http';
import { Labelled } from '../components/form/Labelled';
import { Page } from '../components/Page';
import { ErrorNotice } from '../components/ErrorNotice';

const exportCalls = { disposals: adminCalls.exportDisposals, vouchers: adminCalls.exportVouchers };
type Kind = keyof typeof exportCalls;

export function ExportsPage(): ReactElement {
  const [query, setQuery] = useState<{ from?: string; to?: string }>({});
  const fetching = useMutation({ mutationFn: (kind: Kind) => download(exportCalls[kind], { query }, `${kind}.csv`) });

  const dayField = (name: keyof typeof query, label: string): ReactElement => (
    <Labelled label={label} hint="Left empty, there is no limit.">
      {(control) => (
        <input
          type="date"
          {...control}
          onChange={({ target }) => setQuery({ ...query, [name]: target.value || undefined })}
        />
      )}
    </Labelled>
  );

  return (
    <Page title="Exports" hint="CSV files with no personal data and no voucher codes. Their times are in UTC.">
      <div className="card stack narrow">
        <div className="pair">
          {dayField('from', 'First day')}
          {dayField('to', 'Last day')}
        </div>
        <div className="actions">
          {(Object.keys(exportCalls) as Kind[]).map((kind) => (
            <button
              key={kind}
              type="button"
              className="primary"
              disabled={fetching.isPending}
              onClick={() => fetching.mutate(kind)}
            >
              <MdDownload aria-hidden /> Download {kind}
            </button>
          ))}
        </div>
        {fetching.isPending && <progress aria-label="Downloading" />}
        <ErrorNotice message={fetching.error?.message} />
      </div>
    </Page>
  );
}
