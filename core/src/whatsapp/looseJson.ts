import { storableText } from '../text';

// Meta adds and drops fields without notice, and retries for days whatever we refuse. So payloads
// are read leniently: a part that is missing or of another type counts as empty.

export function valueAt(json: unknown, ...path: string[]): unknown {
  return path.reduce<unknown>(
    (value, key) =>
      typeof value === 'object' && value !== null ? Reflect.get(value, key) : undefined,
    json
  );
}

export function textAt(json: unknown, ...path: string[]): string {
  const value = valueAt(json, ...path);
  if (typeof value === 'number') return String(value);
  return typeof value === 'string' ? storableText(value).trim() : '';
}

export function listAt(json: unknown, ...path: string[]): unknown[] {
  const value = valueAt(json, ...path);
  return Array.isArray(value) ? value : [];
}
