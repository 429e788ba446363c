import type { ManagedBin } from './records';

export type CrewJob = 'empty' | 'emptySome' | 'silent' | 'offline' | 'keyless' | 'keyRefused';

export type BinCondition = Pick<
  ManagedBin,
  'retired' | 'status' | 'fullCategories' | 'isSilent' | 'hasKey' | 'keyRefusedAt'
>;

/** What someone must go to a bin for. None means that it needs no visit. */
export function crewJobsOf(bin: BinCondition): CrewJob[] {
  const { retired, status, fullCategories, isSilent, hasKey, keyRefusedAt } = bin;
  if (retired) return [];
  const jobs: Record<CrewJob, boolean> = {
    empty: status === 'full',
    emptySome: status !== 'full' && fullCategories.length > 0,
    silent: hasKey && isSilent && !keyRefusedAt,
    offline: hasKey && !isSilent && status === 'offline',
    keyless: !hasKey,
    keyRefused: hasKey && keyRefusedAt !== null,
  };
  return (Object.keys(jobs) as CrewJob[]).filter((job) => jobs[job]);
}
