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
import { renameUser } from './profile';
import { accountKey, invalidateQueries, queryClient } from './queryClient';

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

/** Clears the phone's data at once. The server is told as soon as it can be reached. */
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
  // Also cancels any older fetch that is still in flight.
  invalidateQueries({ queryKey: accountKey });
}

/**
 * If `enter` returns no household, the user already has one: the one that they asked for, or one from an earlier
 * attempt.
 */
async function enterHousehold(
  displayName: string,
  enter: () => Promise<Household | undefined>,
  isAskedFor: (household: Household) => boolean,
): Promise<void> {
  // First, so that the other members never see the default name, which comes from the e-mail address.
  if (displayName !== '') await renameUser(displayName);
  // Cleared beforehand, since the account may be read again, and Home shown, before the reply comes.
  invitation.clear();
  const entered = await enter();
  if (entered) return updateCachedHousehold(() => entered);
  await invalidateQueries({ queryKey: accountKey }, { throwOnError: true });
  const found = queryClient.getQueryData<Account>(accountKey)?.household;
  if (found && !isAskedFor(found)) showToast(t('household.alreadyIn', { name: found.name }), 'warning');
}

export const createHousehold = ({ name, displayName }: { name: string; displayName: string }): Promise<void> =>
  enterHousehold(
    displayName,
    () => sendUnlessDone(calls.createHousehold, { body: { name } }),
    (found) => found.name === name,
  );

export const joinHousehold = ({ code, displayName }: { code: string; displayName: string }): Promise<void> =>
  enterHousehold(
    displayName,
    () => sendUnlessDone(calls.joinHousehold, { body: { code } }),
    (found) => found.joinCode === code,
  );
