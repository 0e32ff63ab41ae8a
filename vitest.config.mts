import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const onEmulators = { testTimeout: 120_000, hookTimeout: 120_000, expect: { poll: { timeout: 30_000 } } };

// The dev clock is shared, so files that call functions take turns.
const callingFunctions = {
  ...onEmulators,
  fileParallelism: false,
  setupFiles: ['test/support/before-file.ts'],
};

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile', import.meta.url)) } },
  test: {
    projects: [
      {
        name: 'unit',
        include: ['{apps,packages,functions,dev}/**/*.test.ts', 'test/{unit,run}/**/*.test.ts'],
        testTimeout: 30_000,
      },
      { name: 'rules', include: ['test/rules/**/*.test.ts'], ...onEmulators, fileParallelism: false },
      { name: 'functions', include: ['test/functions/**/*.test.ts'], ...callingFunctions },
      { name: 'races', include: ['test/races/**/*.test.ts'], ...callingFunctions },
      { name: 'release', include: ['test/release/**/*.test.ts'], testTimeout: 600_000, hookTimeout: 60_000 },
    ].map((test) => ({ extends: true, test })),
  },
});
