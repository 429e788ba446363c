import type { ImportOptions, Language, Locale } from '@recycling/contract';

import type { Queries } from '../database/database';
import type { CityRecord, RecordChange } from '../models/batches';
import type { Fingerprints } from './fingerprints';
import type { Message } from './message';

/** One record of a file. */
export interface Entry<Fields> {
  line: number;
  id: string | undefined;
  /** The number or date behind an id that a workbook shows as something else. */
  idValue?: string;
  /** What a new record would hold, defaults included. */
  fields: Fields;
  /** The fields that the file leaves out. A stored record keeps its values for them. */
  omitted: (keyof Fields)[];
}

export interface ParsedFile<Fields> {
  entries: Entry<Fields>[];
  badRows: { line: number; error: Message }[];
  notes: Message[];
}

interface Patch<Fields> extends RecordChange<Fields> {
  /** The stored fields that `merge` saw. They may have changed by the time of writing. */
  base?: Fields;
}

export interface Writes<Fields> {
  additions: CityRecord<Fields>[];
  patches: Patch<Fields>[];
}

/** Stores the records of one plan, a batch at a time. */
export interface Writer<Fields> {
  notes?: Message[];
  /** Stores what the records refer to. */
  begin?(tx: Queries): Promise<void>;
  add(tx: Queries, records: CityRecord<Fields>[], now: number): Promise<void>;
  change(tx: Queries, patches: Patch<Fields>[], now: number): Promise<void>;
}

export type OnProgress = (stage: 'Reading' | 'Checking' | 'Comparing' | 'Writing', done: number, total: number) => void;

/** All that is particular to one kind of record. `Fields` must survive JSON. */
export interface ImportKind<Fields extends object> {
  name: string;
  /** The prefix of the ids that are generated for records without one. */
  idPrefix: string;
  /** Whether people use the ids, so that they are worth showing. */
  showsIds: boolean;
  /** Whether stored records have an order. If not, a new one's `sortOrder` is its place in the file. */
  isOrdered: boolean;
  /** Throws a `FileError` for a file that cannot be used at all. */
  read(bytes: Uint8Array, onProgress: OnProgress): Promise<ParsedFile<Fields>>;
  /** The key that matches a record without an id. Records that share it are told apart by their order. */
  identity(fields: Fields): string;
  /** For translated records: the key that matches a record in one language, tried if `identity` finds none. */
  identityIn?(fields: Fields, language: Language): string;
  label(fields: Fields): Message;
  /** The next page of stored records, by id. */
  listStored(db: Queries, id: string): Promise<CityRecord<Fields>[]>;
  /** What to store for the fields that differ from the last import, where that is not simply what the file says. */
  merge?(updates: Partial<Fields>, lastImported: Fingerprints<Fields>, stored: Fields): Partial<Fields>;
  /** Called for a preview too, which may have no database. Throws a `FileError` for writes that cannot be made. */
  createWriter(db: Queries | undefined, writes: Writes<Fields>): Promise<Writer<Fields>>;
}

export interface ImportRequest {
  bytes: Uint8Array;
  options: ImportOptions;
  /** The operator's language. Without it, messages are for the command line. */
  locale?: Locale;
  onProgress?: OnProgress;
}
