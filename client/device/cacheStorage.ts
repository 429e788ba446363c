import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import { cacheFolder } from './cacheFolder';
import { withMemoryFallback } from './memoryFallback';

let opened: SQLiteDatabase | undefined;

function database(): SQLiteDatabase {
  if (opened) return opened;
  const connection = openDatabaseSync('cache.db', {}, cacheFolder());
  // The table keeps its name, since installed apps have their data in it.
  // Wiped codes must not linger in the file's free pages.
  connection.execSync(
    'pragma secure_delete = on; create table if not exists shelf (key text primary key, value text not null)',
  );
  return (opened = connection);
}

/** Persistent text storage. Reads are synchronous, so the first frame already has the data. */
export const cacheStorage = withMemoryFallback({
  read: (key) =>
    database().getFirstSync<{ value: string }>('select value from shelf where key = ?', key)?.value ?? null,
  write: (key, value) => database().runSync('insert or replace into shelf (key, value) values (?, ?)', key, value),
  removeByPrefix: (prefix) => database().runSync('delete from shelf where instr(key, ?) = 1', prefix),
});
