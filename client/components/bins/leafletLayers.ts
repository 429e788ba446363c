import { palette, type Position, tones } from '@recycling/contract';
import * as L from 'leaflet';

const ringKilometres = [1, 2, 5, 10];
const kilometresPerDegree = 111.195;

export const toLatLng = ({ lat, lon }: Position): L.LatLng => L.latLng(lat, lon);

const zooms = { minZoom: 7, maxZoom: 20 };

export const createMap = (container: HTMLElement, isStill: boolean): L.Map =>
  L.map(container, {
    ...zooms,
    zoomControl: false,
    attributionControl: false,
    zoomSnap: 0.25,
    zoomAnimation: false,
    fadeAnimation: !isStill,
    inertia: !isStill,
    trackResize: false,
  });

/**
 * Few tile servers go past level 18, so closer views enlarge that one. Many check the referrer, which the app's pages
 * otherwise do not send.
 */
export const drawStreets = (tilesUrl: string): L.TileLayer =>
  L.tileLayer(tilesUrl, { ...zooms, maxNativeZoom: 18, referrerPolicy: 'strict-origin' });

/** Without map tiles, distance rings around the city's centre help with orientation. */
export function drawRings(centre: Position): L.LayerGroup {
  const line = { color: palette.green, weight: 1, opacity: 0.35, dashArray: '4 5', interactive: false };
  return L.layerGroup(
    ringKilometres.map((kilometres) =>
      L.circle(toLatLng(centre), { ...line, radius: kilometres * 1000, fillOpacity: 0.03 }),
    ),
  );
}

/** The southernmost point of each ring. */
export const ringEdges = ({ lat, lon }: Position): (Position & { metres: number })[] =>
  ringKilometres.map((kilometres) => ({ lat: lat - kilometres / kilometresPerDegree, lon, metres: kilometres * 1000 }));

const dot = (at: Position, radius: number, look: L.PathOptions): L.CircleMarker =>
  L.circleMarker(toLatLng(at), { radius, weight: 3, interactive: false, ...look });

export const drawUser = (at: Position): L.Layer =>
  dot(at, 8, { color: palette.card, fillColor: tones.info.ink, fillOpacity: 1 });

export const drawHalo = (at: Position): L.Layer => dot(at, 34, { color: palette.green, fillOpacity: 0.2 });
