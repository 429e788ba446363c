import { prepared } from '../database/prepared';
import type { Tables } from '../database/tables';

/** Every badge, with the code that unlocked it for this household, if one has. */
export const badgesOf = prepared((db, { householdId }: { householdId: string }) =>
  db
    .selectFrom('badges')
    .leftJoin('household_badges', (join) => join.onRef('badgeId', '=', 'badges.id').on('householdId', '=', householdId))
    .select(['id', 'name', 'rule', 'icon', 'codeId', 'earnedAt'])
    .orderBy('sortOrder'),
);

export type HouseholdBadge = Awaited<ReturnType<typeof badgesOf>>[number];

export const lockedBadgesOf = prepared((db, { householdId }: { householdId: string }) =>
  db
    .selectFrom('badges')
    .select(['id', 'name', 'rule', 'icon'])
    .where('id', 'not in', db.selectFrom('household_badges').select('badgeId').where('householdId', '=', householdId))
    .orderBy('sortOrder'),
);

export const awardBadge = prepared((db, award: Tables['household_badges']) =>
  db.insertInto('household_badges').values(award),
);
