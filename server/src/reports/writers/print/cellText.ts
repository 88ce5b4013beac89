import { formatCount, formatDuration, formatRate } from '@clinic-crm/core/dashboard';
import type { Language } from '@clinic-crm/core/model';

import { typedFigure, type Cell, type Column } from '../../model/report';
import { wallTimeWriter } from '../../model/wallTimes';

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
