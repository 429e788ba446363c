import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, textRoom } from '@/constants/theme';

/** Tiles two abreast, or one under another when text is large. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => (
        <View style={styles.cell}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  cell: { flexGrow: 1, maxWidth: '100%', flexBasis: textRoom(120), minWidth: '40%' },
});
