import type { Call } from '@recycling/contract';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { type DefaultValues, type FieldValues, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { callApi } from '../../api/http';
import { type DraftHandle, useDraft } from '../../hooks/useDraft';
import { FormDialog } from './FormDialog';

export type RecordArea = 'bins' | 'partners' | 'rewards' | 'episodes' | 'guide';

export interface EditorProps<Row> {
  area: RecordArea;
  /** Undefined for a new one. */
  record: Row | undefined;
  /** Opens the form again with the record as it is stored now. */
  onReload?: () => void;
  onClose: () => void;
}

interface Props<Row, Values> extends EditorProps<Row> {
  schema: z.ZodType<Values, NoInfer<Values>>;
  blank: NoInfer<DefaultValues<Values>>;
  /** Where the form's fields are not simply the record's. */
  toValues?: (record: Row) => NoInfer<DefaultValues<Values>>;
  toBody?: (values: Values, record: Row | undefined) => object;
  add: Call;
  change: Call;
  isWide?: boolean;
  children: ReactNode;
}

function DraftAutosave({ record, draft }: { record: unknown; draft: DraftHandle<unknown, unknown> }): null {
  const { getValues } = useFormContext();
  const isUnsaved = useFormState().isDirty || draft.restored;
  const values = useWatch();
  useEffect(() => {
    draft.save(isUnsaved ? { record, values: getValues() } : undefined);
  }, [values, isUnsaved, getValues, draft, record]);
  return null;
}

/** Adds a record, or changes the one that it is given. What is typed is kept as a draft until it is saved or discarded. */
export function RecordForm<Row extends { id: string; version: string }, Values extends FieldValues>(
  props: Props<Row, Values>,
): ReactElement {
  const { area, record, schema, blank, toValues, toBody, add, change, isWide, onReload, onClose, children } = props;
  const { t } = useTranslation();
  const draft = useDraft<Row, Values>(area);
  const values = draft.restored?.values ?? { ...blank, ...(record && (toValues?.(record) ?? record)) };

  function run(typed: Values, idempotencyKey: string): Promise<unknown> {
    const body = { ...(toBody?.(typed, record) ?? typed), version: record?.version };
    return callApi(record ? change : add, { params: record, body, idempotencyKey });
  }

  return (
    <FormDialog
      title={t(`${area}.${record ? 'edit' : 'add'}`)}
      area={area}
      schema={schema}
      initial={values as DefaultValues<Values>}
      action={{ label: t('forms.save'), run }}
      unsavedNotice={draft.restored && t('forms.restored')}
      mutationName={draft.name}
      isWide={isWide}
      onReload={onReload}
      onClose={() => {
        draft.discard();
        onClose();
      }}
    >
      <DraftAutosave record={record} draft={draft} />
      {children}
    </FormDialog>
  );
}
