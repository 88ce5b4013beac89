import type { Page } from '@playwright/test';

import { field, press } from './controls';

/** The status line under the title of the tab in view. */
export const statusLine = (page: Page) => page.getByRole('button', { name: /^Sync: / });

export const pendingMarks = (scope: Pick<Page, 'getByText'>) =>
  scope.getByText('pending', { exact: true }).filter({ visible: true });

/** From a lead's screen. */
export async function logNote(page: Page, text: string): Promise<void> {
  await press(page, 'Log interaction');
  await field(page, 'What happened').fill(text);
  await press(page.getByRole('dialog'), 'Save');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Opens the form from a lead's screen and types, without saving. */
export async function typeNotes(page: Page, notes: string): Promise<void> {
  await press(page, 'Edit');
  await field(page, 'Notes').fill(notes);
}
