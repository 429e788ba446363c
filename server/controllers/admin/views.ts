import type { Fill } from '@recycling/contract';
import type { BinCondition, HouseholdSummary, ManagedBin, ManagedResident } from '@recycling/contract/admin';

import type { BinRow } from '../../database/tables';
import type { WatchedRow } from '../../models/admin/flags';
import type { ResidentRow } from '../../models/admin/residents';
import { binStatusAt, listFullCategories, isSilent } from '../../rules/binStatus';
import { isoTime, isoTimeOrNull } from '../../rules/time';
import { binView } from '../shared/views';
import { binVersion } from '../shared/versions';

/** Much cheaper than the full view, for filtering all of a city's bins. `problems` is from `countProblems`. */
export function binCondition(row: BinRow, problems: Map<string, number>, now: number): BinCondition {
  return {
    retired: row.retiredAt !== null,
    status: binStatusAt(row, now),
    fullCategories: listFullCategories(row),
    hasKey: row.keyHash !== null,
    isSilent: isSilent(row, now),
    keyRefusedAt: isoTimeOrNull(row.keyRefusedAt),
    batteryPercent: row.batteryPercent,
    fault: row.fault,
    problemReports: problems.get(row.id) ?? 0,
  };
}

export function managedBinView(row: BinRow, problems: Map<string, number>, now: number): ManagedBin {
  return {
    ...binView(row, now),
    ...binCondition(row, problems, now),
    version: binVersion(row),
    lastSeenAt: isoTimeOrNull(row.lastSeenAt),
    fill: JSON.parse(row.fill) as Fill,
    firmware: row.firmware,
    testedAt: isoTimeOrNull(row.testedAt),
  };
}

export function householdSummaryView({ id, name, createdAt, codesPausedAt }: WatchedRow): HouseholdSummary {
  return { id, name, createdAt: isoTime(createdAt), pausedAt: isoTimeOrNull(codesPausedAt) };
}

export function residentView({ id, email, displayName, createdAt, signIns }: ResidentRow): ManagedResident {
  return { id, email, displayName, signIns, createdAt: isoTime(createdAt) };
}
