import { importLimits } from '@recycling/contract';

import { FileTooLarge } from './wording/message';

export const maxFileBytes = importLimits.megabytes * 2 ** 20;

export function requireSmallFile(bytes: Uint8Array): void {
  if (bytes.length > maxFileBytes) throw new FileTooLarge('tooManyBytes', { limit: importLimits.megabytes });
}

export const tooManyRows = (): FileTooLarge => new FileTooLarge('tooManyRows', { limit: importLimits.rows });
