import type { Queries } from '../../database/database';
import type { Context } from '../../lib/context';
import { logStaffAction, pageOfStaffActions, type StaffActionInput } from '../../models/admin/staffLog';
import { isoTime } from '../../rules/time';
import type { AdminController } from '../shared/controller';
import { pageView } from '../shared/views';

export interface NotedRequest {
  caller: { email: string };
  body: { note?: string };
}

/** Logs what an operator's request did, with their note. */
export function logAction(
  { clock }: Context,
  tx: Queries,
  { caller, body }: NotedRequest,
  action: StaffActionInput & { householdId: string | null },
): Promise<void> {
  return logStaffAction(tx, { ...action, at: clock(), operator: caller.email, note: body.note ?? '' });
}

export const listStaffActions: AdminController<'listStaffActions'> = async ({ database }, { query }) =>
  pageView(await pageOfStaffActions(database.read, query), (row) => {
    const { id, at, operator, action, note, subject, householdId, household } = row;
    return { id, at: isoTime(at), operator, action, note, subject, householdId, household };
  });
