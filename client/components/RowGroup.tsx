import { palette } from '@recycling/contract';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cardSurface } from '@/constants/theme';

/** Rows on one card, with a line between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <View key={(row as ReactElement).key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: cardSurface,
  divided: { borderTopWidth: 1, borderTopColor: palette.border },
});
