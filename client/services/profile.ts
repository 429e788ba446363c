import { type Account, calls, hasErrorCode, isOutcomeUnknown } from '@recycling/contract';
import { t } from 'i18next';

import { send, sendUnlessDone } from '@/api/http';
import { showToast } from '@/device/toast';
import { setSession, useSession } from '@/store/session';

import { accountKey, invalidateQueries, queryClient, refreshHousehold } from './queryClient';

export async function renameUser(displayName: string): Promise<void> {
  const user = await send(calls.renameUser, { body: { displayName } });
  queryClient.setQueryData<Account>(accountKey, (account) => account && { ...account, user });
  invalidateQueries({ queryKey: accountKey });
}

/** What becomes of a household whose owner goes while others are in it. */
interface AccountDeletion {
  heir?: string;
  deleteHousehold: boolean;
}

const isSignedOut = (): Promise<boolean> =>
  send(calls.readAccount, {}).then(
    () => false,
    (error: unknown) => hasErrorCode(error, 'unauthorized'),
  );

// A session can end for other reasons, so its end means "deleted" only after an attempt that may have succeeded.
let sessionInDoubt: unknown;

export async function deleteAccount(query: AccountDeletion): Promise<void> {
  const { session } = useSession.getState();
  try {
    await (session === sessionInDoubt ? sendUnlessDone : send)(calls.deleteAccount, { query });
  } catch (error) {
    if (!isOutcomeUnknown(error) || hasErrorCode(error, 'unauthorized', 'rate_limited')) throw error;
    sessionInDoubt = session;
    if (!(await isSignedOut())) throw error;
  }
  setSession(null);
  showToast(t('settings.deleted'));
}

export async function signOutOthers(): Promise<void> {
  // Also after a lost reply, the codes on this phone may have been replaced.
  await send(calls.signOutOthers, {}).finally(() => void refreshHousehold());
  showToast(t('settings.othersSignedOut'));
}
