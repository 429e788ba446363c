import { type Category, pointsPerDisposal } from '@recycling/contract';

import type { Context } from '../../lib/context';
import type { Publish, Queries } from '../../database/database';
import type { HouseholdRow } from '../../database/tables';
import { readActiveWeeks, saveActiveWeek } from '../../models/activeWeeks';
import { awardBadge, listLockedBadges } from '../../models/badges';
import { addToTotals } from '../../models/bagTotals';
import { addDisposal } from '../../models/disposals';
import { saveHouseholdTotals } from '../../models/households';
import { postEntry } from '../../models/pointEntries';
import { countBag, meetsBadgeRule, badgeProgress } from '../../rules/badges';
import { addMonth, monthOfDay } from '../../rules/months';
import { toCityDay } from '../../rules/periods';
import { computeStreak } from '../../rules/streak';
import { isoTime } from '../../rules/time';
import { toIsoWeek } from '../../rules/weeks';
import { pointsChanged } from './membership';

export interface Bag {
  codeId: string;
  category: Category;
  bin: { id: string; name: string };
  weightGrams: number | null;
  scanId: string | null;
  /** When the bag went in. */
  at: number;
  /**
   * When an operator credited it, if the bin's report was rejected. Its points are then a correction with that date.
   */
  countedAt?: number;
}

type StreakChange = Pick<HouseholdRow, 'bestStreakWeeks' | 'lastActiveWeek'> & { bonuses: Map<string, number> };

/** Adds `week` to the household's weeks. Returns the bonuses now owed, which a late bag can raise in later weeks too. */
async function addActiveWeek(
  tx: Queries,
  household: HouseholdRow,
  week: string,
  thisWeek: string,
): Promise<StreakChange> {
  const { id: householdId, bestStreakWeeks, lastActiveWeek } = household;
  const bonuses = new Map<string, number>();
  if (week === lastActiveWeek) return { bestStreakWeeks, lastActiveWeek, bonuses };

  const paid = await readActiveWeeks(tx, householdId);
  const streak = computeStreak([...paid.keys(), week], thisWeek);
  for (const [dueWeek, bonus] of streak.bonuses) {
    const owed = bonus - (paid.get(dueWeek) ?? 0);
    if (owed <= 0) continue;
    bonuses.set(dueWeek, owed);
    await saveActiveWeek(tx, { householdId, week: dueWeek, bonus });
  }
  if (!paid.has(week) && !bonuses.has(week)) await saveActiveWeek(tx, { householdId, week, bonus: 0 });
  return {
    bestStreakWeeks: Math.max(bestStreakWeeks, streak.bestStreakWeeks),
    lastActiveWeek: streak.lastActiveWeek,
    bonuses,
  };
}

/**
 * Writes everything that a bag earns. The result does not depend on the order in which bags arrive. This is the only
 * place that credits a bag. `tx` must hold the household's lock.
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
  const { bonuses, ...streak } = await addActiveWeek(tx, household, week, toIsoWeek(clock(), settings.cityTimeZone));
  const streakBonus = [...bonuses.values()].reduce((sum, points) => sum + points, 0);
  const day = toCityDay(at, settings.cityTimeZone);
  const activeMonths = addMonth(household.activeMonths, monthOfDay(day));
  const totals = { id: householdId, activeMonths, ...countBag(household, category), ...streak };
  const disposal = { codeId, category, binId: bin.id, weightGrams, pointsAwarded: pointsPerDisposal, streakBonus };

  await addDisposal(tx, { householdId, scanId, week, verifiedAt: at, ...disposal });
  await saveHouseholdTotals(tx, totals);
  const entry = { householdId, at: countedAt ?? at };
  const reason = countedAt === undefined ? 'disposal' : 'correction';
  let points = await postEntry(tx, { delta: pointsPerDisposal, reason, refId: codeId, ...entry });
  for (const [refId, delta] of bonuses) points = await postEntry(tx, { delta, reason: 'streak', refId, ...entry });

  const progress = badgeProgress(totals);
  const badges = (await listLockedBadges(tx, { householdId })).filter(({ rule }) => meetsBadgeRule(rule, progress));
  for (const { id } of badges) await awardBadge(tx, { householdId, badgeId: id, codeId, earnedAt: at });
  // Last, since the bin's other confirmations wait for this row until the commit.
  await addToTotals(tx, { day, ...disposal }, 1);

  const receipt = { binName: bin.name, usedAt: isoTime(at), badges, ...disposal };
  publish({ kind: 'event', householdId, name: 'codeUsed', argument: receipt });
  publish(pointsChanged(householdId, points));
}
