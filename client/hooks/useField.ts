import { useState } from 'react';
import type * as z from 'zod';

export interface FieldState {
  /** Spread these on a `Field`. */
  props: { value: string; onChangeText: (text: string) => void; error: string | undefined };
  /** Calls `send` with the cleaned value, or shows the field's error. */
  submit: (send: (value: string) => void) => void;
}

/** A text field that is checked by the same schema as on the server. */
export function useField(
  schema: z.ZodType<string, string>,
  errorText: string | ((typed: string) => string),
  initial = '',
): FieldState {
  const [value, setValue] = useState(initial);
  const [wasRefused, setWasRefused] = useState(false);
  const checked = schema.safeParse(value);
  const explain = (): string => (typeof errorText === 'string' ? errorText : errorText(value));
  return {
    props: { value, onChangeText: setValue, error: wasRefused && !checked.success ? explain() : undefined },
    submit(send) {
      setWasRefused(!checked.success);
      if (checked.success) send(checked.data);
    },
  };
}
