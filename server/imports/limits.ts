import { importLimits } from '@recycling/contract';

import { FileTooLargeError } from './message';

export const maxFileBytes = importLimits.megabytes * 2 ** 20;

export function requireSmallFile(bytes: Uint8Array): void {
  if (bytes.length > maxFileBytes) throw new FileTooLargeError('tooManyBytes', { limit: importLimits.megabytes });
}

export const tooManyRows = (): FileTooLargeError => new FileTooLargeError('tooManyRows', { limit: importLimits.rows });
