import {
  formatBucket,
  formatCount,
  formatDuration,
  formatRate,
  namesFor,
  NO_FIGURE,
} from '@clinic-crm/core/dashboard';
import { TERMS } from '@clinic-crm/core/labels';
import { LANGUAGES, STAGES } from '@clinic-crm/core/model';
import { describe, expect, test } from 'vitest';

import { generateLeads } from '../../../../bench/generator';
import { importFile } from '../../imports/__tests__/support';
import { addLead } from '../../testing/leadCalls';

import { MARCH, NOW, openFileKit } from './fileKit';
import { convertWithLibreOffice, readCsv, readPdf, readWithOpenpyxl, SHOWN_CELLS } from './readers';
import { getReport, storeLeads } from './support';

const { server, printer } = await openFileKit();

const fileOf = async ({ admin }, format, query) =>
  (await getReport(admin, { report: 'summary', format, ...query })).bytes;

async function printedText(clinic, query) {
  const pages = await printer.print((await fileOf(clinic, 'html', query)).toString(), '-raw');
  return pages.join(' ').replace(/\s+/g, ' ');
}

/** The rows of each table, by its title, as the dashboard words them in English. */
function dashboardTables(summary, directory) {
  const names = namesFor(directory, 'en');
  const count = value => formatCount(value, 'en');
  const time = ({ medianMs }) => formatDuration(medianMs, 'en');
  const tally = row => [
    count(row.created),
    count(row.converted),
    formatRate(row.conversionRate, 'en'),
  ];
  const { stage, source } = TERMS.en;
  const lostFrom = STAGES.filter(each =>
    summary.lossReasons.some(row => row.from.some(part => part.stage === each))
  );
  return {
    'Leads per day': summary.series.map(row => [row.from, ...tally(row)]),
    'Where leads drop out': summary.funnel.map(row => [
      stage[row.step],
      count(row.reached),
      ...(row.step === 'done'
        ? [NO_FIGURE, NO_FIGURE, NO_FIGURE]
        : [count(row.wentOn), formatRate(row.wentOnRate, 'en'), count(row.open)]),
      count(row.lost),
      time(row.timeInStage),
    ]),
    'Stage counts': STAGES.map(each => [stage[each], count(summary.byStage[each])]),
    'Leads by source': summary.bySource.map(row => [source[row.source], ...tally(row)]),
    'Leads by exam': summary.byExam.map(row => [names.exam(row.examId), ...tally(row)]),
    'Loss reasons': summary.lossReasons.map(row => [
      row.reason,
      count(row.count),
      ...lostFrom.map(each => count(row.from.find(part => part.stage === each)?.count ?? 0)),
    ]),
    Team: summary.byMember.map(row => [
      names.member(row.memberId),
      ...tally(row),
      count(row.doneInPeriod),
      time(row.firstResponse),
    ]),
  };
}

describe('every table has the dashboard’s digits', async () => {
  const clinic = await server.addClinic();
  await clinic.addMember();
  for (const name of ['Mamografia', 'Raio-X']) await clinic.admin.post('/exams', { name });
  const directory = await clinic.store.directory();
  const history = { leads: 150, days: 75, seed: 7, now: Date.parse(NOW) };
  await storeLeads(clinic.store, [...generateLeads(directory, history)]);
  const summary = JSON.parse(await fileOf(clinic, 'json', MARCH));
  const tables = Object.entries(dashboardTables(summary, directory));

  test('in print', async () => {
    const text = await printedText(clinic, MARCH);
    for (const [title, rows] of tables) {
      for (const [name, ...figures] of rows) {
        const label = title === 'Leads per day' ? formatBucket({ from: name }, 'day', 'en') : name;
        expect(text).toContain(` ${label} ${figures.join(' ')} `);
      }
    }
  });

  test('in the CSV', async () => {
    const lines = readCsv(await fileOf(clinic, 'csv', MARCH));
    const shown = ([, , , value, unit]) =>
      ({ '': NO_FIGURE, leads: value, '%': `${value}%` })[unit] ?? `${value} ${unit}`;
    for (const [title, rows] of tables) {
      const found = lines.filter(([section]) => section === title);
      expect(found.map(line => [line[1], shown(line)])).toEqual(
        rows.flatMap(([name, ...figures]) => figures.map(figure => [name, figure]))
      );
    }
  });

  test('in the workbook, as LibreOffice shows it', async () => {
    const workbook = await fileOf(clinic, 'xlsx', MARCH);
    const sheets = await convertWithLibreOffice({ 'a.xlsx': workbook }, SHOWN_CELLS);
    // No number format shows a real duration in tenths of an hour.
    const asOnDashboard = cell =>
      cell
        .replace(/^(\d+) h (\d+) min$/, (_, hours, minutes) => `${(hours * 60 + +minutes) / 60} h`)
        .replace('.0 days', ' days');
    for (const [title, rows] of tables) {
      const shown = readCsv(sheets[`a-${title}.csv`]).slice(4);
      expect(shown.map(row => row.map(asOnDashboard))).toEqual(rows);
    }
  }, 120_000);
});

describe('a clinic that has lost a lead from every stage', async () => {
  const clinic = await server.addClinic();
  for (const stage of STAGES.filter(each => each !== 'lost')) {
    const { id } = await addLead(clinic.admin);
    const moves = [
      ...(stage === 'new' ? [] : [{ stage, ...(stage === 'scheduled' && { scheduledAt: NOW }) }]),
      { stage: 'lost', lossReason: 'Price' },
    ];
    for (const [index, move] of moves.entries()) {
      await clinic.admin.patch(`/leads/${id}`, { version: index + 1, ...move });
    }
  }
  await importFile(clinic.admin, Buffer.from('name,phone,stage\nAna,11912345678,Lost'));

  test.each(LANGUAGES)('has room in print for the reasons’ names, in %s', async lang => {
    expect(await printedText(clinic, { lang })).toContain('Price 5 1 1 1 1 1 0');
  });

  test('is told in print how many leads were imported', async () => {
    expect(await printedText(clinic, {})).toContain('New leads 6 imported: 1');
  });

  test('has charts that stay in view and count whole leads', async () => {
    const sheets = readWithOpenpyxl(await fileOf(clinic, 'xlsx', {}));
    const sheet = name => sheets.find(each => each.name === name);
    expect(sheet('Loss reasons').chartCorners).toEqual([[0, 7]]);
    expect(sheet('Leads per day')).toMatchObject({ chartCorners: [[4, 4]], chartSteps: [1] });
  });

  test.each(['csv', 'html'])('compares all time with nothing, in %s', async format => {
    expect((await fileOf(clinic, format, MARCH)).toString()).toContain('Previous period');
    expect((await fileOf(clinic, format, {})).toString()).not.toMatch(/Previous period|before: /);
  });
});

test('no page break cuts a printed workbook’s chart', async () => {
  const clinic = await server.addClinic();
  const examIds = [];
  for (let index = 0; index < 22; index++) {
    examIds.push((await clinic.admin.post('/exams', { name: `Exam ${index}` })).body.exam.id);
  }
  await addLead(clinic.admin, { examIds });
  const workbook = await fileOf(clinic, 'xlsx', {});
  const printed = await convertWithLibreOffice({ 'a.xlsx': workbook }, 'pdf');
  expect(readPdf(printed['a.pdf'])).toHaveLength(readWithOpenpyxl(workbook).length);
}, 120_000);
