// Apostrophes may come first, so that text which already looks guarded survives a round trip.
const FORMULA_START = /^'*[=+\-@＝＋－＠\t\r\n]/;

/** Keeps a spreadsheet from running a CSV cell as a formula. */
export const guardCsvText = (text: string): string =>
  FORMULA_START.test(text) ? `'${text}` : text;

export const unguardCsvText = (cell: string): string =>
  cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
