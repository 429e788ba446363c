import { maxBinDistanceKm, type Position } from '@recycling/contract';
import { getDistance } from 'geolib';

/** How far from the centre it is, if no bin of this city can stand there. */
export function checkBinPosition(
  { lat, lon }: Position,
  center: Position,
): { km: number; isSwapped: boolean } | undefined {
  const kmAway = (position: Position): number => getDistance(position, center) / 1000;
  const km = kmAway({ lat, lon });
  if (km <= maxBinDistanceKm) return undefined;
  return { km: Math.ceil(km), isSwapped: kmAway({ lat: lon, lon: lat }) <= maxBinDistanceKm };
}
