import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

const sql = ['kysely', 'pg', 'better-sqlite3'];
const pastControllers = ['imports', 'models', ...sql];

/**
 * Each workspace's layers from the top down, as docs/architecture.md has them. A layer imports none above it, and none of
 * the folders and packages in its list.
 */
const workspaces = {
  contract: {},
  'bin-agent': {},
  server: {
    commands: sql,
    service: sql,
    routes: [...pastControllers, 'rules'],
    hub: pastControllers,
    middleware: pastControllers,
    controllers: [...sql, 'express'],
    imports: [...sql, 'express'],
    mail: ['models', 'database', ...sql, 'express'],
    pages: ['models', 'database', ...sql, 'express'],
    models: ['express'],
    database: ['express'],
    migrations: ['express'],
    rules: [...sql, 'express'],
    config: [...sql, 'express'],
    lib: [...sql, 'express'],
  },
  client: {
    navigation: ['api', 'axios'],
    screens: ['api', 'axios'],
    components: ['services', 'api', 'store', 'axios', '@tanstack/react-query'],
    hooks: ['api', 'axios'],
    services: ['axios'],
    api: [],
    locales: [],
    store: [],
    device: [],
    rules: [],
    constants: [],
  },
  'web-admin': { pages: ['axios'], components: ['axios'], hooks: ['axios'], locales: ['axios'], api: [] },
};

const folders = (names) => `^(@/|(\\.\\./)+)(${names.join('|')})(/|$)`;

function restrict(files, barred = [], { otherWorkspaces = Object.keys(workspaces), barredWithTypes = [] } = {}) {
  const message = 'Imports run one way: see docs/architecture.md.';
  const patterns = [
    { regex: '^(@|\\.+)/(.*/)?(dev|e2e|bench|testing)/', message: 'What ships imports no tooling.' },
    { regex: folders(otherWorkspaces), message: 'Workspaces share only @recycling/contract.' },
    { regex: folders(barred.filter((name) => !barredWithTypes.includes(name))), message, allowTypeImports: true },
    { regex: folders(barredWithTypes), message },
  ];
  const paths = barred.map((name) => ({ name, message, allowTypeImports: true }));
  return {
    files: [files],
    ignores: [...tests, '**/testing/**'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns, paths }] },
  };
}

const layerRules = Object.entries(workspaces).flatMap(([workspace, layers]) => [
  restrict(`${workspace}/**/*.{ts,tsx}`),
  ...Object.entries(layers).map(([layer, barred], depth) => {
    const above = Object.keys(layers).slice(0, depth);
    // What is stored must not depend on how files are read, even for a type.
    const barredWithTypes = above.filter((name) => name === 'imports');
    return restrict(`${workspace}/${layer}/**/*.{ts,tsx}`, [...above, ...barred], { barredWithTypes });
  }),
]);

export default defineConfig([
  globalIgnores(['dist', '.wireit', 'test-results', 'dev/build', 'client/{build,android,ios,.expo}']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    // tsc resolves every import already, and knows package exports and platform twins.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: tests, rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' } },
  {
    // Outside React, Playwright's `use` is no hook, and `process.env` is an ordinary object.
    files: ['{server,bin-agent,dev,e2e,bench,scripts}/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },

  ...layerRules,
  // The one command starts the agent too.
  restrict('server/commands/main.ts', sql, { otherWorkspaces: ['contract', 'client', 'web-admin'] }),
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    settings: {
      'import/resolver': {
        typescript: { project: ['tsconfig.json', 'client/tsconfig.json'], noWarnOnMultipleProjects: true },
      },
    },
    // It parses every file that can be reached, which is too slow for an editor's run on one.
    rules: {
      'import/no-cycle': [process.env.npm_lifecycle_event === 'lint' ? 'error' : 'off', { ignoreExternal: true }],
    },
  },
]);
