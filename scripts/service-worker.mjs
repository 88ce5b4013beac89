import path from 'node:path';

import { generateSW } from 'workbox-build';

/** Writes sw.js, which caches the web build's own files. It leaves every API request alone. */
export async function writeServiceWorker(webDir) {
  const { warnings } = await generateSW({
    globDirectory: webDir,
    globPatterns: ['**/*.{html,js,css,wasm,ttf,png,ico}'],
    // Expo puts fonts and the SQLite module under assets/node_modules, which the default leaves out.
    globIgnores: [],
    swDest: path.join(webDir, 'sw.js'),
    navigateFallback: 'index.html',
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    inlineWorkboxRuntime: true,
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    skipWaiting: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
