import { durationUnitName, type DurationUnit } from '@clinic-crm/core/dashboard';
import type { Language } from '@clinic-crm/core/model';

import { INK } from '../../model/inks';
import type { CellKind } from '../../model/report';

import { NAMESPACE, rgb, XML_DECLARATION, xmlText } from './xml';

const FONT = { body: 0, header: 1, title: 2, note: 3, label: 4 };
const FIRST_CUSTOM_FORMAT = 164;

/** A `duration` shows hours and minutes; the other units have a style each. */
export type StyleName =
  CellKind | Exclude<DurationUnit, 'h'> | 'header' | 'numberHeader' | 'title' | 'note' | 'label';

interface CellStyle {
  font?: keyof typeof FONT;
  /** Stored in US form; each reader shows it in its own locale. */
  format?: string;
  alignment: string;
}

function cellStyles(language: Language): Record<StyleName, CellStyle> {
  const day = language === 'en' ? 'yyyy\\-mm\\-dd' : 'dd/mm/yyyy';
  const left = 'horizontal="left" vertical="top"';
  const right = 'horizontal="right" vertical="top" indent="1"';
  const header = 'vertical="center" wrapText="1"';
  return {
    text: { alignment: `${left} wrapText="1"` },
    prose: { alignment: `${left} wrapText="1"` },
    phone: { format: '@', alignment: left },
    count: { format: '#,##0', alignment: right },
    rate: { format: '0.0%', alignment: right },
    duration: { format: '[h]" h "mm" min"', alignment: right },
    s: { format: '[s]" s"', alignment: right },
    min: { format: '[m]" min"', alignment: right },
    days: { format: `0.0" ${durationUnitName('days', language)}"`, alignment: right },
    day: { format: day, alignment: left },
    moment: { format: `${day} hh:mm`, alignment: left },
    header: { font: 'header', alignment: `horizontal="left" ${header}` },
    numberHeader: { font: 'header', alignment: `horizontal="right" indent="1" ${header}` },
    title: { font: 'title', alignment: 'vertical="center"' },
    note: { font: 'note', alignment: `${left} wrapText="1"` },
    label: { font: 'label', alignment: left },
  };
}

const STYLE_NAMES = Object.keys(cellStyles('en'));

/** A style's place in `cellXfs`, where the first is the workbook's default. */
export const styleIndex = (name: StyleName): number => STYLE_NAMES.indexOf(name) + 1;

export const numberFormatOf = (kind: CellKind, language: Language): string =>
  xmlText(cellStyles(language)[kind].format ?? 'General');

const font = (size: number, color: string, bold = false) =>
  `<font>${bold ? '<b/>' : ''}<sz val="${size}"/><color rgb="FF${rgb(color)}"/><name val="Arial"/><family val="2"/></font>`;

const list = (tag: string, items: string[]) =>
  `<${tag} count="${items.length}">${items.join('')}</${tag}>`;

export function stylesXml(language: Language): string {
  const styles = Object.values(cellStyles(language));
  const formats = styles.flatMap(({ format }) => format ?? []).filter(format => format !== '@');
  const formatId = (format?: string) => {
    if (format === undefined) return 0;
    return format === '@' ? 49 : FIRST_CUSTOM_FORMAT + formats.indexOf(format);
  };
  const cellFormat = ({ font = 'body', format, alignment }: CellStyle) =>
    `<xf numFmtId="${formatId(format)}" fontId="${FONT[font]}" fillId="${font === 'header' ? 2 : 0}"` +
    ` borderId="${font === 'body' || font === 'label' ? 1 : 0}" xfId="0" applyNumberFormat="1"` +
    ` applyFont="1" applyFill="1" applyBorder="1" applyAlignment="1"><alignment ${alignment}/></xf>`;

  return [
    `${XML_DECLARATION}<styleSheet xmlns="${NAMESPACE.sheet}">`,
    list(
      'numFmts',
      formats.map(
        format => `<numFmt numFmtId="${formatId(format)}" formatCode="${xmlText(format)}"/>`
      )
    ),
    list('fonts', [
      font(10, INK.text),
      font(10, INK.paper, true),
      font(15, INK.text, true),
      font(9, INK.muted),
      font(10, INK.muted, true),
    ]),
    list('fills', [
      '<fill><patternFill patternType="none"/></fill>',
      '<fill><patternFill patternType="gray125"/></fill>',
      `<fill><patternFill patternType="solid"><fgColor rgb="FF${rgb(INK.text)}"/></patternFill></fill>`,
    ]),
    list('borders', [
      '<border><left/><right/><top/><bottom/><diagonal/></border>',
      `<border><left/><right/><top/><bottom style="thin"><color rgb="FF${rgb(INK.rule)}"/></bottom><diagonal/></border>`,
    ]),
    list('cellStyleXfs', ['<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>']),
    list('cellXfs', [
      '<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>',
      ...styles.map(cellFormat),
    ]),
    list('cellStyles', ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']),
    '</styleSheet>',
  ].join('');
}
