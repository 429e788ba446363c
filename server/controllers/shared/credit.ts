import { type Category, pointsPerDisposal } from '@recycling/contract';

import type { Announce, Queries } from '../../database/database';
import type { HouseholdRow } from '../../database/tables';
import { awardBadge, lockedBadgesOf } from '../../models/badges';
import { closeCode } from '../../models/codes';
import { addDisposal } from '../../models/disposals';
import { saveStanding } from '../../models/households';
import { postEntry } from '../../models/pointEntries';
import { countBag, meetsBadgeRule, tallyOf } from '../../rules/badges';
import { extendStreak } from '../../rules/streak';
import { isoTime } from '../../rules/time';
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
  const standing = { ...countBag(household, category), ...streak };
  const disposal = { codeId, category, binId: bin.id, weightGrams, pointsAwarded: pointsPerDisposal, streakBonus };

  await closeCode(tx, { id: codeId, status: 'used' });
  await addDisposal(tx, { householdId, scanId, week: streak.lastActiveWeek, verifiedAt: now, ...disposal });
  await saveStanding(tx, { id: householdId, ...standing });
  const entry = { householdId, at: now };
  let points = await postEntry(tx, { ...entry, delta: pointsPerDisposal, reason: 'disposal', refId: codeId });
  if (streakBonus > 0) points = await postEntry(tx, { ...entry, delta: streakBonus, reason: 'streak', refId: week });

  const tally = tallyOf(standing);
  const badges = (await lockedBadgesOf(tx, { householdId })).filter(({ rule }) => meetsBadgeRule(rule, tally));
  for (const { id } of badges) await awardBadge(tx, { householdId, badgeId: id, codeId, earnedAt: now });

  const receipt = { binName: bin.name, usedAt: isoTime(now), badges, ...disposal };
  announce({ kind: 'event', householdId, name: 'codeUsed', argument: receipt });
  announce(pointsChanged(householdId, points));
}
