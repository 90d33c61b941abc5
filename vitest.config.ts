import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 30_000, interval: 10 } },
    // A server opens up to 20 connections and PostgreSQL allows 100 by default, so few run at once.
    projects: [
      {
        name: 'unit',
        include: ['{core,backend,mobile-app,scripts,dev,test}/**/*.test.ts'],
        exclude: ['**/node_modules/**', 'test/api/**'],
        maxWorkers: 2,
      },
      // Not isolated, so that the server is loaded once for each worker and not for each file.
      { name: 'in-process', include: ['test/api/*.test.ts'], maxWorkers: 3, isolate: false },
      { name: 'production-build', include: ['test/api/processes/*.test.ts'], maxWorkers: 1 },
    ].map((project, index) => ({
      extends: true,
      test: { ...project, sequence: { groupOrder: index + 1 } },
    })),
  },
});
