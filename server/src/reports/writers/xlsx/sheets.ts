import { NO_FIGURE } from '@clinic-crm/core/dashboard';
import type { Orientation } from '@clinic-crm/core/reports';

import { INK } from '../../model/inks';
import type { Column, Cover, Fact, ListReport, Section } from '../../model/report';
import { FILE_WORDS } from '../../model/words';

import { isLeftAligned, rowWriter } from './cells';
import { chartXml, drawingXml } from './chart';
import { fittedHeight, fittedWidths, wrappedHeight } from './fitting';
import type { SharedStrings } from './sharedStrings';
import { columnLetters, NAMESPACE, rgb, XML_DECLARATION, xmlText } from './xml';

export interface Sheet {
  name: string;
  xml: AsyncIterable<string> | Iterable<string>;
  /** The row that is repeated on every printed page. */
  headerRow?: number;
  /** The cells under the header's filters. */
  filtered?: { lastColumn: string; lastRow: number };
  drawing?: { xml: string; chartXml: string };
}

const HEADER_HEIGHT = 24;
/** Characters beside a title for the filter's button, or just for air. */
const HEADER_ROOM = { filter: 4, plain: 3 };
/** A section's sheet starts with its title, its note and the period. */
const SECTION_HEADER_ROW = 4;
/** A longer section is printed upright, to keep it on the page of its chart. */
const MOST_LANDSCAPE_ROWS = 24;
/** Up to this, a section is shrunk to one page, so that no page break cuts its chart. */
const MOST_ONE_PAGE_ROWS = 60;
const ABOUT_WIDTHS = [24, 72];
const TEXT_COLUMN: Column = { title: '', kind: 'text' };

