import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { BrowserContextOptions } from '@playwright/test';

/** `CHROMIUM_PATH`, or a Chromium on PATH. Undefined leaves Playwright to use its own download. */
export function chromiumPath(): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const installed = ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap(name => folders.map(folder => join(folder, name)))
    .find(path => existsSync(path));
  return process.env.CHROMIUM_PATH ?? installed;
}

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  colorScheme: 'light',
  // Far from the clinic's zone, so that a time shown on the device's own clock fails a test.
  timezoneId: 'Asia/Tokyo',
  serviceWorkers: 'block',
} satisfies BrowserContextOptions;
