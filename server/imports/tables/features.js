import { parse } from 'jsonc-parser';

/**
 * @import { ParseError } from 'jsonc-parser'
 * @import { GridRow } from './grid'
 * @import { Sheet, SheetJob } from './sheets'
 * @typedef {{ id?: unknown, properties?: Record<string, unknown>, geometry?: { type: string, coordinates: unknown[] } }} Feature
 */

/** @returns {string} */
function toCell(/** @type {unknown} */ value) {
  if (Array.isArray(value)) return value.map(toCell).join(', ');
  return value && typeof value === 'object' ? JSON.stringify(value) : String(value ?? '');
}

/**
 * A FeatureCollection as one table: the point and the properties are its columns, and its header is line 0.
 * Comments and trailing commas are allowed. A syntax error is thrown with its `ParseError` as the cause.
 * @param {string} text
 * @param {SheetJob['limits']} limits
 * @returns {Sheet[]}
 */
export function readGeoJson(text, { maxColumns }) {
  /** @type {ParseError[]} */
  const errors = [];
  const collection = parse(text, errors, { allowTrailingComma: true });
  if (errors.length > 0) throw new SyntaxError('It is not JSON.', { cause: errors[0] });
  /** @type {Feature[]} */
  const features = collection.features;
  /** @type {Set<string>} */
  const keys = new Set();
  for (const { properties } of features) for (const key of Object.keys(properties ?? {})) keys.add(key);
  const names = [...keys].filter((name) => !/^(lat|lon)$/i.test(name)).slice(0, maxColumns);
  const takesOwnIds = !names.some((name) => /^id$/i.test(name)) && features.some(({ id }) => id !== undefined);

  /** @returns {Generator<GridRow>} */
  function* rows() {
    yield { line: 0, cells: ['lat', 'lon', ...names, ...(takesOwnIds ? ['feature id'] : [])] };
    for (const [index, { id, properties, geometry }] of features.entries()) {
      // GIS programs write a lone point as a MultiPoint too.
      const isLone = geometry?.type === 'MultiPoint' && geometry.coordinates.length === 1;
      const point = geometry?.type === 'Point' || isLone ? geometry.coordinates.flat() : undefined;
      const cells = [point?.[1], point?.[0], ...names.map((name) => properties?.[name]), ...(takesOwnIds ? [id] : [])];
      yield { line: index + 1, cells: cells.map(toCell), error: point ? undefined : 'notPoint' };
    }
  }
  return [{ rows: rows() }];
}
