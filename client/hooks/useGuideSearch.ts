import type { GuideEntry } from '@recycling/contract';
import { useMemo } from 'react';

import { createGuideSearch } from '@/rules/guideSearch';
import { guideQuery } from '@/services/cityService';
import { usePreferences } from '@/store/preferences';

import { type Read, useRead } from './useRead';

export function useGuideSearch(query: string): Read<GuideEntry[]> {
  const read = useRead(guideQuery);
  const language = usePreferences((preferences) => preferences.language);
  const entries = query ? read.data?.items : undefined;
  const search = useMemo(() => entries && createGuideSearch(entries), [entries]);
  return { ...read, data: useMemo(() => search?.(query, language), [search, query, language]) };
}
