import { addEpisodes, changeEpisodes, toEpisode } from '../../models/admin/episodes';
import { allInOrder, findRecord, nextSortOrder } from '../../models/admin/records';
import { orNotFound } from '../../lib/apiError';
import { newId } from '../../lib/secrets';
import type { AdminController } from '../shared/controller';
import { wholeList } from '../shared/views';
import { createRetireController, withRecordsLock } from './records';
import { episodeVersion, requireVersion } from '../shared/versions';

export const listAllEpisodes: AdminController<'listAllEpisodes'> = async ({ database }) =>
  wholeList(
    (await allInOrder(database.read, 'episodes')).map((row) => {
      const { quizId, ...fields } = toEpisode(row);
      return { id: row.id, ...fields, version: episodeVersion(row), retired: row.retiredAt !== null };
    }),
  );

export const addEpisode: AdminController<'addEpisode'> = (context, { body: fields }) =>
  withRecordsLock(context, async (tx) => {
    const id = newId();
    await addEpisodes(tx, [{ id, sortOrder: await nextSortOrder(tx, 'episodes'), fields }]);
    return { id };
  });

/** The quiz keeps its id, so that an edit does not make it pay a second time. */
export const changeEpisode: AdminController<'changeEpisode'> = (context, { params, body: { version, ...fields } }) =>
  withRecordsLock(context, async (tx) => {
    requireVersion(version, episodeVersion(orNotFound(await findRecord(tx, 'episodes', params.id), 'episode')));
    await changeEpisodes(tx, [{ id: params.id, fields }]);
  });

export const retireEpisode: AdminController<'retireEpisode'> = createRetireController('episodes');
