import type { Bin } from '@recycling/contract';
import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { pageColumn, space } from '@/constants/theme';

import { BinCard, type BinActions } from './BinCard';

type Props = BinActions & { bins: Bin[] } & Pick<
    FlatListProps<Bin>,
    'ListHeaderComponent' | 'ListEmptyComponent' | 'refreshControl'
  >;

export function BinList({ bins, from, onDirections, onShow, ...list }: Props): ReactElement {
  return (
    <FlatList
      {...list}
      data={bins}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <BinCard bin={item} from={from} onDirections={onDirections} onShow={onShow} />
        </View>
      )}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: pageColumn,
  item: { paddingBottom: space.gap },
});
