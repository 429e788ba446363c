import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { cardSurface, space } from '@/constants/theme';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[styles.card, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { ...cardSurface, padding: space.inset, gap: space.gap },
});
