import type { HubArgument, HubEventName } from '@recycling/contract';
import type { Kysely } from 'kysely';

import type { Tables } from './tables';

export type Queries = Kysely<Tables>;

export type HouseholdEvent = {
  [Name in HubEventName]: { kind: 'event'; householdId: string; name: Name; argument: HubArgument<Name> };
}[HubEventName];

/** A message for the hubs of all servers. */
export type HubMessage =
  | HouseholdEvent
  | { kind: 'membership'; userId: string; householdId: string | null }
  /** Without a `tokenHash`, all of the user's sign-ins have ended. */
  | { kind: 'signedOut'; userId: string; tokenHash?: string };

/** Queues a hub message, which is sent once the transaction is durable, and never if it is rolled back. */
export type Publish = (signal: HubMessage) => void;

export interface HubMessageListener {
  onMessage(signal: HubMessage): void;
  /** Hub messages are missed while the listener is disconnected. */
  onConnected(connected: boolean): void;
}

/** It must await nothing but `tx`: on SQLite any other wait stalls every writer. It may be retried. */
export type Write<Result> = (tx: Queries, publish: Publish) => Promise<Result>;

export interface Database {
  /** For quick reads of committed data. */
  read: Queries;
  /** For long reads: they see one snapshot and block no other query. */
  report<Result>(work: (snapshot: Queries) => Promise<Result>): Promise<Result>;
  /** Runs `work` as one transaction, and settles once that is durable. */
  write<Result>(work: Write<Result>): Promise<Result>;
  /** Runs schema changes, all or nothing, one process at a time. On SQLite a delete does not cascade in them. */
  changeSchema(work: (db: Queries) => Promise<void>): Promise<void>;
  /** On SQLite, wipes old rows from the write-ahead log, unless a long read still needs them. It blocks no query. */
  emptyLog(): Promise<void>;
  /** On SQLite, wipes every trace of these tables' deleted rows from the file. Writes wait meanwhile. */
  rewriteTables(tables: readonly (keyof Tables)[]): Promise<void>;
  /** Whether a query has met a damaged page since the database was opened. */
  isCorrupt(): boolean;
  listen(listener: HubMessageListener): Promise<void>;
  close(): Promise<void>;
}

/** A `Database` whose reads and writes are all part of `tx`, so that several use cases can share one commit. */
export function insideTransaction(database: Database, tx: Queries, publish: Publish): Database {
  return { ...database, read: tx, report: (work) => work(tx), write: (work) => work(tx, publish) };
}

/** The database is full, locked or out of reach. The same call may succeed later. */
export class DatabaseUnavailable extends Error {
  constructor(cause: Error) {
    super(`The database is unavailable: ${cause.message}`, { cause });
  }
}

/** The database is corrupt. Only a restore fixes that, so bins keep their confirmations queued as in any outage. */
export class DatabaseCorrupt extends DatabaseUnavailable {}

/** Passes on the errors of one database's queries, and remembers whether any showed corruption. */
export class CorruptionMonitor {
  isCorrupt = false;

  readonly rethrow = (error: unknown): never => {
    this.isCorrupt ||= error instanceof DatabaseCorrupt;
    throw error;
  };
}
