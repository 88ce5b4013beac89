import { foldText } from '../text';

/** Letters and digits only, so that "E-mail", "e_mail " and "EMAIL:" are the same word. */
export const wordKey = (text: string): string => foldText(text).replace(/[^\p{L}\p{N}]/gu, '');

/** Finds a value by any of its spellings. A spelling that two values share finds neither. */
export function glossary<T>(entries: (readonly [T, readonly string[]])[]) {
  const values = new Map<string, T | undefined>();
  for (const [value, spellings] of entries) {
    for (const key of spellings.map(wordKey)) {
      values.set(key, values.has(key) && values.get(key) !== value ? undefined : value);
    }
  }
  values.delete('');
  return (text: string): T | undefined => values.get(wordKey(text));
}

/** What people and formulas leave in a cell that has no value. */
export const isPlaceholder = (text: string): boolean =>
  /^([-–—?.]*|#?n\/[ad]|null|#[a-z/0]+[!?])$/i.test(text);
