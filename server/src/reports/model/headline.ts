import {
  DASHBOARD_WORDS,
  formatCount,
  formatPeriod,
  headlineFigures,
  NO_FIGURE,
  type FigureChange,
  type Headline,
  type HeadlineFigure,
  type Summary,
} from '@clinic-crm/core/dashboard';
import type { Language } from '@clinic-crm/core/model';

import type { Column, Fact, HeadlineCard, NumberKind, Row, Section } from './report';
import { FILE_WORDS } from './words';

type Reading = [kind: NumberKind, read: (headline: Headline) => number | null];

const READINGS: Record<HeadlineFigure['key'], Reading> = {
  conversionRate: ['rate', of => of.conversionRate],
  created: ['count', of => of.created],
  doneInPeriod: ['count', of => of.doneInPeriod],
  lost: ['count', of => of.lost],
  firstResponse: ['duration', of => of.firstResponse.medianMs],
  timeToSchedule: ['duration', of => of.timeToSchedule.medianMs],
  timeToDone: ['duration', of => of.timeToDone.medianMs],
};

const ATTENTION = ['waiting', 'stalled', 'pastAppointments'] as const;

function worded({ text, direction, isGood }: FigureChange): HeadlineCard['change'] {
  if (direction === 'flat') return { text, tone: 'neutral' };
  return { text, tone: isGood ? 'good' : 'bad' };
}

export function headlineSection(summary: Summary, language: Language, compares: boolean): Section {
  const { figure, term } = DASHBOARD_WORDS[language];
  const words = FILE_WORDS[language];
  const figures = headlineFigures(summary, language);

  const row = (title: string, [kind, read]: Reading, change?: string): Row => {
    const [now, before] = [summary, summary.previous].map(read);
    const cell = (value: number | null = null) => (value === null ? null : { kind, value });
    return [title, cell(now), cell(before), change ?? ''];
  };
  const card = ({ key, value, detail, previous, change }: HeadlineFigure): HeadlineCard => ({
    title: figure[key],
    value,
    details: [
      ...(detail ? [detail] : []),
      ...(key === 'created' && summary.imported > 0
        ? [words.imported(formatCount(summary.imported, language))]
        : []),
      ...(compares && previous !== NO_FIGURE ? [words.before(previous)] : []),
    ],
    change: compares && change ? worded(change) : undefined,
    share: key === 'conversionRate' ? (summary.conversionRate ?? 0) / 100 : undefined,
  });

  const columns: Column[] = [
    { title: words.figure, kind: 'text' },
    { title: words.thisPeriod, kind: 'count' },
  ];
  if (compares) {
    columns.push({ title: figure.previous, kind: 'count' }, { title: words.change, kind: 'text' });
  }

  return {
    title: words.headline,
    note: compares
      ? `${figure.previous}: ${formatPeriod(summary.previous.period, language)}.`
      : words.sinceFirstLead,
    columns,
    rows: [
      ...figures.map(({ key, change }) => row(figure[key], READINGS[key], change?.text)),
      row(term.converted, ['count', of => of.converted]),
      row(words.byWhatsApp, ['count', of => of.firstResponse.of]),
      row(term.answered, ['count', of => of.firstResponse.count]),
      [term.imported, summary.imported, null, ''],
    ].map(cells => cells.slice(0, columns.length)),
    chart: { kind: 'cards', cards: figures.map(card) },
  };
}

export function attentionSection({ attention }: Summary, language: Language): Section {
  const { figure, term } = DASHBOARD_WORDS[language];
  const words = FILE_WORDS[language];
  return {
    title: term.attention,
    note: words.attentionNote,
    columns: [
      { title: words.figure, kind: 'text' },
      { title: term.leads, kind: 'count' },
    ],
    rows: ATTENTION.map(key => [figure[key], attention[key]]),
    chart: {
      kind: 'cards',
      cards: ATTENTION.map(key => ({
        title: figure[key],
        value: formatCount(attention[key], language),
        details: [],
      })),
    },
  };
}

export function definitionsOf(summary: Summary, language: Language, compares: boolean): Fact[] {
  const { figure, counted } = DASHBOARD_WORDS[language];
  const headline = headlineFigures(summary, language).map(({ key }) => key);
  const previous = compares ? (['previous'] as const) : [];
  return [...headline, ...previous, ...ATTENTION, 'timeInStage' as const].map(key => ({
    label: figure[key],
    value: counted[key],
  }));
}
