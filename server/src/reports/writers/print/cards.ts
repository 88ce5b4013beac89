import { INK } from '../../model/inks';
import type { HeadlineCard } from '../../model/report';

import { ring } from './drawings';
import { rounded } from './lettering';
import { gap, paragraph, stack, type Block } from './pages';

export const CARD_PADDING = 9;
const CARD_GAP = 7.5;
const CARDS_IN_A_ROW = 3;
const LEAD_CARD_WIDTH = 141;
const TONES = { good: INK.good, bad: INK.bad, neutral: INK.muted };

function cardContent({ title, value, change, details, share }: HeadlineCard, width: number): Block {
  const room = width - 2 * CARD_PADDING;
  const isLead = share !== undefined;
  return stack([
    paragraph(title, room, { size: 8, color: INK.muted }),
    ...(isLead ? [gap(6), ring(share, 54), gap(3)] : []),
    paragraph(value, room, { size: isLead ? 24 : 16, bold: true }),
    ...(change
      ? [paragraph(change.text, room, { size: 8, bold: true, color: TONES[change.tone] })]
      : []),
    ...details.map(detail => paragraph(detail, room, { size: 7, color: INK.muted })),
  ]);
}

/** Cards of one size in a grid. A card with a ring stands at the left, as tall as all the others. */
export function cardGrid(cards: HeadlineCard[], width: number): Block {
  const lead = cards.find(card => card.share !== undefined);
  const left = lead ? LEAD_CARD_WIDTH + CARD_GAP : 0;
  const cardWidth = (width - left + CARD_GAP) / CARDS_IN_A_ROW - CARD_GAP;
  const leadContent = lead && cardContent(lead, LEAD_CARD_WIDTH);
  const contents = cards.filter(card => card !== lead).map(card => cardContent(card, cardWidth));

  const rowCount = Math.ceil(contents.length / CARDS_IN_A_ROW);
  const pitchFor = (content?: Block) => (content?.height ?? 0) + 2 * CARD_PADDING + CARD_GAP;
  const pitch = Math.max(...contents.map(pitchFor), pitchFor(leadContent) / rowCount);
  const height = rowCount * pitch - CARD_GAP;
  const place = (content: Block, ...[x, y, w, h]: number[]) =>
    `<div class="card" style="left:${x}pt;top:${y}pt;width:${w}pt;height:${h}pt">${content.html}</div>`;

  const placed = contents.map((content, index) => {
    const x = left + (index % CARDS_IN_A_ROW) * (cardWidth + CARD_GAP);
    const y = Math.floor(index / CARDS_IN_A_ROW) * pitch;
    return place(content, ...[x, y, cardWidth, pitch - CARD_GAP].map(rounded));
  });
  const leadCard = leadContent ? place(leadContent, 0, 0, LEAD_CARD_WIDTH, rounded(height)) : '';
  return {
    html: `<div class="cards" style="height:${rounded(height)}pt">${leadCard}${placed.join('')}</div>`,
    height,
  };
}
