import type { Queries } from '../database/database';
import type { Tables } from '../database/tables';
import { latestPlausibleTime } from '../rules/periods';

export async function saveProblem(tx: Queries, problem: Tables['bin_problems']): Promise<void> {
  await tx
    .insertInto('bin_problems')
    .values(problem)
    .onConflict((conflict) => conflict.columns(['binId', 'householdId']).doUpdateSet({ at: problem.at }))
    .execute();
}

/** The bin worked at `workedAt`. A bag that is reported late says nothing about the problems after it. */
export async function clearProblems(tx: Queries, binId: string, workedAt: number, now: number): Promise<void> {
  await tx
    .deleteFrom('bin_problems')
    .where('binId', '=', binId)
    .where((eb) => eb('at', '<=', workedAt).or('at', '>', latestPlausibleTime(now)))
    .execute();
}

/** How many households have reported each bin, by the bin's id. */
export async function countProblems(db: Queries, binId?: string): Promise<Map<string, number>> {
  let counts = db.selectFrom('bin_problems').select((eb) => ['binId', eb.fn.countAll<number>().as('count')]);
  if (binId) counts = counts.where('binId', '=', binId);
  return new Map((await counts.groupBy('binId').execute()).map((row) => [row.binId, row.count]));
}
