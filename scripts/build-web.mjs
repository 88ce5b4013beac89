// Builds the web app into dist/web, for the server to serve under /app/.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';

import { fromRoot, runExpo } from './lib/expo.mjs';

const BASE_PATH = '/app';
const webDir = fromRoot('dist/web');

/** The first screen waits for its fonts, which would otherwise be asked for only after the script ran. */
function preloadFonts() {
  const page = join(webDir, 'index.html');
  const links = readdirSync(webDir, { recursive: true })
    .filter(file => file.endsWith('.ttf'))
    .map(file => `${BASE_PATH}/${file.replaceAll(sep, '/')}`)
    .map(href => `<link rel="preload" as="font" href="${href}" crossorigin>`);
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${links.join('')}</head>`));
}

runExpo(['export', '--platform', 'web', '--output-dir', webDir], {
  env: { WEB_BASE_PATH: BASE_PATH },
});
preloadFonts();
