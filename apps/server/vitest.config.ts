import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Without isolation a worker keeps its modules and its temporary database between test files.
  test: {
    isolate: false,
    setupFiles: ['src/i18n/set-up-i18n.ts'],
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
