import { type Bin, categories, type Category, type Position, acceptsNow } from '@recycling/contract';

import { metresBetween } from './nearestBin';

/** What a map shows: its middle, and the degrees from edge to edge. */
export interface Area extends Position {
  latSpan: number;
  lonSpan: number;
}

const margin = 1.25;
const streetSpan = 0.004;
const doorstepSpan = 0.0002;
const onePlaceMetres = 50;
const nearbyBins = 3;
const outOfTownMetres = 20_000;

export function areaAround({ lat, lon }: Position, points: Position[] = [], leastSpan = streetSpan): Area {
  const span = (reach: (point: Position) => number): number =>
    points.reduce((widest, point) => Math.max(widest, 2 * margin * Math.abs(reach(point))), leastSpan);
  return { lat, lon, latSpan: span((point) => point.lat - lat), lonSpan: span((point) => point.lon - lon) };
}

function findCorners(points: Position[]): [Position, Position] {
  const corner = (pick: (a: number, b: number) => number): Position =>
    points.reduce((a, b) => ({ lat: pick(a.lat, b.lat), lon: pick(a.lon, b.lon) }));
  return [corner(Math.min), corner(Math.max)];
}

/** The closest view that holds every point, of which there is at least one. */
export function areaCovering(points: Position[]): Area {
  const [low, high] = findCorners(points);
  return areaAround({ lat: (low.lat + high.lat) / 2, lon: (low.lon + high.lon) / 2 }, [low, high], doorstepSpan);
}

/** Zooming in would not separate these, so they share a marker and open together. */
export const isOnePlace = (points: Position[]): boolean => metresBetween(...findCorners(points)) <= onePlaceMetres;

export const filterBins = (bins: Bin[], category: Category | undefined): Bin[] =>
  category ? bins.filter((bin) => bin.categories.includes(category)) : bins;

export const takenBy = (bins: Bin[]): Category[] =>
  categories.filter((category) => bins.some((bin) => bin.categories.includes(category)));

/** The categories that a place is meant to take, and that none of its bins takes now. */
export const blockedAt = (bins: Bin[]): Category[] =>
  takenBy(bins).filter((category) => !bins.some((bin) => acceptsNow(bin, category)));

export const nearestFirst = (bins: Bin[], from: Position): Bin[] =>
  bins
    .map((bin) => ({ bin, metres: metresBetween(from, bin) }))
    .sort((a, b) => a.metres - b.metres)
    .map(({ bin }) => bin);

/**
 * Around the user and their nearest bins. If the user's position is unknown or out of town, around the city's centre
 * and every bin.
 */
export function openingArea(bins: Bin[], centre: Position, user?: Position | null): Area {
  const nearby = user ? nearestFirst(bins, user).slice(0, nearbyBins) : [];
  const isInTown = user && nearby.some((bin) => metresBetween(user, bin) < outOfTownMetres);
  return isInTown ? areaAround(user, nearby) : areaAround(centre, bins);
}
