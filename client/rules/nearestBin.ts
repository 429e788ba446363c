import { type Bin, type Category, type Position, acceptsNow } from '@recycling/contract';

const metresPerDegree = 111_195;

/** As the crow flies. Treating the earth as flat is exact enough within one city. */
export function metresBetween(a: Position, b: Position): number {
  const eastward = (a.lon - b.lon) * Math.cos(((a.lat + b.lat) / 2) * (Math.PI / 180));
  return Math.hypot(a.lat - b.lat, eastward) * metresPerDegree;
}

export interface NearBin {
  bin: Bin;
  metres: number;
}

export function nearestWorkingBin(bins: Bin[], category: Category, from: Position): NearBin | undefined {
  let nearest: NearBin | undefined;
  for (const bin of bins) {
    if (!acceptsNow(bin, category)) continue;
    const metres = metresBetween(from, bin);
    if (!nearest || metres < nearest.metres) nearest = { bin, metres };
  }
  return nearest;
}
