import type { Language } from '@clinic-crm/core/model';

import { INK } from '../../model/inks';
import { typedFigure, type Section, type Series, type SeriesChart } from '../../model/report';
import { isMonthly, peakOf } from '../plotting';

import { spreadsheetNumber } from './cells';
import { numberFormatOf } from './styles';
import { columnLetters, NAMESPACE, rgb, sheetReference, XML_DECLARATION, xmlText } from './xml';

/** Where a section's table lies, for the chart's references. */
interface TablePlace {
  sheetName: string;
  headerRow: number;
  language: Language;
}

const AXIS = { category: 1, value: 2 };
/** In cells of the default size. */
const CHART_SIZE = { columns: { bars: 8, columns: 10 }, leastRows: 16, rowsPerBar: 1.4 };
/** Half a centimetre between a table and its chart. */
const CHART_GAP = 180_000;
/** Beside a wider table, a chart would be off the screen. */
const MOST_COLUMNS_BESIDE = 4;
/** Up to this peak, an axis left to itself would count in fractions of a lead. */
const SMALL_PEAK = 6;
const MOST_LEVEL_DATES = 14;

const fill = (color: string) => `<a:solidFill><a:srgbClr val="${rgb(color)}"/></a:solidFill>`;
const line = (color: string) => `<a:ln w="9525">${fill(color)}</a:ln>`;
const textStyle = (color: string, slanted = false) =>
  `<c:txPr><a:bodyPr${slanted ? ' rot="-2700000" vert="horz"' : ''}/><a:lstStyle/><a:p><a:pPr><a:defRPr sz="900">${fill(color)}</a:defRPr></a:pPr><a:endParaRPr/></a:p></c:txPr>`;

function cachedPoints(values: (string | number)[]): string {
  const points = values.map((value, index) => `<c:pt idx="${index}"><c:v>${value}</c:v></c:pt>`);
  return `<c:ptCount val="${values.length}"/>${points.join('')}`;
}

const textReference = (formula: string, texts: string[]) =>
  `<c:strRef><c:f>${formula}</c:f><c:strCache>${cachedPoints(texts.map(xmlText))}</c:strCache></c:strRef>`;

/** A reference to one column's cells, with the copy that viewers draw from. */
function columnReference({ columns, rows }: Section, index: number, place: TablePlace): string {
  const letters = columnLetters(index);
  const cells = `$${letters}$${place.headerRow + 1}:$${letters}$${place.headerRow + rows.length}`;
  const formula = sheetReference(place.sheetName, cells);
  const column = columns[index];
  const values = rows.map(row => row[index]);
  if (!column || !values.every(value => typeof value === 'number')) {
    return textReference(
      formula,
      values.map(value => (typeof value === 'string' ? value : ''))
    );
  }
  const points = cachedPoints(values.map(value => spreadsheetNumber(typedFigure(value, column))));
  const format = numberFormatOf(column.kind, place.language);
  return `<c:numRef><c:f>${formula}</c:f><c:numCache><c:formatCode>${format}</c:formatCode>${points}</c:numCache></c:numRef>`;
}

const VALUE_LABELS =
  `<c:dLbls><c:spPr><a:noFill/></c:spPr>${textStyle(INK.text)}<c:dLblPos val="outEnd"/>` +
  '<c:showLegendKey val="0"/><c:showVal val="1"/><c:showCatName val="0"/><c:showSerName val="0"/>' +
  '<c:showPercent val="0"/><c:showBubbleSize val="0"/></c:dLbls>';

function seriesXml(section: Section, chart: SeriesChart, place: TablePlace): string {
  const ownColors = (chart.rowColors ?? []).map(
    (color, index) =>
      `<c:dPt><c:idx val="${index}"/><c:invertIfNegative val="0"/><c:bubble3D val="0"/><c:spPr>${fill(color)}</c:spPr></c:dPt>`
  );
  const one = ({ column, color }: Series, order: number) => {
    const header = sheetReference(place.sheetName, `$${columnLetters(column)}$${place.headerRow}`);
    return (
      `<c:ser><c:idx val="${order}"/><c:order val="${order}"/>` +
      `<c:tx>${textReference(header, [section.columns[column]?.title ?? ''])}</c:tx>` +
      `<c:spPr>${fill(color)}</c:spPr><c:invertIfNegative val="0"/>` +
      (order === 0 ? ownColors.join('') + (chart.kind === 'bars' ? VALUE_LABELS : '') : '') +
      `<c:cat>${columnReference(section, 0, place)}</c:cat>` +
      `<c:val>${columnReference(section, column, place)}</c:val></c:ser>`
    );
  };
  return chart.series.map(one).join('');
}

function dayFormat({ rows }: Section, language: Language): string {
  if (isMonthly(rows)) return language === 'en' ? 'mmm\\ yyyy' : 'mm/yyyy';
  return language === 'en' ? 'd\\ mmm' : 'dd/mm';
}

