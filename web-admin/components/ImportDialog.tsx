import type { ImportReport } from '@recycling/contract';
import { adminCalls, type ImportQuery } from '@recycling/contract/admin';
import { type ReactElement, useState } from 'react';

import { ask } from '../api/http';
import { FormDialog } from './form/FormDialog';
import { Labelled } from './form/Labelled';
import { ImportSummary } from './ImportSummary';

type Kind = ImportQuery['kind'];

const formats: Record<Kind, string> = {
  bins: 'CSV or XLSX with the columns id, name, address, lat, lon, categories and status.',
  rewards: 'CSV or XLSX with the columns id, partner, title, cost, stock and validDays.',
  episodes: 'A JSON list of episodes, each with its quiz.',
  guide: 'CSV or XLSX with the columns item, aliases, category, note and language.',
};

const tables: Kind[] = ['bins', 'rewards', 'guide'];
// Named as on the command line, because the importer's messages ask for them so.
const options = [
  { name: 'columns', label: 'Headers (--column)', hint: 'One to a line, such as lat=LATITUD', kinds: tables },
  { name: 'categories', label: 'Categories (--categories)', hint: 'Such as glass,paper', kinds: ['bins'] },
  { name: 'language', label: 'Language (--language)', hint: 'en or sr', kinds: ['guide'] },
  { name: 'sheet', label: 'Sheet (--sheet)', hint: 'Its name in the workbook', kinds: tables },
  { name: 'encoding', label: 'Encoding (--encoding)', hint: 'Such as windows-1250', kinds: [...tables, 'episodes'] },
];

/** Only what has been previewed can be applied: any change asks for a new preview. */
export function ImportDialog({ kind, onClose }: { kind: Kind; onClose: () => void }): ReactElement {
  const [given, setGiven] = useState<Partial<ImportQuery> & { file?: File }>({});
  const [result, setResult] = useState<{ of: object; report: ImportReport }>();
  const report = result?.of === given ? result.report : undefined;
  const apply = report?.outcome === 'previewed';
  const give = (name: string, value: unknown): void => setGiven({ ...given, [name]: value || undefined });

  async function run(): Promise<void> {
    const { file = new Blob(), ...query } = given;
    const answer = await ask(adminCalls.importFile, { query: { ...query, kind, apply }, body: file });
    setResult({ of: given, report: answer });
  }
  const action = { label: apply ? 'Apply' : 'Preview', run, staysOpen: true, disabled: !given.file };
  const isDone = report?.outcome === 'applied';

  return (
    <FormDialog title={`Import ${kind}`} action={isDone ? undefined : action} isWide onClose={onClose}>
      <div className="stack" hidden={isDone}>
        <Labelled label="File" hint={formats[kind]}>
          {(control) => (
            <input
              type="file"
              {...control}
              // Emptied first, so that choosing the same file after mending it counts as a change.
              onClick={({ currentTarget }) => give('file', (currentTarget.value = ''))}
              onChange={({ target }) => give('file', target.files?.[0])}
            />
          )}
        </Labelled>
        <label className="choice">
          <input type="checkbox" onChange={({ target }) => give('skipBadRows', target.checked)} /> Skip bad rows
        </label>
        <details>
          <summary>Options that a message may ask for</summary>
          <div className="pair">
            {options
              .filter(({ kinds }) => kinds.includes(kind))
              .map(({ name, label, hint }) => {
                const Control = name === 'columns' ? 'textarea' : 'input';
                return (
                  <Labelled key={name} label={label} hint={hint}>
                    {(control) => <Control {...control} onChange={({ target }) => give(name, target.value.trim())} />}
                  </Labelled>
                );
              })}
          </div>
        </details>
      </div>
      {report && <ImportSummary report={report} />}
    </FormDialog>
  );
}
