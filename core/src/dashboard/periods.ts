import type { Day } from '../model';
import { dayNumber, lastDays, periodLength, shiftDay, type Period } from '../time';

export const PERIOD_PRESETS = [7, 30, 90] as const;

/** What the period picker holds. A preset follows the calendar as days go by. */
export type PeriodChoice =
  { preset: (typeof PERIOD_PRESETS)[number] } | { preset: 'custom'; period: Period };

export type SeriesUnit = 'day' | 'week' | 'month';

const MOST_DAILY_BARS = 45;
const MOST_WEEKLY_BARS = 26;

export const periodOf = (choice: PeriodChoice, today: Day): Period =>
  choice.preset === 'custom' ? choice.period : lastDays(choice.preset, today);

/** The preset that gives this period today, if there is one. */
export function choiceOf(period: Period, today: Day): PeriodChoice {
  const preset = PERIOD_PRESETS.find(days => isSamePeriod(lastDays(days, today), period));
  return preset ? { preset } : { preset: 'custom', period };
}

/** Monday is 0. Day number 0 was a Thursday. */
export const weekdayOf = (number: number): number => (((number + 3) % 7) + 7) % 7;

function monthOf(day: Day): Period {
  const from = `${day.slice(0, 8)}01`;
  const inNextMonth = shiftDay(from, 31);
  return { from, to: shiftDay(inNextMonth, -Number(inNextMonth.slice(8))) };
}

const monthBefore = (day: Day): Period => monthOf(shiftDay(monthOf(day).from, -1));

/** They run to their last day, so that each is compared with the same part of the one before. */
export function calendarPeriods(today: Day) {
  const year = today.slice(0, 4);
  return {
    thisMonth: monthOf(today),
    lastMonth: monthBefore(today),
    thisYear: { from: `${year}-01-01`, to: `${year}-12-31` },
  };
}

export const isSamePeriod = (one: Period, other: Period): boolean =>
  one.from === other.from && one.to === other.to;

/** As many days just before; for a calendar month, the month before. */
export function previousPeriod(period: Period): Period {
  return isSamePeriod(period, monthOf(period.from))
    ? monthBefore(period.from)
    : lastDays(periodLength(period), shiftDay(period.from, -1));
}

export function seriesUnitOf(period: Period): SeriesUnit {
  const days = periodLength(period);
  if (days <= MOST_DAILY_BARS) return 'day';
  return days <= MOST_WEEKLY_BARS * 7 ? 'week' : 'month';
}

const LAST_DAY_OF: Record<SeriesUnit, (day: Day) => Day> = {
  day: day => day,
  week: day => shiftDay(day, 6 - weekdayOf(dayNumber(day))),
  month: day => monthOf(day).to,
};

/** The period cut into days, weeks from Monday, or months. The first and last may be partial. */
export function splitPeriod(period: Period, unit: SeriesUnit): Period[] {
  const parts: Period[] = [];
  for (let from = period.from; from <= period.to;) {
    const last = LAST_DAY_OF[unit](from);
    parts.push({ from, to: last < period.to ? last : period.to });
    from = shiftDay(last, 1);
  }
  return parts;
}
