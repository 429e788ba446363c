import type { Bin, Position } from '@recycling/contract';
import type * as L from 'leaflet';
import Supercluster, { type PointFeature } from 'supercluster';

import { markerSize } from './BinMarker';

export interface Pin extends Position {
  key: string;
  bins: Bin[];
}

type Point = PointFeature<{ bin: Bin }>;

// Supercluster supports only whole zoom levels, so this uses one level and scales its `extent` by the zoom.
const indexAt = (points: Point[], zoom: number): Supercluster<{ bin: Bin }> =>
  new Supercluster<{ bin: Bin }>({ radius: markerSize + 4, extent: 256 * 2 ** zoom, maxZoom: 0 }).load(points);

/** Gives the markers that a view of the map holds. Panning keeps their objects, so that they are not drawn again. */
export function clusterBins(bins: Bin[]): (map: L.Map) => Pin[] {
  const points = bins.map((bin): Point => ({
    type: 'Feature',
    properties: { bin },
    geometry: { type: 'Point', coordinates: [bin.lon, bin.lat] },
  }));

  function pinsAt(zoom: number): Pin[] {
    const index = indexAt(points, zoom);
    return index.getClusters([-180, -90, 180, 90], 0).map(({ properties, geometry }) => {
      const [lon = 0, lat = 0] = geometry.coordinates;
      const held =
        'cluster_id' in properties
          ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.bin)
          : [properties.bin];
      return { key: String(held[0]?.id), lat, lon, bins: held };
    });
  }

  let level: { zoom: number; pins: Pin[] } | undefined;
  return (map) => {
    const zoom = map.getZoom();
    if (level?.zoom !== zoom) level = { zoom, pins: pinsAt(zoom) };
    const box = map.getBounds().pad(0.05);
    return level.pins.filter(({ lat, lon }) => box.contains([lat, lon]));
  };
}
