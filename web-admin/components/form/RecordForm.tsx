import type { Call } from '@recycling/contract';
import type { ReactElement, ReactNode } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type * as z from 'zod';

import { ask } from '../../api/http';
import { FormDialog } from './FormDialog';

interface Props<Row, Values> {
  noun: string;
  record: Row | undefined;
  blank: NoInfer<DefaultValues<Values>>;
  /** Its body's schema checks the form. */
  add: Omit<Call, 'body'> & { body: z.ZodType<Values, NoInfer<Values>> };
  change: (record: Row, values: Values) => Promise<unknown>;
  isWide?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Adds a record, or changes the one that it is given. */
export function RecordForm<Row, Values extends FieldValues>(props: Props<Row, Values>): ReactElement {
  const { noun, record, blank, add, change, ...dialog } = props;
  const run = (body: Values): Promise<unknown> => (record ? change(record, body) : ask(add as Call, { body }));
  return (
    <FormDialog
      {...dialog}
      title={`${record ? 'Edit' : 'Add'} ${noun}`}
      schema={add.body}
      initial={{ ...blank, ...record }}
      action={{ label: 'Save', run }}
    />
  );
}
