import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { cardSurface, radius, space } from '@/constants/theme';

import { IconButton } from '../IconButton';

/** The buttons that float in a map's corner. */
export function MapButtons({ onLocate, children }: { onLocate: () => void; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      {children}
      <IconButton icon="locate" label={t('map.locate')} onPress={onLocate} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    ...cardSurface,
    position: 'absolute',
    right: space.small,
    bottom: space.small,
    flexDirection: 'row',
    borderRadius: radius.control,
  },
});
