import { limits } from '@recycling/contract';

import type { Publish, Queries } from '../../database/database';
import { changeHousehold, findJoinCode, lockHousehold } from '../../models/households';
import { randomReadableCode } from '../../lib/secrets';
import { householdChanged } from './membership';
import { replaceVoucherCodes } from './voucherCodes';

export async function unusedJoinCode(tx: Queries): Promise<string> {
  const joinCode = randomReadableCode(limits.joinCodeLength);
  return (await findJoinCode(tx, { joinCode })) ? unusedJoinCode(tx) : joinCode;
}

/** For whenever a member or a phone loses access, since they have seen these codes. */
export async function replaceSeenCodes(tx: Queries, householdId: string, publish: Publish): Promise<void> {
  if (!(await lockHousehold(tx, { id: householdId }))) return;
  await replaceVoucherCodes(tx, householdId);
  await changeHousehold(tx, householdId, { joinCode: await unusedJoinCode(tx) });
  publish(householdChanged(householdId));
}
