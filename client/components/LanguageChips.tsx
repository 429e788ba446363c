import { type Locale, localeInfo, locales } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chips } from './Chips';

const options = locales.map((value) => ({ value, label: localeInfo[value].name }));

export function LanguageChips({ onChange }: { onChange: (language: Locale) => void }): ReactElement {
  const { t, i18n } = useTranslation();
  return <Chips label={t('settings.language')} options={options} value={i18n.language as Locale} onChange={onChange} />;
}
