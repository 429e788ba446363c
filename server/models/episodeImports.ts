import type { Queries } from '../database/database';
import type { EpisodeRow } from '../database/tables';
import { batchSize, insertRows, patchRows, type RowPatch } from './batches';

/** One page of all episodes, retired ones included. */
export function episodesAfter(db: Queries, id: string): Promise<EpisodeRow[]> {
  return db.selectFrom('episodes').selectAll().where('id', '>', id).orderBy('id').limit(batchSize).execute();
}

export function addEpisodes(tx: Queries, episodes: EpisodeRow[]): Promise<void> {
  return insertRows(tx, 'episodes', episodes);
}

export function patchEpisodes(tx: Queries, patches: RowPatch<EpisodeRow>[]): Promise<void> {
  return patchRows(tx, 'episodes', patches);
}
