import { type ReactElement, useState } from 'react';
import { type FieldError, get, useController, useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldErrorText, FormField, Input, Select } from './FormField';

interface FieldProps {
  name: string;
  label: string;
  hint?: string;
}

export function useFieldError(name: string): string | undefined {
  const error = get(useFormState().errors, name) as FieldError | undefined;
  return error?.message ?? error?.root?.message;
}

export function TextField({ name, rows, ...labels }: FieldProps & { rows?: number }): ReactElement {
  const field = useFormContext().register(name);
  return (
    <FormField {...labels} error={useFieldError(name)}>
      {(control) =>
        rows ? <textarea rows={rows} {...control} {...field} /> : <input autoComplete="off" {...control} {...field} />
      }
    </FormField>
  );
}

// "1.000" is a thousand to a local clerk, and would be one to JavaScript.
const parseWholeNumber = (typed: unknown): number =>
  /^(\d+|\d{1,3}([ .,]\d{3})+)$/.test(String(typed).trim()) ? Number(String(typed).replace(/\D/g, '')) : NaN;
const parseDecimal = (typed: unknown): number => Number(String(typed).trim().replace(',', '.') || NaN);

interface NumberProps extends FieldProps {
  isDecimal?: boolean;
  /** Left empty, it is null. */
  isOptional?: boolean;
}

export function NumberField({ name, isDecimal, isOptional, ...labels }: NumberProps): ReactElement {
  const parse = (typed: unknown): number | null =>
    isOptional && !String(typed ?? '').trim() ? null : (isDecimal ? parseDecimal : parseWholeNumber)(typed);
  const field = useFormContext().register(name, { setValueAs: parse });
  return <Input {...labels} error={useFieldError(name)} inputMode={isDecimal ? 'decimal' : 'numeric'} {...field} />;
}

export function Options({ names }: { names: Record<string, string> }): ReactElement[] {
  return Object.entries(names).map(([value, name]) => (
    <option key={value} value={value}>
      {name}
    </option>
  ));
}

// No id has a control character, so this clashes with no option.
const noChoice = '\t';

/** The choice whose key is empty stands for null. While the value is undefined, nothing is chosen. */
export function SelectField({ name, names, ...labels }: FieldProps & { names: Record<string, string> }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ name });
  return (
    <Select
      {...labels}
      error={useFieldError(name)}
      {...field}
      value={field.value === undefined ? noChoice : (field.value ?? '')}
      onChange={({ target }) => field.onChange(target.value || null)}
    >
      {field.value === undefined && (
        <option value={noChoice} disabled>
          {t('forms.choose')}
        </option>
      )}
      <Options names={names} />
    </Select>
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
export function LinesField({ name, ...labels }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const lines = field.value as string[];
  const [text, setText] = useState(lines.join('\n'));
  const lineErrors: ({ message?: string } | undefined)[] = Array.isArray(fieldState.error) ? fieldState.error : [];
  const badLine = lineErrors.findIndex(Boolean);
  const listError = useFieldError(name);

  function change(typed: string): void {
    setText(typed);
    field.onChange(typed.split('\n').filter((line) => line.trim()));
  }
  return (
    <FormField
      {...labels}
      error={
        badLine < 0 ? listError : t('forms.lineError', { line: lines[badLine], error: lineErrors[badLine]?.message })
      }
    >
      {(control) => <textarea rows={3} {...control} {...field} value={text} onChange={(e) => change(e.target.value)} />}
    </FormField>
  );
}
