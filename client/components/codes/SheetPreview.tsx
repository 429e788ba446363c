import { categoryTones, type DisposalCode, palette } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space, textRoom } from '@/constants/theme';
import { formatMoment } from '@/locales/formats';

import { AppText } from '../AppText';
import { CategoryGlyph } from '../CategoryGlyph';
import { Icon } from '../Icon';

/** A sketch of the printed sheet. It has no real QR, so that no scanner sees several at once. */
export function SheetPreview({ codes }: { codes: DisposalCode[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.sheet}>
      <AppText variant="strong">{t('paper.heading')}</AppText>
      <View style={styles.slips}>
        {codes.map(({ id, category, expiresAt }) => (
          <View key={id} accessible style={styles.slip}>
            <View style={styles.pictures}>
              <CategoryGlyph category={category} size={40} />
              <Icon name="qr-code" color={palette.text} size={40} />
            </View>
            <AppText variant="strong" color={categoryTones[category].ink} centered>
              {t(`categories.${category}.name`)}
            </AppText>
            <AppText variant="hint" centered>
              {t('codes.validUntil', { moment: formatMoment(expiresAt) })}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    gap: space.gap,
    marginTop: space.small,
    padding: space.inset,
    borderRadius: space.tiny,
    backgroundColor: palette.card,
    boxShadow: `0 2px 16px ${palette.text}1F`,
  },
  slips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  slip: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textRoom(115),
    minWidth: '40%',
    alignItems: 'center',
    padding: space.gap,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.hint,
  },
  pictures: { flexDirection: 'row', gap: space.small, marginBottom: space.tiny },
});
