import type { GuideFields } from '@recycling/contract';

import type { Queries } from '../../database/database';
import { eraseGuideEntry, findRecord, nextSortOrder } from '../../models/admin/records';
import { addGuideEntries, changeGuideEntries, guideEntries } from '../../models/guide';
import { orNotFound, ApiError } from '../../lib/apiError';
import { guideIdentity } from '../../rules/names';
import { newId } from '../../lib/secrets';
import type { AdminController } from '../shared/controller';
import { guideEntryView, wholeList } from '../shared/views';
import { withRecordsLock } from './records';
import { guideEntryVersion, requireVersion } from '../shared/versions';

/** Two entries for one item could send it to two bins. */
async function requireUniqueItem(db: Queries, id: string, fields: GuideFields): Promise<void> {
  const identity = guideIdentity(fields);
  if ((await guideEntries(db)).some((row) => row.id !== id && guideIdentity(guideEntryView(row)) === identity)) {
    throw new ApiError('bad_request', 'item: is already in the guide');
  }
}

export const listGuideEntries: AdminController<'listGuideEntries'> = async ({ database }) =>
  wholeList(
    (await guideEntries(database.read)).map((row) => ({
      id: row.id,
      version: guideEntryVersion(row),
      ...guideEntryView(row),
    })),
  );

export const addGuideEntry: AdminController<'addGuideEntry'> = (context, { body: fields }) =>
  withRecordsLock(context, async (tx) => {
    const id = newId();
    await requireUniqueItem(tx, id, fields);
    await addGuideEntries(tx, [{ id, sortOrder: await nextSortOrder(tx, 'guide_entries'), fields }]);
    return { id };
  });

export const changeGuideEntry: AdminController<'changeGuideEntry'> = (
  context,
  { params: { id }, body: { version, ...fields } },
) =>
  withRecordsLock(context, async (tx) => {
    requireVersion(version, guideEntryVersion(orNotFound(await findRecord(tx, 'guide_entries', id), 'guide entry')));
    await requireUniqueItem(tx, id, fields);
    await changeGuideEntries(tx, [{ id, fields }]);
  });

export const deleteGuideEntry: AdminController<'deleteGuideEntry'> = async ({ database }, { params }) => {
  orNotFound(await database.write((tx) => eraseGuideEntry(tx, params.id)), 'guide entry');
};
