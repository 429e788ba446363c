import type { Queries } from '../database/database';
import type { HouseholdRow, UserRow } from '../database/tables';
import { changeHousehold, findHousehold, lockHousehold } from '../models/households';
import { erasePasscodes } from '../models/passcodes';
import { eraseOrphanedAttempts } from '../models/quizAttempts';
import { addSignIn, endSignIn } from '../models/signIns';
import { changeUser, eraseUser, findOrAddUser, membersOf } from '../models/users';
import { Refusal } from '../refusal';
import { digest, newId, randomSecret } from '../secrets';
import type { Controller } from './shared/controller';
import { replaceSeenCodes } from './shared/joinCodes';
import { dissolveHousehold, householdChanged, requireMember, writeAsUser } from './shared/membership';
import { withPasscode } from './passcodes';
import { householdView, userView } from './shared/views';

const householdOf = async (db: Queries, { householdId }: UserRow): Promise<HouseholdRow | undefined> =>
  householdId === null ? undefined : findHousehold(db, { id: householdId });

export const signIn: Controller<'signIn'> = (context, { body, caller }) =>
  withPasscode(context, { ...body, ...caller }, async (tx) => {
    const now = context.clock();
    const { email } = body;
    const displayName = email.slice(0, email.indexOf('@'));
    const user = await findOrAddUser(tx, { id: newId(), email, displayName, householdId: null, createdAt: now });
    const token = randomSecret('user');
    await addSignIn(tx, { tokenHash: digest(token), userId: user.id, lastUsedAt: now });
    return { token, user: userView(user, await householdOf(tx, user)) };
  });

export const signOut: Controller<'signOut'> = ({ database }, { caller: { user, tokenHash } }) =>
  database.write(async (tx, announce) => {
    await endSignIn(tx, tokenHash);
    announce({ kind: 'signedOut', userId: user.id, tokenHash });
  });

export const readAccount: Controller<'readAccount'> = async (context, { caller: { user } }) => {
  const { read } = context.database;
  const household = await householdOf(read, user);
  return {
    user: userView(user, household),
    household: household ? await householdView(context, read, household) : null,
    departure: user.departure ?? undefined,
  };
};

export const renameUser: Controller<'renameUser'> = (context, { caller, body }) =>
  writeAsUser(context, caller, async (tx, user, announce) => {
    await changeUser(tx, user.id, body);
    if (user.householdId !== null) announce(householdChanged(user.householdId));
    return userView({ ...user, ...body }, await householdOf(tx, user));
  });

export const deleteAccount: Controller<'deleteAccount'> = (context, { caller, query }) =>
  writeAsUser(context, caller, async (tx, user, announce) => {
    announce({ kind: 'signedOut', userId: user.id });
    const household = user.householdId === null ? undefined : await lockHousehold(tx, { id: user.householdId });
    if (query.heir !== undefined && (query.deleteHousehold || query.heir === user.id)) {
      throw new Refusal('bad_request', 'heir: must be another member, of a household that is not deleted');
    }
    if (household?.ownerId === user.id && query.heir !== undefined) {
      await requireMember(tx, household.id, query.heir);
      await changeHousehold(tx, household.id, { ownerId: query.heir });
    }
    if (household?.ownerId === user.id && query.heir === undefined) {
      const members = await membersOf(tx, { householdId: household.id });
      if (members.length > 1 && !query.deleteHousehold) {
        throw new Refusal('owner_has_members', 'Hand the household over first, or delete it for everyone.');
      }
      await dissolveHousehold(tx, household.id, announce);
    } else if (household) {
      await replaceSeenCodes(tx, household.id);
      announce(householdChanged(household.id));
    }
    await erasePasscodes(tx, digest(user.email));
    await eraseUser(tx, user.id);
    await eraseOrphanedAttempts(tx);
  });
