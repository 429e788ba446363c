export interface Tally {
  disposals: number;
  categories: number;
  streak: number;
}

/** A rule reads like `disposals>=10`. One that reads otherwise is never met. */
export function meetsBadgeRule(rule: string, tally: Tally): boolean {
  const [, measure, least] = /^(disposals|categories|streak) *>= *(\d+)$/.exec(rule) ?? [];
  return measure !== undefined && tally[measure as keyof Tally] >= Number(least);
}
