import type { Episode, Quiz } from '@recycling/contract';
import { useMemo } from 'react';

import { episodesKey, episodesQuery, resolveImageUrl, quizQuery } from '@/services/learning';
import { usePreferences } from '@/store/preferences';

import { useRefetchOnFocus } from './useRefetchOnFocus';
import { type ApiQuery, useApiQuery } from './useApiQuery';

/** Each `imageUrl` is an absolute URL, or empty. */
export function useEpisodes(): ApiQuery<Episode[]> {
  const read = useApiQuery(episodesQuery(usePreferences().language));
  useRefetchOnFocus(episodesKey);
  const data = useMemo(
    () =>
      read.data?.items.map((episode) => ({
        ...episode,
        slides: episode.slides.map(({ text, imageUrl }) => ({ text, imageUrl: resolveImageUrl(imageUrl) })),
      })),
    [read.data],
  );
  return { ...read, data };
}

export const useQuiz = (id: string): ApiQuery<Quiz> => useApiQuery(quizQuery(id, usePreferences().language));
