/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from that pattern. */
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { startTestServer } from '../../server/src/testing/testServer';

import { signIn, type Login } from './signIn';

export { expect } from '@playwright/test';
export { checkScreen } from './screens';
export { openTab, signIn, submitSignInForm } from './signIn';
export { centerOf, swipe, touchDown } from './touch';

type TestServer = Awaited<ReturnType<typeof startTestServer>>;

interface Fixtures {
  /** A new clinic with an admin and no data. */
  clinic: Awaited<ReturnType<TestServer['addClinic']>>;
  /** Another phone, with storage of its own, signed in as this member. */
  openDevice: (login: Login, options?: BrowserContextOptions & { path?: string }) => Promise<Page>;
  /** Fails the test if a page of this context throws, or breaks the content security policy. */
  watchErrors: (context: BrowserContext) => void;
}

const WEB_DIR = process.env.WEB_DIR ?? fileURLToPath(new URL('../../dist/web', import.meta.url));

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, provide) => {
      if (!existsSync(WEB_DIR)) throw new Error('Build the web app first: npm run build');
      const server = await startTestServer({ engine: 'memory', env: { WEB_DIR } });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: async ({ server }, provide) => {
    await provide(server.url);
    server.clock.reset();
  },

  clinic: async ({ server }, provide) => provide(await server.addClinic()),

  watchErrors: async ({}, provide) => {
    const errors: string[] = [];
    await provide(context => {
      context.on('weberror', thrown => errors.push(thrown.error().stack ?? thrown.error().message));
      context.on('console', message => {
        if (message.text().includes('Content Security Policy')) errors.push(message.text());
      });
    });
    expect(errors, 'errors in the page').toEqual([]);
  },

  context: async ({ context, watchErrors }, provide) => {
    watchErrors(context);
    await provide(context);
  },

  openDevice: async ({ browser, watchErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (login, { path, ...options } = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watchErrors(context);
      const page = await context.newPage();
      await signIn(page, login, path);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
