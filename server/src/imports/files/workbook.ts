import { IMPORT_LIMITS, type SheetRow } from '@clinic-crm/core/imports';

import { dateText, isDateFormat, numberText, unescapeText } from './cellValues';
import { SheetRows, tooManyColumns } from './sheetRows';
import { unreadable, XmlParts, type Attributes, type Relationship } from './xmlParts';

export interface WorkbookSheet {
  name: string;
  read: () => Promise<SheetRow[]>;
}

/** What a cell refers to outside its sheet. */
interface CellContext {
  sharedTexts: string[];
  /** By style index. */
  dateStyles: boolean[];
  countsFrom1904: boolean;
}

/** The visible sheets of an XLSX file, each read only when asked for. */
export async function openWorkbook(bytes: Buffer): Promise<WorkbookSheet[]> {
  const parts = await XmlParts.open(bytes);
  const bookPath = pathOf(await parts.relationships(''), 'officeDocument');
  if (bookPath === undefined) throw unreadable();
  const links = await parts.relationships(bookPath);
  const sheetPaths = new Map(
    links.filter(({ kind }) => kind === 'worksheet').map(({ id, path }) => [id, path])
  );

  const context: CellContext = {
    sharedTexts: await readSharedTexts(parts, pathOf(links, 'sharedStrings')),
    dateStyles: await readDateStyles(parts, pathOf(links, 'styles')),
    countsFrom1904: false,
  };
  const sheets: WorkbookSheet[] = [];
  await parts.visit(bookPath, {
    open: (tag, attributes) => {
      const { name = '', state = 'visible', date1904 } = attributes;
      if (tag === 'workbookPr') context.countsFrom1904 ||= date1904 === '1' || date1904 === 'true';
      if (tag !== 'sheet' || state !== 'visible') return;
      const [, id = ''] = Object.entries(attributes).find(([key]) => key.endsWith(':id')) ?? [];
      const path = sheetPaths.get(id);
      if (path !== undefined) sheets.push({ name, read: () => readSheet(parts, path, context) });
    },
  });
  if (sheets.length === 0) throw unreadable();
  return sheets;
}

const pathOf = (links: Relationship[], wanted: string) =>
  links.find(({ kind }) => kind === wanted)?.path;

/** Joins the runs of a formatted text, without the pronunciation hints that Excel can add. */
class TextRuns {
  private runs = '';
  private inHint = false;

  open(tag: string): void {
    if (tag === 'rPh') this.inHint = true;
  }

  close(tag: string, text: string): void {
    if (tag === 'rPh') this.inHint = false;
    if (tag === 't' && !this.inHint) this.runs += unescapeText(text);
  }

  take(): string {
    const { runs } = this;
    this.runs = '';
    return runs;
  }
}

async function readSharedTexts(parts: XmlParts, path: string | undefined): Promise<string[]> {
  const texts: string[] = [];
  if (path === undefined) return texts;
  const runs = new TextRuns();
  await parts.visit(path, {
    open: tag => runs.open(tag),
    close: (tag, text) => {
      if (tag === 'si') texts.push(runs.take());
      else runs.close(tag, text);
    },
  });
  return texts;
}

async function readDateStyles(parts: XmlParts, path: string | undefined): Promise<boolean[]> {
  const styles: boolean[] = [];
  if (path === undefined) return styles;
  const codes = new Map<string, string | undefined>();
  let inCellStyles = false;
  await parts.visit(path, {
    open: (tag, { numFmtId = '0', formatCode }) => {
      if (tag === 'numFmt') codes.set(numFmtId, formatCode);
      if (tag === 'cellXfs') inCellStyles = true;
      if (tag === 'xf' && inCellStyles) {
        styles.push(isDateFormat(Number(numFmtId), codes.get(numFmtId)));
      }
    },
    close: tag => {
      if (tag === 'cellXfs') inCellStyles = false;
    },
  });
  return styles;
}

async function readSheet(parts: XmlParts, path: string, context: CellContext): Promise<SheetRow[]> {
  const sheet = new SheetRows();
  const runs = new TextRuns();
  let line = 0;
  let cells: string[] = [];
  let column = -1;
  let cell: Attributes = {};
  let stored = '';

  await parts.visit(path, {
    isDone: () => sheet.isFull,
    open: (tag, attributes) => {
      if (tag === 'c') {
        cell = attributes;
        column = attributes.r === undefined ? column + 1 : columnOf(attributes.r);
        stored = '';
      } else if (tag === 'row') {
        line = Math.trunc(Number(attributes.r)) || line + 1;
        cells = [];
        column = -1;
      } else runs.open(tag);
    },
    close: (tag, text) => {
      if (tag === 'v') stored = text;
      else if (tag === 'row') sheet.add(line, cells);
      else if (tag === 'c') {
        const value = runs.take() || cellText(cell, stored, context);
        if (value === '') return;
        if (column >= IMPORT_LIMITS.columns) throw tooManyColumns();
        cells[column] = value;
      } else runs.close(tag, text);
    },
  });
  return sheet.rows;
}

/** "C7" is column 2. */
function columnOf(reference: string): number {
  const letters = /^[A-Z]{1,3}/.exec(reference)?.[0];
  if (letters === undefined) throw unreadable();
  let number = 0;
  for (const letter of letters) number = number * 26 + letter.charCodeAt(0) - 64;
  return number - 1;
}

function cellText({ t = 'n', s }: Attributes, stored: string, context: CellContext): string {
  if (stored === '') return '';
  switch (t) {
    case 's': {
      const text = context.sharedTexts[Number(stored)];
      if (text === undefined) throw unreadable();
      return text;
    }
    case 'n': {
      const value = Number(stored);
      if (Number.isNaN(value)) throw unreadable();
      const isDate = context.dateStyles[Number(s ?? 0)];
      return isDate ? dateText(value, context.countsFrom1904) : numberText(value);
    }
    case 'd':
      return stored.replace('T', ' ').replace(/Z$/, '');
    case 'b':
      return stored === '1' ? 'TRUE' : 'FALSE';
    default:
      return unescapeText(stored);
  }
}
