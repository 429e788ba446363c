import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, textRoom } from '@/constants/theme';

interface Props {
  minor: ReactElement;
  major: ReactElement;
  isUntouchable?: boolean;
}

/** Two buttons abreast, or the major one over the other when text is large. */
export function ButtonPair({ minor, major, isUntouchable }: Props): ReactElement {
  return (
    <View style={[styles.pair, isUntouchable && styles.untouchable]}>
      <View style={styles.minor}>{minor}</View>
      <View style={styles.major}>{major}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap-reverse', alignItems: 'center', gap: space.small },
  untouchable: { pointerEvents: 'none' },
  minor: { flexGrow: 1 },
  major: { flexGrow: 3, flexShrink: 1, flexBasis: textRoom(160) },
});
