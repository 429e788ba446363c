import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from './Section';

/** Each heading, with what its column shows. */
export type Columns<Row> = Record<string, (row: Row) => ReactNode>;

interface Props<Row> {
  label: string;
  rows: Row[];
  columns: Columns<Row>;
  /** Shown when there are no rows. It should say what to do next. */
  empty?: string;
  pageSize?: number;
}

export function Table<Row extends { id: string }>(props: Props<Row>): ReactElement {
  const { t } = useTranslation();
  const { label, rows, columns, empty, pageSize = 50 } = props;
  const [shown, setShown] = useState(pageSize);
  if (rows.length === 0) return <p className="card empty">{empty}</p>;

  return (
    <>
      {/* It takes the focus, so that a keyboard can scroll it sideways. */}
      <div className="card table" role="group" aria-label={label} tabIndex={0}>
        <table aria-label={label}>
          <thead>
            <tr>
              {Object.keys(columns).map((heading) => (
                <th key={heading}>{heading}</th>
              ))}
            </tr>
          </thead>
          <tbody>
            {rows.slice(0, shown).map((row) => (
              <tr key={row.id}>
                {Object.entries(columns).map(([heading, cell]) => (
                  <td key={heading}>{cell(row)}</td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
      {rows.length > shown && (
        <button type="button" className="more" onClick={() => setShown(shown + pageSize)}>
          {t('common.showMore', { left: rows.length - shown })}
        </button>
      )}
    </>
  );
}

/** A table with its label as a heading. */
export function TableSection<Row extends { id: string }>(
  props: Props<Row> & { hint?: string; actions?: ReactNode },
): ReactElement {
  return (
    <Section title={props.label} hint={props.hint} actions={props.actions}>
      <Table {...props} />
    </Section>
  );
}

export function NameAndDetail({ name, detail }: { name: string; detail: string }): ReactElement {
  return (
    <>
      <strong>{name}</strong>
      <small>{detail}</small>
    </>
  );
}
