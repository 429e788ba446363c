import { readFile, writeFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';

import pg from 'pg';

import { packagePath } from '../config/paths';
import { isPostgresUrl } from '../database/open';

/** A call, and what 0.1.0 answered. */
interface RecordedAnswer {
  who: Person;
  path: string;
  request: RequestInit;
  status: number;
  body: unknown;
}

type Person = 'ana' | 'marko' | 'boris' | 'cvijeta' | 'dario' | 'ema' | 'gone' | 'operator' | 'cashier';

export interface Recording {
  now: number;
  tokens: Record<Person, string>;
  binKeys: Record<'b1' | 'b2' | 'b4' | 'b5', string>;
  /** A passcode that was mailed and not yet typed. */
  mailed: { email: string; passcode: string };
  picture: { path: string; base64: string };
  deletedGuideItem: string;
  answers: RecordedAnswer[];
}

export const releasedPath = (name: string): string => packagePath(`server/testing/releases/0.1.0/${name}`);

export const releasedFile = async (name: string): Promise<Buffer> =>
  gunzipSync(await readFile(releasedPath(`${name}.gz`)));

export const readRecording = async (kind: 'sqlite' | 'postgres'): Promise<Recording> =>
  JSON.parse(String(await releasedFile(`${kind}.answers.json`)));

/** Fills the empty database at `url` with the city that 0.1.0 stored, unmigrated. */
export async function placeReleasedCity(url: string): Promise<void> {
  if (!isPostgresUrl(url)) return writeFile(url, await releasedFile('city.sqlite'));
  const client = new pg.Client(url);
  await client.connect();
  await client.query(String(await releasedFile('city.sql'))).finally(() => client.end());
}
