import type { Queries } from '../../database/database';
import { allPartners, changePartnerFields, findRecord } from '../../models/admin/records';
import { addMissingPartners } from '../../models/admin/rewards';
import { allPartnerAddresses, savePartnerAddresses } from '../../models/admin/staff';
import { orNotFound, ApiError } from '../../lib/apiError';
import { nameKey } from '../../rules/names';
import { newId } from '../../lib/secrets';
import type { AdminController } from '../shared/controller';
import { wholeList } from '../shared/views';
import { createRetireController, withRecordsLock } from './records';
import { partnerVersion, requireVersion } from '../shared/versions';

async function emailsByPartner(db: Queries): Promise<Map<string, string[]>> {
  const emails = new Map<string, string[]>();
  for (const { partnerId, email } of await allPartnerAddresses(db)) {
    emails.set(partnerId, [...(emails.get(partnerId) ?? []), email]);
  }
  return emails;
}

/** With a duplicate partner, the cashier of one could not accept the vouchers of the other. */
async function requireFreeName(db: Queries, name: string): Promise<void> {
  const wanted = nameKey(name);
  if ((await allPartners(db)).some((partner) => nameKey(partner.name) === wanted)) {
    throw new ApiError('name_taken', 'name: another partner has it, perhaps a retired one');
  }
}

export const listPartners: AdminController<'listPartners'> = async ({ database: { read } }) => {
  const emailsOf = await emailsByPartner(read);
  return wholeList(
    (await allPartners(read)).map((row) => {
      const { retiredAt, ...fields } = row;
      const emails = emailsOf.get(row.id) ?? [];
      return { ...fields, emails, version: partnerVersion(row, emails), retired: retiredAt !== null };
    }),
  );
};

export const addPartner: AdminController<'addPartner'> = (context, { body: { emails, ...fields } }) =>
  withRecordsLock(context, async (tx) => {
    const id = newId();
    await requireFreeName(tx, fields.name);
    await addMissingPartners(tx, [{ id, ...fields, retiredAt: null }]);
    await savePartnerAddresses(tx, id, emails);
    return { id };
  });

export const changePartner: AdminController<'changePartner'> = (context, { params: { id }, body }) =>
  withRecordsLock(context, async (tx) => {
    const { emails, version, ...fields } = body;
    const before = orNotFound(await findRecord(tx, 'partners', id), 'partner');
    requireVersion(version, partnerVersion(before, (await emailsByPartner(tx)).get(id) ?? []));
    // Partners that already share a name can still be edited.
    if (nameKey(fields.name) !== nameKey(before.name)) await requireFreeName(tx, fields.name);
    await changePartnerFields(tx, id, fields);
    await savePartnerAddresses(tx, id, emails);
  });

export const retirePartner: AdminController<'retirePartner'> = createRetireController('partners');
