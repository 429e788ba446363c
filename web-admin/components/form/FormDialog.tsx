import { ApiError } from '@recycling/contract';
import { useIsMutating } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useId, useRef } from 'react';
import { type DefaultValues, type FieldValues, FormProvider, get, type Path, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { isStale } from '../../api/http';
import { useApiMutation } from '../../hooks/useApi';
import { describeError } from '../../locales/errorMessages';
import { ErrorNotice } from '../ErrorNotice';
import { schemaResolver } from './schemaResolver';

interface Action<Values> {
  label: string;
  run: (values: Values, idempotencyKey: string) => Promise<unknown>;
  staysOpen?: boolean;
  disabled?: boolean;
}

interface Props<Values extends FieldValues> {
  title: string;
  /** The group of translations that explains the server's errors. */
  area?: string;
  schema?: z.ZodType<Values, Values>;
  initial?: DefaultValues<Values>;
  /** Without it, the dialog only shows something. */
  action?: Action<Values>;
  /** Says why `initial` holds what is not saved yet. */
  unsavedNotice?: string;
  mutationName?: string;
  isWide?: boolean;
  /** Offered in place of the action once the record has changed. */
  onReload?: () => void;
  onClose: () => void;
  children: ReactNode;
}

function useUnloadWarning(isUnsaved: boolean): void {
  useEffect(() => {
    if (!isUnsaved) return;
    const askFirst = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', askFirst);
    return () => removeEventListener('beforeunload', askFirst);
  }, [isUnsaved]);
}

export function FormDialog<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { title, area, schema, initial, unsavedNotice, mutationName, isWide, onReload, onClose, children } = props;
  const { t } = useTranslation();
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  const form = useForm<Values>({ defaultValues: initial, resolver: schema && schemaResolver(schema) });
  const { isDirty, isSubmitting, errors } = form.formState;
  const mutation = useApiMutation(async (values: Values, key) => props.action?.run(values, key), { mutationName });
  // Resubmitting a stale form would be refused again, or add the record twice.
  const action = isStale(mutation.error) ? undefined : props.action;
  const canReload = onReload && isStale(mutation.error);
  // A save during an upload would leave the picture out.
  const isBusy = useIsMutating() > 0 || isSubmitting;
  const isUnsaved = isDirty || Boolean(unsavedNotice);
  useEffect(() => dialog.current?.showModal(), []);
  useUnloadWarning(isUnsaved);

  async function submit(values: Values): Promise<void> {
    // Enter in a field submits even a form that has no button.
    if (!action) return;
    try {
      await mutation.mutateAsync(values);
      if (!action.staysOpen) dialog.current?.close();
    } catch (error) {
      const field = error instanceof ApiError && error.field;
      const name = field && get(values, field) !== undefined ? (field as Path<Values>) : 'root';
      form.setError(name, { message: describeError(error as Error, area) }, { shouldFocus: true });
    }
  }
  function closeIfAllowed(event: { preventDefault(): void }): void {
    event.preventDefault();
    if (!isSubmitting && (!isUnsaved || confirm(t('forms.discard')))) dialog.current?.close();
  }
  // Handled here, or a second Escape would close the dialog without asking. The focus may be outside it, after a button
  // was disabled.
  const onKey = useEffectEvent((event: KeyboardEvent) => event.key === 'Escape' && closeIfAllowed(event));
  useEffect(() => {
    addEventListener('keydown', onKey);
    return () => removeEventListener('keydown', onKey);
  }, []);
  const notice = errors.root?.message ?? (Object.keys(errors).length > 0 ? t('forms.fixFields') : unsavedNotice);

  return (
    <dialog
      ref={dialog}
      className={isWide ? 'wide' : undefined}
      aria-labelledby={titleId}
      onCancel={(event) => event.target === event.currentTarget && closeIfAllowed(event)}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <form noValidate onSubmit={(event) => form.handleSubmit(submit)(event)}>
          <h2 id={titleId}>{title}</h2>
          <div className="stack">{children}</div>
          <footer>
            <ErrorNotice message={canReload ? t('forms.changed') : notice} />
            <div className="actions">
              <button type="button" disabled={isSubmitting} onClick={closeIfAllowed}>
                {t(action && !(mutation.isError && mutation.isUnconfirmed) ? 'forms.cancel' : 'forms.close')}
              </button>
              {canReload && (
                <button type="button" onClick={onReload}>
                  {t('forms.reload')}
                </button>
              )}
              {action && (
                <button
                  className="primary"
                  disabled={isBusy || action.disabled}
                  // The second click of a double click would apply a preview before it has been seen.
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
