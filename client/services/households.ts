import { calls } from '@recycling/contract';

import { send, sendUnlessDone } from '@/api/http';

import { updateCachedHousehold } from './accounts';

interface Membership {
  id: string;
  userId: string;
}

export async function regenerateJoinCode(id: string, idempotencyKey: string): Promise<void> {
  const household = await send(calls.regenerateJoinCode, { params: { id }, idempotencyKey });
  updateCachedHousehold(() => household);
}

export async function handOverHousehold({ id, userId }: Membership): Promise<void> {
  const household = await send(calls.transferHousehold, { params: { id }, body: { userId } });
  updateCachedHousehold(() => household);
}

export async function removeMember(params: Membership): Promise<void> {
  await sendUnlessDone(calls.removeMember, { params });
  updateCachedHousehold(
    (household) => household && { ...household, members: household.members.filter(({ id }) => id !== params.userId) },
  );
}

export async function leaveHousehold(params: Membership): Promise<void> {
  await sendUnlessDone(calls.removeMember, { params });
  updateCachedHousehold(() => null);
}

export async function deleteHousehold(id: string): Promise<void> {
  await sendUnlessDone(calls.deleteHousehold, { params: { id } });
  updateCachedHousehold(() => null);
}
