import { escapeMarkup, withoutControls } from '../markup';

const SCHEMAS = 'http://schemas.openxmlformats.org';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

export const NAMESPACE = {
  contentTypes: `${SCHEMAS}/package/2006/content-types`,
  packageLinks: `${SCHEMAS}/package/2006/relationships`,
  links: `${SCHEMAS}/officeDocument/2006/relationships`,
  sheet: `${SCHEMAS}/spreadsheetml/2006/main`,
  drawing: `${SCHEMAS}/drawingml/2006/main`,
  chart: `${SCHEMAS}/drawingml/2006/chart`,
  sheetDrawing: `${SCHEMAS}/drawingml/2006/spreadsheetDrawing`,
};

// What XML cannot hold or would alter, and an underscore that a reader would take for an escape.
const UNWRITABLE = /(?![\t\n])[\p{Cc}\ufffe\uffff]|_(?=x[0-9a-fA-F]{4})/gu;
const MAYBE_SPECIAL = /[^ -~\u00a0-\ud7ff]|[&<>"_]/;

/** A cell's text, which must read back exactly. */
export function cellXmlText(text: string): string {
  if (!MAYBE_SPECIAL.test(text)) return text;
  const hex = (character: string) => character.charCodeAt(0).toString(16).toUpperCase();
  return escapeMarkup(text).replace(UNWRITABLE, each => `_x${hex(each).padStart(4, '0')}_`);
}

/** Text outside cells, where `_xHHHH_` is not always understood. */
export const xmlText = (text: string): string => escapeMarkup(withoutControls(text));

export function columnLetters(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : columnLetters(Math.floor(index / 26) - 1) + letter;
}

export const sheetReference = (name: string, cells: string): string =>
  xmlText(`'${name.replaceAll("'", "''")}'!${cells}`);

export const rgb = (color: string): string => color.slice(1);

export interface Link {
  type: string;
  target: string;
}

/** A relationships part. The links are `rId1`, `rId2`… in order. */
export function linksXml(links: Link[]): string {
  const items = links.map(
    ({ type, target }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${NAMESPACE.links}/${type}" Target="${target}"/>`
  );
  return `${XML_DECLARATION}<Relationships xmlns="${NAMESPACE.packageLinks}">${items.join('')}</Relationships>`;
}
