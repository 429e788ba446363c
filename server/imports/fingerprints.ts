import { hash } from 'node:crypto';

// The last import is stored only to detect changes. Hashes do that in less memory, and are faster to write.

export type Fingerprints<Fields> = { [Name in keyof Fields]?: Fields[Name] extends number ? number : string };

export const shortHash = (text: string): string => hash('sha256', text, 'buffer').toString('base64url', 0, 9);

/** Numbers are kept as they are, so that the change in a reward's stock can be worked out. */
export function fingerprints<Fields extends object>(fields: Partial<Fields>): Fingerprints<Fields> {
  const digests = Object.entries(fields).map(([name, value]) => [
    name,
    typeof value === 'number' ? value : shortHash(JSON.stringify(value)),
  ]);
  return Object.fromEntries(digests) as Fingerprints<Fields>;
}
