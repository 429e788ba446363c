import { maxBinDistanceKm, type Position } from '@recycling/contract';
import { getDistance } from 'geolib';

/** Returns the distance from the city's centre if that is too far for one of its bins. */
export function checkBinPosition(
  { lat, lon }: Position,
  center: Position,
): { km: number; isSwapped: boolean } | undefined {
  const kmAway = (position: Position): number => getDistance(position, center) / 1000;
  const km = kmAway({ lat, lon });
  if (km <= maxBinDistanceKm) return undefined;
  return { km: Math.ceil(km), isSwapped: kmAway({ lat: lon, lon: lat }) <= maxBinDistanceKm };
}
