import fc from 'fast-check';
import { expect, test } from 'vitest';

import { describeSegment, factsOf, namesFor, segmentMatcher, summarize } from '..';
import { LANGUAGES } from '../../model';

import { history, query, replay } from './histories';
import { naiveSummary } from './naiveCount';

const clinic = fc.array(history, { minLength: 0, maxLength: 60, size: 'max' });

const factsAfter = histories =>
  histories
    .map((each, index) => replay(each, `lead ${index}`))
    .filter(lead => !lead.deleted)
    .map(factsOf);

/** Each count in a summary, with the segment that opens it. */
function countsIn(summary) {
  const tally = (slice, { created, converted }) => [
    [`created:${slice}`, created],
    [`converted:${slice}`, converted],
  ];
  const responses = (slice, { count, of }) => [
    [`answered${slice}`, count],
    [`unanswered${slice}`, of - count],
  ];
  return [
    ...['created', 'converted', 'imported', 'doneInPeriod'].map(key => [key, summary[key]]),
    ...['timeToSchedule', 'timeToDone'].map(key => [key, summary[key].count]),
    ...responses('', summary.firstResponse),
    ['created:stage:lost', summary.lost],
    ...Object.entries(summary.attention),
    ...Object.entries(summary.byStage).map(([stage, count]) => [`created:stage:${stage}`, count]),
    ...summary.series.flatMap(bar => tally(`days:${bar.from}:${bar.to}`, bar)),
    ...summary.bySource.flatMap(row => tally(`source:${row.source}`, row)),
    ...summary.byExam.flatMap(row => tally(`exam:${row.examId ?? ''}`, row)),
    ...summary.byMember.flatMap(row => [
      ...tally(`member:${row.memberId}`, row),
      ...responses(`:member:${row.memberId}`, row.firstResponse),
      [`doneInPeriod:member:${row.memberId}`, row.doneInPeriod],
    ]),
    ...summary.funnel.flatMap(row => [
      [`created:reached:${row.step}`, row.reached],
      [`created:wentOn:${row.step}`, row.wentOn],
      [`created:openAt:${row.step}`, row.open],
      [`created:lostAt:${row.step}`, row.lost],
      [`created:timeIn:${row.step}`, row.timeInStage.count],
    ]),
    ...summary.lossReasons.flatMap(({ reason, count, from }) => [
      [`created:reason:${reason ?? ''}`, count],
      ...from.map(each => [`created:lostFrom:${each.stage ?? ''}:${reason ?? ''}`, each.count]),
    ]),
    ...summary.arrivals.flatMap((hours, weekday) =>
      hours.map((count, hour) => [`created:arrival:${weekday}:${hour}`, count])
    ),
  ];
}

test('every figure equals a naive count made from the commands', () => {
  fc.assert(
    fc.property(clinic, query, (histories, asked) => {
      expect(summarize(factsAfter(histories), asked)).toEqual(naiveSummary(histories, asked));
    }),
    { seed: 4, numRuns: 250 }
  );
}, 120_000);

test('every drill-down has a title, and holds as many leads as its figure says', () => {
  fc.assert(
    fc.property(clinic, query, fc.constantFrom(...LANGUAGES), (histories, asked, language) => {
      const leads = factsAfter(histories);
      const counts = countsIn(summarize(leads, asked));
      const opened = counts.map(([segment]) => [
        segment,
        leads.filter(segmentMatcher(segment, asked)).length,
      ]);
      expect(opened).toEqual(counts);

      const names = namesFor({ members: [], exams: [] }, language);
      const titles = counts.map(([segment]) => describeSegment(segment, names, language));
      expect(titles.filter(title => !title || /undefined|null/.test(title))).toEqual([]);
    }),
    { seed: 5, numRuns: 80 }
  );
}, 120_000);

test('the order in which leads are read changes nothing', () => {
  fc.assert(
    fc.property(clinic, query, (histories, asked) => {
      const leads = factsAfter(histories);
      expect(summarize([...leads].reverse(), asked)).toEqual(summarize(leads, asked));
    }),
    { seed: 6, numRuns: 30 }
  );
}, 120_000);
