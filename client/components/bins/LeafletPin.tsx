import type { Bin, Position } from '@recycling/contract';
import * as L from 'leaflet';
import { memo, type ReactElement, useEffect, useMemo } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BinMarker, describeMarker, markerSize } from './BinMarker';

interface Props extends Position {
  map: L.Map;
  bins: Bin[];
  onOpen: (bins: Bin[]) => void;
}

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
    </View>,
    content,
  );
});
