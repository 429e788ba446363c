import { type Account, calls, type Household } from '@recycling/contract';
import { t } from 'i18next';

import { revokeSession, send, sendUnlessDone } from '@/api/http';
import { invitation } from '@/device/invitation';
import { secureStorage } from '@/device/secureStorage';
import { showToast } from '@/device/toast';
import { setPasscodeStep, clearPasscodeStep } from '@/store/passcodeStep';
import { setSession, useSession } from '@/store/session';

import { cachedCall } from './cachedQuery';
import { createOutbox } from './outbox';
import { accountKey, queryClient } from './queryClient';

export const accountQuery = cachedCall(accountKey, calls.readAccount, {});

export async function requestPasscode(email: string): Promise<void> {
  await send(calls.requestPasscode, { body: { email } });
  setPasscodeStep(email, true);
}

export async function signIn(body: { email: string; passcode: string }, idempotencyKey: string): Promise<void> {
  const { token, user } = await send(calls.signIn, { body, idempotencyKey });
  setSession({ token, userId: user.id });
  clearPasscodeStep();
}

export const signOutOutbox = createOutbox(secureStorage, () => 'signOuts', revokeSession);

/** Wipes the phone at once. The server is told as soon as it can be. */
export function signOut(): void {
  const { session } = useSession.getState();
  if (session) signOutOutbox.add(session.token);
  setSession(null);
}

export function updateCachedHousehold(change: (household: Household | null) => Household | null): void {
  queryClient.setQueryData<Account>(
    accountKey,
    (account) => account && { ...account, household: change(account.household) },
  );
  // Also ends any older read that is still on its way.
  queryClient.invalidateQueries({ queryKey: accountKey });
}

/** With no household in the answer, the user has one already: the one that they asked for, or an earlier try's. */
async function enterHousehold(
  entering: Promise<Household | undefined>,
  isAskedFor: (household: Household) => boolean,
): Promise<void> {
  const entered = await entering;
  invitation.clear();
  if (entered) return updateCachedHousehold(() => entered);
  await queryClient.invalidateQueries({ queryKey: accountKey }, { throwOnError: true });
  const found = queryClient.getQueryData<Account>(accountKey)?.household;
  if (found && !isAskedFor(found)) showToast(t('household.alreadyIn', { name: found.name }), 'warning');
}

export const createHousehold = (name: string): Promise<void> =>
  enterHousehold(sendUnlessDone(calls.createHousehold, { body: { name } }), (found) => found.name === name);

export const joinHousehold = (code: string): Promise<void> =>
  enterHousehold(sendUnlessDone(calls.joinHousehold, { body: { code } }), (found) => found.joinCode === code);
