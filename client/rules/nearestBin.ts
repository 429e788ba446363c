import { type Bin, type Category, type Position, acceptsNow } from '@recycling/contract';

const metresPerDegree = 111_195;

/** Straight-line distance. Treating the earth as flat is exact enough within one city. */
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

/** Where to go from a bin that did not work. With no category, a bin that takes all that this one does comes first. */
export function nextBinAfter(broken: Bin, bins: Bin[], category?: Category): NearBin | undefined {
  const others = bins.filter(({ id }) => id !== broken.id);
  const wanted = category ? [category] : broken.categories;
  const takingAll = others.filter((bin) => wanted.every((each) => acceptsNow(bin, each)));
  const found = wanted.flatMap(
    (each) => nearestWorkingBin(takingAll.length > 0 ? takingAll : others, each, broken) ?? [],
  );
  return found.sort((first, second) => first.metres - second.metres)[0];
}
