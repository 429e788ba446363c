import { noteSchema } from '@recycling/contract/admin';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { DialogButton } from './DialogHost';
import { TextField } from './form/fields';
import { FormDialog } from './form/FormDialog';

type Noted<Shape extends z.ZodRawShape> = z.output<z.ZodObject<Shape>> & { note: string };

interface Props<Shape extends z.ZodRawShape> {
  /** The label of the submit button. */
  label: string;
  title: string;
  effect: string;
  noteHint?: string;
  /** What is asked besides the note. `children` holds its fields. */
  fields?: Shape;
  disabled?: boolean;
  /** It cannot be undone, so its button is red. */
  isDestructive?: boolean;
  /** If it resolves to a text, that is shown as the outcome. */
  run: (values: Noted<Shape>, idempotencyKey: string) => Promise<string | void>;
  children?: ReactNode;
}

/** Asks for a reason, for the staff log, and then runs the action. */
export function NoteDialog<Shape extends z.ZodRawShape>(props: Props<Shape> & { onClose: () => void }): ReactElement {
  const { label, title, effect, noteHint, fields, disabled, isDestructive, onClose, children } = props;
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState<string>();
  if (outcome) {
    return (
      <FormDialog key="outcome" title={title} onClose={onClose}>
        <p role="status">{outcome}</p>
      </FormDialog>
    );
  }

  async function run(values: Record<string, unknown>, idempotencyKey: string): Promise<void> {
    const text = await props.run(values as Noted<Shape>, idempotencyKey);
    if (text) setOutcome(text);
  }
  const shape = { ...fields, note: noteSchema };
  return (
    <FormDialog<Record<string, unknown>>
      title={title}
      area="helpdesk"
      schema={z.object<z.ZodRawShape>(shape)}
      initial={Object.fromEntries(Object.keys(shape).map((name) => [name, '']))}
      action={{ label, run, disabled }}
      onClose={onClose}
    >
      <p className={isDestructive ? 'destructive' : undefined}>{effect}</p>
      {children}
      <TextField name="note" label={t('helpdesk.note')} hint={noteHint ?? t('helpdesk.noteHint')} />
    </FormDialog>
  );
}

type ButtonProps<Shape extends z.ZodRawShape> = Props<Shape> & { subject?: string; className?: string };

export function NoteButton<Shape extends z.ZodRawShape>(props: ButtonProps<Shape>): ReactElement {
  return (
    <DialogButton
      {...props}
      ariaLabel={props.subject && `${props.label}: ${props.subject}`}
      dialog={(close) => <NoteDialog {...props} onClose={close} />}
    />
  );
}
