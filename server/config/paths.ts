import { fileURLToPath } from 'node:url';

/** A path inside the installed package. This file and its bundle both lie two folders below the root. */
export function packagePath(path: string): string {
  return fileURLToPath(new URL(`../../${path}`, import.meta.url));
}
