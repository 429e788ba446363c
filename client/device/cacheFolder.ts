import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/**
 * Where the cache's database lives, if not in expo-sqlite's own folder. It holds live codes, and iOS would back that
 * folder up. Android's backup is off.
 */
export function cacheFolder(): string | undefined {
  if (Platform.OS !== 'ios') return undefined;
  const backedUp = new Directory(Paths.document, 'SQLite');
  const folder = new Directory(Paths.cache, 'SQLite');
  // Release 0.1.0 kept it there.
  if (backedUp.exists && !folder.exists) backedUp.moveSync(folder);
  return folder.uri;
}
