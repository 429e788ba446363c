import type { Language } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chips } from './Chips';

// Each in its own language, so that it can be found from the other.
const options: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'sr', label: 'Srpski / bosanski / hrvatski' },
];

export function LanguageChips({ onChange }: { onChange: (language: Language) => void }): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <Chips label={t('settings.language')} options={options} value={i18n.language as Language} onChange={onChange} />
  );
}
