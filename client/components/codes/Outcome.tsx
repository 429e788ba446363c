import { palette, type Tone, tones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useScreenHeight } from '@/hooks/useScreenHeight';

import { AppText } from '../AppText';
import { Entrance } from '../Entrance';
import { Icon, type IconName } from '../Icon';

interface Props {
  title: string;
  hint: string;
  /** Left out for points, which get a green tick and a large figure. */
  icon?: IconName;
  tone?: Tone;
  /** It is announced, and a tick springs in. The words are there in the first frame. */
  isNews: boolean;
}

const pointsTone = { ink: palette.green, tint: tones.good.tint };

/** How a bag, or a whole trip, has turned out. */
export function Outcome({ title, hint, icon, tone = pointsTone, isNews }: Props): ReactElement {
  const height = useScreenHeight();
  useAnnouncement(isNews ? `${title}. ${hint}` : undefined);
  return (
    <View style={styles.outcome}>
      <Entrance motion={isNews && !icon ? 'spring' : undefined} style={[styles.halo, { backgroundColor: tone.tint }]}>
        <View style={[styles.disc, { backgroundColor: tone.ink }]}>
          <Icon name={icon ?? 'checkmark'} color={palette.card} size={height === 'tall' ? 56 : 28} />
        </View>
      </Entrance>
      <View role="alert" style={styles.words}>
        <AppText
          variant={icon || height === 'tight' ? 'title' : 'figure'}
          color={icon ? palette.text : palette.green}
          centered
        >
          {title}
        </AppText>
        <AppText color={palette.hint} centered>
          {hint}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { gap: space.inset, marginBottom: space.small },
  halo: { alignSelf: 'center', padding: space.gap, borderRadius: radius.round },
  disc: { padding: space.gutter, borderRadius: radius.round },
  words: { gap: space.small },
});
