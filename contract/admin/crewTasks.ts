import type { ManagedBin } from './records';

export type CrewTask = 'empty' | 'emptySome' | 'silent' | 'offline' | 'keyless' | 'keyRefused';

export type BinCondition = Pick<
  ManagedBin,
  'retired' | 'status' | 'fullCategories' | 'isSilent' | 'hasKey' | 'keyRefusedAt'
>;

/** What someone must go to a bin for. None means that it needs no visit. */
export function listCrewTasks(bin: BinCondition): CrewTask[] {
  const { retired, status, fullCategories, isSilent, hasKey, keyRefusedAt } = bin;
  if (retired) return [];
  const jobs: Record<CrewTask, boolean> = {
    empty: status === 'full',
    emptySome: status !== 'full' && fullCategories.length > 0,
    silent: hasKey && isSilent && !keyRefusedAt,
    offline: hasKey && !isSilent && status === 'offline',
    keyless: !hasKey,
    keyRefused: hasKey && keyRefusedAt !== null,
  };
  return (Object.keys(jobs) as CrewTask[]).filter((job) => jobs[job]);
}
