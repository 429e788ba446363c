import { type Locale, textsIn } from '@recycling/contract';
import { createInstance } from 'i18next';

import type { Message, MessageValue } from '../message';
import { commandLine } from './commandLine';
import { en } from './en';
import { sr } from './sr';

/** Translates for the web admin in that locale or, without one, for the command line. */
export function createTranslator(locale: Locale | undefined): (message: Message) => string {
  const lng = locale ?? 'en';
  const texts = locale ? textsIn({ en, sr }, locale) : commandLine;
  const i18n = createInstance();
  void i18n.init({
    lng,
    resources: { [lng]: { translation: texts } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  const labels = new Map(Object.entries(texts.labels));

  function render(value: MessageValue, name: string): string | number {
    if (Array.isArray(value)) return value.map((item) => render(item, name)).join(name === 'errors' ? '; ' : ', ');
    if (typeof value === 'object') return translate(value);
    return (['column', 'words'].includes(name) && labels.get(String(value))) || value;
  }
  function translate({ key, values = {} }: Message): string {
    const replace = Object.fromEntries(Object.entries(values).map(([name, value]) => [name, render(value, name)]));
    return i18n.t(key, { replace });
  }
  return translate;
}
