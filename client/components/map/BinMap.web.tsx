import 'leaflet/dist/leaflet.css';

import { palette, type Position } from '@recycling/contract';
import type * as L from 'leaflet';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReducedMotion } from '@/hooks/useReducedMotion';

import { IconButton } from '../IconButton';
import type { BinMapProps } from './BinMap';
import { clusterBins, type Pin } from './leafletClusters';
import { createMap, drawHalo, drawRings, drawUser, pointOf } from './leafletLayers';
import { LeafletPin } from './LeafletPin';
import { MapButtons } from './MapButtons';

function useDrawing(map: L.Map | undefined, draw: (at: Position) => L.Layer, at: Position | null | undefined): void {
  useEffect(() => {
    const layer = map && at && draw(at).addTo(map);
    return () => void layer?.remove();
  }, [map, draw, at]);
}

export function BinMap({ bins, area, move, chosen, centre, position, open, locate }: BinMapProps): ReactElement {
  const { t } = useTranslation();
  const isStill = useReducedMotion();
  const [map, setMap] = useState<L.Map>();
  const [pins, setPins] = useState<Pin[]>([]);

  const mount = useCallback(
    (container: HTMLDivElement) => {
      const created = createMap(container, isStill);
      // Reports the first size too. A covered screen has none, and keeps its view.
      const observer = new ResizeObserver(() => {
        if (container.clientHeight === 0) return;
        created.invalidateSize();
        setMap(created);
      });
      observer.observe(container);
      return () => {
        observer.disconnect();
        setMap(undefined);
        created.remove();
      };
    },
    [isStill],
  );

  const { lat, lon, latSpan, lonSpan } = area;
  useEffect(() => {
    const corner = (side: number): L.LatLngTuple => [lat + (side * latSpan) / 2, lon + (side * lonSpan) / 2];
    map?.fitBounds([corner(-1), corner(1)], { animate: false, padding: [8, 8] });
  }, [map, lat, lon, latSpan, lonSpan, move]);

  // The opened bins' card takes room from the map, and could push their marker out of it.
  const [first] = chosen;
  useEffect(() => {
    if (first) map?.panTo(pointOf(first), { animate: false });
  }, [map, first]);

  useDrawing(map, drawRings, centre);
  useDrawing(map, drawUser, position);
  useDrawing(map, drawHalo, first);

  useEffect(() => {
    if (!map) return;
    const pinsIn = clusterBins(bins);
    let frame = 0;
    const follow = (): void => {
      cancelAnimationFrame(frame);
      frame = requestAnimationFrame(() => setPins(pinsIn(map)));
    };
    follow();
    map.on('moveend', follow);
    return () => {
      cancelAnimationFrame(frame);
      map.off('moveend', follow);
    };
  }, [map, bins]);

  return (
    <>
      <div ref={mount} role="group" aria-label={t('map.title')} style={mapStyle} />
      {map && pins.map(({ key, ...pin }) => <LeafletPin key={key} map={map} onOpen={open} {...pin} />)}
      {!first && (
        <MapButtons onLocate={locate}>
          <IconButton icon="remove" label={t('map.zoomOut')} onPress={() => map?.zoomOut()} />
          <IconButton icon="add" label={t('map.zoomIn')} onPress={() => map?.zoomIn()} />
        </MapButtons>
      )}
    </>
  );
}

const mapStyle = { position: 'absolute', inset: 0, zIndex: 0, background: palette.well, outlineOffset: -2 } as const;
