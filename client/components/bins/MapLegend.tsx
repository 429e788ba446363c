import { categories, palette } from '@recycling/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { AppText } from '../AppText';
import { CategoryCell, TroubleSign } from './BinMarker';

function Entry({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.entry}>
      <View style={styles.swatch}>{children}</View>
      <AppText variant="caption" color={palette.hintOnWell} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function MapLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      {categories.map((category) => (
        <Entry key={category} label={t(`categories.${category}.name`)}>
          <CategoryCell category={category} />
        </Entry>
      ))}
      <Entry label={t('map.trouble')}>
        <TroubleSign />
      </Entry>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.gap, rowGap: 6 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.tiny, maxWidth: '100%' },
  swatch: { borderRadius: 5, overflow: 'hidden' },
  label: { flexShrink: 1 },
});
