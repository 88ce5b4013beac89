// Builds the web app into dist/web, for the server to serve under /app/.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { runExpo } from './lib/expo.mjs';
import { root } from './lib/steps.mjs';
import { writeServiceWorker } from './service-worker.mjs';

const BASE_PATH = '/app';
const webDir = join(root, 'dist/web');

const filesLike = pattern =>
  readdirSync(webDir, { recursive: true }).filter(file => pattern.test(file));

/** The first screen waits for its fonts, which would otherwise be asked for only after the script ran. */
function preloadFonts() {
  const page = join(webDir, 'index.html');
  const links = filesLike(/\.ttf$/)
    .map(file => `${BASE_PATH}/${file.replaceAll(sep, '/')}`)
    .map(href => `<link rel="preload" as="font" href="${href}" crossorigin>`);
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${links.join('')}</head>`));
}

/** The server sends these as they are. Brotli's top levels are too slow to build for what they save. */
function precompress() {
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  for (const file of filesLike(/\.(js|ttf|wasm)$/)) {
    const path = join(webDir, file);
    const bytes = readFileSync(path);
    writeFileSync(`${path}.br`, brotliCompressSync(bytes, { params }));
    writeFileSync(`${path}.gz`, gzipSync(bytes));
  }
}

runExpo(['export', '--platform', 'web', '--output-dir', webDir], {
  env: { WEB_BASE_PATH: BASE_PATH },
});
preloadFonts();
await writeServiceWorker(webDir);
precompress();
