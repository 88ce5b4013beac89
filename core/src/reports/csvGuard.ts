// Apostrophes may come first, so that text which already looks guarded survives a round trip.
const FORMULA_START = /^'*[=+\-@＝＋－＠\t\r\n]/;

/** A spreadsheet that expects the other separator ignores our quotes, and starts a cell at these. */
const BREAK = /[,;\t\r\n]/;
const afterBreak = (signs: RegExp) => new RegExp(`(?<=${BREAK.source})['"]*${signs.source}`, 'g');
const INNER_START = { equals: afterBreak(/[=＝]/), anySign: afterBreak(/[=+\-@＝＋－＠]/) };
/** Of a function or a program. Without one, a list's dashes and a phone's plus are left alone. */
const CALL = /\S\(|\|/;

function changeFormulaStarts(text: string, change: (start: string) => string): string {
  const changed = FORMULA_START.test(text) ? change(text) : text;
  if (!BREAK.test(text)) return changed;
  return changed.replace(INNER_START[CALL.test(text) ? 'anySign' : 'equals'], change);
}

/** Keeps a spreadsheet from running any part of a CSV cell as a formula. */
export const guardCsvText = (text: string): string =>
  changeFormulaStarts(text, start => `'${start}`);

export const unguardCsvText = (cell: string): string =>
  changeFormulaStarts(cell, start => start.replace(/^'/, ''));
