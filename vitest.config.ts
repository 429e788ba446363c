import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { defineConfig } from 'vitest/config';

const postgresUrl = process.env.TEST_POSTGRES_URL;
if (!postgresUrl) {
  console.warn('Skipped: the server tests on PostgreSQL. Set TEST_POSTGRES_URL to a throw-away cluster to run them.');
}

// Weeks must follow the city's zone, so the tests run far from it.
const env = { TZ: 'Pacific/Auckland' };

/** Whether a file gets a throw-away database, itself or through test helpers. Only such a test is run on both kinds. */
function usesDatabase(file: string, seen = new Set<string>()): boolean {
  if (file.endsWith('temporaryDatabase.ts')) return true;
  if (seen.has(file) || !existsSync(file)) return false;
  seen.add(file);
  const imports = [...readFileSync(file, 'utf8').matchAll(/from '(\.[^']+)'/g)];
  return imports.some(([, path]) => usesDatabase(join(dirname(file), `${path}.ts`), seen));
}

const databaseTests = (): string[] =>
  readdirSync('server', { recursive: true, encoding: 'utf8' })
    .map((file) => join('server', file))
    .filter((file) => file.endsWith('.test.ts') && usesDatabase(file));

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'sqlite',
          include: ['{server,contract,bin-agent,web-admin,e2e}/**/*.test.ts'],
          env: { ...env, TEST_POSTGRES_URL: '' },
        },
      },
      ...(postgresUrl ? [{ extends: true as const, test: { name: 'postgres', include: databaseTests(), env } }] : []),
    ],
  },
});
