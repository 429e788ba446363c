import { type ImportReport, tones } from '@recycling/contract';
import type { ReactElement } from 'react';

import { Pill } from './Pill';
import { NameAndDetail, Table } from './Table';

const headlines = {
  previewed: 'Preview. Nothing is written until you apply it.',
  applied: 'Imported.',
  stopped: 'Bad rows stop this import. Mend the file, or skip them.',
};
const marks = {
  add: <Pill tone={tones.good}>New</Pill>,
  change: <Pill tone={tones.info}>Changed</Pill>,
  bad: <Pill tone={tones.danger}>Bad</Pill>,
};

export function ImportSummary({ report }: { report: ImportReport }): ReactElement {
  const { outcome, counts, changes, badRows, notes } = report;
  const rows = [
    ...badRows.map(({ line, message }) => ({ line, mark: marks.bad, name: message, detail: '' })),
    ...changes.map(({ line, action, label, fields }) => ({
      line,
      mark: marks[action],
      name: label,
      detail: fields.map(({ name, from, to }) => `${name}: ${JSON.stringify(from)} → ${JSON.stringify(to)}`).join('; '),
    })),
  ];
  return (
    <>
      <div role="status">
        <h3>{headlines[outcome]}</h3>
        <p>
          {counts.added} new, {counts.changed} changed, {counts.unchanged} unchanged, {counts.bad} bad.
        </p>
        {notes.map((note) => (
          <small key={note}>{note}</small>
        ))}
      </div>
      <Table
        label="Rows of the file"
        rows={rows.map((row, index) => ({ ...row, id: String(index) }))}
        columns={{
          Line: ({ line }) => line,
          Result: ({ mark }) => mark,
          Row: ({ name, detail }) => <NameAndDetail name={name} detail={detail} />,
        }}
        empty="This file changes nothing."
      />
    </>
  );
}
