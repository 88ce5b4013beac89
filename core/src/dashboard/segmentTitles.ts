import { TERMS } from '../labels';
import type { Language } from '../model';

import { formatHour, formatPeriod } from './formats';
import type { RowNames } from './names';
import { readSegment, type Measure, type Slice, type StepOutcome } from './segments';
import { DASHBOARD_WORDS } from './words';

/** A drill-down's title, such as "Converted · Instagram". */
export function describeSegment(segment: string, names: RowNames, language: Language): string {
  const { measure, slice } = readSegment(segment);
  const measured = measureTitle(measure, language);
  if (!slice) return measured;
  const sliced = sliceTitle(slice, names, language);
  return measure === 'created' ? sliced : `${measured} · ${sliced}`;
}

/** What sets a segment apart from its related ones, such as "Converted". */
export function distinguishSegment(segment: string, names: RowNames, language: Language): string {
  const { measure, slice } = readSegment(segment);
  if (slice?.by === 'step') return outcomeTitle(slice.outcome, language);
  if (slice?.by === 'lostFrom') return names.lostFrom(slice.stage);
  return measure === 'created'
    ? DASHBOARD_WORDS[language].term.all
    : measureTitle(measure, language);
}

function outcomeTitle(outcome: StepOutcome, language: Language): string {
  const { figure, term } = DASHBOARD_WORDS[language];
  return {
    reached: term.reached,
    wentOn: term.wentOn,
    openAt: term.stillOpen,
    lostAt: figure.lost,
    timeIn: figure.timeInStage,
  }[outcome];
}

function measureTitle(measure: Measure, language: Language): string {
  const { figure, term } = DASHBOARD_WORDS[language];
  return { ...term, ...figure }[measure];
}

function sliceTitle(slice: Slice, names: RowNames, language: Language): string {
  const { figure, weekdays } = DASHBOARD_WORDS[language];
  const { source, stage } = TERMS[language];
  switch (slice.by) {
    case 'source':
      return source[slice.source];
    case 'stage':
      return stage[slice.stage];
    case 'exam':
      return names.exam(slice.examId);
    case 'member':
      return names.member(slice.memberId);
    case 'reason':
      return `${figure.lost} · ${names.reason(slice.reason)}`;
    case 'lostFrom':
      return `${figure.lost} · ${names.reason(slice.reason)} · ${names.lostFrom(slice.stage)}`;
    case 'step':
      return `${stage[slice.step]} · ${outcomeTitle(slice.outcome, language)}`;
    case 'days':
      return formatPeriod(slice, language);
    case 'arrival':
      return `${weekdays[slice.weekday] ?? ''}, ${formatHour(slice.hour)}`;
  }
}
