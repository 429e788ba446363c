import { type Locale, localeInfo, textsIn } from '@recycling/contract';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { setPageMetadata } from '@/device/page';
import { usePreferences } from '@/store/preferences';

import type { en } from './en';
import { numberFormatter } from './numbers';
import { texts } from './texts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function applyLocale(locale: Locale): void {
  if (!i18next.hasResourceBundle(locale, 'translation')) {
    i18next.addResourceBundle(locale, 'translation', textsIn(texts, locale));
  }
  i18next.changeLanguage(locale);
  setPageMetadata(localeInfo[locale].tag, i18next.t('common.appName'));
}

export function startTranslations(): void {
  i18next
    .use(initReactI18next)
    .use(numberFormatter)
    .init({
      resources: {},
      initAsync: false,
      // React Native draws text as text, and a name such as "{{x}}" is not filled in again.
      interpolation: { escapeValue: false, skipOnVariables: true, alwaysFormat: true },
    });

  applyLocale(usePreferences.getState().language);
  usePreferences.subscribe((now, before) => {
    if (now.language !== before.language) applyLocale(now.language);
  });
}
