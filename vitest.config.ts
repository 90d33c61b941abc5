import { defineConfig } from 'vitest/config';

// A server opens up to 20 connections and PostgreSQL allows 100 by default, so few run at once.
const FIRST = { maxWorkers: 3, sequence: { groupOrder: 1 } };
const THEN_ONE_BY_ONE = { maxWorkers: 1, sequence: { groupOrder: 2 } };

export default defineConfig({
  test: {
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 30_000, interval: 10 } },
    projects: [
      {
        name: 'unit',
        include: ['{core,backend,mobile-app,scripts,dev,test}/**/*.test.ts'],
        exclude: ['**/node_modules/**', 'test/api/**'],
        ...FIRST,
      },
      // Not isolated, so that the server is loaded once for each worker and not for each file.
      { name: 'in-process', include: ['test/api/*.test.ts'], isolate: false, ...FIRST },
      { name: 'production-build', include: ['test/api/processes/*.test.ts'], ...THEN_ONE_BY_ONE },
    ].map((test) => ({ extends: true, test })),
  },
});
