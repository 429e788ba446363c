import { palette } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { EpisodeRow } from '@/components/learning/EpisodeRow';
import { ListScreen } from '@/components/ListScreen';
import { TapGuard } from '@/components/TapGuard';
import { useEpisodes } from '@/hooks/useLearning';
import type { TabProps } from '@/navigation/routes';

export function LearnScreen({ navigation }: TabProps<'Learn'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('learning.title')}
      read={useEpisodes()}
      header={<AppText color={palette.hint}>{t('learning.intro')}</AppText>}
      renderItem={(episode) => (
        // A quiz's Done button is in the same place, so a double tap on it would hit these rows.
        <TapGuard>
          <EpisodeRow episode={episode} onPress={() => navigation.navigate('Episode', { episodeId: episode.id })} />
        </TapGuard>
      )}
      empty={<EmptyState icon="school-outline" title={t('learning.none')} hint={t('learning.noneHint')} />}
    />
  );
}
