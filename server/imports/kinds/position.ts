import { maxBinDistanceKm, type Position } from '@recycling/contract';
import { isSexagesimal, sexagesimalToDecimal } from 'geolib';

import { checkBinPosition } from '../../rules/binPosition';
import { RowError, message, quoted } from '../message';

/** "44.98", "44,98", "44.98° N" or 44°58'51"N. Degrees never have thousands, so a comma is a decimal one. */
function readDegrees(column: string, text: string): number {
  if (!text) throw new RowError('missing', { column });
  const plain = text
    .slice(0, 60)
    .replace('º', '°')
    .normalize('NFKC')
    .replace(/^'|^="|(?<=^=".*)"$/g, '')
    .replace(',', '.')
    .replace(/[−–]/, '-')
    .replace(/[′’]/g, "'")
    .replace(/”|''/, '"');
  const [, number, side = ''] = /^([+-]?\d*\.?\d+(?:e[+-]?\d+)?) ?°? ?([NEW]?)$/i.exec(plain) ?? [];
  if (number) return (/w/i.test(side) ? -Math.abs(Number(number)) : Number(number)) || 0;
  if (plain.includes("'") && isSexagesimal(plain)) return sexagesimalToDecimal(plain);
  throw new RowError('notDegrees', { column, text: quoted(text) });
}

/** From two cells, or from one such as a map's "44.98, 16.71". */
export function readPosition(cells: { lat?: string; lon?: string; position?: string }): Position {
  if (cells.lat || cells.lon || !cells.position) {
    return { lat: readDegrees('lat', cells.lat ?? ''), lon: readDegrees('lon', cells.lon ?? '') };
  }
  const { position } = cells;
  const pairs = [/ ?; ?/, ', ', ' ', ','].map((separator) => position.split(separator));
  const [lat, lon] = pairs.find((parts) => parts.length === 2) ?? [];
  if (!lat || !lon) throw new RowError('notPair', { column: 'position', text: quoted(position) });
  return readPosition({ lat, lon });
}

export function requireNearCity(position: Position, center: Position): void {
  const { km, isSwapped } = checkBinPosition(position, center) ?? {};
  if (!km) return;
  const values = { ...position, km, limit: maxBinDistanceKm };
  throw isSwapped ? new RowError('swapped', { error: message('farAway', values) }) : new RowError('farAway', values);
}
