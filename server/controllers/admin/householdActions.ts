import type { Context } from '../../lib/context';
import type { Queries } from '../../database/database';
import type { HouseholdRow } from '../../database/tables';
import { findVoucherHolder } from '../../models/admin/residents';
import type { StaffActionInput } from '../../models/admin/staffLog';
import { changeHousehold, lockHousehold } from '../../models/households';
import { deletePauseRecords } from '../../models/mailboxes';
import { changeVoucher, storedVoucher } from '../../models/vouchers';
import { orNotFound, ApiError } from '../../lib/apiError';
import { refuseUnlessRepeat } from '../shared/versions';
import type { AdminController } from '../shared/controller';
import { handOver, householdChanged } from '../shared/membership';
import { unusedVoucherCode } from '../shared/voucherCodes';
import { logAction, type NotedRequest } from './staffLog';

/** Runs `work` under the household's lock. If it changed something, logs that and notifies the household. */
function actOnHousehold(
  context: Context,
  request: NotedRequest,
  householdId: string,
  work: (tx: Queries, household: HouseholdRow) => Promise<StaffActionInput | undefined>,
): Promise<void> {
  return context.database.write(async (tx, publish) => {
    const action = await work(tx, orNotFound(await lockHousehold(tx, { id: householdId }), 'household'));
    if (!action) return refuseUnlessRepeat(request);
    await logAction(context, tx, request, { ...action, householdId });
    publish(householdChanged(householdId));
  });
}

export const pauseHousehold: AdminController<'pauseHousehold'> = (context, request) =>
  actOnHousehold(context, request, request.params.id, async (tx, { id, codesPausedAt }) => {
    const { paused } = request.body;
    if (paused === (codesPausedAt !== null)) return undefined;
    await changeHousehold(tx, id, { codesPausedAt: paused ? context.clock() : null, startedPaused: 0 });
    if (!paused) await deletePauseRecords(tx, id);
    return { action: paused ? 'paused' : 'resumed' };
  });

export const changeOwner: AdminController<'changeOwner'> = (context, request) =>
  actOnHousehold(context, request, request.params.id, async (tx, household) => {
    const { userId } = request.body;
    if (userId === household.ownerId) return undefined;
    await handOver(tx, household, userId, context.clock());
    return { action: 'owner_changed', userId };
  });

export const reopenVoucher: AdminController<'reopenVoucher'> = async (context, request) => {
  const { id, householdId } = orNotFound(await findVoucherHolder(context.database.read, request.params.id), 'voucher');
  return actOnHousehold(context, request, householdId, async (tx) => {
    const { usedAt, expiresAt } = await storedVoucher(tx, id);
    if (usedAt === null) return undefined;
    if (usedAt !== Date.parse(request.body.usedAt)) {
      throw new ApiError('record_changed', 'This voucher has been used again since.');
    }
    if (context.clock() > expiresAt)
      throw new ApiError('voucher_expired', 'This voucher has expired, so nobody could use it.');
    // A new code, since the desk has seen the old one, and so has any member who left while it was marked as used.
    await changeVoucher(tx, id, { usedAt: null, code: await unusedVoucherCode(tx) });
    return { action: 'voucher_reopened', subjectId: id };
  });
};
