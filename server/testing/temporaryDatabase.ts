import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

/** Set in the run of the suite that uses PostgreSQL. */
export const postgresUrl = process.env.TEST_POSTGRES_URL || undefined;

export interface TemporaryDatabase {
  /** What DATABASE_URL takes. It has no tables yet. */
  url: string;
  /** A scratch folder, which goes when the database does. */
  folder: string;
  drop(): Promise<void>;
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function temporaryDatabase(): Promise<TemporaryDatabase> {
  const folder = await mkdtemp(join(tmpdir(), 'recycling-test-'));
  const removeFolder = (): Promise<void> => rm(folder, { recursive: true, force: true });
  if (!postgresUrl) return { url: join(folder, 'city.sqlite'), folder, drop: removeFolder };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(postgresUrl);
  url.pathname = name;
  return { url: url.href, folder, drop: () => administer(`drop database ${name} with (force)`).then(removeFolder) };
}
