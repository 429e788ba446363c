import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const rooms = ['contract', 'client', 'server', 'bin-agent', 'web-admin'];
const tests = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

const folder = (names) => `^(@/|(\\.\\./)+)(${names.join('|')})(/|$)`;

/** Files in `path` reach no other room but through the contract package, and none of the `later` folders. */
function importsOf(path, later = [], packages = []) {
  const patterns = [{ regex: folder(rooms), message: 'Rooms share only @recycling/contract.' }];
  if (later.length > 0) {
    patterns.push({
      regex: folder(later),
      message: 'Imports run one way: see docs/architecture.md.',
      allowTypeImports: true,
    });
  }
  const paths = packages.map((name) => ({ name, message: 'This belongs in another layer.', allowTypeImports: true }));
  return {
    files: [`${path}/**/*.{ts,tsx}`],
    ignores: [...tests, '**/testing/**'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns, paths }] },
  };
}

export default defineConfig([
  globalIgnores(['dist', '.wireit', 'test-results', 'client/{build,android,ios,.expo}']),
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
    files: ['{server,bin-agent,e2e,bench,scripts}/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },

  ...rooms.map((room) => importsOf(room)),
  importsOf('client/screens', ['api'], ['axios']),
  importsOf('client/components', ['screens', 'services', 'api', 'store'], ['axios', '@tanstack/react-query']),
  importsOf('client/hooks', ['screens', 'components', 'api'], ['axios']),
  importsOf('client/services', ['screens', 'components', 'hooks'], ['axios']),
  importsOf('client/api', ['screens', 'components', 'hooks', 'services']),
  importsOf('server/routes', ['models', 'rules'], ['kysely']),
  importsOf('server/controllers', ['routes', 'middleware'], ['kysely', 'express']),
  importsOf('server/models', ['routes', 'controllers', 'middleware'], ['express']),
  importsOf('server/rules', ['routes', 'controllers', 'models', 'database'], ['kysely', 'express']),
  // The one command starts the agent too.
  { files: ['server/commands/main.ts'], rules: { '@typescript-eslint/no-restricted-imports': 'off' } },
]);
