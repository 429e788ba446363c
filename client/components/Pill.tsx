import type { Tone } from '@recycling/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export function Pill({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: tone.tint }]}>
      {icon && <Icon name={icon} color={tone.ink} size={16} />}
      <AppText variant="label" color={tone.ink} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.gap,
    paddingVertical: space.tiny,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
