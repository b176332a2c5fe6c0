import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// A server opens up to 20 connections, and PostgreSQL allows 100 by default.
const MAX_SERVER_COUNT = 4;
// Each of these tests runs three servers, so they run alone, after the others.
const MULTI_PROCESS_TESTS = 'test/processes/*.test.ts';

export default defineConfig({
  test: {
    // Without isolation a worker keeps its modules and its temporary database between test files.
    isolate: false,
    setupFiles: ['src/i18n/set-up-i18n.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          include: ['test/**/*.test.ts'],
          exclude: [MULTI_PROCESS_TESTS],
          maxWorkers: Math.min(availableParallelism(), MAX_SERVER_COUNT),
        },
      },
      {
        extends: true,
        test: { name: 'processes', include: [MULTI_PROCESS_TESTS], maxWorkers: 1, sequence: { groupOrder: 1 } },
      },
    ],
  },
});
