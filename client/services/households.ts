import { calls } from '@recycling/contract';

import { send } from '@/api/http';
import { sendUnlessDone } from '@/api/writes';

import { changeHousehold } from './accounts';

interface Membership {
  id: string;
  userId: string;
}

export async function regenerateJoinCode(id: string, idempotencyKey: string): Promise<void> {
  const household = await send(calls.regenerateJoinCode, { params: { id }, idempotencyKey });
  changeHousehold(() => household);
}

export async function handOverHousehold({ id, userId }: Membership): Promise<void> {
  const household = await send(calls.transferHousehold, { params: { id }, body: { userId } });
  changeHousehold(() => household);
}

export async function removeMember(params: Membership): Promise<void> {
  await sendUnlessDone(calls.removeMember, { params });
  changeHousehold(
    (household) => household && { ...household, members: household.members.filter(({ id }) => id !== params.userId) },
  );
}

export async function leaveHousehold(params: Membership): Promise<void> {
  await sendUnlessDone(calls.removeMember, { params });
  changeHousehold(() => null);
}

export async function deleteHousehold(id: string): Promise<void> {
  await sendUnlessDone(calls.deleteHousehold, { params: { id } });
  changeHousehold(() => null);
}
