import { existsSync, lchownSync, mkdirSync, statSync } from 'node:fs';
import { open, rm, stat, statfs } from 'node:fs/promises';
import { dirname } from 'node:path';

const bytesPerCut = 16 * 2 ** 20;

export const formatSize = (bytes: number): string =>
  `${(bytes / 1e6).toLocaleString('en', { minimumFractionDigits: 1, maximumFractionDigits: 1 })} MB`;

/** With its write-ahead log. */
export async function databaseBytes(file: string): Promise<number> {
  const log = await stat(`${file}-wal`).catch(() => ({ size: 0 }));
  return (await stat(file)).size + log.size;
}

/** Throws unless the disk that holds `path` has room for a copy of the database, and as much again to spare. */
export async function requireRoom(path: string, databaseFile: string): Promise<void> {
  const [{ bavail, bsize }, bytes] = await Promise.all([statfs(path), databaseBytes(databaseFile)]);
  if (bavail * bsize >= 2 * bytes) return;
  throw new Error(`The disk of ${path} has ${formatSize(bavail * bsize)} free, and needs ${formatSize(2 * bytes)}.`);
}

/** Frees a large file in steps, because freeing a gigabyte at once holds up every flush on its disk for 400 ms. */
export async function removeGradually(path: string): Promise<void> {
  const file = await open(path, 'r+').catch(() => undefined);
  try {
    await rm(path, { force: true });
    const { size = 0, nlink } = (await file?.stat()) ?? {};
    // A hard link, such as someone's snapshot, keeps its contents.
    for (let left = size - bytesPerCut; file && nlink === 0 && left > 0; left -= bytesPerCut) {
      await file.truncate(left);
      await file.sync();
    }
  } finally {
    await file?.close();
  }
}

/** A database created under `sudo` must still be accessible to the service's user. */
export function giveToFolderOwner(path: string): void {
  if (process.getuid?.() !== 0) return;
  const { uid, gid } = statSync(dirname(path));
  lchownSync(path, uid, gid);
}

export function createFolder(path: string): void {
  if (existsSync(path)) return;
  createFolder(dirname(path));
  // Recursive only so that it does not fail if another process creates the folder first.
  mkdirSync(path, { recursive: true });
  giveToFolderOwner(path);
}
