import { type Bin, palette, type Position } from '@recycling/contract';
import * as L from 'leaflet';
import { memo, type ReactElement, useEffect, useMemo } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { isOnePlace } from '@/rules/binMap';

import { BinMarker, describeMarker, markerSize } from './BinMarker';

interface Props extends Position {
  map: L.Map;
  bins: Bin[];
  onOpen: (bins: Bin[]) => void;
}

const nameWidth = 84;

/** A Leaflet marker whose content React draws. */
export const LeafletPin = memo(function LeafletPin({ map, lat, lon, bins, onOpen }: Props): ReactElement {
  useTranslation();
  const label = describeMarker(bins);
  const content = useMemo(() => document.createElement('div'), []);
  useEffect(() => {
    const icon = L.divIcon({ html: content, className: '', iconSize: [markerSize, markerSize] });
    const marker = L.marker([lat, lon], { icon })
      .on('click', () => onOpen(bins))
      .on('keypress', ({ originalEvent }) => ['Enter', ' '].includes(originalEvent.key) && onOpen(bins))
      .addTo(map);
    marker.getElement()?.setAttribute('aria-label', label);
    return () => void marker.remove();
  }, [map, content, lat, lon, bins, label, onOpen]);

  return createPortal(
    <View aria-hidden>
      <BinMarker bins={bins} />
      {isOnePlace(bins) && (
        <Text numberOfLines={1} style={styles.name}>
          {bins[0]?.name}
        </Text>
      )}
    </View>,
    content,
  );
});

const styles = StyleSheet.create({
  name: {
    position: 'absolute',
    top: markerSize - 5,
    left: (markerSize - nameWidth) / 2,
    width: nameWidth,
    maxWidth: nameWidth,
    pointerEvents: 'none',
    textAlign: 'center',
    fontSize: 11,
    fontWeight: '700',
    color: palette.text,
  },
});
