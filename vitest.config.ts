import { fileURLToPath } from 'node:url';

import { configDefaults, defineConfig } from 'vitest/config';

// These read public sample files, which the repository does not carry.
const sampleSuites = process.env.SAMPLES_DIR ? [] : ['**/*.samples.test.ts'];

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) } },
  test: {
    include: [
      '{core,server,bench}/**/__tests__/**/*.test.ts',
      'e2e/{protocol,release}/**/*.test.ts',
    ],
    exclude: [...configDefaults.exclude, ...sampleSuites],
    globalSetup: 'server/src/testing/globalSetup.ts',
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
});
