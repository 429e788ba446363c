import { emailSchema, limits, typedCodeSchema } from '@recycling/contract';
import { codeDigitsSchema } from '@recycling/contract/admin';

import type { Queries } from '../../database/database';
import { findByReference, householdsWithOwners, pageOfNamed } from '../../models/admin/householdSearch';
import { residentsWith } from '../../models/admin/residents';
import { codesBeginningWith } from '../../models/admin/scanLog';
import { findVoucherByCode } from '../../models/vouchers';
import { wordsOfName } from '../../rules/nameSearch';
import type { AdminController } from '../shared/controller';
import { householdSummaryView, residentView } from './views';

async function findByCode(db: Queries, text: string): Promise<string[]> {
  const { data: digits } = codeDigitsSchema.safeParse(text);
  const { data: code } = typedCodeSchema.safeParse(text);
  const codes = digits ? await codesBeginningWith(db, digits) : [];
  const voucher = code ? await findVoucherByCode(db, { code }) : undefined;
  // The household's short reference, alone or after its name, as when copied from a page.
  const reference = /(?:^|#)([\da-f]{6})$/.exec(text.trim().toLowerCase())?.[1];
  const holders = [...codes, ...(voucher ? [voucher] : [])].map(({ householdId }) => householdId);
  return reference ? [...holders, ...(await findByReference(db, reference))] : holders;
}

export const searchHouseholds: AdminController<'searchHouseholds'> = async ({ database }, { body }) => {
  const { text, cursor } = body;
  const db = database.read;
  const { data: email } = emailSchema.safeParse(text);
  const [resident] = email ? await residentsWith(db, 'email', email) : [];
  const exact = resident?.householdId ? [resident.householdId] : await findByCode(db, text);
  const named = await pageOfNamed(database, wordsOfName(text), { cursor, limit: limits.defaultPageSize });
  const ids = [...(cursor ? [] : exact), ...named.items.filter((id) => !exact.includes(id))];

  return {
    items: (await householdsWithOwners(db, ids)).map((row) => ({
      ...householdSummaryView(row),
      ownerEmail: row.ownerEmail,
      points: row.points,
    })),
    nextCursor: named.nextCursor,
    resident: resident?.householdId === null ? residentView(resident) : null,
  };
};
