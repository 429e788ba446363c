import { palette } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../AppText';

interface Props {
  unit: 'slide' | 'question';
  /** Counted from 1. */
  position: number;
  total: number;
}

export function StepMeter({ unit, position, total }: Props): ReactElement {
  const { t } = useTranslation();
  const label = t(`learning.${unit}`, { position, total });
  useAnnouncement(label);
  return (
    <View style={styles.meter}>
      <AppText variant="label" role="status" color={palette.hint}>
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${(100 * position) / total}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: space.small, marginBottom: space.tiny },
  track: { borderRadius: radius.round, backgroundColor: palette.border },
  done: { height: 6, borderRadius: radius.round, backgroundColor: palette.brightGreen },
});
