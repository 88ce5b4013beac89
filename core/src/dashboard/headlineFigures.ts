import type { Language } from '../model';

import { formatCount, formatDuration, formatRate, formatTenths, shownDurationMs } from './formats';
import type { Segment } from './segments';
import type { Headline, Summary } from './summaryTypes';
import { DASHBOARD_WORDS } from './words';

export interface FigureChange {
  /** Signed, such as "+4.2 pts" or "−7 min". */
  text: string;
  direction: 'up' | 'down' | 'flat';
  isGood: boolean;
}

export interface HeadlineFigure {
  key: keyof Omit<Headline, 'converted'>;
  value: string;
  previous: string;
  /** What the value was taken over, such as "84 of 210 leads". */
  detail: string | null;
  /** Null when either period has no such figure. */
  change: FigureChange | null;
  segment: Segment;
}

interface Scale {
  format: (value: number | null, language: Language) => string;
  formatGap: (gap: number, previous: number, language: Language) => string;
}

const RATE: Scale = {
  format: formatRate,
  formatGap: (gap, _, language) =>
    `${formatTenths(gap, language)} ${DASHBOARD_WORDS[language].term.points}`,
};

const COUNT: Scale = {
  format: (count, language) => formatCount(count ?? 0, language),
  // Growth from nothing has no percentage, and one that rounds to 0% would hide a real change.
  formatGap: (gap, previous, language) => {
    const percent = previous === 0 ? 0 : Math.round((gap * 100) / previous);
    return percent === 0 ? formatCount(gap, language) : `${formatCount(percent, language)}%`;
  },
};

const DURATION: Scale = {
  format: formatDuration,
  formatGap: (gap, _, language) => formatDuration(gap, language),
};

/** Rounded first, so that a change is the difference of the two figures beside it. */
const shownMedian = ({ medianMs }: { medianMs: number | null }) =>
  medianMs === null ? null : shownDurationMs(medianMs);

/** The headline in words, each figure against the previous period. The conversion rate is first. */
export function headlineFigures(
  summary: Summary,
  language: Language
): [HeadlineFigure, ...HeadlineFigure[]] {
  const words = DASHBOARD_WORDS[language];
  const { firstResponse, timeToSchedule, timeToDone } = summary;

  const compare = (read: (of: Headline) => number | null, scale: Scale, better: 'up' | 'down') => {
    const now = read(summary);
    const before = read(summary.previous);
    const value = scale.format(now, language);
    const previous = scale.format(before, language);
    if (now === null || before === null) return { value, previous, change: null };

    const direction = now > before ? 'up' : 'down';
    const gap = scale.formatGap(Math.abs(now - before), before, language);
    const change: FigureChange =
      value === previous
        ? { text: words.term.unchanged, direction: 'flat', isGood: false }
        : { text: `${now > before ? '+' : '−'}${gap}`, direction, isGood: direction === better };
    return { value, previous, change };
  };

  return [
    {
      key: 'conversionRate',
      ...compare(of => of.conversionRate, RATE, 'up'),
      detail: words.ofLeads(summary.converted, summary.created),
      segment: 'converted',
    },
    { key: 'created', ...compare(of => of.created, COUNT, 'up'), detail: null, segment: 'created' },
    {
      key: 'doneInPeriod',
      ...compare(of => of.doneInPeriod, COUNT, 'up'),
      detail: null,
      segment: 'doneInPeriod',
    },
    {
      key: 'lost',
      ...compare(of => of.lost, COUNT, 'down'),
      detail: null,
      segment: 'created:stage:lost',
    },
    {
      key: 'firstResponse',
      ...compare(of => shownMedian(of.firstResponse), DURATION, 'down'),
      detail: words.answered(firstResponse.count, firstResponse.of),
      segment: 'answered',
    },
    {
      key: 'timeToSchedule',
      ...compare(of => shownMedian(of.timeToSchedule), DURATION, 'down'),
      detail: words.leads(timeToSchedule.count),
      segment: 'timeToSchedule',
    },
    {
      key: 'timeToDone',
      ...compare(of => shownMedian(of.timeToDone), DURATION, 'down'),
      detail: words.leads(timeToDone.count),
      segment: 'timeToDone',
    },
  ];
}
