import { calls, type Household } from '@recycling/contract';

import { send, sendUnlessDone } from '@/api/http';

import { updateCachedHousehold } from './accounts';
import { accountKey, invalidateQueries } from './queryClient';

interface Membership {
  id: string;
  userId: string;
}

/** The change may have gone through although its reply was lost, and the account will show it. */
function refetchAndRethrow(error: unknown): never {
  invalidateQueries({ queryKey: accountKey });
  throw error;
}

/** `joinCode` is the code to replace. It tells a retry from the next replacement, which needs a new idempotency key. */
export async function regenerateJoinCode(
  { id }: Pick<Household, 'id' | 'joinCode'>,
  idempotencyKey: string,
): Promise<void> {
  const household = await send(calls.regenerateJoinCode, { params: { id }, idempotencyKey }).catch(refetchAndRethrow);
  updateCachedHousehold(() => household);
}

export async function handOverHousehold({ id, userId }: Membership): Promise<void> {
  const household = await send(calls.transferHousehold, { params: { id }, body: { userId } }).catch(refetchAndRethrow);
  updateCachedHousehold(() => household);
}

export async function removeMember(params: Membership): Promise<void> {
  await sendUnlessDone(calls.removeMember, { params }).catch(refetchAndRethrow);
  updateCachedHousehold(
    (household) => household && { ...household, members: household.members.filter(({ id }) => id !== params.userId) },
  );
}

export async function leaveHousehold(params: Membership): Promise<void> {
  await sendUnlessDone(calls.removeMember, { params }).catch(refetchAndRethrow);
  updateCachedHousehold(() => null);
}

export async function deleteHousehold(id: string): Promise<void> {
  await sendUnlessDone(calls.deleteHousehold, { params: { id } }).catch(refetchAndRethrow);
  updateCachedHousehold(() => null);
}
