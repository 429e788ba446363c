import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type } from '@/constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof type;
  color?: string;
  centered?: boolean;
}

export function AppText({ variant = 'body', color, centered, style, ...rest }: Props): ReactElement {
  return (
    <Text
      style={[styles[variant], styles.text, color !== undefined && { color }, centered && styles.centered, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...type,
  text: { maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
