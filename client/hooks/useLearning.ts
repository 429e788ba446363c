import type { Episode, Quiz } from '@recycling/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { episodesKey, episodesQuery, markWatched, pictureAddress, quizQuery } from '@/services/learningService';
import { usePreferences } from '@/store/preferences';

import { useFreshOnFocus } from './useFreshOnFocus';
import { useIsOnline } from './useIsOnline';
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

/** Tells the server once `isDue`, and again when the signal returns. Answers with a retry if that has failed. */
export function useWatchedMark(episodeId: string, isDue: boolean): (() => void) | undefined {
  const isOnline = useIsOnline();
  const { mutate, isError } = useMutation({ mutationFn: markWatched });
  useEffect(() => {
    if (isDue) mutate(episodeId);
  }, [episodeId, isDue, isOnline, mutate]);
  return isDue && isError ? () => mutate(episodeId) : undefined;
}

export const useQuiz = (id: string): Read<Quiz> => useRead(quizQuery(id, usePreferences().language));
