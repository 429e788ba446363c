import 'leaflet/dist/leaflet.css';

import { palette, type Position } from '@recycling/contract';
import type * as L from 'leaflet';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { formatDistance } from '@/locales/formats';
import { isOnePlace } from '@/rules/binMap';

import { IconButton } from '../IconButton';
import type { BinMapProps } from './BinMap';
import { markerSize } from './BinMarker';
import { clusterBins, type Pin } from './leafletClusters';
import { type MapLabel, writeLabels } from './leafletLabels';
import { createMap, drawHalo, drawRings, drawStreets, drawUser, toLatLng, ringEdges } from './leafletLayers';
import { LeafletPin } from './LeafletPin';
import { MapButtons } from './MapButtons';
import { MapCaptions } from './MapCaptions';

function useDrawing(map: L.Map | undefined, draw: (at: Position) => L.Layer, at: Position | null | undefined): void {
  useEffect(() => {
    const layer = map && at && draw(at).addTo(map);
    return () => void layer?.remove();
  }, [map, draw, at]);
}

/** Draws the city's map tiles, if it has any. Returns true once one has loaded, which may never happen offline. */
function useStreets(map: L.Map | undefined, tilesUrl: string | undefined): boolean {
  const [loadedUrl, setLoadedUrl] = useState<string>();
  useEffect(() => {
    if (!map || !tilesUrl) return;
    const streets = drawStreets(tilesUrl)
      .once('tileload', () => setLoadedUrl(tilesUrl))
      .addTo(map);
    return () => void streets.remove();
  }, [map, tilesUrl]);
  return tilesUrl !== undefined && loadedUrl === tilesUrl;
}

const nameLabels = (pins: Pin[]): MapLabel[] =>
  pins
    .filter(({ bins }) => isOnePlace(bins))
    .map(({ lat, lon, bins }) => ({ lat, lon, text: bins[0]?.name ?? '', clearance: markerSize / 2 + 1 }));

const ringLabels = (centre: Position): MapLabel[] =>
  ringEdges(centre).map(({ metres, ...edge }) => ({ ...edge, text: formatDistance(metres), clearance: 2 }));

function metresPerPixel(map: L.Map): number {
  const pointAt = (x: number): L.LatLng => map.containerPointToLatLng([x, map.getSize().y / 2]);
  return map.distance(pointAt(0), pointAt(100)) / 100;
}

export function LeafletMap({
  bins,
  area,
  move,
  chosen,
  centre,
  tiles,
  position,
  open,
  locate,
}: BinMapProps): ReactElement {
  const { t, i18n } = useTranslation();
  const isStill = useReducedMotion();
  const [map, setMap] = useState<L.Map>();
  const [{ pins, scale }, setView] = useState<{ pins: Pin[]; scale?: number }>({ pins: [] });

  const mount = useCallback(
    (container: HTMLDivElement) => {
      const created = createMap(container, isStill);
      // Reports the first size too. A covered screen has none, and keeps its view.
      const observer = new ResizeObserver(() => {
        if (container.clientHeight === 0) return;
        created.invalidateSize();
        // Also when it comes back at its old size, since labels cannot be measured while it is covered.
        if (created.getZoom() !== undefined) created.fire('moveend');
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
    if (first) map?.panTo(toLatLng(first), { animate: false });
  }, [map, first]);

  const hasStreets = useStreets(map, tiles?.url);
  const ringsCentre = hasStreets ? undefined : centre;
  useDrawing(map, drawRings, ringsCentre);
  useDrawing(map, drawUser, position);
  useDrawing(map, drawHalo, first);

  useEffect(() => {
    if (!map) return;
    const pinsIn = clusterBins(bins);
    let frame = 0;
    const follow = (): void => {
      cancelAnimationFrame(frame);
      frame = requestAnimationFrame(() => setView({ pins: pinsIn(map), scale: metresPerPixel(map) }));
    };
    follow();
    map.on('moveend', follow);
    return () => {
      cancelAnimationFrame(frame);
      map.off('moveend', follow);
    };
  }, [map, bins]);

  // Every move makes new `pins`. Choosing a bin hides the buttons, and the language changes the rings' units.
  useEffect(
    () => map && writeLabels(map, [...nameLabels(pins), ...(ringsCentre ? ringLabels(ringsCentre) : [])]),
    [map, pins, ringsCentre, first, i18n.language],
  );

  return (
    <>
      <div ref={mount} role="group" aria-label={t('map.title')} style={mapStyle} />
      {map && pins.map(({ key, ...pin }) => <LeafletPin key={key} map={map} onOpen={open} {...pin} />)}
      {scale !== undefined && (
        <MapCaptions metresPerPixel={scale} credit={hasStreets ? tiles?.attribution : undefined} />
      )}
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
