import { palette } from '@recycling/contract';
import type { ReactElement, ReactNode } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';

import { cardSurface, radius, space, textRoom } from '@/constants/theme';
import { useScreenHeight } from '@/hooks/useScreenHeight';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  hint?: string;
  /** Usually an `IconSquare`. */
  leading?: ReactNode;
  /** A pill or a value. It drops under the title when text is large. Without it, a tappable row has a chevron. */
  trailing?: ReactNode;
  /** A button of its own, at the row's end. */
  action?: ReactNode;
  onPress?: () => void;
  titleColor?: string;
  /** Draws its own card, for a list. Without it, it belongs in a `RowGroup`. */
  isCard?: boolean;
}

/** A row of a list or of the settings. */
export function Row({
  title,
  hint,
  leading,
  trailing,
  action,
  onPress,
  titleColor,
  isCard,
  ...access
}: Props): ReactElement {
  // Very large text needs the icon's room, or its words would break.
  const isTight = useScreenHeight() === 'tight';
  const content = (
    <>
      {!isTight && leading}
      <View style={styles.middle}>
        <View style={styles.words}>
          <AppText variant="strong" color={titleColor}>
            {title}
          </AppText>
          {hint !== undefined && <AppText variant="hint">{hint}</AppText>}
        </View>
        {trailing}
      </View>
      {onPress && !trailing && !action && <Icon name="chevron-forward" color={palette.hint} size={18} />}
    </>
  );
  return (
    <View style={[styles.frame, isCard && styles.card]}>
      {onPress ? (
        <Tappable onPress={onPress} style={styles.row} {...access}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center' },
  card: cardSurface,
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.inset,
    paddingVertical: 14,
    borderRadius: radius.card,
  },
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.small,
    rowGap: space.tiny,
  },
  words: { flexGrow: 1, maxWidth: '100%', flexBasis: textRoom(100) },
  action: { paddingRight: space.small },
});
