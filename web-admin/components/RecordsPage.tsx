import { foldText } from '@recycling/contract';
import type { ImportQuery } from '@recycling/contract/admin';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ComponentType, type ReactElement, type ReactNode, useState } from 'react';
import { MdAdd, MdUpload } from 'react-icons/md';

import { FormDialog } from './form/FormDialog';
import { ImportDialog } from './ImportDialog';
import { Loaded } from './Loaded';
import { Page } from './Page';
import { type Columns, Table } from './Table';

export interface EditorProps<Row> {
  /** Undefined for a new one. */
  record: Row | undefined;
  onClose: () => void;
}

interface Props<Row> {
  title: string;
  hint: string;
  /** One record, as in "Add bin". */
  noun: string;
  read: UseQueryResult<{ items: Row[] }>;
  nameOf: (row: Row) => string;
  /** What a search looks through, beside the name. */
  detailsOf: (row: Row) => string[];
  columns: Columns<Row>;
  Editor: ComponentType<EditorProps<Row>>;
  /** `run` is also what brings a retired record back. */
  removal: { verb: 'Retire' | 'Delete'; effect: string; run: (row: Row) => Promise<unknown> };
  importKind?: ImportQuery['kind'];
  moreActions?: (row: Row) => ReactNode;
}

export function RecordsPage<Row extends { id: string; retired?: boolean }>(props: Props<Row>): ReactElement {
  const { title, hint, noun, read, nameOf, detailsOf, columns, Editor, removal, importKind, moreActions } = props;
  const [dialog, setDialog] = useState<ReactNode>();
  const [search, setSearch] = useState('');
  const close = (): void => setDialog(undefined);
  const edit = (record?: Row): void => setDialog(<Editor record={record} onClose={close} />);
  const verbFor = (row: Row): string => (row.retired ? 'Bring back' : removal.verb);
  const wanted = foldText(search);
  const matches = (row: Row): boolean =>
    !wanted || foldText([nameOf(row), ...detailsOf(row)].join(' ')).includes(wanted);

  function remove(row: Row): void {
    const action = { label: verbFor(row), run: () => removal.run(row) };
    setDialog(
      <FormDialog title={`${verbFor(row)} “${nameOf(row)}”?`} action={action} onClose={close}>
        <p>{row.retired ? 'It shows in the app again.' : removal.effect}</p>
      </FormDialog>,
    );
  }

  const rowActions = (row: Row): ReactElement => (
    <div className="row-actions">
      {moreActions?.(row)}
      <button type="button" aria-label={`Edit ${nameOf(row)}`} onClick={() => edit(row)}>
        Edit
      </button>
      <button type="button" aria-label={`${verbFor(row)} ${nameOf(row)}`} onClick={() => remove(row)}>
        {verbFor(row)}
      </button>
    </div>
  );

  const actions = (
    <>
      <input
        type="search"
        aria-label="Search"
        placeholder="Search"
        onChange={({ target }) => setSearch(target.value)}
      />
      {importKind && (
        <button type="button" onClick={() => setDialog(<ImportDialog kind={importKind} onClose={close} />)}>
          <MdUpload aria-hidden /> Import
        </button>
      )}
      <button type="button" className="primary" onClick={() => edit()}>
        <MdAdd aria-hidden /> Add {noun}
      </button>
    </>
  );
  const firstStep = `Nothing here yet. Choose “Add ${noun}”${importKind ? ' or “Import”' : ''}.`;

  return (
    <Page title={title} hint={hint} actions={actions}>
      <Loaded read={read}>
        {({ items }) => (
          <Table
            label={title}
            rows={items.filter(matches)}
            columns={{ ...columns, Actions: rowActions }}
            empty={items.length > 0 ? 'Nothing matches. Try fewer letters.' : firstStep}
          />
        )}
      </Loaded>
      {dialog}
    </Page>
  );
}
