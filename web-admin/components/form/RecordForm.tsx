import type { Call } from '@recycling/contract';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { type DefaultValues, type FieldValues, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { callApi, isStale } from '../../api/http';
import { useDraft } from '../../hooks/useDraft';
import { FormDialog } from './FormDialog';
import { type Merged, mergeEdits } from './mergeEdits';
import { ConflictsContext } from './useFieldError';

export type RecordArea = 'bins' | 'partners' | 'rewards' | 'episodes' | 'guide';

export interface EditorProps<Row> {
  area: RecordArea;
  /** Undefined for a new one. */
  record: Row | undefined;
  fetchLatest: (id: string) => Promise<Row | undefined>;
  onClose: () => void;
}

interface Props<Row, Values> extends EditorProps<Row> {
  schema: z.ZodType<Values, NoInfer<Values>>;
  blank: NoInfer<DefaultValues<Values>>;
  /** Where the form's fields are not simply the record's. */
  valuesOf?: (record: Row) => NoInfer<DefaultValues<Values>>;
  bodyOf?: (values: Values, seen: Row | undefined) => object;
  add: Call;
  change: Call;
  isWide?: boolean;
  children: ReactNode;
}

interface Opening<Row, Values> extends Merged<Values> {
  /** The version of the record that the person has seen. */
  seen: Row | undefined;
  notice?: 'forms.restored' | 'forms.changed';
}

function DraftKeeper<Values>({ always, onChange }: { always: boolean; onChange: (values: Values) => void }): null {
  const { getValues } = useFormContext();
  const isUnsaved = useFormState().isDirty || always;
  const values = useWatch();
  useEffect(() => void (isUnsaved && onChange(getValues() as Values)), [values, isUnsaved, getValues, onChange]);
  return null;
}

/** Adds a record, or changes the one that it is given. What is typed survives leaving, and a change by someone else. */
export function RecordForm<Row extends { id: string; version: string }, Values extends FieldValues>(
  props: Props<Row, Values>,
): ReactElement {
  const { area, record, schema, blank, valuesOf, bodyOf, add, change, fetchLatest, isWide, onClose, children } = props;
  const { t } = useTranslation();
  const draft = useDraft<Row, Values>(area);
  const fieldsOf = (row?: Row): Values => ({ ...blank, ...(row && (valuesOf?.(row) ?? row)) }) as Values;
  const [{ seen, values, conflicts, notice }, reopen] = useState<Opening<Row, Values>>({
    seen: record,
    values: draft.left?.values ?? fieldsOf(record),
    conflicts: {},
    notice: draft.left && 'forms.restored',
  });

  async function run(typed: Values, idempotencyKey: string): Promise<void> {
    const body = { ...(bodyOf?.(typed, seen) ?? typed), version: seen?.version };
    try {
      await callApi(seen ? change : add, { params: seen, body, idempotencyKey });
    } catch (error) {
      const latest = seen && isStale(error) && (await fetchLatest(seen.id));
      if (latest)
        reopen({ ...mergeEdits(fieldsOf(seen), typed, fieldsOf(latest)), seen: latest, notice: 'forms.changed' });
      throw error;
    }
  }

  return (
    <FormDialog
      key={seen?.version}
      title={t(`${area}.${seen ? 'edit' : 'add'}`)}
      area={area}
      schema={schema}
      initial={values as DefaultValues<Values>}
      action={{ label: t('forms.save'), run }}
      unsavedNotice={notice && t(notice)}
      attemptName={draft.name}
      isWide={isWide}
      onClose={() => {
        draft.discard();
        onClose();
      }}
    >
      <DraftKeeper always={Boolean(notice)} onChange={(typed: Values) => draft.keep({ record: seen, values: typed })} />
      <ConflictsContext value={conflicts}>{children}</ConflictsContext>
    </FormDialog>
  );
}
