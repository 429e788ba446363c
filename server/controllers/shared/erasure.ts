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

/** Erases a user and all data that is theirs alone. `tx` must hold the user's lock. */
export async function eraseAccount(
  tx: Queries,
  user: UserRow,
  publish: Publish,
  now: number,
  { heir, deleteHousehold }: Succession,
): Promise<void> {
  if (heir !== undefined && (deleteHousehold || heir === user.id)) {
    throw new ApiError('bad_request', 'heir: must be another member, of a household that is not deleted');
  }
  publish({ kind: 'signedOut', userId: user.id });
  const household = user.householdId === null ? undefined : await lockHousehold(tx, { id: user.householdId });
  const isOwner = household?.ownerId === user.id;
  if (isOwner && heir === undefined) {
    if (!deleteHousehold && (await listMembers(tx, { householdId: household.id })).length > 1) {
      throw new ApiError('owner_has_members', 'Hand the household over first, or delete it for everyone.');
    }
    await dissolveHousehold(tx, household, publish, now);
  } else if (household) {
    if (isOwner && heir !== undefined) await handOver(tx, household, heir, now);
    await replaceSeenCodes(tx, household.id, publish);
  }
  await erasePasscodes(tx, 'emailHash', digest(user.email));
  await eraseQuizResults(tx, user.id);
  await eraseStaffNotes(tx, user);
  await eraseUser(tx, user.id);
}
