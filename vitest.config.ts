import { defineConfig } from 'vitest/config';

const PROCESS_TESTS = 'test/api/processes/*.test.ts';

export default defineConfig({
  test: {
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 30_000, interval: 10 } },
    // A server opens up to 20 connections and PostgreSQL allows 100 by default, so few run at once.
    projects: [
      {
        extends: true,
        test: {
          name: 'in-process',
          include: ['{core,backend,mobile-app,scripts,dev,test}/**/*.test.ts'],
          exclude: ['**/node_modules/**', PROCESS_TESTS],
          maxWorkers: 2,
          sequence: { groupOrder: 1 },
        },
      },
      {
        extends: true,
        test: {
          name: 'production-build',
          include: [PROCESS_TESTS],
          maxWorkers: 1,
          sequence: { groupOrder: 2 },
        },
      },
    ],
  },
});
