import { ApiError, importLimits, type ImportReport } from '@recycling/contract';
import { adminCalls, type ImportQuery } from '@recycling/contract/admin';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '../../api/http';
import { ErrorNotice } from '../ErrorNotice';
import { FormDialog } from '../form/FormDialog';
import { Input } from '../form/FormField';
import { type ImportChoices, ImportOptions } from './ImportOptions';
import { ImportSummary } from './ImportSummary';

type ImportInput = ImportChoices & { file?: File };

function toQuery({ categories = [], headings = {}, file, sheet, ...plain }: ImportInput): Partial<ImportQuery> {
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
  const [input, setInput] = useState<ImportInput>({});
  const [result, setResult] = useState<{ input: ImportInput; report?: ImportReport; error?: string }>();
  const report = result?.input === input ? result.report : undefined;
  const apply = report?.outcome === 'previewed';
  const update = (change: ImportInput): void => setInput({ ...input, ...change });
  const isTooLarge = (input.file?.size ?? 0) > importLimits.megabytes * 2 ** 20;

  const outcome = useRef<HTMLDivElement>(null);
  useEffect(() => void (result && outcome.current?.scrollIntoView({ block: 'nearest' })), [result]);

  async function run(): Promise<void> {
    const request = { query: { ...toQuery(input), kind, apply }, body: input.file ?? new Blob() };
    try {
      setResult({ input, report: await callApi(adminCalls.importFile, request) });
    } catch (error) {
      if (!(error instanceof ApiError && ['bad_request', 'too_large'].includes(error.code))) throw error;
      // The server's message is already written for staff, in their language.
      setResult({ input, error: error.message });
    }
  }
  const label = t(apply ? 'imports.apply' : 'imports.preview');
  const action = { label, run, staysOpen: true, disabled: !input.file || isTooLarge };
  const isDone = report?.outcome === 'applied';

  return (
    <FormDialog title={t(`imports.titles.${kind}`)} action={isDone ? undefined : action} isWide onClose={onClose}>
      <div className="stack" hidden={isDone}>
        <Input
          label={t('imports.file')}
          hint={t(`imports.formats.${kind}`)}
          error={isTooLarge ? t('imports.tooLarge', { limit: importLimits.megabytes }) : undefined}
          type="file"
          // Cleared first, so that choosing the same file after fixing it fires a change event.
          onClick={({ currentTarget }) => {
            currentTarget.value = '';
            update({ file: undefined });
          }}
          onChange={({ target }) => update({ file: target.files?.[0] })}
        />
        <ImportOptions kind={kind} choices={input} onChange={update} />
      </div>
      <div className="stack" ref={outcome}>
        {/* It stays while the options that it asks for are filled in. */}
        <ErrorNotice message={result?.input.file === input.file ? result?.error : undefined} />
        {report && <ImportSummary report={report} />}
      </div>
    </FormDialog>
  );
}
