import type { Compilable, CompiledQuery, DialectAdapter } from 'kysely';

import type { Db } from './schema';

interface Template<Row> extends CompiledQuery<Row> {
  /** One for each parameter, which it finds among a call's values. */
  fillers: ((values: unknown[]) => unknown)[];
}

const placeholderFor = (index: number) => `\0${index}`;

/**
 * For the few queries that every request runs, where building the SQL costs more than running it.
 * `build` is called once for each database, with stand-ins for its values.
 */
export function precompiled<Values extends (string | number)[], Row>(
  build: (db: Db, ...values: Values) => Compilable<Row>
): (db: Db, ...values: Values) => Promise<Row[]> {
  const templates = new WeakMap<DialectAdapter, Template<Row>>();

  function compile(db: Db, values: Values): Template<Row> {
    const placeholders: unknown[] = values.map((_, index) => placeholderFor(index));
    const compiled = build(db, ...(placeholders as Values)).compile();
    const fillers = compiled.parameters.map(fixed => {
      const index = placeholders.indexOf(fixed);
      return index === -1 ? () => fixed : (given: unknown[]) => given[index];
    });
    return { ...compiled, fillers };
  }

  return async (db, ...values) => {
    const { adapter } = db.getExecutor();
    const template = templates.get(adapter) ?? compile(db, values);
    templates.set(adapter, template);
    const { sql, query, queryId, fillers } = template;
    const parameters = fillers.map(fill => fill(values));
    return (await db.executeQuery<Row>({ sql, query, queryId, parameters })).rows;
  };
}
