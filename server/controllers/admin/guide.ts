import type { GuideFields } from '@recycling/contract';

import type { Queries } from '../../database/database';
import { guideIdentity, guideWriter } from '../../imports/kinds/guide';
import { eraseGuideEntry, findRecord, nextSortOrder } from '../../models/admin/records';
import { guideEntries } from '../../models/guide';
import { found, Refusal } from '../../refusal';
import { newId } from '../../secrets';
import type { AdminController } from '../shared/controller';
import { guideEntryView, wholeList } from '../shared/views';

/** Two entries for one item could send it to two bins. */
async function requireNoTwin(db: Queries, id: string, fields: GuideFields): Promise<void> {
  const identity = guideIdentity(fields);
  if ((await guideEntries(db)).some((row) => row.id !== id && guideIdentity(guideEntryView(row)) === identity)) {
    throw new Refusal('bad_request', 'item: is already in the guide');
  }
}

export const listGuideEntries: AdminController<'listGuideEntries'> = async ({ database }) =>
  wholeList((await guideEntries(database.read)).map((row) => ({ id: row.id, ...guideEntryView(row) })));

export const addGuideEntry: AdminController<'addGuideEntry'> = async ({ database, clock }, { body: fields }) => {
  const id = newId();
  await requireNoTwin(database.read, id, fields);
  await database.write(async (tx) =>
    guideWriter.add(tx, [{ id, sortOrder: await nextSortOrder(tx, 'guide_entries'), fields }], clock()),
  );
  return { id };
};

export const changeGuideEntry: AdminController<'changeGuideEntry'> = async ({ database, clock }, { params, body }) => {
  const { id } = found(await findRecord(database.read, 'guide_entries', params.id), 'guide entry');
  await requireNoTwin(database.read, id, body);
  await database.write((tx) => guideWriter.change(tx, [{ id, sortOrder: undefined, fields: body }], clock()));
};

export const deleteGuideEntry: AdminController<'deleteGuideEntry'> = async ({ database }, { params }) => {
  found(await database.write((tx) => eraseGuideEntry(tx, params.id)), 'guide entry');
};
