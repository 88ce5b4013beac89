/** Well under both engines' limits on a statement's parameters. */
const CHUNK_SIZE = 500;

/** Runs a query whose `in (…)` list may be of any length, and joins the results. */
export async function inChunks<Value, Result>(
  values: readonly Value[],
  query: (chunk: Value[]) => Promise<Result[]>
): Promise<Result[]> {
  const results: Result[][] = [];
  for (let start = 0; start < values.length; start += CHUNK_SIZE) {
    results.push(await query(values.slice(start, start + CHUNK_SIZE)));
  }
  return results.flat();
}
