import type { Bin } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { pageColumn, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import type { BinActions } from './BinCard';
import { BinList } from './BinList';
import { describeMarker } from './BinMarker';

/** The bins of the marker that was tapped, under the map. */
export function ChosenBins({ onClose, ...list }: BinActions & { bins: Bin[]; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(describeMarker(list.bins));
  return (
    <View style={styles.panel}>
      <View style={styles.heading}>
        <AppText variant="label" role="status" style={styles.count}>
          {t('map.binsHere', { count: list.bins.length })}
        </AppText>
        <IconButton icon="close" label={t('map.close')} onPress={onClose} />
      </View>
      <BinList key={list.bins[0]?.id} {...list} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '50%' },
  heading: { ...pageColumn, flexDirection: 'row', alignItems: 'center', paddingRight: space.gap },
  count: { flex: 1 },
});
