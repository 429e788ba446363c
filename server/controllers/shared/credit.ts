import { type Category, pointsPerDisposal } from '@recycling/contract';

import type { Announce, Queries } from '../../database/database';
import type { HouseholdRow } from '../../database/tables';
import { awardBadge, lockedBadgesOf } from '../../models/badges';
import { closeCode } from '../../models/codes';
import { addDisposal } from '../../models/disposals';
import { saveStanding } from '../../models/households';
import { postEntry } from '../../models/pointEntries';
import { meetsBadgeRule } from '../../rules/badges';
import { joinCategories, splitCategories } from '../../rules/categoryList';
import { extendStreak } from '../../rules/streak';
import { isoTime } from '../../rules/time';
import { newId } from '../../secrets';
import { pointsChanged } from './membership';

interface Confirmation {
  codeId: string;
  category: Category;
  bin: { id: string; name: string };
  weightGrams: number | null;
  scanId: string | null;
  week: string;
  now: number;
}

/** Writes all that a confirmed bag earns. Nothing else credits a disposal. `tx` must hold the household's lock. */
export async function creditDisposal(
  tx: Queries,
  household: HouseholdRow,
  { codeId, category, bin, weightGrams, scanId, week, now }: Confirmation,
  announce: Announce,
): Promise<void> {
  const householdId = household.id;
  const { streak, bonus: streakBonus } = extendStreak(household, week);
  const disposalCount = household.disposalCount + 1;
  const categoriesSeen = joinCategories([...splitCategories(household.categoriesSeen), category]);
  const disposal = { codeId, category, binId: bin.id, weightGrams, pointsAwarded: pointsPerDisposal, streakBonus };

  await closeCode(tx, { id: codeId, status: 'used' });
  await addDisposal(tx, { householdId, scanId, week: streak.lastActiveWeek, verifiedAt: now, ...disposal });
  await saveStanding(tx, { id: householdId, disposalCount, categoriesSeen, ...streak });
  await postEntry(tx, {
    id: newId(),
    householdId,
    delta: pointsPerDisposal,
    reason: 'disposal',
    refId: codeId,
    at: now,
  });
  if (streakBonus > 0) {
    await postEntry(tx, { id: newId(), householdId, delta: streakBonus, reason: 'streak', refId: week, at: now });
  }

  const tally = {
    disposals: disposalCount,
    categories: splitCategories(categoriesSeen).length,
    streak: streak.bestStreakWeeks,
  };
  const badges = (await lockedBadgesOf(tx, { householdId })).filter(({ rule }) => meetsBadgeRule(rule, tally));
  for (const { id } of badges) await awardBadge(tx, { householdId, badgeId: id, codeId, earnedAt: now });

  const receipt = { binName: bin.name, usedAt: isoTime(now), badges, ...disposal };
  announce({ kind: 'event', householdId, name: 'codeUsed', argument: receipt });
  announce(pointsChanged(householdId, household.points + pointsPerDisposal + streakBonus));
}
