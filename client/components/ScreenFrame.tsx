import { palette } from '@recycling/contract';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { pageColumn, sizes, space } from '@/constants/theme';
import { useScreenHeight } from '@/hooks/useScreenHeight';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface FrameProps {
  title?: string;
  /** Set on a stack screen. A tab screen has none, and the tab bar keeps it clear of the home bar. */
  onBack?: () => void;
  /** A small picture before the title, where there is room. */
  emblem?: ReactNode;
  /** At the far end of the title's line. */
  aside?: ReactNode;
  /** Stays at the foot, under the thumb, while the rest scrolls. On a `Screen` with very large text it scrolls too. */
  footer?: ReactNode;
  background?: string;
}

/** The title bar and safe areas of a screen. Use `Screen` or `ListScreen`, unless the content must not scroll. */
export function ScreenFrame({
  title,
  onBack,
  emblem,
  aside,
  footer,
  background = palette.page,
  children,
}: FrameProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const isWide = useWindowDimensions().width >= 360;
  // The title never scrolls, so very large text must not make it fill the screen.
  const titleSize = useScreenHeight() === 'tight' ? 'strong' : 'title';
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[styles.fill, { backgroundColor: background }]}>
      <StatusBar style="dark" />
      <View style={[styles.fill, { paddingTop: top, paddingBottom: onBack ? bottom : 0 }]}>
        {title !== undefined && (
          <View style={[styles.bar, onBack && styles.barWithBack]}>
            {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
            {emblem && isWide && <View style={styles.emblem}>{emblem}</View>}
            <View style={styles.titleLine}>
              <AppText variant={titleSize} role="heading" aria-level={1} style={styles.title}>
                {title}
              </AppText>
              {aside}
            </View>
          </View>
        )}
        {children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    ...pageColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tiny,
    minHeight: sizes.control + space.small,
    paddingVertical: space.small,
  },
  barWithBack: { paddingLeft: space.small },
  emblem: { marginRight: space.small },
  titleLine: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.small },
  title: { flexGrow: 1, maxWidth: '100%' },
  footer: { ...pageColumn, gap: space.small, paddingVertical: space.gap },
});
