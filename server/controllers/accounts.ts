import type { Queries } from '../database/database';
import type { HouseholdRow, UserRow } from '../database/tables';
import { findHousehold } from '../models/households';
import { addSignIn, endOtherSignIns, endSignIn } from '../models/signIns';
import { changeUser, findOrAddUser } from '../models/users';
import { digest, newId, randomSecret } from '../lib/secrets';
import type { Controller } from './shared/controller';
import { eraseAccount } from './shared/erasure';
import { replaceSeenCodes } from './shared/joinCodes';
import { householdChanged, writeAsUser } from './shared/membership';
import { withPasscode, wrongPasscode } from './shared/passcodeCheck';
import { householdView, userView } from './shared/views';

const findOwnHousehold = async (db: Queries, { householdId }: UserRow): Promise<HouseholdRow | undefined> =>
  householdId === null ? undefined : findHousehold(db, { id: householdId });

export const signIn: Controller<'signIn'> = (context, request) =>
  withPasscode(context, request, async (tx, replaced, publish) => {
    const { email } = request.body;
    const now = context.clock();
    const displayName = email.slice(0, email.indexOf('@'));
    const user = await findOrAddUser(tx, { id: newId(), email, displayName, householdId: null, createdAt: now });
    if (replaced !== undefined) {
      if (!(await endSignIn(tx, replaced))) throw wrongPasscode();
      publish({ kind: 'signedOut', userId: user.id, tokenHash: replaced });
    }
    const token = randomSecret('user');
    await addSignIn(tx, { tokenHash: digest(token), userId: user.id, lastUsedAt: now });
    return { token, user: userView(user, await findOwnHousehold(tx, user)) };
  });

export const signOut: Controller<'signOut'> = ({ database }, { caller: { user, tokenHash } }) =>
  database.write(async (tx, publish) => {
    await endSignIn(tx, tokenHash);
    publish({ kind: 'signedOut', userId: user.id, tokenHash });
  });

export const signOutOthers: Controller<'signOutOthers'> = (context, { caller }) =>
  writeAsUser(context, caller, async (tx, user, publish) => {
    for (const { tokenHash } of await endOtherSignIns(tx, user.id, caller.tokenHash)) {
      publish({ kind: 'signedOut', userId: user.id, tokenHash });
    }
    // Even if no session was left to end: whoever has the lost phone may have signed out after seeing the codes.
    if (user.householdId !== null) await replaceSeenCodes(tx, user.householdId, publish);
  });

export const readAccount: Controller<'readAccount'> = async (context, { caller: { user } }) => {
  const { read } = context.database;
  const household = await findOwnHousehold(read, user);
  return {
    user: userView(user, household),
    household: household ? await householdView(context, read, household) : null,
    departure: user.departure ?? undefined,
  };
};

export const renameUser: Controller<'renameUser'> = (context, { caller, body }) =>
  writeAsUser(context, caller, async (tx, user, publish) => {
    await changeUser(tx, user.id, body);
    if (user.householdId !== null) publish(householdChanged(user.householdId));
    return userView({ ...user, ...body }, await findOwnHousehold(tx, user));
  });

export const deleteAccount: Controller<'deleteAccount'> = (context, { caller, query }) =>
  writeAsUser(context, caller, (tx, user, publish) => eraseAccount(tx, user, publish, context.clock(), query));
