import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { defaultExclude, defineConfig, type TestUserConfig } from 'vitest/config';

const postgresUrl = process.env.TEST_POSTGRES_URL;

// Weeks must follow the city's zone, so the tests run far from it.
const env = { TZ: 'Pacific/Auckland' };

/** Whether a file imports `helper`, itself or through other files. */
function reaches(file: string, helper: string, seen = new Set<string>()): boolean {
  if (file === helper) return true;
  if (seen.has(file) || !existsSync(file)) return false;
  seen.add(file);
  const imports = [...readFileSync(file, 'utf8').matchAll(/from '(\.[^']+)'/g)];
  return imports.some(([, path]) => reaches(join(dirname(file), `${path}.ts`), helper, seen));
}

const testsIn = (folders: string[]): string[] =>
  folders
    .flatMap((folder) => readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((file) => join(folder, file)))
    .filter((file) => file.endsWith('.test.ts'));

const testsReaching = (helper: string, folders: string[]): string[] =>
  testsIn(folders).filter((file) => reaches(file, helper));

/** `npm run test:quick` leaves out the tests that start the built command, and those that take long by design. */
const slowTests = (): string[] => [
  ...testsReaching('server/testing/commandLine.ts', ['server', 'bin-agent']),
  'server/resilience/**',
  'server/controllers/season.test.ts',
  '{dev,e2e}/**',
];

/** These need programs that `.ci/run` installs, such as nginx and socat. Only `npm run test:system` runs them. */
const systemTests = '{server,bin-agent,e2e}/**/*.system.test.ts';

const sqlite = {
  name: 'sqlite',
  include: ['{server,contract,bin-agent,web-admin,dev,e2e}/**/*.test.ts'],
  exclude: [...defaultExclude, systemTests],
  env: { ...env, TEST_POSTGRES_URL: '' },
};

/** Quick tests share their imports, except those that replace a module, a clock or a global with `vi`. */
function quickProjects(): TestUserConfig[] {
  const mocking = testsIn(['server', 'bin-agent']).filter((file) => /\bvi\./.test(readFileSync(file, 'utf8')));
  const exclude = [...sqlite.exclude, ...slowTests()];
  return [
    { ...sqlite, name: 'isolated', include: mocking, exclude },
    { ...sqlite, name: 'shared', exclude: [...exclude, ...mocking], isolate: false },
  ];
}

function fullProjects(): TestUserConfig[] {
  if (!postgresUrl) {
    console.warn('Skipped: the server tests on PostgreSQL. Set TEST_POSTGRES_URL to a throw-away cluster to run them.');
    return [sqlite];
  }
  const include = testsReaching('server/testing/temporaryDatabase.ts', ['server']);
  return [sqlite, { name: 'postgres', include, exclude: [systemTests], env }];
}

export default defineConfig(({ mode }) => {
  const timeouts = { testTimeout: 60_000, hookTimeout: 60_000 };
  if (mode === 'system') return { test: { include: [systemTests], env, ...timeouts } };

  const projects = mode === 'quick' ? quickProjects() : fullProjects();
  return {
    test: { projects: projects.map((project) => ({ test: { ...timeouts, ...project } })) },
  };
});
