import { palette, tones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, sizes, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const looks = {
  primary: { background: palette.green, edge: palette.green, ink: palette.onGreen },
  secondary: { background: palette.card, edge: palette.border, ink: palette.text },
  danger: { background: tones.danger.ink, edge: tones.danger.ink, ink: palette.card },
  link: { background: 'transparent', edge: 'transparent', ink: palette.green },
  dangerLink: { background: 'transparent', edge: 'transparent', ink: tones.danger.ink },
};
const disabledLook = { background: palette.well, edge: palette.border, ink: palette.hintOnWell };

interface Props {
  label: string;
  onPress: () => void;
  look?: keyof typeof looks;
  icon?: IconName;
  /** Shows a spinner, and takes no taps. */
  isBusy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  isBusy = false,
  disabled = false,
}: Props): ReactElement {
  const isLink = look === 'link' || look === 'dangerLink';
  const { background, edge, ink } = disabled ? disabledLook : looks[look];
  return (
    <Tappable
      onPress={onPress}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, !isLink && [styles.filled, { backgroundColor: background, borderColor: edge }]]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={ink} /> : icon && <Icon name={icon} color={ink} size={20} />}
      <AppText variant="strong" color={ink} centered style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    maxWidth: '100%',
    padding: space.small,
    borderRadius: radius.control,
  },
  filled: { minHeight: sizes.control, paddingHorizontal: space.inset, borderWidth: 1 },
  label: { flexShrink: 1 },
});
