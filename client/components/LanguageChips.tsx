import { type Language, languageFacts, languages } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chips } from './Chips';

const options = languages.map((value) => ({ value, label: languageFacts[value].name }));

export function LanguageChips({ onChange }: { onChange: (language: Language) => void }): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <Chips label={t('settings.language')} options={options} value={i18n.language as Language} onChange={onChange} />
  );
}
