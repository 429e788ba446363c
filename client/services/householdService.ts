import { calls } from '@recycling/contract';

import { failedWith } from '@/api/CallFailure';
import { send } from '@/api/http';

import { changeHousehold } from './accountService';

export interface Membership {
  id: string;
  userId: string;
}

export async function regenerateJoinCode(id: string): Promise<void> {
  const household = await send(calls.regenerateJoinCode, { params: { id } });
  changeHousehold(() => household);
}

export async function handOverHousehold({ id, userId }: Membership): Promise<void> {
  const household = await send(calls.transferHousehold, { params: { id }, body: { userId } });
  changeHousehold(() => household);
}

export async function removeMember(params: Membership): Promise<void> {
  await send(calls.removeMember, { params }).catch((error: unknown) => {
    // They have left, or an earlier try went through.
    if (!failedWith(error, 'not_found')) throw error;
  });
  changeHousehold(
    (household) => household && { ...household, members: household.members.filter(({ id }) => id !== params.userId) },
  );
}

export async function leaveHousehold(params: Membership): Promise<void> {
  await send(calls.removeMember, { params });
  changeHousehold(() => null);
}

export async function deleteHousehold(id: string): Promise<void> {
  await send(calls.deleteHousehold, { params: { id } });
  changeHousehold(() => null);
}
