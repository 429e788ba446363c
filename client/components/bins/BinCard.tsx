import { type Bin, categoryTones, type Position, type Tone, tones } from '@recycling/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space, textRoom } from '@/constants/theme';
import { formatDistance } from '@/locales/formats';
import { metresBetween } from '@/rules/nearestBin';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Pill } from '../Pill';
import { describeCategory } from './BinMarker';
import { BinProblemButton } from './BinProblemButton';

const statusTones: Record<Bin['status'], Tone> = { online: tones.good, full: tones.warning, offline: tones.danger };

export interface BinActions {
  /** Where the user is, for the distance. */
  from: Position | null | undefined;
  onDirections: (bin: Bin) => void;
  onShow?: (bin: Bin) => void;
}

export const BinCard = memo(function BinCard({
  bin,
  from,
  onDirections,
  onShow,
}: BinActions & { bin: Bin }): ReactElement {
  const { t } = useTranslation();
  const where = [bin.address, from && formatDistance(metresBetween(from, bin))].filter(Boolean).join(' · ');
  return (
    <Card role="group" aria-label={bin.name} style={styles.card}>
      <View style={styles.line}>
        <View style={styles.words}>
          <AppText variant="strong" role="heading" aria-level={2}>
            {bin.name}
          </AppText>
          {where !== '' && <AppText variant="hint">{where}</AppText>}
        </View>
        <Pill label={t(`map.status.${bin.status}`)} tone={statusTones[bin.status]} />
      </View>
      <View style={styles.line}>
        {bin.categories.map((category) => (
          <Pill
            key={category}
            label={describeCategory(bin, category)}
            tone={bin.fullCategories.includes(category) ? tones.neutral : categoryTones[category]}
          />
        ))}
      </View>
      <View style={styles.actions}>
        <Button look="link" icon="navigate" label={t('map.directions')} onPress={() => onDirections(bin)} />
        {onShow && <Button look="link" icon="map-outline" label={t('map.showOnMap')} onPress={() => onShow(bin)} />}
        <BinProblemButton bin={bin} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.small, paddingBottom: space.tiny },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 6 },
  words: { flexGrow: 1, flexBasis: textRoom(130), maxWidth: '100%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
