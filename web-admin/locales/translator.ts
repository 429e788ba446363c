import { byLanguage, type Locale, localeInfo, textsIn } from '@recycling/contract';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { useSession } from '../api/session';
import type * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const folders = import.meta.glob<object>('./*/index.ts', { eager: true });
const texts = byLanguage((language) => ({ ...folders[`./${language}/index.ts`] }));

function show(locale: Locale): void {
  document.documentElement.lang = localeInfo[locale].tag;
  i18next.addResourceBundle(locale, 'translation', textsIn(texts, locale));
  void i18next.changeLanguage(locale);
}

void i18next.use(initReactI18next).init({
  resources: {},
  initAsync: false,
  // React draws text as text, and a name such as "{{x}}" is not filled in again.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
show(useSession.getState().language);
useSession.subscribe(({ language }, before) => language !== before.language && show(language));
