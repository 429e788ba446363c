import type { Staff } from '@recycling/contract/admin';

import type { Context } from '../../lib/context';
import { addStaffSignIn, endStaffSignIns, findRoles, type StaffRoles } from '../../models/admin/staff';
import { ApiError } from '../../lib/apiError';
import { toCityDay } from '../../rules/periods';
import { digest, randomSecret } from '../../lib/secrets';
import type { AdminController } from '../shared/controller';
import { withPasscode, wrongPasscode } from '../shared/passcodeCheck';

function staffView({ settings, clock }: Context, { email, isOperator, partners }: StaffRoles): Staff {
  const timeZone = settings.cityTimeZone;
  return {
    email,
    isOperator,
    partners: partners.map(({ name }) => name),
    timeZone,
    today: toCityDay(clock(), timeZone),
  };
}

export const signInStaff: AdminController<'signInStaff'> = (context, request) =>
  withPasscode(context, request, async (tx, replaced) => {
    const { email } = request.body;
    if (replaced !== undefined && (await endStaffSignIns(tx, 'tokenHash', replaced)) === 0) throw wrongPasscode();
    // Asked only once the passcode is right, so that nobody but an address's owner learns whether it is staff.
    const roles = await findRoles(tx, email);
    if (!roles) throw new ApiError('forbidden', "This address is neither an operator's nor a partner's.");
    const token = randomSecret('staff');
    const now = context.clock();
    await addStaffSignIn(tx, { tokenHash: digest(token), email, createdAt: now, lastUsedAt: now });
    return { token, staff: staffView(context, roles) };
  });

export const signOutStaff: AdminController<'signOutStaff'> = async ({ database }, { caller }) => {
  await database.write((tx) => endStaffSignIns(tx, 'tokenHash', caller.tokenHash));
};

export const readStaff: AdminController<'readStaff'> = async (context, { caller }) => staffView(context, caller);
