import { type Category, categoryTones, palette } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useScreenHeight } from '@/hooks/useScreenHeight';

import { AppText } from '../AppText';
import { CategoryGlyph } from '../CategoryGlyph';
import { Tappable } from '../Tappable';

interface Props {
  category: Category;
  onPress: () => void;
  isBusy: boolean;
  disabled: boolean;
}

export function CategoryTile({ category, onPress, isBusy, disabled }: Props): ReactElement {
  const { t } = useTranslation();
  const isTall = useScreenHeight() === 'tall';
  const glyphSize = isTall ? 88 : 48;
  const { ink, tint } = categoryTones[category];
  return (
    <Tappable
      onPress={onPress}
      disabled={disabled}
      aria-busy={isBusy}
      style={[
        styles.tile,
        isTall && styles.tall,
        { backgroundColor: tint, borderColor: `${ink}26` },
        disabled && !isBusy && styles.idle,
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
        {t(`categories.${category}.name`)}
      </AppText>
      <AppText variant="hint" color={palette.hintOnWell} centered>
        {t(`categories.${category}.examples`)}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.inset,
    paddingHorizontal: space.small,
    borderRadius: radius.hero,
    borderWidth: 1,
  },
  tall: { paddingVertical: 32 },
  idle: { opacity: 0.5 },
  glyph: { justifyContent: 'center', marginBottom: space.small },
});
