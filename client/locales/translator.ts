import { byLanguage, type Language, languageFacts } from '@recycling/contract';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { usePreferences } from '@/store/preferences';

import { en } from './en';
import { sr } from './sr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const texts = { en, sr } satisfies Record<Language, unknown>;

function tellBrowser(language: Language): void {
  globalThis.document?.documentElement.setAttribute('lang', languageFacts[language].tag);
}

const { language } = usePreferences.getState();
tellBrowser(language);
i18next.use(initReactI18next).init({
  lng: language,
  resources: byLanguage((each) => ({ translation: texts[each] })),
  initAsync: false,
  // React Native draws text as text, and a name such as "{{x}}" is not filled in again.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

usePreferences.subscribe((now, before) => {
  if (now.language === before.language) return;
  tellBrowser(now.language);
  i18next.changeLanguage(now.language);
});
