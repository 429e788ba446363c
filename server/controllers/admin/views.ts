import type { Fill } from '@recycling/contract';
import type { BinCondition, ManagedBin } from '@recycling/contract/admin';

import type { BinRow } from '../../database/tables';
import { binStatusAt, listFullCategories, isSilent } from '../../rules/binStatus';
import { isoTimeOrNull } from '../../rules/time';
import { binView } from '../shared/views';
import { binVersion } from '../shared/versions';

/** Far cheaper than the whole view, for sifting a city's bins. */
export function binCondition(row: BinRow, now: number): BinCondition {
  return {
    retired: row.retiredAt !== null,
    status: binStatusAt(row, now),
    fullCategories: listFullCategories(row),
    hasKey: row.keyHash !== null,
    isSilent: isSilent(row.lastSeenAt, now),
    keyRefusedAt: isoTimeOrNull(row.keyRefusedAt),
  };
}

export function managedBinView(row: BinRow, now: number): ManagedBin {
  return {
    ...binView(row, now),
    ...binCondition(row, now),
    version: binVersion(row),
    lastSeenAt: isoTimeOrNull(row.lastSeenAt),
    fill: JSON.parse(row.fill) as Fill,
  };
}
