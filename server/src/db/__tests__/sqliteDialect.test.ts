import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { connect } from '../database';

test('a statement that is kept names its columns rightly after the table has changed', async () => {
  const { db, close } = connect({ kind: 'memory' });
  onTestFinished(close);
  const rowsAfter = async change => {
    await sql.raw(change).execute(db);
    return (await sql`select * from things`.execute(db)).rows;
  };

  expect(await rowsAfter("create table things as select 'A' a, 'B' b")).toEqual([
    { a: 'A', b: 'B' },
  ]);
  expect(await rowsAfter('alter table things drop column a')).toEqual([{ b: 'B' }]);
  expect(await rowsAfter('alter table things rename column b to c')).toEqual([{ c: 'B' }]);
});
