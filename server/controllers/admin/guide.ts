import type { GuideFields } from '@recycling/contract';

import type { Queries } from '../../database/database';
import { eraseGuideEntry, findRecord, nextSortOrder } from '../../models/admin/records';
import { addGuideEntries, changeGuideEntries, guideEntries } from '../../models/guide';
import { found, Refusal } from '../../refusal';
import { guideIdentity } from '../../rules/names';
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

export const addGuideEntry: AdminController<'addGuideEntry'> = async ({ database }, { body: fields }) => {
  const id = newId();
  await requireNoTwin(database.read, id, fields);
  await database.write(async (tx) =>
    addGuideEntries(tx, [{ id, sortOrder: await nextSortOrder(tx, 'guide_entries'), fields }]),
  );
  return { id };
};

export const changeGuideEntry: AdminController<'changeGuideEntry'> = async ({ database }, { params, body }) => {
  const { id } = found(await findRecord(database.read, 'guide_entries', params.id), 'guide entry');
  await requireNoTwin(database.read, id, body);
  await database.write((tx) => changeGuideEntries(tx, [{ id, fields: body }]));
};

export const deleteGuideEntry: AdminController<'deleteGuideEntry'> = async ({ database }, { params }) => {
  found(await database.write((tx) => eraseGuideEntry(tx, params.id)), 'guide entry');
};
