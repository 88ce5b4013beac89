import type { ListReport } from '../model/report';

/** `{ "rows": [{ "<column>": <value> }] }`. */
export async function* writeJson({ columns, batches }: ListReport): AsyncIterable<string> {
  yield '{"rows":[';
  let separator = '';
  for await (const rows of batches) {
    if (rows.length === 0) continue;
    const objects = rows.map(row =>
      Object.fromEntries(columns.map(({ key }, index) => [key, row[index]]))
    );
    yield separator + JSON.stringify(objects).slice(1, -1);
    separator = ',';
  }
  yield ']}';
}
