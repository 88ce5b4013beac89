import { afterAll, afterEach, beforeAll, describe } from 'vitest';

import type { Engine } from '../db/connection';

import { ENGINES } from './engines';
import { startTestServer, type TestServer } from './testServer';

interface Kit {
  engine: Engine;
  /** There once the tests run, so read it inside them. */
  server: TestServer;
}

/** Declares a suite once for each database engine, with one server for all of its tests. */
export function onEachEngine(
  title: string,
  declare: (kit: Kit) => void,
  { env }: { env?: Record<string, string> } = {}
): void {
  describe.each(ENGINES)(`${title} (%s)`, engine => {
    const kit = { engine } as Kit;
    beforeAll(async () => {
      kit.server = await startTestServer({ engine, env });
    });
    afterEach(() => kit.server.clock.reset());
    afterAll(() => kit.server.close());
    declare(kit);
  });
}
