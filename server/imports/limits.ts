import { importLimits } from '@recycling/contract';

import { Refusal } from '../refusal';

export const largestFileBytes = importLimits.megabytes * 2 ** 20;

export function requireSmallFile(bytes: Uint8Array): void {
  if (bytes.length > largestFileBytes) {
    throw new Refusal('too_large', `The file is larger than the limit of ${importLimits.megabytes} MB. Split it.`);
  }
}

export const tooManyRows = (): Refusal =>
  new Refusal(
    'too_large',
    `The file has more than the limit of ${importLimits.rows.toLocaleString('en')} rows. Split it.`,
  );

/** Keeps a message short, whatever a cell holds. */
export const quoted = (text: string): string => JSON.stringify(text.length > 60 ? `${text.slice(0, 60)}…` : text);
