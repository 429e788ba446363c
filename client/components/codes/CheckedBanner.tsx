import { palette } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { greenGlow, radius, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useScreenHeight } from '@/hooks/useScreenHeight';

import { AppText } from '../AppText';
import { Entrance } from '../Entrance';
import { Icon } from '../Icon';

/** The bin has opened. The QR stays under this, in case the flap shuts before the bag is in. */
export function CheckedBanner({ binName }: { binName: string }): ReactElement {
  const { t } = useTranslation();
  const isTight = useScreenHeight() === 'tight';
  useAnnouncement(t('codes.putItIn'));
  return (
    <Entrance motion="rise" style={styles.banner}>
      {!isTight && <Icon name="arrow-down-circle" color={palette.onGreen} size={44} />}
      <View role="alert" style={styles.words}>
        <AppText variant={isTight ? 'section' : 'title'} color={palette.onGreen}>
          {t('codes.putItIn')}
        </AppText>
        <AppText variant="hint" color={palette.onGreen}>
          {t('codes.checkedBy', { bin: binName })}
        </AppText>
      </View>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.inset,
    paddingVertical: space.gap,
    borderRadius: radius.card,
    backgroundColor: palette.green,
    boxShadow: greenGlow,
  },
  words: { flex: 1 },
});
