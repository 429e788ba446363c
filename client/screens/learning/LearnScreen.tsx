import { palette, quizRules, tones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { IconSquare } from '@/components/IconSquare';
import { ListScreen } from '@/components/ListScreen';
import { Row } from '@/components/Row';
import { useEpisodes } from '@/hooks/useLearning';
import { formatMinutes } from '@/locales/formats';
import type { TabProps } from '@/navigation/routes';

export function LearnScreen({ navigation }: TabProps<'Learn'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('learning.title')}
      read={useEpisodes()}
      header={<AppText color={palette.hint}>{t('learning.intro', { points: quizRules.points })}</AppText>}
      renderItem={({ id, title, durationMin, watched }) => (
        <Row
          isCard
          title={title}
          hint={watched ? `${formatMinutes(durationMin)} · ${t('learning.watched')}` : formatMinutes(durationMin)}
          leading={<IconSquare icon={watched ? 'checkmark-circle' : 'play'} tone={watched ? tones.good : tones.info} />}
          onPress={() => navigation.navigate('Episode', { episodeId: id })}
        />
      )}
      empty={<EmptyState icon="school-outline" title={t('learning.none')} hint={t('learning.noneHint')} />}
    />
  );
}
