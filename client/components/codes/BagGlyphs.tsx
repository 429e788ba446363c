import type { Category } from '@recycling/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { IconSquare } from '../IconSquare';

/** A small picture for each bag, in a line. */
export function BagGlyphs({ bags }: { bags: readonly Category[] }): ReactElement {
  return (
    <View style={styles.line}>
      {bags.map((category, index) => (
        <IconSquare key={index} category={category} size={28} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.tiny },
});
