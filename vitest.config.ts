import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) } },
  test: {
    include: ['{core,server,bench}/**/__tests__/**/*.test.ts', 'e2e/protocol/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
