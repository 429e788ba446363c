import { defineConfig } from 'vitest/config';

const postgresUrl = process.env.TEST_POSTGRES_URL;
if (!postgresUrl) {
  console.warn('Skipped: the server tests on PostgreSQL. Set TEST_POSTGRES_URL to a throw-away cluster to run them.');
}

// Weeks must follow the city's zone, so the tests run far from it.
const env = { TZ: 'Pacific/Auckland' };
const serverTests = ['server/**/*.test.ts'];

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'sqlite',
          include: [...serverTests, '{contract,bin-agent,web-admin}/**/*.test.ts'],
          env: { ...env, TEST_POSTGRES_URL: '' },
        },
      },
      ...(postgresUrl ? [{ extends: true as const, test: { name: 'postgres', include: serverTests, env } }] : []),
    ],
  },
});
