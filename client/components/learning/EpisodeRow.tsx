import { type Episode, palette, tones } from '@recycling/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { radius } from '@/constants/theme';
import { formatMinutes } from '@/locales/formats';

import { Icon } from '../Icon';
import { IconSquare } from '../IconSquare';
import { Pill } from '../Pill';
import { Row } from '../Row';

const pictureSize = 64;

/** The first picture, or an icon where there is none or it cannot be loaded. A watched episode has a tick on it. */
function Thumbnail({ slides, watched }: Episode): ReactElement {
  const [brokenUrl, setBrokenUrl] = useState<string>();
  const uri = slides.find(({ imageUrl }) => imageUrl !== '')?.imageUrl;
  return (
    <View aria-hidden>
      {uri && uri !== brokenUrl ? (
        <Image source={{ uri }} onError={() => setBrokenUrl(uri)} style={styles.picture} />
      ) : (
        <IconSquare icon="play" tone={tones.info} size={pictureSize} />
      )}
      {watched && (
        <View style={styles.tick}>
          <Icon name="checkmark-circle" color={palette.green} size={22} />
        </View>
      )}
    </View>
  );
}

export function EpisodeRow({ episode, onPress }: { episode: Episode; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { title, durationMin, watched, passed, quizPoints } = episode;
  return (
    <Row
      isCard
      title={title}
      hint={watched ? `${formatMinutes(durationMin)} · ${t('learning.watched')}` : formatMinutes(durationMin)}
      leading={<Thumbnail {...episode} />}
      trailing={
        <View style={styles.quiz}>
          {passed && <Pill label={t('learning.quizPassed')} tone={tones.good} icon="checkmark" />}
          {quizPoints > 0 && <Pill label={t('learning.quizPays', { points: quizPoints })} tone={tones.info} />}
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  picture: { width: pictureSize, height: pictureSize, borderRadius: radius.icon, backgroundColor: palette.well },
  // On a line of its own, which leaves the title its width.
  quiz: { width: '100%', alignItems: 'flex-start' },
  tick: { position: 'absolute', right: -6, bottom: -6, borderRadius: radius.icon, backgroundColor: palette.card },
});
