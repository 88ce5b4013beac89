const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && Object.getPrototypeOf(value) === Object.prototype;

const idOf = (item: unknown, index: number): unknown => (isRecord(item) ? item.id : null) ?? index;

/**
 * `next`, with each unchanged part taken from `old`, so that memoised rows do not render again.
 * Rows are matched by id: by position, one card added at the top would make all the others new.
 */
export function keepUnchanged(old: unknown, next: unknown): unknown {
  if (old === next) return old;
  if (Array.isArray(old) && Array.isArray(next)) {
    const oldItems = new Map(old.map((item: unknown, index) => [idOf(item, index), item]));
    const items = next.map((item, index) => keepUnchanged(oldItems.get(idOf(item, index)), item));
    const isSame = items.length === old.length && items.every((item, index) => item === old[index]);
    return isSame ? old : items;
  }
  if (!isRecord(old) || !isRecord(next)) return next;
  const entries = Object.keys(next).map(key => [key, keepUnchanged(old[key], next[key])] as const);
  const isSame =
    entries.length === Object.keys(old).length &&
    entries.every(([key, value]) => key in old && value === old[key]);
  return isSame ? old : Object.fromEntries(entries);
}
