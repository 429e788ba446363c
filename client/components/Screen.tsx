import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import { pageColumn, space } from '@/constants/theme';
import type { ApiQuery } from '@/hooks/useApiQuery';
import { useScreenHeight } from '@/hooks/useScreenHeight';

import { FreshnessNotice } from './FreshnessNotice';
import { PullToRefresh } from './PullToRefresh';
import { type FrameProps, ScreenFrame } from './ScreenFrame';

interface Props extends FrameProps {
  /** The screen's queries. Pull to refresh refetches them, and a notice says when they are out of date. */
  reads?: ApiQuery<unknown>[];
  /** Rendered above that notice, so that it does not shift under a thumb when the notice appears. */
  header?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen, whose children stand in a column. */
export function Screen({ reads, header, footer, children, ...frame }: Props): ReactElement {
  const isTight = useScreenHeight() === 'tight';
  return (
    <ScreenFrame {...frame} footer={!isTight && footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        // A keyboard can scroll only what it can focus.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        refreshControl={reads && <PullToRefresh reads={reads} />}
        contentContainerStyle={[styles.content, frame.title === undefined && styles.untitled]}
      >
        {header}
        {reads && <FreshnessNotice reads={reads} />}
        {children}
        {isTight && footer}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...pageColumn, flexGrow: 1, gap: space.gap, paddingTop: space.tiny, paddingBottom: space.gutter },
  untitled: { paddingTop: space.gutter },
});
