import { type ImportReport, tones } from '@recycling/contract';
import { type ParseKeys, t } from 'i18next';
import type { ReactElement } from 'react';

import { Pill } from '../Pill';
import { NameAndDetail, Table } from '../Table';

type Change = ImportReport['changes'][number]['fields'][number];

const markTones = { add: tones.good, change: tones.info, bad: tones.danger };
const wordGroups: Record<string, string> = {
  category: 'common.categories',
  categories: 'common.categories',
  status: 'bins.statuses',
};

function describe({ name, from, to }: Change): string {
  const field = t(`imports.fields.${name}` as ParseKeys);
  if (name === 'slides' || name === 'quiz') return field;
  const word = (part: unknown): string =>
    wordGroups[name] ? t(`${wordGroups[name]}.${part}` as ParseKeys) : `${part}`;
  const shown = (value: unknown): string =>
    (typeof value === 'object' ? Object.values(value ?? {}) : [value ?? '']).map(word).join(', ') || '–';
  return `${field}: ${shown(from)} → ${shown(to)}`;
}

export function ImportSummary({ report }: { report: ImportReport }): ReactElement {
  const { outcome, counts, changes, badRows, notes } = report;
  const rows = [
    ...badRows.map(({ line, message }) => ({ line, mark: 'bad' as const, name: message, detail: '' })),
    ...changes.map(({ line, action, label, fields }) => ({
      line,
      mark: action,
      name: label,
      detail: fields.map(describe).join('; '),
    })),
  ];
  return (
    <>
      <div role="status">
        <h3>{t(`imports.outcomes.${outcome}`)}</h3>
        <p>{t('imports.counts', counts)}</p>
        {notes.map((note) => (
          <small key={note}>{note}</small>
        ))}
      </div>
      <Table
        label={t('imports.rows')}
        rows={rows.map((row, index) => ({ ...row, id: String(index) }))}
        columns={{
          [t('imports.line')]: ({ line }) => line,
          [t('imports.result')]: ({ mark }) => <Pill tone={markTones[mark]}>{t(`imports.marks.${mark}`)}</Pill>,
          [t('imports.row')]: ({ name, detail }) => <NameAndDetail name={name} detail={detail} />,
        }}
        empty={t('imports.noChanges')}
      />
    </>
  );
}
