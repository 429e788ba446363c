import type { Tone } from '@recycling/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { cardSurface, space } from '@/constants/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

export function ActionTile({ label, icon, tone, onPress }: Props): ReactElement {
  return (
    <Tappable onPress={onPress} style={styles.tile}>
      <IconSquare icon={icon} tone={tone} size={48} />
      <AppText variant="strong" centered>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...cardSurface,
    flexGrow: 1,
    alignItems: 'center',
    gap: space.small,
    paddingVertical: space.inset,
    paddingHorizontal: space.small,
  },
});
