import type { Compilable, CompiledQuery, DialectAdapter } from 'kysely';

import type { Db } from './schema';

const placeholderFor = (index: number) => `\0${index}`;

/**
 * For the few queries that every request runs, where building the SQL costs more than running it.
 * `build` is called once for each database, with stand-ins for its values.
 */
export function precompiled<Values extends string[], Row>(
  build: (db: Db, ...values: Values) => Compilable<Row>
): (db: Db, ...values: Values) => Promise<Row[]> {
  const compiled = new WeakMap<DialectAdapter, CompiledQuery<Row>>();

  return async (db, ...values) => {
    const placeholders = values.map((_, index) => placeholderFor(index));
    const { adapter } = db.getExecutor();
    const query = compiled.get(adapter) ?? build(db, ...(placeholders as Values)).compile();
    compiled.set(adapter, query);
    const parameters = query.parameters.map(
      fixed => values[placeholders.findIndex(each => each === fixed)] ?? fixed
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
