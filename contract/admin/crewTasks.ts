import { lowBatteryPercent } from '../binHealth';
import type { ManagedBin } from './records';

export type CrewTask =
  'empty' | 'emptySome' | 'silent' | 'offline' | 'keyless' | 'keyRefused' | 'fault' | 'battery' | 'reported';

export type BinCondition = Pick<
  ManagedBin,
  | 'retired'
  | 'status'
  | 'fullCategories'
  | 'isSilent'
  | 'hasKey'
  | 'keyRefusedAt'
  | 'fault'
  | 'batteryPercent'
  | 'problemReports'
>;

/** What someone must go to a bin for. None means that it needs no visit. */
export function listCrewTasks(bin: BinCondition): CrewTask[] {
  const { retired, status, fullCategories, isSilent, hasKey, keyRefusedAt, fault, batteryPercent } = bin;
  if (retired) return [];
  const tasks: Record<CrewTask, boolean> = {
    empty: status === 'full',
    emptySome: status !== 'full' && fullCategories.length > 0,
    silent: hasKey && isSilent && !keyRefusedAt,
    offline: hasKey && !isSilent && status === 'offline',
    keyless: !hasKey,
    keyRefused: hasKey && keyRefusedAt !== null,
    fault: fault !== null,
    battery: batteryPercent !== null && batteryPercent < lowBatteryPercent,
    reported: bin.problemReports > 0,
  };
  return (Object.keys(tasks) as CrewTask[]).filter((task) => tasks[task]);
}
