import { type Call, foldText } from '@recycling/contract';
import type { ImportQuery } from '@recycling/contract/admin';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ComponentType, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MdAdd, MdUpload } from 'react-icons/md';

import { callApi } from '../api/http';
import { useDraft } from '../hooks/useDraft';
import { usePageState } from '../hooks/usePageState';
import { DialogButton } from './DialogHost';
import { FormDialog } from './form/FormDialog';
import type { EditorProps, RecordArea } from './form/RecordForm';
import { ImportDialog } from './imports/ImportDialog';
import { QueryBoundary } from './QueryBoundary';
import { Page } from './Page';
import { type Columns, Table } from './Table';

interface Props<Row> {
  area: RecordArea;
  query: UseQueryResult<{ items: Row[] }>;
  getName: (row: Row) => string;
  /** What a search looks through, beside the name. */
  getSearchTerms: (row: Row) => string[];
  columns: Columns<Row>;
  Editor: ComponentType<EditorProps<Row>>;
  /** Deletes a record, or retires it and brings it back. */
  removal: Call;
  /** Describes what restoring a retired record does. */
  describeRestore?: (row: Row) => string;
  importKind?: ImportQuery['kind'];
  /** Links to related pages, shown beside the search. */
  links?: ReactNode;
  moreActions?: (row: Row) => ReactNode;
  /** Shown above the list. */
  children?: ReactNode;
}

export function RecordsPage<Row extends { id: string; retired?: boolean }>(props: Props<Row>): ReactElement {
  const { area, query, getName, getSearchTerms, columns, Editor, removal, describeRestore, importKind } = props;
  const { t } = useTranslation();
  const draft = useDraft<Row, unknown>(area);
  const [editing, setEditing] = useState<{ record?: Row; loadedAt?: number } | undefined>(draft.restored);
  const [search, setSearch] = usePageState('search', '');
  const [title, add] = [t(`common.nav.${area}`), t(`${area}.add`)];
  const wanted = foldText(search);
  const matches = (row: Row): boolean =>
    !wanted || foldText([getName(row), ...getSearchTerms(row)].join(' ')).includes(wanted);

  async function reload(): Promise<void> {
    const { data, isSuccess, dataUpdatedAt } = await query.refetch();
    if (!isSuccess) return;
    const record = data.items.find(({ id }) => id === editing?.record?.id);
    draft.discard();
    setEditing(record && { record, loadedAt: dataUpdatedAt });
  }

  function rowActions(row: Row): ReactElement {
    const name = getName(row);
    const withName = (action: string): string => t('records.actionOn', { action, name });
    const edit = t('records.edit');
    const remove = t(`records.${row.retired ? 'bringBack' : removal.body ? 'retire' : 'delete'}`);
    const run = (_values: object, idempotencyKey: string): Promise<unknown> =>
      callApi(removal, { params: row, body: removal.body && { retired: !row.retired }, idempotencyKey });
    return (
      <div className="row-actions">
        {props.moreActions?.(row)}
        <button type="button" aria-label={withName(edit)} onClick={() => setEditing({ record: row })}>
          {edit}
        </button>
        <DialogButton
          label={remove}
          ariaLabel={withName(remove)}
          dialog={(close) => (
            <FormDialog
              title={t('records.question', { action: remove, name })}
              action={{ label: remove, run }}
              onClose={close}
            >
              <p>{row.retired ? describeRestore?.(row) : t(`${area}.removal`)}</p>
            </FormDialog>
          )}
        />
      </div>
    );
  }

  const actions = (
    <>
      {props.links}
      <input
        type="search"
        aria-label={t('records.search')}
        placeholder={t('records.search')}
        value={search}
        onChange={({ target }) => setSearch(target.value)}
      />
      {importKind && (
        <DialogButton
          label={t('records.import')}
          Icon={MdUpload}
          dialog={(close) => <ImportDialog kind={importKind} onClose={close} />}
        />
      )}
      <button type="button" className="primary" onClick={() => setEditing({})}>
        <MdAdd aria-hidden /> {add}
      </button>
    </>
  );

  return (
    <Page title={title} hint={t(`${area}.hint`)} actions={actions}>
      {props.children}
      <QueryBoundary query={query}>
        {({ items }) => (
          <Table
            label={title}
            rows={items.filter(matches)}
            columns={{ ...columns, [t('common.actions')]: rowActions }}
            empty={t(`records.${items.length > 0 ? 'noMatch' : importKind ? 'emptyOrImport' : 'empty'}`, { add })}
          />
        )}
      </QueryBoundary>
      {editing && (
        <Editor
          key={editing.loadedAt}
          area={area}
          record={editing.record}
          onReload={editing.record && reload}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Page>
  );
}
