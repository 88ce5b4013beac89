import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { button } from './controls';

/** Presses the export button, and gives the file that the browser downloads. */
export async function exportFile(page: Page, buttonName = 'Export and share') {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, buttonName).click(),
  ]);
  const bytes = await readFile(await download.path());
  const lines = bytes.toString().replace('\ufeff', '').split('\r\n').slice(0, -1);
  return { name: download.suggestedFilename(), bytes, lines };
}
