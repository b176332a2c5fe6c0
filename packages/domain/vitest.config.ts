import { defineConfig } from 'vitest/config';

export default defineConfig({ test: { isolate: false, setupFiles: ['test/set-up-i18n.ts'] } });
