import type { Publish, Queries } from '../../database/database';
import type { UserRow } from '../../database/tables';
import { eraseStaffNotes } from '../../models/admin/staffLog';
import { lockHousehold } from '../../models/households';
import { erasePasscodes } from '../../models/passcodes';
import { eraseQuizResults } from '../../models/quizAttempts';
import { eraseUser, listMembers } from '../../models/users';
import { ApiError } from '../../lib/apiError';
import { digest } from '../../lib/secrets';
import { replaceSeenCodes } from './joinCodes';
import { dissolveHousehold, handOver } from './membership';

/** What becomes of a household whose owner goes while others are in it. */
interface Succession {
  heir?: string;
  deleteHousehold?: boolean;
}

async function quitHousehold(
  tx: Queries,
  user: UserRow,
  publish: Publish,
  now: number,
  succession: Succession,
): Promise<void> {
  const { heir, deleteHousehold } = succession;
  const household = user.householdId === null ? undefined : await lockHousehold(tx, { id: user.householdId });
  if (!household) return;
  if (household.ownerId === user.id) {
    if (heir === undefined) {
      const members = await listMembers(tx, { householdId: household.id });
      if (members.length === 1 || deleteHousehold) return dissolveHousehold(tx, household, publish, now);
      throw new ApiError('owner_has_members', 'Hand the household over first, or delete it for everyone.');
    }
    await handOver(tx, household, heir, now);
  }
  await replaceSeenCodes(tx, household.id, publish);
}

/** Erases a user and all data that is theirs alone. `tx` must hold the user's lock. */
export async function eraseAccount(
  tx: Queries,
  user: UserRow,
  publish: Publish,
  now: number,
  succession: Succession,
): Promise<void> {
  if (succession.heir !== undefined && (succession.deleteHousehold || succession.heir === user.id)) {
    throw new ApiError('bad_request', 'heir: must be another member, of a household that is not deleted');
  }
  publish({ kind: 'signedOut', userId: user.id });
  await quitHousehold(tx, user, publish, now, succession);
  await erasePasscodes(tx, 'emailHash', digest(user.email));
  await eraseQuizResults(tx, user.id);
  await eraseStaffNotes(tx, user);
  await eraseUser(tx, user.id);
}
