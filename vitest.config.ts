import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,backend,mobile-app,scripts,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each file runs its own servers, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
  },
});
