import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { pageColumn, space } from '@/constants/theme';
import type { ApiListQuery } from '@/hooks/useApiQuery';

import { FreshnessNotice } from './FreshnessNotice';
import { Notice } from './Notice';
import { QueryBoundary } from './QueryBoundary';
import { PullToRefresh } from './PullToRefresh';
import { type FrameProps, ScreenFrame } from './ScreenFrame';
import { Spinner } from './Spinner';

interface Props<Item> extends FrameProps {
  read: ApiListQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  /** Above the items, scrolling with them: filters or a search. */
  header?: ReactNode;
  /** Shown only when the list is known to be empty. */
  empty: ReactElement;
}

function ListFooter({ isLoadingMore, hasNextPageFailed, loadMore }: ApiListQuery<unknown>): ReactNode {
  const { t } = useTranslation();
  if (isLoadingMore) return <Spinner />;
  return hasNextPageFailed && <Notice tone="warning" text={t('common.moreFailed')} onRetry={loadMore} />;
}

/** A list of any length, with its loading, empty, failed and offline states, and paging. */
export function ListScreen<Item extends { id: string }>({
  read,
  renderItem,
  header,
  empty,
  ...frame
}: Props<Item>): ReactElement {
  return (
    <ScreenFrame {...frame}>
      <FlatList
        data={read.data}
        renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
        ListHeaderComponent={
          <View style={styles.header}>
            <FreshnessNotice reads={[read]} />
            {header}
          </View>
        }
        ListEmptyComponent={<QueryBoundary read={read}>{() => empty}</QueryBoundary>}
        ListFooterComponent={<ListFooter {...read} />}
        // After a failure only the button retries, or each change of the footer would trigger a request.
        onEndReached={read.hasNextPageFailed ? undefined : read.loadMore}
        onEndReachedThreshold={2}
        windowSize={7}
        refreshControl={<PullToRefresh reads={[read]} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...pageColumn, flexGrow: 1, paddingBottom: space.small },
  header: { gap: space.gap, paddingBottom: space.gap },
  item: { paddingBottom: space.gap },
});
