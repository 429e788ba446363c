import { categories, palette } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useScreenHeight } from '@/hooks/useScreenHeight';

import { AppText } from '../AppText';
import { BagGlyphs } from '../codes/BagGlyphs';
import { IconSquare } from '../IconSquare';
import { Tappable } from '../Tappable';

const solidGreen = { ink: palette.onGreen, tint: palette.green };

/** Home's main action, at the foot of the balance card. */
export function NewCodeButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const height = useScreenHeight();
  const isRoomy = useWindowDimensions().width >= 375 && height === 'tall';
  return (
    <Tappable onPress={onPress} style={styles.button}>
      {height !== 'tight' && <IconSquare icon="add" tone={solidGreen} />}
      <AppText variant="section" centered={height === 'tight'} style={styles.label}>
        {t('codes.new')}
      </AppText>
      {isRoomy && <BagGlyphs bags={categories} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    padding: space.gap,
    borderRadius: radius.control,
    backgroundColor: palette.card,
  },
  label: { flex: 1 },
});
