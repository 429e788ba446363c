import type { SelectQueryBuilder } from 'kysely';

import type { Queries } from '../database/database';
import { prepared } from '../database/prepared';
import type { Tables } from '../database/tables';

type Badge = Omit<Tables['badges'], 'sortOrder'>;

/** A badge, with the code that unlocked it for a household, if one has. */
export type HouseholdBadge = Badge & { codeId: string | null; earnedAt: number | null };

function besideAwards(
  db: Queries,
  householdId: string,
): SelectQueryBuilder<Tables, 'badges' | 'household_badges', Badge> {
  return db
    .selectFrom('badges')
    .leftJoin('household_badges', (join) => join.onRef('badgeId', '=', 'badges.id').on('householdId', '=', householdId))
    .select(['id', 'name', 'rule', 'icon'])
    .orderBy('sortOrder') as unknown as SelectQueryBuilder<Tables, 'badges' | 'household_badges', Badge>;
}

export const listBadges = prepared<{ householdId: string }, HouseholdBadge>((db, { householdId }) =>
  besideAwards(db, householdId).select(['codeId', 'earnedAt']),
);

export const listLockedBadges = prepared((db, { householdId }: { householdId: string }) =>
  besideAwards(db, householdId).where('earnedAt', 'is', null),
);

export const awardBadge = prepared((db, award: Tables['household_badges']) =>
  db.insertInto('household_badges').values(award),
);

export function listBadgeRules(db: Queries): Promise<Pick<Badge, 'id' | 'rule'>[]> {
  return db.selectFrom('badges').select(['id', 'rule']).execute();
}