function axesXml(section: Section, chart: SeriesChart, language: Language): string {
  const lying = chart.kind === 'bars';
  const ticks =
    '<c:majorTickMark val="none"/><c:minorTickMark val="none"/><c:tickLblPos val="nextTo"/>';
  const categoryFormat = lying ? 'General' : dayFormat(section, language);
  const isCrowded = !lying && section.rows.length > MOST_LEVEL_DATES;
  const isSmall = peakOf(section.rows, chart.series[0].column) <= SMALL_PEAK;
  const grid = `<c:majorGridlines><c:spPr>${line(INK.rule)}</c:spPr></c:majorGridlines>`;
  return (
    // Bars run from the top down, in the table's order, and carry their values in place of an axis.
    `<c:catAx><c:axId val="${AXIS.category}"/><c:scaling><c:orientation val="${lying ? 'maxMin' : 'minMax'}"/></c:scaling>` +
    `<c:delete val="0"/><c:axPos val="${lying ? 'l' : 'b'}"/><c:numFmt formatCode="${categoryFormat}" sourceLinked="0"/>` +
    `${ticks}<c:spPr>${line(INK.rule)}</c:spPr>${textStyle(INK.muted, isCrowded)}` +
    `<c:crossAx val="${AXIS.value}"/><c:crosses val="autoZero"/><c:auto val="0"/></c:catAx>` +
    `<c:valAx><c:axId val="${AXIS.value}"/><c:scaling><c:orientation val="minMax"/><c:min val="0"/></c:scaling>` +
    `<c:delete val="${Number(lying)}"/><c:axPos val="${lying ? 't' : 'l'}"/>${lying ? '' : grid}` +
    `<c:numFmt formatCode="General" sourceLinked="0"/>${ticks}<c:spPr><a:ln><a:noFill/></a:ln></c:spPr>` +
    `${textStyle(INK.muted)}<c:crossAx val="${AXIS.category}"/><c:crosses val="autoZero"/>` +
    `<c:crossBetween val="between"/>${isSmall ? '<c:majorUnit val="1"/>' : ''}</c:valAx>`
  );
}

/** A chart that reads the section's cells, so that it follows when they are edited. */
export function chartXml(section: Section, chart: SeriesChart, place: TablePlace): string {
  const title =
    `<c:title><c:tx><c:rich><a:bodyPr/><a:lstStyle/><a:p><a:r><a:rPr sz="1200" b="1">${fill(INK.text)}</a:rPr>` +
    `<a:t>${xmlText(section.title)}</a:t></a:r></a:p></c:rich></c:tx><c:overlay val="0"/></c:title>`;
  const legend = `<c:legend><c:legendPos val="b"/><c:overlay val="0"/>${textStyle(INK.muted)}</c:legend>`;
  return (
    `${XML_DECLARATION}<c:chartSpace xmlns:c="${NAMESPACE.chart}" xmlns:a="${NAMESPACE.drawing}">` +
    `<c:roundedCorners val="0"/><c:chart>${title}<c:autoTitleDeleted val="0"/><c:plotArea><c:layout/>` +
    `<c:barChart><c:barDir val="${chart.kind === 'bars' ? 'bar' : 'col'}"/><c:grouping val="clustered"/>` +
    `<c:varyColors val="0"/>${seriesXml(section, chart, place)}<c:gapWidth val="60"/><c:overlap val="100"/>` +
    `<c:axId val="${AXIS.category}"/><c:axId val="${AXIS.value}"/></c:barChart>` +
    `${axesXml(section, chart, place.language)}</c:plotArea>${chart.series.length > 1 ? legend : ''}` +
    `<c:plotVisOnly val="1"/></c:chart><c:spPr>${fill(INK.paper)}${line(INK.rule)}</c:spPr></c:chartSpace>`
  );
}

/** Places the chart at the right of its table, or under a wide one. */
export function drawingXml(section: Section, chart: SeriesChart, headerRow: number): string {
  const barRows = chart.kind === 'bars' ? section.rows.length * CHART_SIZE.rowsPerBar + 5 : 0;
  const height = Math.max(CHART_SIZE.leastRows, Math.ceil(barRows));
  const corner = (column: number, row: number, offset = 0) =>
    `<xdr:col>${column}</xdr:col><xdr:colOff>${offset}</xdr:colOff><xdr:row>${row}</xdr:row><xdr:rowOff>0</xdr:rowOff>`;
  const tableWidth = section.columns.length;
  const [left, top, right] =
    tableWidth > MOST_COLUMNS_BESIDE
      ? [0, headerRow + section.rows.length + 1, tableWidth]
      : [tableWidth, headerRow, tableWidth + CHART_SIZE.columns[chart.kind]];
  return (
    `${XML_DECLARATION}<xdr:wsDr xmlns:xdr="${NAMESPACE.sheetDrawing}" xmlns:a="${NAMESPACE.drawing}">` +
    `<xdr:twoCellAnchor><xdr:from>${corner(left, top, left === 0 ? 0 : CHART_GAP)}</xdr:from>` +
    `<xdr:to>${corner(right, top + height)}</xdr:to><xdr:graphicFrame macro="">` +
    `<xdr:nvGraphicFramePr><xdr:cNvPr id="2" name="${xmlText(section.title)}" descr="${xmlText(section.note)}"/>` +
    '<xdr:cNvGraphicFramePr/></xdr:nvGraphicFramePr><xdr:xfrm><a:off x="0" y="0"/><a:ext cx="0" cy="0"/></xdr:xfrm>' +
    `<a:graphic><a:graphicData uri="${NAMESPACE.chart}">` +
    `<c:chart xmlns:c="${NAMESPACE.chart}" xmlns:r="${NAMESPACE.links}" r:id="rId1"/>` +
    '</a:graphicData></a:graphic></xdr:graphicFrame><xdr:clientData/></xdr:twoCellAnchor></xdr:wsDr>'
  );
}
