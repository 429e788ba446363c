import { palette } from '@recycling/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  /** What a screen reader calls it. */
  label: string;
  onPress: () => void;
  color?: string;
}

export function IconButton({ icon, label, onPress, color = palette.text }: Props): ReactElement {
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={color} size={24} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
