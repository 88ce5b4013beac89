/** The form in which names are compared and searched: no case, accents or extra spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Replaces what no database stores faithfully: NUL and lone surrogates. */
export function storableText(text: string): string {
  return text.replace(/[\0\ud800-\udfff]/gu, '\ufffd');
}

/** Splits text into pieces of at most `size` UTF-16 units, never inside a character. */
export function splitText(text: string, size: number): string[] {
  const pieces: string[] = [];
  for (let start = 0; start < text.length;) {
    const cutsPair = (text.codePointAt(start + size - 1) ?? 0) > 0xffff;
    const end = start + size - (cutsPair ? 1 : 0);
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
}

export function initialsOf(name: string): string {
  const letters = name.match(/(?:^|\s)\p{L}/gu)?.map(start => start.trim()) ?? [];
  return ((letters[0] ?? '') + (letters.slice(1).pop() ?? '')).toUpperCase();
}
