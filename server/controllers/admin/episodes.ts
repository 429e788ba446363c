import { episodeOf, episodeWriter } from '../../imports/kinds/episodes';
import { allInOrder, findRecord, nextSortOrder } from '../../models/admin/records';
import { found } from '../../refusal';
import { newId } from '../../secrets';
import type { AdminController } from '../shared/controller';
import { wholeList } from '../shared/views';
import { retiring } from './records';

export const listAllEpisodes: AdminController<'listAllEpisodes'> = async ({ database }) =>
  wholeList(
    (await allInOrder(database.read, 'episodes')).map((row) => {
      const { quizId, ...fields } = episodeOf(row);
      return { id: row.id, ...fields, retired: row.retiredAt !== null };
    }),
  );

export const addEpisode: AdminController<'addEpisode'> = ({ database, clock }, { body: fields }) =>
  database.write(async (tx) => {
    const id = newId();
    await episodeWriter.add(tx, [{ id, sortOrder: await nextSortOrder(tx, 'episodes'), fields }], clock());
    return { id };
  });

/** The quiz keeps its id, so that an edit does not make it pay a second time. */
export const changeEpisode: AdminController<'changeEpisode'> = ({ database, clock }, { params, body: fields }) =>
  database.write(async (tx) => {
    const { id } = found(await findRecord(tx, 'episodes', params.id), 'episode');
    await episodeWriter.change(tx, [{ id, sortOrder: undefined, fields }], clock());
  });

export const retireEpisode: AdminController<'retireEpisode'> = retiring('episodes');
