import 'leaflet/dist/leaflet.css';

import { type Bin, palette, type Position } from '@recycling/contract';
import * as L from 'leaflet';
import { type ReactElement, useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Supercluster from 'supercluster';

import { useReducedMotion } from '@/hooks/useReducedMotion';

import { IconButton } from '../IconButton';
import type { BinMapProps } from './BinMap';
import { markerSize } from './BinMarker';
import { createMap, drawHalo, drawRings, drawUser, pointOf } from './leafletGround';
import { LeafletPin } from './LeafletPin';
import { MapButtons } from './MapButtons';

interface Pin extends Position {
  key: string;
  bins: Bin[];
}

/** The markers that a view of the map holds. One that stays in view keeps its object, and is not drawn again. */
function clusterBins(bins: Bin[]): (map: L.Map) => Pin[] {
  const index = new Supercluster<{ bin: Bin }>({ radius: markerSize, extent: 256, minZoom: 7, maxZoom: 20 }).load(
    bins.map((bin) => ({
      type: 'Feature',
      properties: { bin },
      geometry: { type: 'Point', coordinates: [bin.lon, bin.lat] },
    })),
  );
  let shown = new Map<string, Pin>();
  return (map) => {
    const box = map.getBounds().pad(0.05);
    const features = index.getClusters([box.getWest(), box.getSouth(), box.getEast(), box.getNorth()], map.getZoom());
    const pins = features.map(({ properties, geometry }): Pin => {
      const [lon = 0, lat = 0] = geometry.coordinates;
      const isCluster = 'cluster_id' in properties;
      const key = isCluster ? `cluster/${properties.cluster_id}` : `bin/${properties.bin.id}`;
      const held = (): Bin[] =>
        isCluster
          ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.bin)
          : [properties.bin];
      return shown.get(key) ?? { key, lat, lon, bins: held() };
    });
    shown = new Map(pins.map((pin) => [pin.key, pin]));
    return pins;
  };
}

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

  // Waits for the map, so that clustering has a task of its own.
  const pinsIn = useMemo(() => map && clusterBins(bins), [map, bins]);
  useEffect(() => {
    if (!map || !pinsIn) return;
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
  }, [map, pinsIn]);

  return (
    <>
      <div ref={mount} role="group" aria-label={t('map.title')} style={ground} />
      {map && pins.map(({ key, ...pin }) => <LeafletPin key={key} map={map} onOpen={open} {...pin} />)}
      <MapButtons onLocate={locate}>
        <IconButton icon="remove" label={t('map.zoomOut')} onPress={() => map?.zoomOut()} />
        <IconButton icon="add" label={t('map.zoomIn')} onPress={() => map?.zoomIn()} />
      </MapButtons>
    </>
  );
}

const ground = { position: 'absolute', inset: 0, zIndex: 0, background: palette.well, outlineOffset: -2 } as const;
