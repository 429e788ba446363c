import { limits } from '@recycling/contract';

import type { Queries } from '../../database/database';
import { changeHousehold, findJoinCode } from '../../models/households';
import { randomReadableCode } from '../../lib/secrets';
import { replaceVoucherCodes } from './voucherCodes';

export async function unusedJoinCode(tx: Queries): Promise<string> {
  const joinCode = randomReadableCode(limits.joinCodeLength);
  return (await findJoinCode(tx, { joinCode })) ? unusedJoinCode(tx) : joinCode;
}

/** For whenever a member goes, in whatever way: they have seen these codes. */
export async function replaceSeenCodes(tx: Queries, householdId: string): Promise<void> {
  await replaceVoucherCodes(tx, householdId);
  await changeHousehold(tx, householdId, { joinCode: await unusedJoinCode(tx) });
}
