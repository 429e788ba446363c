import { type GuideEntry, inScript, type Locale, localeInfo } from '@recycling/contract';
import { use, useMemo } from 'react';

import { createGuideSearch, type GuideMatch, type GuideSearch } from '@/rules/guide/guideSearch';
import { guideQuery } from '@/services/city';
import { usePreferences } from '@/store/preferences';

import { type ApiQuery, useApiQuery } from './useApiQuery';

/** The index outlives the results, which go whenever the field is emptied. */
const searches = new WeakMap<GuideEntry[], Promise<GuideSearch>>();

function loadSearch(entries: GuideEntry[]): Promise<GuideSearch> {
  const search = searches.get(entries) ?? createGuideSearch(entries);
  searches.set(entries, search);
  return search;
}

function shownIn(locale: Locale, { entry, alias, standing }: GuideMatch): GuideMatch {
  const shown = (text: string): string => inScript(text, entry.language, locale);
  return {
    entry: { ...entry, item: shown(entry.item), note: shown(entry.note) },
    alias: alias && shown(alias),
    standing,
  };
}

/** It suspends while the index is built. */
export function useGuideSearch(query: string): ApiQuery<GuideMatch[]> {
  const read = useApiQuery(guideQuery);
  const locale = usePreferences((preferences) => preferences.language);
  const entries = read.data?.items;
  const search = entries && use(loadSearch(entries));
  const data = useMemo(
    () => search?.(query, localeInfo[locale].language).map((match) => shownIn(locale, match)),
    [search, query, locale],
  );
  return { ...read, data };
}
