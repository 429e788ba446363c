import { type Account, calls, type Household } from '@recycling/contract';

import { failedWith } from '@/api/CallFailure';
import { send } from '@/api/http';
import { setSession } from '@/store/session';

import { cachedCall } from './cachedQuery';
import { accountKey, queryClient } from './queryClient';

export const accountQuery = cachedCall(accountKey, calls.readAccount, {});

export const requestPasscode = (email: string): Promise<void> => send(calls.requestPasscode, { body: { email } });

export async function signIn(body: { email: string; passcode: string }): Promise<void> {
  const { token, user } = await send(calls.signIn, { body });
  setSession({ token, userId: user.id });
}

/** Wipes the phone at once, whether or not the server can be told. */
export function signOut(): void {
  send(calls.signOut, {}).catch(() => undefined);
  setSession(null);
}

export function changeHousehold(change: (household: Household | null) => Household | null): void {
  queryClient.setQueryData<Account>(
    accountKey,
    (account) => account && { ...account, household: change(account.household) },
  );
  // Also ends any older read that is still on its way.
  queryClient.invalidateQueries({ queryKey: accountKey });
}

async function enterHousehold(entering: Promise<Household>): Promise<void> {
  try {
    const household = await entering;
    changeHousehold(() => household);
  } catch (error) {
    // An earlier try went through, and its reply was lost.
    if (!failedWith(error, 'already_in_household')) throw error;
    await queryClient.invalidateQueries({ queryKey: accountKey }, { throwOnError: true });
  }
}

export const createHousehold = (name: string): Promise<void> =>
  enterHousehold(send(calls.createHousehold, { body: { name } }));

export const joinHousehold = (code: string): Promise<void> =>
  enterHousehold(send(calls.joinHousehold, { body: { code } }));
