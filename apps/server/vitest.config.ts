import { join } from 'node:path';
import { defineConfig } from 'vitest/config';

// A worker keeps up to 25 connections, some tests open more, and PostgreSQL allows 100 by default.
// Workers often wait for PostgreSQL, so this many also suit two cores.
const WORKER_COUNT = 3;
// Each of these tests runs three servers, so they run alone, after the others.
const MULTI_PROCESS_TESTS = 'test/processes/*.test.ts';
// These need HAProxy, so `npm run test:proxy` runs them and `npm test` does not.
const PROXY_TESTS = 'test/proxy/*.test.ts';

export default defineConfig({
  test: {
    // Without isolation a worker keeps its modules, temporary database and pools between test files.
    isolate: false,
    setupFiles: ['src/i18n/set-up-i18n.ts'],
    // Many tests start the server in a child process, which otherwise compiles it each time.
    env: { NODE_COMPILE_CACHE: join(import.meta.dirname, 'node_modules/.cache/node') },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          include: ['test/**/*.test.ts'],
          exclude: [MULTI_PROCESS_TESTS, PROXY_TESTS],
          maxWorkers: WORKER_COUNT,
        },
      },
      {
        extends: true,
        test: { name: 'processes', include: [MULTI_PROCESS_TESTS], maxWorkers: 1, sequence: { groupOrder: 1 } },
      },
      { extends: true, test: { name: 'proxy', include: [PROXY_TESTS], maxWorkers: 1, sequence: { groupOrder: 2 } } },
    ],
  },
});
