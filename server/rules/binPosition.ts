import { farthestBinKm, type Position } from '@recycling/contract';
import { getDistance } from 'geolib';

/** Why no bin of this city can stand there, if none can. */
export function positionFault({ lat, lon }: Position, center: Position): string | undefined {
  const kmAway = (position: Position): number => getDistance(position, center) / 1000;
  const km = kmAway({ lat, lon });
  if (km <= farthestBinKm) return undefined;
  const hint = kmAway({ lat: lon, lon: lat }) <= farthestBinKm ? '. Swapping latitude and longitude would mend it' : '';
  return `position ${lat}, ${lon} is ${Math.ceil(km)} km from CITY_CENTER, and the limit is ${farthestBinKm} km${hint}`;
}
