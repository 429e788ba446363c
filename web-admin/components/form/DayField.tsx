import type { ReactElement, SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Input, type Labels } from './FormField';

/** A day such as 2027-01-31, undefined while the field is empty, or null while it holds no real day. */
export type TypedDay = string | undefined | null;

interface Props extends Labels {
  day: TypedDay;
  onChange: (day: TypedDay) => void;
}

export function DayField({ day, error, onChange, ...labels }: Props): ReactElement {
  const { t } = useTranslation();
  // The browser gives 30 February as an empty value, and fires no change for it.
  function read({ currentTarget: { value, validity } }: SyntheticEvent<HTMLInputElement>): void {
    onChange(value === '' && !validity.badInput ? undefined : (z.iso.date().safeParse(value).data ?? null));
  }
  return (
    <Input
      {...labels}
      error={day === null ? t('forms.validation.day') : error}
      type="date"
      max="9999-12-31"
      defaultValue={day ?? ''}
      onChange={read}
      onKeyUp={read}
      onBlur={read}
    />
  );
}
