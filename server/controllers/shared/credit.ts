import { type Category, pointsPerDisposal } from '@recycling/contract';

import type { Context } from '../../lib/context';
import type { Publish, Queries } from '../../database/database';
import type { HouseholdRow } from '../../database/tables';
import { awardBadge, listLockedBadges } from '../../models/badges';
import { addToTotals } from '../../models/bagTotals';
import { addDisposal, listBagWeeks } from '../../models/disposals';
import { saveHouseholdTotals } from '../../models/households';
import { bonusesPaidTo, postEntry } from '../../models/pointEntries';
import { countBag, meetsBadgeRule, badgeProgress } from '../../rules/badges';
import { toCityDay } from '../../rules/periods';
import { extendStreak, isInOrder, replayStreak, type StreakStep } from '../../rules/streak';
import { isoTime } from '../../rules/time';
import { toIsoWeek } from '../../rules/weeks';
import { pointsChanged } from './membership';

export interface Bag {
  codeId: string;
  category: Category;
  bin: { id: string; name: string };
  weightGrams: number | null;
  scanId: string | null;
  /** When it went in. */
  at: number;
  /** When the city counted it, if its bin was refused. Its points are then a correction of that time. */
  countedAt?: number;
}

/** The streak with one more bag in `week`, and the bonuses that this leaves unpaid. */
async function streakWith(tx: Queries, household: HouseholdRow, week: string, thisWeek: string): Promise<StreakStep> {
  if (isInOrder(household, week, thisWeek)) return extendStreak(household, [week]);

  const { streak, bonuses } = replayStreak([...(await listBagWeeks(tx, household.id)), week], thisWeek);
  const paid = await bonusesPaidTo(tx, household.id);
  const lacking = [...bonuses].map(([bonusWeek, due]) => [bonusWeek, due - (paid.get(bonusWeek) ?? 0)] as const);
  return {
    // A best streak that ran into a week ahead has earned its badge, and stays.
    streak: { ...streak, bestStreakWeeks: Math.max(streak.bestStreakWeeks, household.bestStreakWeeks) },
    bonuses: new Map(lacking.filter(([, points]) => points > 0)),
  };
}

/**
 * Writes all that a bag earns, which comes to the same in whatever order bags arrive. Nothing else credits one. `tx`
 * must hold the household's lock.
 */
export async function creditBag(
  { clock, settings }: Context,
  tx: Queries,
  household: HouseholdRow,
  { codeId, category, bin, weightGrams, scanId, at, countedAt }: Bag,
  publish: Publish,
): Promise<void> {
  const householdId = household.id;
  const week = toIsoWeek(at, settings.cityTimeZone);
  const { streak, bonuses } = await streakWith(tx, household, week, toIsoWeek(clock(), settings.cityTimeZone));
  const streakBonus = [...bonuses.values()].reduce((sum, points) => sum + points, 0);
  const totals = { id: householdId, ...countBag(household, category), ...streak };
  const disposal = { codeId, category, binId: bin.id, weightGrams, pointsAwarded: pointsPerDisposal, streakBonus };

  await addDisposal(tx, { householdId, scanId, week, verifiedAt: at, ...disposal });
  await saveHouseholdTotals(tx, totals);
  const entry = { householdId, at: countedAt ?? at };
  const reason = countedAt === undefined ? 'disposal' : 'correction';
  let points = await postEntry(tx, { delta: pointsPerDisposal, reason, refId: codeId, ...entry });
  for (const [refId, delta] of bonuses) points = await postEntry(tx, { delta, reason: 'streak', refId, ...entry });

  const tally = badgeProgress(totals);
  const badges = (await listLockedBadges(tx, { householdId })).filter(({ rule }) => meetsBadgeRule(rule, tally));
  for (const { id } of badges) await awardBadge(tx, { householdId, badgeId: id, codeId, earnedAt: at });
  // Last, since the bin's other confirmations wait for this row until the commit.
  await addToTotals(tx, { day: toCityDay(at, settings.cityTimeZone), ...disposal }, 1);

  const receipt = { binName: bin.name, usedAt: isoTime(at), badges, ...disposal };
  publish({ kind: 'event', householdId, name: 'codeUsed', argument: receipt });
  publish(pointsChanged(householdId, points));
}
