import { type ReactElement, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldErrorText, Labelled } from './Labelled';
import { useFieldError } from './useFieldError';

interface FieldProps {
  name: string;
  label: string;
  hint?: string;
}

export function TextField({ name, rows, ...words }: FieldProps & { rows?: number }): ReactElement {
  const field = useFormContext().register(name);
  return (
    <Labelled {...words} fault={useFieldError(name)}>
      {(control) =>
        rows ? <textarea rows={rows} {...control} {...field} /> : <input autoComplete="off" {...control} {...field} />
      }
    </Labelled>
  );
}

// "1.000" is a thousand to a local clerk, and would be one to JavaScript.
const wholeNumberOf = (typed: unknown): number =>
  /^(\d+|\d{1,3}([ .,]\d{3})+)$/.test(String(typed).trim()) ? Number(String(typed).replace(/\D/g, '')) : NaN;
const decimalOf = (typed: unknown): number => Number(String(typed).trim().replace(',', '.') || NaN);

interface NumberProps extends FieldProps {
  isDecimal?: boolean;
  /** Left empty, it is null. */
  isOptional?: boolean;
}

export function NumberField({ name, isDecimal, isOptional, ...words }: NumberProps): ReactElement {
  const numberOf = (typed: unknown): number | null =>
    isOptional && !String(typed ?? '').trim() ? null : (isDecimal ? decimalOf : wholeNumberOf)(typed);
  const field = useFormContext().register(name, { setValueAs: numberOf });
  return (
    <Labelled {...words} fault={useFieldError(name)}>
      {(control) => <input inputMode={isDecimal ? 'decimal' : 'numeric'} autoComplete="off" {...control} {...field} />}
    </Labelled>
  );
}

export function Options({ names }: { names: Record<string, string> }): ReactElement[] {
  return Object.entries(names).map(([value, name]) => (
    <option key={value} value={value}>
      {name}
    </option>
  ));
}

// No id has a control character.
const unchosen = '\t';

/** The choice whose key is empty stands for null. While the value is undefined, nothing is chosen. */
export function SelectField({ name, names, ...words }: FieldProps & { names: Record<string, string> }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ name });
  return (
    <Labelled {...words} fault={useFieldError(name, names)}>
      {(control) => (
        <select
          {...control}
          {...field}
          value={field.value === undefined ? unchosen : (field.value ?? '')}
          onChange={({ target }) => field.onChange(target.value || null)}
        >
          {field.value === undefined && (
            <option value={unchosen} disabled>
              {t('forms.choose')}
            </option>
          )}
          <Options names={names} />
        </select>
      )}
    </Labelled>
  );
}

export function ChoicesField({ name, label, names }: FieldProps & { names: Record<string, string> }): ReactElement {
  const { register } = useFormContext();
  return (
    <fieldset>
      <legend>{label}</legend>
      <div className="actions">
        {Object.entries(names).map(([value, text]) => (
          <label key={value} className="choice">
            <input type="checkbox" value={value} {...register(name)} /> {text}
          </label>
        ))}
      </div>
      <FieldErrorText message={useFieldError(name)} />
    </fieldset>
  );
}

/** A list of texts, typed one to a line. */
export function LinesField({ name, ...words }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const lines = field.value as string[];
  const [text, setText] = useState(lines.join('\n'));
  const faults: ({ message?: string } | undefined)[] = Array.isArray(fieldState.error) ? fieldState.error : [];
  const faulty = faults.findIndex(Boolean);
  const listFault = useFieldError(name);

  function change(typed: string): void {
    setText(typed);
    field.onChange(typed.split('\n').filter((line) => line.trim()));
  }
  return (
    <Labelled
      {...words}
      fault={faulty < 0 ? listFault : t('forms.lineFault', { line: lines[faulty], fault: faults[faulty]?.message })}
    >
      {(control) => <textarea rows={3} {...control} {...field} value={text} onChange={(e) => change(e.target.value)} />}
    </Labelled>
  );
}
