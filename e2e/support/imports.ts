import type { Page } from '@playwright/test';

/** Answers the browser's file dialog on the Import screen. */
export async function chooseFile(page: Page, content: string | Buffer, button = 'Choose a file') {
  const dialog = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (
    await dialog
  ).setFiles({ name: 'contatos.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}
