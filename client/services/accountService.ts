import { type Account, calls, type Household } from '@recycling/contract';

import { endSignIn, send } from '@/api/http';
import { sendUnlessDone } from '@/api/writes';
import { invitation } from '@/device/invitation';
import { secureStorage } from '@/device/secureStorage';
import { awaitPasscode, leavePasscodeStep } from '@/store/passcodeStep';
import { setSession, useSession } from '@/store/session';

import { cachedCall } from './cachedQuery';
import { createOutbox } from './outbox';
import { accountKey, queryClient } from './queryClient';

export const accountQuery = cachedCall(accountKey, calls.readAccount, {});

export async function requestPasscode(email: string): Promise<void> {
  await send(calls.requestPasscode, { body: { email } });
  awaitPasscode(email, true);
}

export async function signIn(body: { email: string; passcode: string }, idempotencyKey: string): Promise<void> {
  const { token, user } = await send(calls.signIn, { body, idempotencyKey });
  setSession({ token, userId: user.id });
  leavePasscodeStep();
}

export const signOuts = createOutbox(secureStorage, () => 'signOuts', endSignIn);

/** Wipes the phone at once. The server is told as soon as it can be. */
export function signOut(): void {
  const { session } = useSession.getState();
  if (session) signOuts.add(session.token);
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

async function enterHousehold(entering: Promise<Household | undefined>): Promise<void> {
  const household = await entering;
  invitation.forget();
  if (household) changeHousehold(() => household);
  else await queryClient.invalidateQueries({ queryKey: accountKey }, { throwOnError: true });
}

export const createHousehold = (name: string): Promise<void> =>
  enterHousehold(sendUnlessDone(calls.createHousehold, { body: { name } }));

export const joinHousehold = (code: string): Promise<void> =>
  enterHousehold(sendUnlessDone(calls.joinHousehold, { body: { code } }));
