import { type Locale, textsIn } from '@recycling/contract';

import { commandLine } from './commandLine';
import { english, type Texts } from './english';
import { local } from './local';

type Value = string | number | Message | Value[];

/** Something that an import has to say, not yet in anyone's words. */
export interface Message {
  key: Exclude<keyof Texts, 'names'>;
  values?: Record<string, Value>;
}

export const message = (key: Message['key'], values?: Message['values']): Message => ({ key, values });

/** Keeps a message short, whatever a cell holds. */
export const quoted = (text: string): string => JSON.stringify(text.length > 60 ? `${text.slice(0, 60)}…` : text);

class Fault extends Error {
  readonly told: Message;

  constructor(key: Message['key'], values?: Message['values']) {
    super(key);
    this.told = { key, values };
  }
}

/** The other rows may still be imported. */
export class BadRow extends Fault {}
/** The file cannot be used at all. */
export class BadFile extends Fault {}
export class FileTooLarge extends BadFile {}

/** Puts messages into a clerk's words in that locale or, without one, into those of the command line. */
export function wordingFor(locale: Locale | undefined): (message: Message) => string {
  const texts = locale ? textsIn({ en: english, sr: local }, locale) : commandLine;

  function word(value: Value | undefined, blank: string): string {
    if (Array.isArray(value)) return value.map((part) => word(part, blank)).join(blank === 'faults' ? '; ' : ', ');
    if (typeof value === 'object') {
      return texts[value.key].replace(/\{\{(\w+)\}\}/g, (_, name: string) => word(value.values?.[name], name));
    }
    if (blank === 'limit') return value?.toLocaleString(locale ?? 'en') ?? '';
    const isName = (blank === 'column' || blank === 'words') && Object.hasOwn(texts.names, String(value));
    return String(isName ? texts.names[String(value)] : value);
  }
  return (told) => word(told, '');
}
