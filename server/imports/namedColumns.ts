import { Refusal } from '../refusal';

function namedColumn(pair: string): [string, string] {
  const [, field, header] = /^([^=]+)=(.+)$/.exec(pair.trim()) ?? [];
  if (!field || !header) {
    throw new Refusal('bad_request', `--column takes FIELD=HEADER, such as lat=LATITUD, not "${pair}".`);
  }
  return [field.trim(), header.trim()];
}

export const namedColumns = (pairs: string[]): Record<string, string> => Object.fromEntries(pairs.map(namedColumn));
