import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';

interface Props {
  /** For the screen that the app starts on, which no tap has led to. */
  startsOpen?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Ignores the second half of a double tap, whose first half has brought these buttons or their screen up. */
export function TapGuard({ startsOpen = false, style, children }: Props): ReactElement {
  const isShut = useDoubleTapGuard(useIsFocused(), startsOpen);
  return <View style={[style, isShut && styles.shut]}>{children}</View>;
}

const styles = StyleSheet.create({ shut: { pointerEvents: 'none' } });
