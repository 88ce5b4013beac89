import type { Locator, Page } from '@playwright/test';

import { touchDown } from './touch';

export const columnOf = (page: Page, stage: string) =>
  page.getByRole('region', { name: stage, exact: true });

export const cardIn = (scope: Page | Locator, name: string) =>
  scope.getByRole('button', { name: `${name},` });

/** The badge beside a column's heading. */
export const countOf = (page: Page, stage: string) =>
  columnOf(page, stage).getByRole('heading').locator('xpath=following-sibling::*[1]');

export const trayOf = (page: Page) => page.getByRole('group', { name: 'Drop on a stage' });

/** Holds a finger on a card until it lifts. */
export async function liftCard(page: Page, card: Locator) {
  await card.scrollIntoViewIfNeeded();
  const finger = await touchDown(page, card);
  await trayOf(page).waitFor();
  return finger;
}

export async function dragToTray(page: Page, card: Locator, stage: string): Promise<void> {
  const finger = await liftCard(page, card);
  await finger.moveTo(trayOf(page).getByText(stage, { exact: true }));
  await finger.lift();
}
