import { type Category, pointsPerDisposal } from '@recycling/contract';

import type { Context } from '../../context';
import type { Announce, Queries } from '../../database/database';
import type { HouseholdRow } from '../../database/tables';
import { awardBadge, lockedBadgesOf } from '../../models/badges';
import { addToTotals } from '../../models/bagTotals';
import { addDisposal, bagWeeksOf } from '../../models/disposals';
import { saveStanding } from '../../models/households';
import { bonusesPaidTo, postEntry } from '../../models/pointEntries';
import { countBag, meetsBadgeRule, tallyOf } from '../../rules/badges';
import { dayOf } from '../../rules/periods';
import { extendStreak, isInOrder, replayStreak, type StreakStep } from '../../rules/streak';
import { isoTime } from '../../rules/time';
import { weekOf } from '../../rules/weeks';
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

  const { streak, bonuses } = replayStreak([...(await bagWeeksOf(tx, household.id)), week], thisWeek);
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
  announce: Announce,
): Promise<void> {
  const householdId = household.id;
  const week = weekOf(at, settings.cityTimeZone);
  const { streak, bonuses } = await streakWith(tx, household, week, weekOf(clock(), settings.cityTimeZone));
  const streakBonus = [...bonuses.values()].reduce((sum, points) => sum + points, 0);
  const standing = { id: householdId, ...countBag(household, category), ...streak };
  const disposal = { codeId, category, binId: bin.id, weightGrams, pointsAwarded: pointsPerDisposal, streakBonus };

  await addDisposal(tx, { householdId, scanId, week, verifiedAt: at, ...disposal });
  await saveStanding(tx, standing);
  const entry = { householdId, at: countedAt ?? at };
  const reason = countedAt === undefined ? 'disposal' : 'correction';
  let points = await postEntry(tx, { delta: pointsPerDisposal, reason, refId: codeId, ...entry });
  for (const [refId, delta] of bonuses) points = await postEntry(tx, { delta, reason: 'streak', refId, ...entry });

  const tally = tallyOf(standing);
  const badges = (await lockedBadgesOf(tx, { householdId })).filter(({ rule }) => meetsBadgeRule(rule, tally));
  for (const { id } of badges) await awardBadge(tx, { householdId, badgeId: id, codeId, earnedAt: at });
  // Last, since the bin's other confirmations wait for this row until the commit.
  await addToTotals(tx, { day: dayOf(at, settings.cityTimeZone), ...disposal }, 1);

  const receipt = { binName: bin.name, usedAt: isoTime(at), badges, ...disposal };
  announce({ kind: 'event', householdId, name: 'codeUsed', argument: receipt });
  announce(pointsChanged(householdId, points));
}
