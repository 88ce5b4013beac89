import { afterAll } from 'vitest';

import { startTestServer } from '../../testing/testServer';

import { openPrinter } from './readers';

export const NOW = '2026-04-10T15:00:00Z';
export const MARCH = { from: '2026-03-01', to: '2026-03-31' };

/** A server and a Chromium for one test file. */
export async function openFileKit() {
  const server = await startTestServer();
  const printer = await openPrinter();
  server.clock.set(NOW);
  afterAll(() => Promise.all([server.close(), printer.close()]));
  return { server, printer };
}
