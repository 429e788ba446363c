import { readFile, writeFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';

import pg from 'pg';

import { packagePath } from '../config/paths';
import { isPostgresUrl } from '../database/open';
import { postgresUrl } from './temporaryDatabase';

/** Each has a folder in `releases/`, whose README tells the story that it holds. */
export const releases = ['0.1.0', '0.2.0'] as const;
export type Release = (typeof releases)[number];

/** A call, and what the release answered. */
interface RecordedAnswer {
  who: string;
  path: string;
  request: RequestInit;
  status: number;
  body: unknown;
}

export interface Recording {
  now: number;
  /** By the person's name in the story. */
  tokens: Record<string, string>;
  binKeys: Record<'b1' | 'b2' | 'b4' | 'b5', string>;
  /** A passcode that was mailed and not yet typed. */
  mailed: { email: string; passcode: string };
  picture: { path: string; base64: string };
  deletedGuideItem: string;
  answers: RecordedAnswer[];
  /** Since 0.2.0: each write that carried an idempotency key, with its first reply. */
  keyed?: RecordedAnswer[];
  /** Since 0.2.0: the key that `b2` had before. */
  replacedBinKey?: string;
  /** Since 0.2.0: the codes that the story singles out. */
  codeIds?: Record<
    'takenBack' | 'counted' | 'dismissed' | 'passedThenExpired' | 'passedThenRefused' | 'ahead' | 'setAside',
    string
  >;
}

export const releasedPath = (release: Release, name: string): string =>
  packagePath(`server/testing/releases/${release}/${name}`);

export const releasedFile = async (release: Release, name: string): Promise<Buffer> =>
  gunzipSync(await readFile(releasedPath(release, `${name}.gz`)));

export const readRecording = async (
  release: Release,
  kind: 'sqlite' | 'postgres' = postgresUrl ? 'postgres' : 'sqlite',
): Promise<Recording> => JSON.parse(String(await releasedFile(release, `${kind}.answers.json`)));

/** Fills the empty database at `url` with the city that `release` stored, unmigrated. */
export async function placeReleasedCity(release: Release, url: string): Promise<void> {
  if (!isPostgresUrl(url)) return writeFile(url, await releasedFile(release, 'city.sqlite'));
  const client = new pg.Client(url);
  await client.connect();
  await client.query(String(await releasedFile(release, 'city.sql'))).finally(() => client.end());
}
