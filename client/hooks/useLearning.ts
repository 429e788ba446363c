import type { Episode, Quiz } from '@recycling/contract';
import { useMemo } from 'react';

import { episodesKey, episodesQuery, pictureAddress, quizQuery } from '@/services/learningService';
import { usePreferences } from '@/store/preferences';

import { useFreshOnFocus } from './useFreshOnFocus';
import { type Read, useRead } from './useRead';

/** Each `imageUrl` is a whole address, or empty. */
export function useEpisodes(): Read<Episode[]> {
  const read = useRead(episodesQuery(usePreferences().language));
  useFreshOnFocus(episodesKey);
  const data = useMemo(
    () =>
      read.data?.items.map((episode) => ({
        ...episode,
        slides: episode.slides.map(({ text, imageUrl }) => ({ text, imageUrl: pictureAddress(imageUrl) })),
      })),
    [read.data],
  );
  return { ...read, data };
}

export const useQuiz = (id: string): Read<Quiz> => useRead(quizQuery(id, usePreferences().language));
