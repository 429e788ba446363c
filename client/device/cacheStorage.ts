import { openDatabaseSync } from 'expo-sqlite';

import { cacheFolder } from './cacheFolder';

const database = openDatabaseSync('cache.db', {}, cacheFolder());
// The table keeps its name, since installed apps have their data in it.
// Wiped codes must not linger in the file's free pages.
database.execSync(
  'pragma secure_delete = on; create table if not exists shelf (key text primary key, value text not null)',
);

/** Text that outlives the app. Reads are synchronous, so the first frame already has it. */
export const cacheStorage = {
  read(key: string): string | null {
    return database.getFirstSync<{ value: string }>('select value from shelf where key = ?', key)?.value ?? null;
  },
  write(key: string, value: string): void {
    database.runSync('insert or replace into shelf (key, value) values (?, ?)', key, value);
  },
  removeByPrefix(prefix: string): void {
    database.runSync('delete from shelf where instr(key, ?) = 1', prefix);
  },
};
