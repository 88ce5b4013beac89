import { formatCount } from '@clinic-crm/core/dashboard';
import type { Language } from '@clinic-crm/core/model';

import { INK } from '../../model/inks';
import { amountOf, type Section, type SeriesChart } from '../../model/report';
import { escapeMarkup } from '../markup';
import { peakOf } from '../plotting';

import { trendLabels } from './cellText';
import { rounded, textWidth } from './lettering';
import type { Block } from './pages';
import { TABLE_SCALES, type TableScale } from './tables';

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** One unit of the drawing is one point. */
function svg(width: number, height: number, shapes: string[], label?: string): Block {
  const [w, h] = [rounded(width), rounded(height)];
  const meaning = label ? `role="img" aria-label="${escapeMarkup(label)}"` : 'aria-hidden="true"';
  return {
    html: `<svg ${meaning} width="${w}pt" height="${h}pt" viewBox="0 0 ${w} ${h}">${shapes.join('')}</svg>`,
    height,
  };
}

function box({ x, y, width, height }: Box, fill: string, opacity = 1): string {
  if (width <= 0 || height <= 0) return '';
  const radius = Math.min(2.5, width / 2, height / 2);
  return `<rect x="${rounded(x)}" y="${rounded(y)}" width="${rounded(width)}" height="${rounded(height)}" rx="${rounded(radius)}" fill="${fill}" fill-opacity="${rounded(opacity)}"/>`;
}

const LABEL_SIZE = 7;

function label(text: string, x: number, y: number, anchor = 'middle', fill: string = INK.muted) {
  return `<text x="${rounded(x)}" y="${rounded(y)}" font-size="${LABEL_SIZE}" text-anchor="${anchor}" fill="${fill}">${escapeMarkup(text)}</text>`;
}

const labelWidth = (text: string) => textWidth(text, { size: LABEL_SIZE });

export function ring(share: number, size: number): Block {
  const thickness = size / 8;
  const radius = (size - thickness) / 2;
  const around = 2 * Math.PI * radius;
  const circle = (color: string, more = '') =>
    `<circle cx="${size / 2}" cy="${size / 2}" r="${radius}" fill="none" stroke="${color}" stroke-width="${thickness}"${more}/>`;
  const arc = ` stroke-linecap="round" stroke-dasharray="${rounded(share * around)} ${rounded(around)}" transform="rotate(-90 ${size / 2} ${size / 2})"`;
  return svg(size, size, [circle(INK.rule), share > 0 ? circle(INK.good, arc) : '']);
}

export function legend({ columns }: Section, { series }: SeriesChart, width: number): Block {
  let x = 0;
  const entries = series.map(({ column, color }) => {
    const title = columns[column]?.title ?? '';
    const entry = box({ x, y: 2, width: 7, height: 7 }, color) + label(title, x + 10, 8, 'start');
    x += labelWidth(title) + 22;
    return entry;
  });
  return svg(width, 12, entries);
}

/** One bar for each row, to stand in the row's own cell. */
export function rowBars(
  { rows }: Section,
  chart: SeriesChart,
  width: number,
  scale: TableScale
): string[] {
  const { lineHeight } = TABLE_SCALES[scale];
  const peak = peakOf(rows, chart.series[0].column);
  return rows.map((row, index) => {
    const bars = chart.series.map(({ column, color }) => {
      const length = (amountOf(row[column]) / peak) * width;
      const place = {
        x: 0,
        y: 1.5,
        width: length && Math.max(length, 1.5),
        height: lineHeight - 3,
      };
      return box(place, chart.rowColors?.[index] ?? color);
    });
    return svg(width, lineHeight, bars).html;
  });
}

/** The smallest round step that covers the peak in four. */
function gridStep(peak: number): number {
  const magnitude = 10 ** Math.max(0, Math.floor(Math.log10(peak / 4)));
  return ([1, 2, 3, 5].find(step => step * magnitude * 4 >= peak) ?? 10) * magnitude;
}

const PLOT = { top: 6, height: 108, axis: 15 };

export function columnChart(
  { title, rows }: Section,
  { series }: SeriesChart,
  width: number,
  language: Language
): Block {
  const peak = peakOf(rows, series[0].column);
  const step = gridStep(peak);
  const levels = Array.from({ length: Math.ceil(peak / step) + 1 }, (_, index) => index * step);
  const highest = levels.at(-1) ?? peak;
  const left = labelWidth(formatCount(highest, language)) + 5;
  const floor = PLOT.top + PLOT.height;
  const heightOf = (amount: number) => (amount / highest) * PLOT.height;
  const pitch = (width - left) / rows.length;
  const barWidth = Math.min(pitch * 0.68, 28);

  const labels = trendLabels(rows, language);
  const labelEvery = Math.ceil(44 / pitch);

  const grid = levels.map(level => {
    const y = floor - heightOf(level);
    const rule = box({ x: left, y, width: width - left, height: 0.5 }, INK.rule);
    return rule + label(formatCount(level, language), left - 4, y + 2.5, 'end');
  });
  const bars = rows.map((row, index) => {
    const middle = left + (index + 0.5) * pitch;
    const shapes = series.map(({ column, color }) => {
      const height = heightOf(amountOf(row[column]));
      return box({ x: middle - barWidth / 2, y: floor - height, width: barWidth, height }, color);
    });
    if (index % labelEvery !== 0) return shapes.join('');
    const text = labels[index] ?? '';
    const reach = labelWidth(text) / 2;
    const x = Math.max(reach, Math.min(middle, width - reach));
    return shapes.join('') + label(text, x, floor + 11);
  });
  return svg(width, floor + PLOT.axis, [...grid, ...bars], title);
}

const HEAT = { names: 50, header: 12, row: 16.5 };

export function heatmap({ title, columns, rows }: Section, width: number): Block {
  const hours = columns.slice(1);
  const peak = Math.max(...hours.map((_, hour) => peakOf(rows, hour + 1)));
  const pitch = (width - HEAT.names) / hours.length;
  const middleOf = (hour: number) => HEAT.names + (hour + 0.5) * pitch;

  const lines = rows.map(([name, ...cells], day) => {
    const y = HEAT.header + day * HEAT.row;
    const squares = cells.map(amountOf).map((amount, hour) => {
      const place = { x: HEAT.names + hour * pitch, y, width: pitch - 1.5, height: HEAT.row - 1.5 };
      if (amount === 0) return box(place, INK.wash);
      const square = box(place, INK.mint, 0.15 + (0.85 * amount) / peak);
      return square + label(String(amount), middleOf(hour) - 0.75, y + 10, 'middle', INK.text);
    });
    return label(typeof name === 'string' ? name : '', 0, y + 10, 'start') + squares.join('');
  });
  const header = hours.map((column, hour) => label(column.title, middleOf(hour) - 0.75, 8));
  return svg(width, HEAT.header + rows.length * HEAT.row, [...header, ...lines], title);
}
