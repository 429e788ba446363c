import { zodResolver } from '@hookform/resolvers/zod';
import { useIsMutating } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useId, useRef } from 'react';
import { type DefaultValues, type FieldValues, FormProvider, get, type Path, useForm } from 'react-hook-form';
import type * as z from 'zod';

import { useWrite } from '../../hooks/useCalls';
import { ErrorNotice } from '../ErrorNotice';

interface Props<Values extends FieldValues> {
  title: string;
  schema?: z.ZodType<Values, Values>;
  initial?: DefaultValues<Values>;
  /** Without it, the dialog only shows something. */
  action?: { label: string; run: (values: Values) => Promise<unknown>; staysOpen?: boolean; disabled?: boolean };
  isWide?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function FormDialog<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { title, schema, initial, action, isWide, onClose, children } = props;
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  const form = useForm<Values>({ defaultValues: initial, resolver: schema && zodResolver(schema) });
  const { isDirty, isSubmitting, errors } = form.formState;
  const write = useWrite(async (values: Values) => action?.run(values));
  // Such as a picture on its way, which a save now would leave out.
  const isBusy = useIsMutating() > 0 || isSubmitting;
  useEffect(() => dialog.current?.showModal(), []);

  async function submit(values: Values): Promise<void> {
    try {
      await write.mutateAsync(values);
      if (!action?.staysOpen) dialog.current?.close();
    } catch (error) {
      // The server names the field that it refuses.
      const [, name = '', message] = /^(\w+): (.+)$/.exec((error as Error).message) ?? [];
      if (get(values, name) === undefined) form.setError('root', { message: (error as Error).message });
      else form.setError(name as Path<Values>, { message }, { shouldFocus: true });
    }
  }
  const mayClose = (): boolean => !isSubmitting && (!isDirty || confirm('Discard what you have typed?'));
  const hasMarks = Object.keys(errors).length > 0;

  return (
    <dialog
      ref={dialog}
      className={isWide ? 'wide' : undefined}
      aria-labelledby={titleId}
      onCancel={(event) => event.target === event.currentTarget && !mayClose() && event.preventDefault()}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <form noValidate onSubmit={(event) => form.handleSubmit(submit)(event)}>
          <h2 id={titleId}>{title}</h2>
          <div className="stack">{children}</div>
          <footer>
            <ErrorNotice
              message={errors.root?.message ?? (hasMarks ? 'Not saved. Mend the marked fields.' : undefined)}
            />
            <div className="actions">
              <button type="button" onClick={() => mayClose() && dialog.current?.close()}>
                {action ? 'Cancel' : 'Close'}
              </button>
              {action && (
                <button
                  className="primary"
                  disabled={isBusy || action.disabled}
                  // The second half of a double click would apply a preview unseen.
                  onClick={(event) => event.detail > 1 && event.preventDefault()}
                >
                  {action.label}
                </button>
              )}
            </div>
          </footer>
        </form>
      </FormProvider>
    </dialog>
  );
}
