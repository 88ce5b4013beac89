import {
  DASHBOARD_WORDS,
  namesFor,
  type FigureKey,
  type RowNames,
  type Summary,
  type Tally,
} from '@clinic-crm/core/dashboard';
import { TERMS } from '@clinic-crm/core/labels';
import { STAGES, type Language } from '@clinic-crm/core/model';
import { COLUMN_TITLES } from '@clinic-crm/core/reports';

import type { ClinicDirectory } from '../../clinics/directory';

import { coverOf, type ReportOrder } from './cover';
import { attentionSection, definitionsOf, headlineSection } from './headline';
import { INK, STAGE_INK } from './inks';
import type { CellKind, Column, Section, SeriesChart, SummaryReport } from './report';
import { FILE_WORDS } from './words';

type SectionMaker = (summary: Summary, language: Language, names: RowNames) => Section;

const column = (title: string, kind: CellKind = 'count'): Column => ({ title, kind });

function heading(key: FigureKey, language: Language) {
  const { figure, counted } = DASHBOARD_WORDS[language];
  return { title: figure[key], note: counted[key] };
}

function tallyColumns(language: Language): Column[] {
  const { term } = DASHBOARD_WORDS[language];
  return [column(term.leads), column(term.converted), column(term.conversion, 'rate')];
}

const tallyCells = (tally: Tally) => [tally.created, tally.converted, tally.conversionRate];

const TALLY_SERIES: SeriesChart['series'] = [
  { column: 1, color: INK.paleBlue },
  { column: 2, color: INK.good },
];

const barsOf = (color: string, rowColors?: string[]): SeriesChart => ({
  kind: 'bars',
  series: [{ column: 1, color }],
  rowColors,
});

const trend: SectionMaker = ({ series, seriesUnit }, language) => ({
  ...heading('trend', language),
  title: DASHBOARD_WORDS[language].trendTitle[seriesUnit],
  columns: [column(FILE_WORDS[language].seriesStart[seriesUnit], 'day'), ...tallyColumns(language)],
  rows: series.map(bucket => [Date.parse(bucket.from), ...tallyCells(bucket)]),
  chart: { kind: 'columns', series: TALLY_SERIES },
});

const funnel: SectionMaker = (summary, language) => {
  const { figure, term } = DASHBOARD_WORDS[language];
  const words = FILE_WORDS[language];
  return {
    ...heading('funnel', language),
    columns: [
      column(words.step, 'text'),
      column(term.reached),
      column(term.wentOn),
      column(words.wentOnRate, 'rate'),
      column(term.stillOpen),
      column(figure.lost),
      column(figure.timeInStage, 'duration'),
    ],
    rows: summary.funnel.map(({ step, reached, wentOn, wentOnRate, open, lost, timeInStage }) => [
      TERMS[language].stage[step],
      reached,
      // Nothing comes after the last step.
      ...(step === 'done' ? [null, null, null] : [wentOn, wentOnRate, open]),
      lost,
      timeInStage.medianMs,
    ]),
    chart: barsOf(
      INK.blue,
      summary.funnel.map(({ step }) => STAGE_INK[step])
    ),
  };
};

const stages: SectionMaker = ({ byStage }, language) => ({
  ...heading('stages', language),
  columns: [
    column(COLUMN_TITLES[language].stage, 'text'),
    column(DASHBOARD_WORDS[language].term.leads),
  ],
  rows: STAGES.map(stage => [TERMS[language].stage[stage], byStage[stage]]),
  chart: barsOf(
    INK.blue,
    STAGES.map(stage => STAGE_INK[stage])
  ),
});

const sources: SectionMaker = ({ bySource }, language) => ({
  ...heading('sources', language),
  columns: [column(COLUMN_TITLES[language].source, 'text'), ...tallyColumns(language)],
  rows: bySource.map(row => [TERMS[language].source[row.source], ...tallyCells(row)]),
  chart: { kind: 'bars', series: TALLY_SERIES },
});

const exams: SectionMaker = ({ byExam }, language, names) => ({
  ...heading('exams', language),
  columns: [column(FILE_WORDS[language].exam, 'text'), ...tallyColumns(language)],
  rows: byExam.map(row => [names.exam(row.examId), ...tallyCells(row)]),
  chart: { kind: 'bars', series: TALLY_SERIES },
});

const lossReasons: SectionMaker = (summary, language, names) => {
  const { term } = DASHBOARD_WORDS[language];
  const seen = new Set(summary.lossReasons.flatMap(row => row.from.map(({ stage }) => stage)));
  const lostFrom = [...STAGES, null].filter(stage => seen.has(stage));
  return {
    ...heading('lossReasons', language),
    columns: [
      column(COLUMN_TITLES[language].lossReason, 'text'),
      column(term.leads),
      ...lostFrom.map(stage => column(names.lostFrom(stage))),
    ],
    rows: summary.lossReasons.map(({ reason, count, from }) => [
      names.reason(reason),
      count,
      ...lostFrom.map(stage => from.find(part => part.stage === stage)?.count ?? 0),
    ]),
    chart: barsOf(INK.bad),
  };
};

const team: SectionMaker = ({ byMember }, language, names) => {
  const { figure, term } = DASHBOARD_WORDS[language];
  return {
    ...heading('team', language),
    columns: [
      column(term.member, 'text'),
      column(term.leads),
      column(term.done),
      column(term.conversion, 'rate'),
      column(figure.doneInPeriod),
      column(figure.firstResponse, 'duration'),
    ],
    rows: byMember.map(row => [
      names.member(row.memberId),
      ...tallyCells(row),
      row.doneInPeriod,
      row.firstResponse.medianMs,
    ]),
  };
};

const arrivals: SectionMaker = (summary, language) => ({
  ...heading('arrivals', language),
  columns: [
    column(FILE_WORDS[language].weekday, 'text'),
    ...Array.from({ length: 24 }, (_, hour) => column(`${hour}h`)),
  ],
  rows: DASHBOARD_WORDS[language].weekdays.map((name, day) => [
    name,
    ...(summary.arrivals[day] ?? []),
  ]),
  chart: { kind: 'heatmap' },
});

/** Every section of the dashboard, in its order. Outsiders get none that names a member. */
export function summaryReport(
  summary: Summary,
  order: ReportOrder,
  directory: ClinicDirectory
): SummaryReport {
  const { language } = order;
  const names = namesFor(directory, language);
  const compares = !order.isFromStart;
  const headline: SectionMaker = () => headlineSection(summary, language, compares);
  const makers = [headline, attentionSection, trend, funnel, stages, sources, exams];
  return {
    kind: 'summary',
    cover: coverOf(order, directory),
    sections: [...makers, lossReasons, ...(order.outsiders ? [] : [team]), arrivals].map(make =>
      make(summary, language, names)
    ),
    definitions: definitionsOf(summary, language, compares),
  };
}
