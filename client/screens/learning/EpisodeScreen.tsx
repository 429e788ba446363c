import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Slide } from '@/components/learning/Slide';
import { StepButtons } from '@/components/learning/StepButtons';
import { StepMeter } from '@/components/learning/StepMeter';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { useEpisodes } from '@/hooks/useLearning';
import type { StackProps } from '@/navigation/routes';
import { watchedOutbox } from '@/services/learning';

export function EpisodeScreen({ navigation, route }: StackProps<'Episode'>): ReactElement {
  const { t } = useTranslation();
  const { episodeId } = route.params;
  const episodes = useEpisodes();
  const episode = episodes.data?.find(({ id }) => id === episodeId);
  const total = episode?.slides.length ?? 0;
  const [wanted, setWanted] = useState(1);
  // A refetch can bring fewer slides.
  const position = Math.min(wanted, total);
  const slide = episode?.slides[position - 1];
  const isLast = position === total;
  const isNewlyWatched = isLast && episode?.watched === false;
  useEffect(() => {
    if (isNewlyWatched) watchedOutbox.add(episodeId);
  }, [episodeId, isNewlyWatched]);
  const frame = { title: t('learning.episode'), onBack: navigation.goBack };

  if (!episode || !slide) {
    return (
      <Screen {...frame}>
        <QueryBoundary read={episodes}>
          {() => <EmptyState icon="school-outline" title={t('learning.gone')} hint={t('learning.goneHint')} />}
        </QueryBoundary>
      </Screen>
    );
  }

  const buttons = (
    <StepButtons onPrevious={position > 1 ? () => setWanted(position - 1) : undefined}>
      <Button
        label={t(isLast ? 'learning.takeQuiz' : 'learning.next')}
        onPress={() => (isLast ? navigation.navigate('Quiz', { quizId: episode.quizId }) : setWanted(position + 1))}
      />
    </StepButtons>
  );

  // The `key` resets the scroll position for each slide.
  return (
    <Screen key={position} {...frame} reads={[episodes]} footer={buttons}>
      <AppText variant="section" role="heading" aria-level={2}>
        {episode.title}
      </AppText>
      <StepMeter unit="slide" position={position} total={total} />
      <Slide slide={slide} />
    </Screen>
  );
}
