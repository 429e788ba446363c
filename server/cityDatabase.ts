import type { Database } from './database/database';
import { openOrCreateDatabase } from './database/open';
import { loadStarterContent } from './imports/starterContent';

/** The database as a city starts with it: created or migrated, and holding the starter guide and episodes. */
export function openCityDatabase(url: string, tell: (message: string) => void): Promise<Database> {
  return openOrCreateDatabase(url, tell, loadStarterContent);
}
