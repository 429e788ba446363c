import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';

interface Props {
  /** Accepts taps at once. For the app's first screen, which no tap has opened. */
  startsOpen?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Ignores the second tap of a double tap whose first tap brought up these buttons or their screen. */
export function TapGuard({ startsOpen = false, style, children }: Props): ReactElement {
  const isShut = useDoubleTapGuard(useIsFocused(), startsOpen);
  return <View style={[style, isShut && styles.shut]}>{children}</View>;
}

const styles = StyleSheet.create({ shut: { pointerEvents: 'none' } });
