import type { Fill } from '@recycling/contract';
import type { ManagedBin } from '@recycling/contract/admin';

import type { BinRow } from '../../database/tables';
import { isSilent } from '../../rules/binStatus';
import { isoTimeOrNull } from '../../rules/time';
import { binView } from '../shared/views';
import { binVersion } from './versions';

export function managedBinView(row: BinRow, now: number): ManagedBin {
  return {
    ...binView(row, now),
    version: binVersion(row),
    retired: row.retiredAt !== null,
    hasKey: row.keyHash !== null,
    isSilent: isSilent(row.lastSeenAt, now),
    lastSeenAt: isoTimeOrNull(row.lastSeenAt),
    fill: JSON.parse(row.fill) as Fill,
    keyRefusedAt: isoTimeOrNull(row.keyRefusedAt),
  };
}
