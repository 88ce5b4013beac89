import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { build } from 'esbuild';

import { root } from './lib/steps.mjs';

const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));

await build({
  absWorkingDir: root,
  entryPoints: [{ in: 'server/src/cli/main.ts', out: 'cli' }, 'server/src/**/*.worker.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The package's own dependencies are its native modules; all else is in the bundle.
  external: [...Object.keys(dependencies), 'pg-native'],
  // The CommonJS libraries in the bundle still call require().
  banner: {
    js: "import { createRequire as requireFor } from 'node:module'; const require = requireFor(import.meta.url);",
  },
  logLevel: 'warning',
});
