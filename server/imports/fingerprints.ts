import { hash } from 'node:crypto';

// An import remembers the last file only to tell what differs. Digests do that in less memory, and write faster.

export type Fingerprints<Fields> = { [Name in keyof Fields]?: Fields[Name] extends number ? number : string };

export const digest = (text: string): string => hash('sha256', text, 'buffer').toString('base64url', 0, 9);

/** A number stands for itself. */
export function fingerprints<Fields extends object>(fields: Partial<Fields>): Fingerprints<Fields> {
  const prints = Object.entries(fields).map(([name, value]) => [
    name,
    typeof value === 'number' ? value : digest(JSON.stringify(value)),
  ]);
  return Object.fromEntries(prints) as Fingerprints<Fields>;
}
