import { byLanguage, type Language, languages, type Translated } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, useFieldError } from './fields';
import { FieldErrorText } from './FormField';

/** A text for everybody becomes the first language's, which the app shows where another is empty. */
export const perLanguage = (text: Translated): Record<Language, string> =>
  byLanguage((language) => (typeof text === 'string' ? { [languages[0]]: text } : text)[language] ?? '');

export function TranslatedField({ name, label, rows }: { name: string; label: string; rows?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <div>
      <div className="pair">
        {languages.map((language) => (
          <TextField
            key={language}
            name={`${name}.${language}`}
            label={t(`forms.inLanguage.${language}`, { label })}
            rows={rows}
          />
        ))}
      </div>
      <FieldErrorText message={useFieldError(name)} />
    </div>
  );
}
