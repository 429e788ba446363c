import { ApiError, importLimits, type ImportReport } from '@recycling/contract';
import { adminCalls, type ImportQuery } from '@recycling/contract/admin';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '../../api/http';
import { ErrorNotice } from '../ErrorNotice';
import { FormDialog } from '../form/FormDialog';
import { FormField } from '../form/FormField';
import { type ImportChoices, ImportOptions } from './ImportOptions';
import { ImportSummary } from './ImportSummary';

type Given = ImportChoices & { file?: File };

function queryOf({ categories = [], headings = {}, file, sheet, ...plain }: Given): Partial<ImportQuery> {
  const columns = Object.entries(headings).flatMap(([field, heading]) =>
    heading === null || heading.trim() ? `${field}=${heading ?? ''}` : [],
  );
  return {
    ...plain,
    sheet: sheet?.trim() || undefined,
    categories: categories.join() || undefined,
    columns: columns.join('\n') || undefined,
  };
}

/** Only what has been previewed can be applied: any change asks for a new preview. */
export function ImportDialog({ kind, onClose }: { kind: ImportQuery['kind']; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [given, setGiven] = useState<Given>({});
  const [result, setResult] = useState<{ of: Given; report?: ImportReport; refusal?: string }>();
  const report = result?.of === given ? result.report : undefined;
  const apply = report?.outcome === 'previewed';
  const give = (change: Given): void => setGiven({ ...given, ...change });
  const isTooLarge = (given.file?.size ?? 0) > importLimits.megabytes * 2 ** 20;

  const outcome = useRef<HTMLDivElement>(null);
  useEffect(() => void (result && outcome.current?.scrollIntoView({ block: 'nearest' })), [result]);

  async function run(): Promise<void> {
    const request = { query: { ...queryOf(given), kind, apply }, body: given.file ?? new Blob() };
    try {
      setResult({ of: given, report: await callApi(adminCalls.importFile, request) });
    } catch (error) {
      if (!(error instanceof ApiError && ['bad_request', 'too_large'].includes(error.code))) throw error;
      // The server's message is already written for staff, in their language.
      setResult({ of: given, refusal: error.message });
    }
  }
  const label = t(apply ? 'imports.apply' : 'imports.preview');
  const action = { label, run, staysOpen: true, disabled: !given.file || isTooLarge };
  const isDone = report?.outcome === 'applied';

  return (
    <FormDialog title={t(`imports.titles.${kind}`)} action={isDone ? undefined : action} isWide onClose={onClose}>
      <div className="stack" hidden={isDone}>
        <FormField
          label={t('imports.file')}
          hint={t(`imports.formats.${kind}`)}
          error={isTooLarge ? t('imports.tooLarge', { limit: importLimits.megabytes }) : undefined}
        >
          {(control) => (
            <input
              type="file"
              {...control}
              // Cleared first, so that choosing the same file after fixing it fires a change event.
              onClick={({ currentTarget }) => {
                currentTarget.value = '';
                give({ file: undefined });
              }}
              onChange={({ target }) => give({ file: target.files?.[0] })}
            />
          )}
        </FormField>
        <ImportOptions kind={kind} choices={given} onChange={give} />
      </div>
      <div className="stack" ref={outcome}>
        {/* It stays while the options that it asks for are filled in. */}
        <ErrorNotice message={result?.of.file === given.file ? result?.refusal : undefined} />
        {report && <ImportSummary report={report} />}
      </div>
    </FormDialog>
  );
}
