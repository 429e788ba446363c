import { allPartners, allRewards, changePartnerFields, findRecord } from '../../models/admin/records';
import { addMissingPartners, addRewards, shiftRewards } from '../../models/admin/rewards';
import { allPartnerAddresses, savePartnerAddresses } from '../../models/admin/staff';
import { found } from '../../refusal';
import { titleColumns, titleOf } from '../../rules/titles';
import { newId } from '../../secrets';
import type { AdminController } from '../shared/controller';
import { wholeList } from '../shared/views';
import { retiring } from './records';

export const listPartners: AdminController<'listPartners'> = async ({ database: { read } }) => {
  const emails = new Map<string, string[]>();
  for (const { partnerId, email } of await allPartnerAddresses(read)) {
    emails.set(partnerId, [...(emails.get(partnerId) ?? []), email]);
  }
  return wholeList(
    (await allPartners(read)).map(({ id, name, category, address, retiredAt }) => {
      return { id, name, category, address, emails: emails.get(id) ?? [], retired: retiredAt !== null };
    }),
  );
};

export const addPartner: AdminController<'addPartner'> = ({ database }, { body: { emails, ...fields } }) =>
  database.write(async (tx) => {
    const id = newId();
    await addMissingPartners(tx, [{ id, ...fields, retiredAt: null }]);
    await savePartnerAddresses(tx, id, emails);
    return { id };
  });

export const changePartner: AdminController<'changePartner'> = ({ database }, { params, body }) =>
  database.write(async (tx) => {
    const { emails, ...fields } = body;
    const { id } = found(await changePartnerFields(tx, params.id, fields), 'partner');
    await savePartnerAddresses(tx, id, emails);
  });

export const retirePartner: AdminController<'retirePartner'> = retiring('partners');

export const listAllRewards: AdminController<'listAllRewards'> = async ({ database }) =>
  wholeList(
    (await allRewards(database.read)).map(({ retiredAt, partnerRetiredAt, createdAt, ...terms }) => ({
      ...terms,
      titles: titleOf(terms),
      retired: retiredAt !== null,
      partnerRetired: partnerRetiredAt !== null,
    })),
  );

export const addReward: AdminController<'addReward'> = ({ database, clock }, { body }) =>
  database.write(async (tx) => {
    const id = newId();
    found(await findRecord(tx, 'partners', body.partnerId), 'partner');
    await addRewards(tx, [{ id, ...body, ...titleColumns(body.title), retiredAt: null, createdAt: clock() }]);
    return { id };
  });

export const changeReward: AdminController<'changeReward'> = ({ database }, { params, body }) =>
  database.write(async (tx) => {
    const { stock, stockShown, ...terms } = body;
    const { id } = found(await findRecord(tx, 'rewards', params.id), 'reward');
    found(await findRecord(tx, 'partners', terms.partnerId), 'partner');
    // By the difference, so that what was redeemed while the form was open stays gone.
    await shiftRewards(tx, [{ id, ...terms, ...titleColumns(terms.title), stock: stock - stockShown }]);
  });

export const retireReward: AdminController<'retireReward'> = retiring('rewards');
