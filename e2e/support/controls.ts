import type { Locator, Page } from '@playwright/test';

export const button = (within: Page | Locator, name: string) =>
  within.getByRole('button', { name, exact: true });

export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

/** Screens below the top of a stack stay in the page, with their fields. */
export const field = (within: Page | Locator, label: string) =>
  within.getByRole('textbox', { name: label, exact: true });

export const press = (within: Page | Locator, name: string) => button(within, name).click();

export const choose = (within: Page | Locator, name: string) =>
  within.getByRole('radio', { name, exact: true }).click();

/** A list's row is also named by its value. */
export const row = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

export const sheet = (page: Page) => page.getByRole('dialog').last();
