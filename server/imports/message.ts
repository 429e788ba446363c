import type { Texts } from './locales/en';

export type MessageValue = string | number | Message | MessageValue[];

/** A text of `locales/` with its values. It is translated once the reader's language is known. */
export interface Message {
  key: Exclude<keyof Texts, 'labels'>;
  values?: Record<string, MessageValue>;
}

export const message = (key: Message['key'], values?: Message['values']): Message => ({ key, values });

/** Keeps a message short, whatever a cell holds. */
export const quoted = (text: string): string => JSON.stringify(text.length > 60 ? `${text.slice(0, 60)}…` : text);

class ImportError extends Error {
  readonly detail: Message;

  constructor(key: Message['key'], values?: Message['values']) {
    super(key);
    this.detail = { key, values };
  }
}

/** One row cannot be used. The others may still be imported. */
export class RowError extends ImportError {}
/** The file cannot be used at all. */
export class FileError extends ImportError {}
export class FileTooLargeError extends FileError {}
