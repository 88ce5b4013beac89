import { escapeMarkup, withoutControls } from '../markup';

/**
 * Helvetica's widths from space to tilde, in thousandths of the font size. Arial and Liberation
 * Sans share them, and Roboto is close.
 */
// prettier-ignore
const WIDTHS = [
  278, 278, 355, 556, 556, 889, 667, 191, 333, 333, 389, 584, 278, 333, 278, 278,
  556, 556, 556, 556, 556, 556, 556, 556, 556, 556, 278, 278, 584, 584, 584, 556,
  1015, 667, 667, 722, 722, 667, 611, 778, 722, 278, 500, 667, 556, 833, 722, 778,
  667, 778, 722, 667, 611, 722, 667, 944, 667, 667, 611, 278, 278, 278, 469, 556,
  333, 556, 556, 500, 556, 556, 278, 556, 556, 222, 222, 500, 222, 833, 556, 556,
  556, 556, 333, 500, 278, 556, 500, 722, 500, 500, 500, 334, 260, 334, 584,
];
/** Emoji are the widest of what the table does not cover. */
const OTHER_WIDTH = 1300;
/** Room for a device whose typeface runs wider. */
const SLACK = { regular: 1.04, bold: 1.12 };

/** In ems. The layout scales whichever typeface the device has until its digits are this wide. */
export const DIGIT_WIDTH = 0.556;

export interface Lettering {
  size: number;
  bold?: boolean;
}

function unitsOf(character: string): number {
  const known = WIDTHS[character.charCodeAt(0) - 32];
  if (known !== undefined) return known;
  if (character === '·' || character === '–') return 556;
  const unaccented = WIDTHS[character.normalize('NFD').charCodeAt(0) - 32];
  return unaccented === undefined ? OTHER_WIDTH : Math.max(unaccented, 278);
}

/** In points. */
export function textWidth(text: string, { size, bold }: Lettering): number {
  let units = 0;
  for (const character of text) units += unitsOf(character);
  return (units * size * SLACK[bold ? 'bold' : 'regular']) / 1000;
}

/** A character with its accents, skin tone and joined parts. Bounded, so that it fits on a line. */
const GLYPH = /\p{RI}{2}|.(?:\p{M}|\p{EMod}|\u200d.){0,6}/gsu;

/**
 * Breaks text into lines that fit. The layout sets every line itself, which is how it knows where
 * each page ends without a browser.
 */
export function wrapText(text: string, width: number, lettering: Lettering): string[] {
  const lines: string[] = [];
  const spaceWidth = textWidth(' ', lettering);
  let line = '';
  let used = 0;
  const endLine = () => {
    lines.push(line);
    line = '';
    used = 0;
  };
  const add = (piece: string, pieceWidth: number, gap: string) => {
    if (line !== '' && used + gap.length * spaceWidth + pieceWidth > width) endLine();
    const spaces = line === '' ? '' : gap;
    line += spaces + piece;
    used += spaces.length * spaceWidth + pieceWidth;
  };

  for (const paragraph of withoutControls(text).split(/\n+/)) {
    for (const word of paragraph.split(' ').filter(Boolean)) {
      const wordWidth = textWidth(word, lettering);
      if (wordWidth <= width) add(word, wordWidth, ' ');
      else {
        word.match(GLYPH)?.forEach((glyph, index) => {
          add(glyph, textWidth(glyph, lettering), index === 0 ? ' ' : '');
        });
      }
    }
    endLine();
  }
  return lines;
}

export const linesHtml = (lines: string[]): string => lines.map(escapeMarkup).join('<br>');

/** A length for CSS or SVG. */
export const rounded = (length: number): number => Math.round(length * 100) / 100;
