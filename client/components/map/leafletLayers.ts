import { palette, type Position, tones } from '@recycling/contract';
import * as L from 'leaflet';

const ringKilometres = [1, 2, 5, 10];
const kilometresPerDegree = 111.195;

export const pointOf = ({ lat, lon }: Position): L.LatLng => L.latLng(lat, lon);

/** With no tiles, a scale and rings around the city's centre give the bearings. */
export function createMap(container: HTMLElement, isStill: boolean): L.Map {
  const map = L.map(container, {
    zoomControl: false,
    attributionControl: false,
    minZoom: 7,
    maxZoom: 20,
    zoomSnap: 0.25,
    zoomAnimation: false,
    inertia: !isStill,
    trackResize: false,
  });
  L.control.scale({ imperial: false }).addTo(map);
  return map;
}

export function drawRings(centre: Position): L.LayerGroup {
  const line = { color: palette.green, weight: 1, opacity: 0.35, dashArray: '4 5', interactive: false };
  return L.layerGroup(
    ringKilometres.flatMap((kilometres) => {
      const html = Object.assign(document.createElement('div'), {
        ariaHidden: 'true',
        textContent: `${kilometres} km`,
      });
      Object.assign(html.style, { color: palette.hintOnWell, fontSize: '11px', textAlign: 'center' });
      return [
        L.circle(pointOf(centre), { ...line, radius: kilometres * 1000, fillOpacity: 0.03 }),
        L.marker([centre.lat - kilometres / kilometresPerDegree, centre.lon], {
          icon: L.divIcon({ html, className: '', iconSize: [48, 16], iconAnchor: [24, 0] }),
          pane: 'overlayPane',
          interactive: false,
          keyboard: false,
        }),
      ];
    }),
  );
}

const dot = (at: Position, radius: number, look: L.PathOptions): L.CircleMarker =>
  L.circleMarker(pointOf(at), { radius, weight: 3, interactive: false, ...look });

export const drawUser = (at: Position): L.Layer =>
  dot(at, 8, { color: palette.card, fillColor: tones.info.ink, fillOpacity: 1 });

export const drawHalo = (at: Position): L.Layer => dot(at, 34, { color: palette.green, fillOpacity: 0.2 });
