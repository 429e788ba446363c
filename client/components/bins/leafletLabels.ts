import { palette, type Position } from '@recycling/contract';
import type * as L from 'leaflet';

import { placeLabels } from '@/rules/mapLabels';

import { toLatLng } from './leafletLayers';

export interface MapLabel extends Position {
  text: string;
  /** How far the thing that it names reaches from its position, in pixels. */
  clearance: number;
}

// The frame's corners are round.
const margin = 6;

function labelElement({ text }: MapLabel): HTMLElement {
  const element = Object.assign(document.createElement('div'), { className: 'map-label', ariaHidden: 'true' });
  element.textContent = text;
  Object.assign(element.style, {
    position: 'absolute',
    width: 'max-content',
    maxWidth: '96px',
    padding: '0 2px',
    font: '700 11px/13px system-ui, sans-serif',
    textAlign: 'center',
    overflowWrap: 'anywhere',
    pointerEvents: 'none',
    color: palette.text,
    textShadow: Array(4).fill(`0 0 2px ${palette.card}`).join(),
  });
  return element;
}

/** Draws the labels that fit between the markers and the map's overlays. Returns a function that removes them. */
export function writeLabels(map: L.Map, labels: MapLabel[]): () => void {
  const container = map.getContainer();
  const drawn = labels.map((label) => ({ label, element: labelElement(label) }));
  map.getPane('overlayPane')?.append(...drawn.map(({ element }) => element));

  const { left, top, right, bottom } = container.getBoundingClientRect();
  const obstacles = container.parentElement?.querySelectorAll('[role=button], [data-over-map]') ?? [];
  const places = placeLabels(
    drawn.map(({ label, element }) => {
      const { x, y } = map.latLngToContainerPoint(toLatLng(label));
      const { width, height } = element.getBoundingClientRect();
      return { x: left + x, y: top + y, width, height, clearance: label.clearance };
    }),
    { left: left + margin, top: top + margin, right: right - margin, bottom: bottom - margin },
    [...obstacles].map((obstacle) => obstacle.getBoundingClientRect()),
  );

  drawn.forEach(({ element }, index) => {
    const place = places[index];
    if (!place) return element.remove();
    const { x, y } = map.containerPointToLayerPoint([place.left - left, place.top - top]);
    Object.assign(element.style, { left: `${x}px`, top: `${y}px` });
  });
  return () => drawn.forEach(({ element }) => element.remove());
}
