import { deleteDatabaseAsync } from 'expo-sqlite';

import { openProtected } from '../protection';

jest.mock('expo-sqlite', () => ({ deleteDatabaseAsync: jest.fn(async () => undefined) }));

test('the copy is keyed before any other statement, with the same random key each time', async () => {
  const statements = [];
  const open = async () => ({ execAsync: async sql => statements.push(sql) });
  await openProtected('copy.db', open);
  await openProtected('copy.db', open);

  expect(statements[0]).toMatch(/^PRAGMA key = "x'[0-9a-f]{64}'"$/);
  expect(statements).toEqual([statements[0], statements[0]]);
  // Only while there was no key, when a file left by a backup would have been unreadable.
  expect(deleteDatabaseAsync).toHaveBeenCalledTimes(1);
});
