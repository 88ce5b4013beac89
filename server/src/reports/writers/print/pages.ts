import { Refusal } from '@clinic-crm/core/problems';
import { PAPER, type Orientation } from '@clinic-crm/core/reports';

import type { Cover } from '../../model/report';
import { FILE_WORDS } from '../../model/words';

import { linesHtml, wrapText, type Lettering } from './lettering';

export const MARGIN = 32;
/** More than any 5,000 ordinary rows need, and about what a phone can print. */
const MOST_PAGES = 2000;
const PAGE_NUMBER_WIDTH = 90;

/** A piece of a page, with its exact height in points. */
export interface Block {
  html: string;
  height: number;
}

export const gap = (height: number): Block => ({
  html: `<div style="height:${height}pt"></div>`,
  height,
});

export const stack = (blocks: Block[]): Block => ({
  html: blocks.map(block => block.html).join(''),
  height: blocks.reduce((sum, block) => sum + block.height, 0),
});

export function paragraph(
  text: string,
  width: number,
  { size, bold, color, tag = 'p' }: Lettering & { color?: string; tag?: 'p' | 'h1' | 'h2' }
): Block {
  const lines = wrapText(text, width, { size, bold });
  // Whole CSS pixels, to which some engines round a line.
  const lineHeight = Math.ceil((size * 1.3) / 0.75) * 0.75;
  const style = `font-size:${size}pt;line-height:${lineHeight}pt;font-weight:${bold ? 700 : 400}`;
  return {
    html: `<${tag} style="${style}${color ? `;color:${color}` : ''}">${linesHtml(lines)}</${tag}>`,
    height: lines.length * lineHeight,
  };
}

export const contentWidth = (orientation: Orientation): number =>
  PAPER[orientation].width - 2 * MARGIN;

interface Frame {
  orientation: Orientation;
  firstHeader: Block;
  header: Block;
  footer: string;
}

/**
 * Sheets of paper that are filled from the top. WebKit neither repeats a table's header nor numbers
 * pages, so each page is laid out whole.
 */
export class Pages {
  readonly width: number;
  /** The room on a page that is still blank. */
  readonly fullRoom: number;
  /** The room that is left on the current page. */
  room: number;
  private readonly footer: Block;
  private readonly finished: string[] = [];
  private current: string;

  constructor(
    private readonly frame: Frame,
    private readonly cover: Cover
  ) {
    this.width = contentWidth(frame.orientation);
    this.footer = paragraph(frame.footer, this.width - PAGE_NUMBER_WIDTH, { size: 7 });
    const body = PAPER[frame.orientation].height - 2 * MARGIN - this.footer.height;
    this.fullRoom = body - frame.header.height;
    this.room = body - frame.firstHeader.height;
    this.current = frame.firstHeader.html;
  }

  /** Starts a new page unless this much room is left. */
  reserve(height: number): void {
    if (height > this.room) this.turn();
  }

  add(block: Block): void {
    this.reserve(block.height);
    this.current += block.html;
    this.room -= block.height;
  }

  /** Space between blocks, which never starts a page. */
  skip(height: number): void {
    this.add(gap(Math.min(height, this.room)));
  }

  turn(): void {
    if (this.finished.length === MOST_PAGES) throw new Refusal(413, 'too_much_text_for_pdf');
    this.finished.push(this.current);
    this.current = this.frame.header.html;
    this.room = this.fullRoom;
  }

  *html(): Iterable<string> {
    const bodies = [...this.finished, this.current];
    const { page } = FILE_WORDS[this.cover.language];
    for (const [index, body] of bodies.entries()) {
      const number = page(String(index + 1), String(bodies.length));
      yield `<section class="page">${body}<footer>${this.footer.html}<p>${number}</p></footer></section>\n`;
    }
  }
}
