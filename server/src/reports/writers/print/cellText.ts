import { formatBucket, formatCount, formatDuration, formatRate } from '@clinic-crm/core/dashboard';
import type { Language } from '@clinic-crm/core/model';
import { DAY_MS, dayFromNumber } from '@clinic-crm/core/time';

import { amountOf, typedFigure, type Cell, type Column, type Row } from '../../model/report';
import { wallTimeWriter } from '../../model/wallTimes';
import { isMonthly } from '../plotting';

/** Gives a function that words cells as the dashboard does. */
export function cellWording(language: Language, whenEmpty: string) {
  const times = wallTimeWriter(language);
  return (cell: Cell | undefined, column: Column): string => {
    if (cell === null || cell === undefined) return whenEmpty;
    if (typeof cell === 'string') return cell;
    const { kind, value } = typedFigure(cell, column);
    if (kind === 'day' || kind === 'moment') return times[kind](value);
    return { count: formatCount, rate: formatRate, duration: formatDuration }[kind](
      value,
      language
    );
  };
}

/** What the dashboard calls each bar of a trend. */
export function trendLabels(rows: Row[], language: Language): string[] {
  const unit = isMonthly(rows) ? 'month' : 'day';
  return rows.map(([start]) => {
    const day = dayFromNumber(amountOf(start) / DAY_MS);
    return formatBucket({ from: day, to: day }, unit, language);
  });
}
