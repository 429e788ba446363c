import { adminCalls, csvOptions, type ManagedBin, maxKeysAtOnce } from '@recycling/contract/admin';
import { stringify } from 'csv-stringify/browser/esm/sync';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi, saveFile } from '../../api/http';
import { FormDialog } from '../../components/form/FormDialog';
import { FormField } from '../../components/form/FormField';
import { NameAndDetail, Table } from '../../components/Table';

/** Bins that were shown without a key must still have none, or a working key could be revoked by accident. */
async function makeKeys(bins: ManagedBin[], idempotencyKey: string): Promise<{ key: string }[]> {
  const body = { binIds: bins.map(({ id }) => id), keyless: bins.every(({ hasKey }) => !hasKey) };
  return (await callApi(adminCalls.makeBinKeys, { body, idempotencyKey })).items;
}

function NewKey({ binId, value }: { binId: string; value: string }): ReactElement {
  const { t } = useTranslation();
  const input = useRef<HTMLInputElement>(null);
  const [isCopied, setCopied] = useState(false);
  function copy(): void {
    input.current?.select();
    // navigator.clipboard is missing on plain http.
    setCopied(document.execCommand('copy'));
  }
  return (
    <>
      <FormField label={t('bins.keys.label')} hint={t('bins.keys.shownOnce', { id: binId })}>
        {(control) => (
          <input ref={input} readOnly autoFocus value={value} {...control} onFocus={({ target }) => target.select()} />
        )}
      </FormField>
      <button type="button" className="primary" aria-live="polite" onClick={copy}>
        {t(isCopied ? 'bins.keys.copied' : 'bins.keys.copy')}
      </button>
    </>
  );
}

export function KeyDialog({ bin, onClose }: { bin: ManagedBin; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [key, setKey] = useState<string>();
  const run = async (_values: object, idempotencyKey: string): Promise<void> =>
    setKey((await makeKeys([bin], idempotencyKey))[0]?.key);
  return (
    <FormDialog
      title={t('bins.keys.title', { name: bin.name })}
      action={key ? undefined : { label: t('bins.keys.make'), run, staysOpen: true }}
      onClose={onClose}
    >
      {key ? <NewKey binId={bin.id} value={key} /> : <p>{t(bin.hasKey ? 'bins.keys.replacing' : 'bins.keys.first')}</p>}
    </FormDialog>
  );
}

function saveKeys(keys: object[]): void {
  const text = stringify(keys, { ...csvOptions, bom: true, header: true, columns: ['id', 'name', 'address', 'key'] });
  saveFile(new Blob([text], { type: 'text/csv' }), 'bin-keys.csv');
}

export function MissingKeysDialog({ keyless, onClose }: { keyless: ManagedBin[]; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [keys, setKeys] = useState<object[]>();
  const bins = keyless.slice(0, maxKeysAtOnce);

  async function run(_values: object, idempotencyKey: string): Promise<void> {
    const made = await makeKeys(bins, idempotencyKey);
    setKeys(made);
    saveKeys(made);
  }
  return (
    <FormDialog
      title={t('bins.keys.allTitle')}
      action={keys ? undefined : { label: t('bins.keys.makeAndDownload'), run, staysOpen: true }}
      onClose={onClose}
    >
      {keys ? (
        <>
          <p role="status">{t('bins.keys.made')}</p>
          <button type="button" onClick={() => saveKeys(keys)}>
            {t('bins.keys.downloadAgain')}
          </button>
        </>
      ) : (
        <>
          <p>{t('bins.keys.allEffect')}</p>
          {keyless.length > bins.length && <p>{t('bins.keys.firstOnly', { most: maxKeysAtOnce })}</p>}
          <Table
            label={t('bins.keys.allTitle')}
            rows={bins}
            columns={{
              [t('bins.bin')]: ({ name, address }) => <NameAndDetail name={name} detail={address} />,
              [t('bins.id')]: ({ id }) => id,
            }}
          />
        </>
      )}
    </FormDialog>
  );
}