const sheetName = (title: string) => title.replace(/[[\]:*?/\\']/g, ' ').slice(0, 31);

function sheetStart(widths: number[], options: { frozenRows?: number; gridLines: boolean }) {
  const { frozenRows, gridLines } = options;
  const pane = frozenRows
    ? `<pane ySplit="${frozenRows}" topLeftCell="A${frozenRows + 1}" activePane="bottomLeft" state="frozen"/>`
    : '';
  const columns = widths.map(
    (width, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`
  );
  return (
    `${XML_DECLARATION}<worksheet xmlns="${NAMESPACE.sheet}" xmlns:r="${NAMESPACE.links}">` +
    '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>' +
    `<sheetViews><sheetView showGridLines="${Number(gridLines)}" workbookViewId="0">${pane}</sheetView></sheetViews>` +
    `<sheetFormatPr defaultRowHeight="15"/><cols>${columns.join('')}</cols><sheetData>`
  );
}

/** A4, one page wide, with the clinic and the page number at the foot. */
function printSetUp(
  { clinicName, period, language }: Cover,
  orientation: Orientation,
  isOnePage = false
): string {
  // `&` starts a code here, and Excel repairs a footer of over 255 characters.
  const clinic = Array.from(clinicName).slice(0, 60).join('').replaceAll('&', '&&');
  const footer = `&L ${clinic} · ${period}&R${FILE_WORDS[language].page('&P', '&N')}`;
  return (
    '<pageMargins left="0.4" right="0.4" top="0.5" bottom="0.7" header="0.3" footer="0.3"/>' +
    `<pageSetup paperSize="9" orientation="${orientation}" fitToWidth="1" fitToHeight="${Number(isOnePage)}"/>` +
    `<headerFooter><oddFooter>${xmlText(footer)}</oddFooter></headerFooter>`
  );
}

export function listSheet(report: ListReport, strings: SharedStrings): Sheet {
  const { cover, columns, rowCount } = report;
  const filtered = { lastColumn: columnLetters(columns.length - 1), lastRow: rowCount + 1 };
  const titles = columns.map(column => column.title);
  const start = (widths: number[]) =>
    sheetStart(widths, { frozenRows: 1, gridLines: true }) +
    rowWriter(columns, strings, () => 'header')(titles, 1, HEADER_HEIGHT);

  async function* xml() {
    const writeRow = rowWriter(columns, strings);
    let widths: number[] = [];
    let rowNumber = 1;
    for await (const rows of report.batches) {
      // Widths come before the rows, so they are fitted to the first batch.
      if (rowNumber === 1 && rows.length > 0) {
        widths = fittedWidths(columns, rows, HEADER_ROOM.filter, rows.length < rowCount);
        yield start(widths);
      }
      yield rows.map(row => writeRow(row, ++rowNumber, wrappedHeight(row, widths), false)).join('');
      await strings.flush();
    }
    if (rowNumber === 1) yield start(fittedWidths(columns, [], HEADER_ROOM.filter));
    yield `</sheetData><autoFilter ref="A1:${filtered.lastColumn}${filtered.lastRow}"/>`;
    yield `${printSetUp(cover, 'landscape')}</worksheet>`;
  }
  return { name: sheetName(cover.title), xml: xml(), headerRow: 1, filtered };
}

export function aboutSheet(cover: Cover, definitions: Fact[], strings: SharedStrings): Sheet {
  const words = FILE_WORDS[cover.language];
  const columns = [TEXT_COLUMN, TEXT_COLUMN];
  const rows = [
    [words.report, cover.title],
    [words.clinic, cover.clinicName],
    [words.period, cover.period],
    [words.filters, cover.filters],
    ...[...cover.facts, ...definitions].map(({ label, value }) => [label, value]),
  ];
  const writeRow = rowWriter(columns, strings, (_, index) => (index === 0 ? 'label' : 'text'));
  return {
    name: words.about,
    xml: [
      sheetStart(ABOUT_WIDTHS, { gridLines: false }),
      rowWriter([TEXT_COLUMN], strings, () => 'title')([words.about], 1, 30),
      ...rows.map((row, index) => writeRow(row, index + 2, fittedHeight(row, ABOUT_WIDTHS))),
      `</sheetData>${printSetUp(cover, 'portrait')}</worksheet>`,
    ],
  };
}

const colorScale = (cells: string) =>
  `<conditionalFormatting sqref="${cells}"><cfRule type="colorScale" priority="1"><colorScale>` +
  `<cfvo type="num" val="0"/><cfvo type="max"/><color rgb="FF${rgb(INK.paper)}"/>` +
  `<color rgb="FF${rgb(INK.mint)}"/></colorScale></cfRule></conditionalFormatting>`;

export function sectionSheet(section: Section, cover: Cover, strings: SharedStrings): Sheet {
  const { title, note, columns, rows, chart } = section;
  const name = sheetName(title);
  const isHeatmap = chart?.kind === 'heatmap';
  const widths = fittedWidths(columns, rows, HEADER_ROOM.plain).map((width, index) => {
    if (index === 0) return Math.max(width, 26);
    return isHeatmap ? 7 : width;
  });
  const lastColumn = columnLetters(columns.length - 1);
  const firstRow = SECTION_HEADER_ROW + 1;
  const isPlotted = (chart?.kind === 'columns' || chart?.kind === 'bars') && rows.length > 0;

  const writeNote = rowWriter([TEXT_COLUMN], strings, () => 'note');
  const tableWidth = widths.reduce((sum, width) => sum + width, 0);
  const noteRow = (text: string, rowNumber: number) =>
    writeNote([text], rowNumber, fittedHeight([text], [tableWidth]));
  const writeHeader = rowWriter(columns, strings, ({ kind }) =>
    isLeftAligned(kind) ? 'header' : 'numberHeader'
  );
  const writeRow = rowWriter(columns, strings);
  const titles = columns.map(column => column.title);

  return {
    name,
    headerRow: SECTION_HEADER_ROW,
    xml: [
      sheetStart(widths, { frozenRows: SECTION_HEADER_ROW, gridLines: false }),
      rowWriter([TEXT_COLUMN], strings, () => 'title')([title], 1, 30),
      noteRow([cover.clinicName, cover.period, cover.filters].join(' · '), 2),
      noteRow(note, 3),
      writeHeader(titles, SECTION_HEADER_ROW, HEADER_HEIGHT),
      ...rows.map((row, index) =>
        writeRow(
          row.map(cell => cell ?? NO_FIGURE),
          firstRow + index,
          fittedHeight(row, widths)
        )
      ),
      '</sheetData><mergeCells count="2">',
      `<mergeCell ref="A2:${lastColumn}2"/><mergeCell ref="A3:${lastColumn}3"/></mergeCells>`,
      isHeatmap ? colorScale(`B${firstRow}:${lastColumn}${SECTION_HEADER_ROW + rows.length}`) : '',
      printSetUp(
        cover,
        rows.length > MOST_LANDSCAPE_ROWS ? 'portrait' : 'landscape',
        rows.length <= MOST_ONE_PAGE_ROWS
      ),
      isPlotted ? '<drawing r:id="rId1"/></worksheet>' : '</worksheet>',
    ],
    drawing: isPlotted
      ? {
          xml: drawingXml(section, chart, SECTION_HEADER_ROW),
          chartXml: chartXml(section, chart, {
            sheetName: name,
            headerRow: SECTION_HEADER_ROW,
            language: cover.language,
          }),
        }
      : undefined,
  };
}
