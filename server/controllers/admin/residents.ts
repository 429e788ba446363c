import { foldText } from '@recycling/contract';

import type { Context } from '../../lib/context';
import type { Publish, Queries } from '../../database/database';
import type { HouseholdRow, UserRow } from '../../database/tables';
import { addressMail } from '../../mail/addressMail';
import { endAllSignIns, residentsWith, saveAddress } from '../../models/admin/residents';
import type { StaffActionInput } from '../../models/admin/staffLog';
import { lockHousehold } from '../../models/households';
import { erasePasscodes } from '../../models/passcodes';
import { findUser, lockUser, listMembers } from '../../models/users';
import { orNotFound, ApiError } from '../../lib/apiError';
import { digest } from '../../lib/secrets';
import type { AdminController } from '../shared/controller';
import { eraseAccount } from '../shared/erasure';
import { rememberPausedOwner } from '../shared/mailboxes';
import { replaceSeenCodes } from '../shared/joinCodes';
import { householdChanged } from '../shared/membership';
import { logAction, type NotedRequest } from './staffLog';

type Work = (
  tx: Queries,
  user: UserRow,
  household: HouseholdRow | undefined,
  publish: Publish,
) => Promise<StaffActionInput | undefined>;

/** Runs `work` under the locks of the resident and their household, and logs what it did. */
function actOnResident(
  context: Context,
  request: NotedRequest & { params: { id: string } },
  work: Work,
): Promise<void> {
  return context.database.write(async (tx, publish) => {
    const user = orNotFound(await lockUser(tx, request.params.id), 'resident');
    const household = user.householdId === null ? undefined : await lockHousehold(tx, { id: user.householdId });
    const entry = await work(tx, user, household, publish);
    if (!entry) return;
    const householdId = entry.action === 'household_erased' ? null : user.householdId;
    await logAction(context, tx, request, { ...entry, householdId });
  });
}

async function requireFreeAddress(db: Queries, email: string): Promise<void> {
  if ((await residentsWith(db, 'email', email)).length > 0) {
    throw new ApiError('address_taken', 'Another account has this address.');
  }
}

export const changeAddress: AdminController<'changeAddress'> = async (context, request) => {
  const { email } = request.body;
  const before = orNotFound(await findUser(context.database.read, request.params), 'resident');
  if (before.email === email) return;
  await requireFreeAddress(context.database.read, email);
  // The old address is mailed first, so that a mail outage cannot let an account change hands without notice.
  const delivery = await context.mailer.send(before.email, addressMail(email));
  if (delivery === 'unreachable') throw new ApiError('mail_unavailable', 'The old address cannot be mailed just now.');

  await actOnResident(context, request, async (tx, user, household, publish) => {
    if (user.email === email) return undefined;
    if (user.email !== before.email) throw new ApiError('record_changed', 'The address has been changed meanwhile.');
    await requireFreeAddress(tx, email);
    if (household?.ownerId === user.id) await rememberPausedOwner(tx, household, context.clock());
    await saveAddress(tx, user.id, email);
    await erasePasscodes(tx, 'emailHash', digest(user.email));
    if (household) publish(householdChanged(household.id));
    return { action: delivery === 'refused' ? 'address_changed_unmailed' : 'address_changed', userId: user.id };
  });
};

export const endSignIns: AdminController<'endSignIns'> = (context, request) =>
  actOnResident(context, request, async (tx, user, household, publish) => {
    await endAllSignIns(tx, user.id);
    await erasePasscodes(tx, 'emailHash', digest(user.email));
    publish({ kind: 'signedOut', userId: user.id });
    if (household) await replaceSeenCodes(tx, household.id, publish);
    return { action: 'sign_ins_ended', userId: user.id };
  });

const isNamedIn = (note: string, { email, displayName }: UserRow): boolean =>
  [email, displayName].some((name) => ` ${foldText(note)} `.includes(` ${foldText(name)} `));

export const eraseResident: AdminController<'eraseResident'> = (context, request) =>
  actOnResident(context, request, async (tx, user, household, publish) => {
    const { note, withHousehold } = request.body;
    if (isNamedIn(note, user)) {
      throw new ApiError(
        'note_names_resident',
        'The note outlives the account, so it must not hold its name or address.',
      );
    }
    const isLastMember = household !== undefined && (await listMembers(tx, { householdId: household.id })).length === 1;
    if (isLastMember !== withHousehold) throw new ApiError('record_changed', "The household's members have changed.");
    await eraseAccount(tx, user, publish, context.clock(), {});
    return { action: isLastMember ? 'household_erased' : 'account_erased' };
  });
