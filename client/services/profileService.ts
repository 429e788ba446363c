import { type Account, calls } from '@recycling/contract';
import { t } from 'i18next';

import { send } from '@/api/http';
import { showToast } from '@/device/toast';
import { setSession } from '@/store/session';

import { handOverHousehold, type Membership } from './householdService';
import { accountKey, queryClient } from './queryClient';

export async function renameUser(displayName: string): Promise<void> {
  const user = await send(calls.renameUser, { body: { displayName } });
  queryClient.setQueryData<Account>(accountKey, (account) => account && { ...account, user });
  queryClient.invalidateQueries({ queryKey: accountKey });
}

/** What becomes of a household whose owner goes while others are in it. */
interface AccountDeletion {
  heir?: Membership;
  deleteHousehold: boolean;
}

export async function deleteAccount({ heir, deleteHousehold }: AccountDeletion): Promise<void> {
  if (heir) await handOverHousehold(heir);
  await send(calls.deleteAccount, { query: { deleteHousehold } });
  setSession(null);
  showToast(t('settings.deleted'));
}
