import { pageOfStaffActions } from '../../models/admin/staffLog';
import { isoTime } from '../../rules/time';
import type { AdminController } from '../shared/controller';
import { pageView } from '../shared/views';

export const listStaffActions: AdminController<'listStaffActions'> = async ({ database }, { query }) =>
  pageView(await pageOfStaffActions(database.read, query), (row) => {
    const { id, at, operator, action, note, subject, householdId, household } = row;
    return { id, at: isoTime(at), operator, action, note, subject, householdId, household };
  });
