import type { Report } from '../../model/report';
import { openScratchFile } from '../../scratchFile';

import { zipArchive, type ArchiveEntry } from './archive';
import { SharedStrings } from './sharedStrings';
import { aboutSheet, listSheet, sectionSheet, type Sheet } from './sheets';
import { stylesXml } from './styles';
import { linksXml, NAMESPACE, sheetReference, XML_DECLARATION, xmlText } from './xml';

interface Part extends ArchiveEntry {
  /** After `application/vnd.openxmlformats-officedocument.`; relationships go by extension. */
  type?: string;
}

function workbookXml(sheets: Sheet[]): string {
  const entries = sheets.map(
    ({ name }, index) =>
      `<sheet name="${xmlText(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`
  );
  const names = sheets.flatMap(({ name, headerRow, filtered }, index) => {
    const define = (attributes: string, cells: string) =>
      `<definedName ${attributes} localSheetId="${index}">${sheetReference(name, cells)}</definedName>`;
    return [
      filtered &&
        define(
          'name="_xlnm._FilterDatabase" hidden="1"',
          `$A$1:$${filtered.lastColumn}$${filtered.lastRow}`
        ),
      headerRow && define('name="_xlnm.Print_Titles"', `$${headerRow}:$${headerRow}`),
    ];
  });
  return (
    `${XML_DECLARATION}<workbook xmlns="${NAMESPACE.sheet}" xmlns:r="${NAMESPACE.links}">` +
    `<bookViews><workbookView/></bookViews><sheets>${entries.join('')}</sheets>` +
    `<definedNames>${names.join('')}</definedNames></workbook>`
  );
}

function sheetParts({ xml, drawing }: Sheet, index: number): Part[] {
  const number = index + 1;
  const sheet: Part = {
    path: `xl/worksheets/sheet${number}.xml`,
    type: 'spreadsheetml.worksheet',
    content: xml,
  };
  if (!drawing) return [sheet];
  return [
    sheet,
    {
      path: `xl/worksheets/_rels/sheet${number}.xml.rels`,
      content: linksXml([{ type: 'drawing', target: `../drawings/drawing${number}.xml` }]),
    },
    { path: `xl/drawings/drawing${number}.xml`, type: 'drawing', content: drawing.xml },
    {
      path: `xl/drawings/_rels/drawing${number}.xml.rels`,
      content: linksXml([{ type: 'chart', target: `../charts/chart${number}.xml` }]),
    },
    { path: `xl/charts/chart${number}.xml`, type: 'drawingml.chart', content: drawing.chartXml },
  ];
}

function contentTypesXml(parts: Part[]): string {
  const overrides = parts.flatMap(({ path, type }) =>
    type
      ? `<Override PartName="/${path}" ContentType="application/vnd.openxmlformats-officedocument.${type}+xml"/>`
      : []
  );
  return (
    `${XML_DECLARATION}<Types xmlns="${NAMESPACE.contentTypes}">` +
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>' +
    `<Default Extension="xml" ContentType="application/xml"/>${overrides.join('')}</Types>`
  );
}

function packageParts(report: Report, strings: SharedStrings): Part[] {
  const { cover } = report;
  const sheets = [
    ...(report.kind === 'list'
      ? [listSheet(report, strings)]
      : report.sections.map(section => sectionSheet(section, cover, strings))),
    aboutSheet(cover, report.kind === 'summary' ? report.definitions : [], strings),
  ];
  const workbookLinks = [
    ...sheets.map((_, index) => ({
      type: 'worksheet',
      target: `worksheets/sheet${index + 1}.xml`,
    })),
    { type: 'styles', target: 'styles.xml' },
    { type: 'sharedStrings', target: 'sharedStrings.xml' },
  ];
  const parts: Part[] = [
    {
      path: '_rels/.rels',
      content: linksXml([{ type: 'officeDocument', target: 'xl/workbook.xml' }]),
    },
    { path: 'xl/workbook.xml', type: 'spreadsheetml.sheet.main', content: workbookXml(sheets) },
    { path: 'xl/_rels/workbook.xml.rels', content: linksXml(workbookLinks) },
    { path: 'xl/styles.xml', type: 'spreadsheetml.styles', content: stylesXml(cover.language) },
    ...sheets.flatMap(sheetParts),
    { path: 'xl/sharedStrings.xml', type: 'spreadsheetml.sharedStrings', content: strings.xml() },
  ];
  return [{ path: '[Content_Types].xml', content: contentTypesXml(parts) }, ...parts];
}

/** The parts are made in order, which the table of texts relies on. */
export async function* writeXlsx(report: Report): AsyncIterable<Uint8Array> {
  const scratch = await openScratchFile();
  try {
    yield* zipArchive(packageParts(report, new SharedStrings(scratch)));
  } finally {
    await scratch.close();
  }
}
