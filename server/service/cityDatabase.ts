import { isFilePath } from '../config/settings';
import type { Database } from '../database/database';
import { openOrCreateDatabase } from '../database/open';
import { lockForServing } from '../database/sqliteLock';
import { loadStarterContent } from '../imports/starterContent';

/** The database as a city starts with it: created or migrated, and holding the starter guide and episodes. */
export function openCityDatabase(url: string, tell: (message: string) => void): Promise<Database> {
  return openOrCreateDatabase(url, tell, loadStarterContent);
}

/** Like `openCityDatabase`, for the one server that a SQLite file may have. */
export async function openServedDatabase(url: string, tell: (message: string) => void): Promise<Database> {
  const unlock = isFilePath(url) ? lockForServing(url) : undefined;
  const database = await openCityDatabase(url, tell).catch((error: unknown) => {
    unlock?.();
    throw error;
  });
  return { ...database, close: () => database.close().finally(unlock) };
}
