import { type GuideEntry, inScript, type Locale, localeFacts } from '@recycling/contract';
import { useMemo } from 'react';

import { createGuideSearch } from '@/rules/guideSearch';
import { guideQuery } from '@/services/cityService';
import { usePreferences } from '@/store/preferences';

import { type Read, useRead } from './useRead';

const shownIn = (locale: Locale, entry: GuideEntry): GuideEntry => ({
  ...entry,
  item: inScript(entry.item, entry.language, locale),
  note: inScript(entry.note, entry.language, locale),
});

export function useGuideSearch(query: string): Read<GuideEntry[]> {
  const read = useRead(guideQuery);
  const locale = usePreferences((preferences) => preferences.language);
  const entries = query ? read.data?.items : undefined;
  const search = useMemo(() => entries && createGuideSearch(entries), [entries]);
  const data = useMemo(
    () => search?.(query, localeFacts[locale].language).map((entry) => shownIn(locale, entry)),
    [search, query, locale],
  );
  return { ...read, data };
}
