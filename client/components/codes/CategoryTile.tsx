import { type Category, categoryTones, palette } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radius, space, textRoom } from '@/constants/theme';
import { useScreenHeight } from '@/hooks/useScreenHeight';

import { AppText } from '../AppText';
import { CategoryGlyph } from '../CategoryGlyph';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

interface Props {
  category: Category;
  onPress: () => void;
  isBusy: boolean;
  disabled: boolean;
  /** While several bags are being chosen: how many are of this category. */
  count?: number;
  onRemove: () => void;
}

export function CategoryTile({ category, onPress, isBusy, disabled, count, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const isTall = useScreenHeight() === 'tall';
  const glyphSize = isTall ? 72 : 48;
  const { ink, tint } = categoryTones[category];
  const name = t(`categories.${category}.name`);
  const isChosen = count !== undefined && count > 0;
  return (
    <View style={styles.frame}>
      <Tappable
        onPress={onPress}
        disabled={disabled}
        aria-busy={isBusy}
        style={[
          styles.tile,
          isTall && styles.tall,
          { backgroundColor: tint, borderColor: isChosen ? ink : `${ink}1F` },
          disabled && !isBusy && !isChosen && styles.idle,
        ]}
      >
        <View style={[styles.glyph, { height: glyphSize }]}>
          {isBusy ? (
            <ActivityIndicator aria-hidden size="large" color={ink} />
          ) : (
            <CategoryGlyph category={category} size={glyphSize} />
          )}
        </View>
        <AppText variant="section" color={ink} centered>
          {name}
        </AppText>
        <AppText variant="hint" color={palette.hintOnWell} centered aria-live="polite">
          {isChosen ? t('trip.bags', { count }) : t(`categories.${category}.examples`)}
        </AppText>
        {count !== undefined && (
          <View aria-hidden style={[styles.disc, styles.count, isChosen && { backgroundColor: ink }]}>
            {isChosen ? (
              <AppText variant="strong" color={palette.card}>
                {count}
              </AppText>
            ) : (
              <Icon name="add" color={ink} />
            )}
          </View>
        )}
      </Tappable>
      {isChosen && (
        <Tappable aria-label={t('trip.removeBag', { category: name })} onPress={onRemove} style={styles.remove}>
          <View style={styles.disc}>
            <Icon name="remove" color={ink} />
          </View>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.inset,
    paddingHorizontal: space.small,
    borderRadius: radius.hero,
    borderWidth: 2,
  },
  tall: { paddingVertical: space.gutter },
  idle: { opacity: 0.5 },
  glyph: { justifyContent: 'center', marginBottom: space.small },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: textRoom(32),
    height: textRoom(32),
    borderRadius: radius.round,
    backgroundColor: palette.card,
  },
  count: { position: 'absolute', top: space.small, right: space.small },
  remove: {
    position: 'absolute',
    top: 2,
    left: 2,
    padding: space.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
