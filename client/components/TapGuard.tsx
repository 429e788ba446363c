import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

const doubleTapMs = 400;

interface Props {
  /** For the screen that the app starts on, which no tap has led to. */
  startsOpen?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Ignores the second half of a double tap, whose first half has brought these buttons or their screen up. */
export function TapGuard({ startsOpen = false, style, children }: Props): ReactElement {
  const isFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(startsOpen);
  useEffect(() => {
    if (!isFocused) return;
    const timer = setTimeout(() => setIsOpen(true), doubleTapMs);
    return () => {
      clearTimeout(timer);
      setIsOpen(false);
    };
  }, [isFocused]);
  return <View style={[style, !isOpen && styles.shut]}>{children}</View>;
}

const styles = StyleSheet.create({ shut: { pointerEvents: 'none' } });
