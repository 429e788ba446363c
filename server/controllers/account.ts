import type { Queries } from '../database/database';
import type { HouseholdRow, UserRow } from '../database/tables';
import { findHousehold } from '../models/households';
import { addSignIn, endOtherSignIns, endSignIn } from '../models/signIns';
import { changeUser, findOrAddUser } from '../models/users';
import { digest, newId, randomSecret } from '../secrets';
import type { Controller } from './shared/controller';
import { eraseAccount } from './shared/erasure';
import { householdChanged, writeAsUser } from './shared/membership';
import { withPasscode, wrongPasscode } from './shared/passcodeCheck';
import { householdView, userView } from './shared/views';

const householdOf = async (db: Queries, { householdId }: UserRow): Promise<HouseholdRow | undefined> =>
  householdId === null ? undefined : findHousehold(db, { id: householdId });

export const signIn: Controller<'signIn'> = (context, request) => {
  const { email } = request.body;
  const { reviewer } = context.settings;
  const fixedPasscode = email === reviewer?.email ? reviewer.passcode : undefined;
  return withPasscode(context, { ...request, fixedPasscode }, async (tx, replaced, announce) => {
    const now = context.clock();
    const displayName = email.slice(0, email.indexOf('@'));
    const user = await findOrAddUser(tx, { id: newId(), email, displayName, householdId: null, createdAt: now });
    if (replaced !== undefined) {
      if (!(await endSignIn(tx, replaced))) throw wrongPasscode();
      announce({ kind: 'signedOut', userId: user.id, tokenHash: replaced });
    }
    const token = randomSecret('user');
    await addSignIn(tx, { tokenHash: digest(token), userId: user.id, lastUsedAt: now });
    return { token, user: userView(user, await householdOf(tx, user)) };
  });
};

export const signOut: Controller<'signOut'> = ({ database }, { caller: { user, tokenHash } }) =>
  database.write(async (tx, announce) => {
    await endSignIn(tx, tokenHash);
    announce({ kind: 'signedOut', userId: user.id, tokenHash });
  });

export const signOutOthers: Controller<'signOutOthers'> = ({ database }, { caller: { user, tokenHash: kept } }) =>
  database.write(async (tx, announce) => {
    for (const { tokenHash } of await endOtherSignIns(tx, user.id, kept)) {
      announce({ kind: 'signedOut', userId: user.id, tokenHash });
    }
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
  writeAsUser(context, caller, (tx, user, announce) => eraseAccount(tx, user, announce, query));
