import { allRewards, findRecord } from '../../models/admin/records';
import { addRewards, shiftRewards } from '../../models/admin/rewards';
import { orNotFound } from '../../lib/apiError';
import { titleColumns, readTitle } from '../../rules/titles';
import { newId } from '../../lib/secrets';
import type { AdminController } from '../shared/controller';
import { wholeList } from '../shared/views';
import { createRetireController, withRecordsLock } from './records';
import { requireVersion, rewardVersion } from '../shared/versions';

export const listAllRewards: AdminController<'listAllRewards'> = async ({ database }) =>
  wholeList(
    (await allRewards(database.read)).map((row) => {
      const { retiredAt, partnerRetiredAt, createdAt, stockShifts, ...terms } = row;
      const state = { retired: retiredAt !== null, partnerRetired: partnerRetiredAt !== null };
      return { ...terms, ...state, titles: readTitle(row), version: rewardVersion(row, 'form') };
    }),
  );

export const addReward: AdminController<'addReward'> = ({ database, clock }, { body }) =>
  database.write(async (tx) => {
    const id = newId();
    orNotFound(await findRecord(tx, 'partners', body.partnerId), 'partner');
    await addRewards(tx, [{ id, ...body, ...titleColumns(body.title), retiredAt: null, createdAt: clock() }]);
    return { id };
  });

export const changeReward: AdminController<'changeReward'> = (context, { params: { id }, body }) =>
  withRecordsLock(context, async (tx) => {
    const { stock, stockShown, version, ...terms } = body;
    requireVersion(version, rewardVersion(orNotFound(await findRecord(tx, 'rewards', id), 'reward'), 'form'));
    orNotFound(await findRecord(tx, 'partners', terms.partnerId), 'partner');
    // The stock is adjusted by the difference, so that purchases made while the form was open are not undone.
    await shiftRewards(tx, [{ id, ...terms, ...titleColumns(terms.title), stock: stock - stockShown }]);
  });

export const retireReward: AdminController<'retireReward'> = createRetireController('rewards');
