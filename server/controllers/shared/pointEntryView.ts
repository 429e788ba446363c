import { inLanguage, type Locale, type PointEntry, type Translated } from '@recycling/contract';

import type { ExplainedEntry } from '../../models/pointHistory';
import { isoTime } from '../../rules/time';
import { readTitle } from '../../rules/titles';

export function pointEntryView(row: ExplainedEntry, language: Locale): PointEntry {
  const { id, householdId, delta, reason, refId, title, titles, episodeTitle } = row;
  return {
    id,
    householdId,
    delta,
    reason,
    refId,
    at: isoTime(row.at),
    category: row.category ?? undefined,
    binName: row.binName ?? undefined,
    reward: title === null ? undefined : inLanguage(readTitle({ title, titles }), language),
    episode: episodeTitle === null ? undefined : inLanguage(JSON.parse(episodeTitle) as Translated, language),
  };
}
