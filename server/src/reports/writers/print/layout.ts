import { PAPER, type Orientation } from '@clinic-crm/core/reports';

import { INK } from '../../model/inks';
import type { Cover, Report } from '../../model/report';
import { FILE_WORDS } from '../../model/words';
import { escapeMarkup } from '../markup';

import { CARD_PADDING } from './cards';
import { DIGIT_WIDTH } from './lettering';
import { addList } from './listPages';
import { contentWidth, gap, MARGIN, Pages, paragraph, stack, type Block } from './pages';
import { addSummary } from './summaryPages';
import { CELL_PADDING, TABLE_SCALES } from './tables';

const BANNER_PADDING = 15;

/** The page is a little shorter than the paper, so that rounding never adds a blank sheet. */
function styleSheet(orientation: Orientation): string {
  const { width, height } = PAPER[orientation];
  const scales = Object.entries(TABLE_SCALES).map(
    ([name, { size, lineHeight, padding }]) =>
      `.${name}{font-size:${size}pt;line-height:${lineHeight}pt;--padding:${padding}pt}`
  );
  return `
@page{size:A4 ${orientation};margin:0}
*{margin:0;box-sizing:border-box;-webkit-print-color-adjust:exact;print-color-adjust:exact}
html{-webkit-text-size-adjust:none;text-size-adjust:none}
body{width:${width}pt;font-family:Helvetica,Arial,'Liberation Sans',Roboto,sans-serif;font-size-adjust:ch-width ${DIGIT_WIDTH};color:${INK.text};font-variant-ligatures:none}
p,h1,h2,th,td{white-space:nowrap}
svg{display:block}
.page{position:relative;height:${height - 3}pt;padding:${MARGIN - 5}pt ${MARGIN}pt 0}
.page+.page{page-break-before:always;break-before:page}
.banner{padding:${BANNER_PADDING}pt;border-radius:12pt;color:${INK.paper};background:${INK.text} linear-gradient(110deg,${INK.banner.join(',')})}
footer{position:absolute;left:${MARGIN}pt;right:${MARGIN}pt;bottom:${MARGIN - 12}pt;display:flex;justify-content:space-between;align-items:flex-end;font-size:7pt;line-height:9.75pt;color:${INK.muted}}
.cards{position:relative}
.card{position:absolute;padding:${CARD_PADDING - 0.75}pt;border:.75pt solid ${INK.rule};border-radius:9pt}
table{table-layout:fixed;border-spacing:0}
${scales.join('\n')}
th,td{padding:0 ${CELL_PADDING}pt;text-align:left;vertical-align:top}
tr:first-child>*{padding-top:var(--padding)}
tr:last-child>*{padding-bottom:var(--padding);border-bottom:.75pt solid ${INK.rule}}
th{vertical-align:bottom;background:${INK.wash};color:${INK.muted}}
.right{text-align:right}
.below{padding-left:${CELL_PADDING * 3}pt;color:${INK.muted}}
`;
}

function banner({ clinicName, title, period, filters }: Cover, width: number): Block {
  const room = width - 2 * BANNER_PADDING;
  const content = stack([
    paragraph(clinicName, room, { size: 10, bold: true, color: INK.mint }),
    paragraph(title, room, { size: 20, bold: true, tag: 'h1' }),
    paragraph(`${period} · ${filters}`, room, { size: 9, color: INK.onBanner }),
  ]);
  const html = `<header class="banner">${content.html}</header>`;
  return stack([{ html, height: content.height + 2 * BANNER_PADDING }, gap(15)]);
}

const runningHeader = ({ clinicName, title, period, filters }: Cover, width: number): Block =>
  stack([
    paragraph(`${clinicName} · ${title}`, width, { size: 9, bold: true }),
    paragraph(`${period} · ${filters}`, width, { size: 7.5, color: INK.muted }),
    gap(12),
  ]);

/** A4 pages in HTML that needs no script, font or picture from anywhere. */
export async function* writePrintLayout(report: Report): AsyncIterable<string> {
  const { cover } = report;
  const isList = report.kind === 'list';
  const orientation = isList ? 'landscape' : 'portrait';
  const width = contentWidth(orientation);
  const facts = cover.facts.map(({ label, value }) => `${label}: ${value}`);
  const footer = [...facts, ...(isList ? [FILE_WORDS[cover.language].confidential] : [])];
  const pages = new Pages(
    {
      orientation,
      firstHeader: banner(cover, width),
      header: runningHeader(cover, width),
      footer: footer.join(' · '),
    },
    cover
  );
  if (isList) await addList(pages, report);
  else addSummary(pages, report);

  yield (
    `<!doctype html><html lang="${cover.language}"><head><meta charset="utf-8">` +
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">` +
    `<title>${escapeMarkup(`${cover.title} · ${cover.period}`)}</title>` +
    `<style>${styleSheet(orientation)}</style></head><body>\n`
  );
  yield* pages.html();
  yield '</body></html>\n';
}
