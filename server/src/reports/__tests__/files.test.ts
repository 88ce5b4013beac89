import {
  formatCount,
  formatDuration,
  formatRate,
  headlineFigures,
  DASHBOARD_WORDS,
} from '@clinic-crm/core/dashboard';
import { TERMS } from '@clinic-crm/core/labels';
import { LANGUAGES } from '@clinic-crm/core/model';
import { formatPhone } from '@clinic-crm/core/phones';
import { unguardCsvText } from '@clinic-crm/core/reports';
import JSZip from 'jszip';
import { describe, expect, test } from 'vitest';

import { generateLeads } from '../../../../bench/generator';
import { addLead } from '../../testing/leadCalls';

import { MARCH, NOW, openFileKit } from './fileKit';
import {
  convertWithLibreOffice,
  paperOf,
  readCsv,
  readPdf,
  readWithOpenpyxl,
  SHOWN_CELLS,
} from './readers';
import { getReport, storeLeads } from './support';

const { server, printer } = await openFileKit();

const fileOf = async ({ admin }, report, format, more = {}) =>
  (await getReport(admin, { report, format, ...MARCH, ...more })).bytes;
const A4 = { leads: [297, 210], interactions: [297, 210], summary: [210, 297] };
const squeezed = text => text.replace(/\s+/g, ' ');

async function busyClinic() {
  const clinic = await server.addClinic({ name: 'Clínica São João & Filhos' });
  await clinic.addMember({ name: 'Rafael Souza' });
  for (const name of ['Mamografia', 'Raio-X']) await clinic.admin.post('/exams', { name });
  const history = { leads: 150, days: 75, seed: 7, now: Date.parse(NOW) };
  const rows = [...generateLeads(await clinic.store.directory(), history)];
  await storeLeads(clinic.store, rows);
  const isInMarch = at => at >= '2026-03-01T03' && at < '2026-04-01T03';
  return {
    ...clinic,
    summary: JSON.parse(await fileOf(clinic, 'summary', 'json')),
    phones: {
      leads: rows.filter(({ lead }) => isInMarch(lead.createdAt)).map(({ lead }) => lead.phone),
      interactions: rows.flatMap(({ lead, interactions }) =>
        interactions.filter(({ at }) => isInMarch(at)).map(() => lead.phone)
      ),
    },
  };
}

describe('a month of a busy clinic', async () => {
  const clinic = await busyClinic();
  const { summary } = clinic;
  const phonesIn = text => text.match(/\(\d\d\) \d{5}-\d{4}/g).sort();

  test.each(
    LANGUAGES.flatMap(lang => [
      ['leads', lang],
      ['interactions', lang],
    ])
  )('%s in %s: every reader finds every row', async (report, lang) => {
    const expected = clinic.phones[report].map(formatPhone).sort();
    const file = format => fileOf(clinic, report, format, { lang });
    const [header, ...rows] = readCsv(await file('csv'), lang === 'en' ? ',' : ';');
    expect(rows.every(row => row.length === header.length)).toBe(true);
    expect(phonesIn(rows.join())).toEqual(expected);

    const [sheet, about] = readWithOpenpyxl(await file('xlsx'));
    const lastColumn = report === 'leads' ? 'M' : 'F';
    expect(sheet).toMatchObject({ frozen: 'A2', filter: `A1:${lastColumn}${rows.length + 1}` });
    expect(sheet.printTitles).toMatch(/^\$?1:\$?1$/);
    expect(sheet.rows[0]).toEqual(header);
    expect(phonesIn(sheet.rows.join())).toEqual(expected);
    expect(about.rows.map(row => row[1])).toEqual(
      expect.arrayContaining(['Clínica São João & Filhos', 'Alice Admin', 'America/Sao_Paulo'])
    );

    const pages = await printer.print((await file('html')).toString());
    expect(phonesIn(pages.join())).toEqual(expected);
    expect(pages.length).toBeGreaterThan(1);
    for (const [index, page] of pages.entries()) {
      expect(page).toContain('Clínica São João & Filhos');
      expect(page).toContain(lang === 'en' ? 'Phone' : 'Telefone');
      expect(page).toMatch(new RegExp(` ${index + 1} (of|de) ${pages.length}\\b`));
    }
  });

  test.each(['leads', 'summary'])('the printed %s fits in a wider typeface', async report => {
    const html = (await fileOf(clinic, report, 'html', { lang: 'pt-BR' })).toString();
    const wider = '<style>body{font-family:"DejaVu Sans",Verdana}</style></head>';
    const [firstPage] = await printer.print(html.replace('</head>', wider));
    expect(firstPage).toContain('Clínica São João & Filhos');
  });

  test.each(Object.keys(A4))(
    'the printed %s is A4, and each page gives its scope',
    async report => {
      const html = await fileOf(clinic, report, 'html', { source: 'whatsapp', imported: false });
      for (const page of await printer.print(html.toString())) {
        expect(squeezed(page)).toContain(
          'Mar 2026 · Whole clinic · WhatsApp · Imported leads left out'
        );
      }
      expect(paperOf(await printer.page.pdf({ preferCSSPageSize: true }))).toEqual(A4[report]);
    }
  );

  test('the leads that are listed are the ones that the summary counts', async () => {
    const rows = readCsv(await fileOf(clinic, 'leads', 'csv', { columns: 'converted' })).slice(1);
    expect(rows).toHaveLength(summary.created);
    expect(rows.filter(([converted]) => converted === 'Yes')).toHaveLength(summary.converted);
  });

  test.each(LANGUAGES)('the printed summary in %s shows the dashboard’s figures', async lang => {
    const html = await fileOf(clinic, 'summary', 'html', { lang });
    const text = squeezed((await printer.print(html.toString(), '-raw')).join(' '));
    const { figure, trendTitle } = DASHBOARD_WORDS[lang];
    for (const { key, value, change } of headlineFigures(summary, lang)) {
      expect(text).toContain(`${figure[key]} ${value} ${change.text}`);
    }
    for (const { source, created, converted, conversionRate } of summary.bySource) {
      const figures = [created, converted, formatRate(conversionRate, lang)].join(' ');
      expect(text).toContain(`${TERMS[lang].source[source]} ${figures}`);
    }
    for (const { reason, count } of summary.lossReasons)
      expect(text).toContain(`${reason} ${count}`);
    for (const key of ['stalled', 'funnel', 'stages', 'exams', 'team', 'arrivals']) {
      expect(text).toContain(figure[key]);
    }
    expect(text).toContain(trendTitle.day);
  });

  test('the summary’s CSV is one tidy table, with decimal commas in Portuguese', async () => {
    const rows = readCsv(await fileOf(clinic, 'summary', 'csv', { lang: 'pt-BR' }), ';');
    expect(rows[0]).toEqual(['Seção', 'Item', 'Medida', 'Valor', 'Unidade']);
    expect(rows.every(row => row.length === 5)).toBe(true);
    const shown = item => rows.find(row => row[1] === item).slice(3);
    expect(shown('Taxa de conversão').join('')).toBe(formatRate(summary.conversionRate, 'pt-BR'));
    expect(shown('Tempo até realizar').join(' ')).toBe(
      formatDuration(summary.timeToDone.medianMs, 'pt-BR')
    );
    const total = (section, measure) =>
      rows
        .filter(row => row[0] === section && (row[2] === measure || !measure))
        .reduce((sum, row) => sum + Number(row[3]), 0);
    for (const section of ['Leads por dia', 'Leads por etapa', 'Leads por origem', 'Equipe']) {
      expect(total(section, 'Leads'), section).toBe(summary.created);
    }
    expect(total('Quando os leads chegam')).toBe(summary.created - summary.imported);
  });

  test('the summary’s workbook has real numbers, and charts that read them', async () => {
    const sheets = readWithOpenpyxl(await fileOf(clinic, 'summary', 'xlsx'));
    const sheet = name => sheets.find(each => each.name === name);
    expect(sheets).toHaveLength(11);
    expect(sheet('Overview').rows[4][1]).toBeCloseTo(summary.conversionRate / 100, 10);
    expect(sheet('Overview').formats[4][1]).toBe('0.0%');
    expect(
      sheet('Leads per day')
        .rows.slice(4)
        .map(([day, created]) => [day.time, created])
    ).toEqual(summary.series.map(({ from, created }) => [`${from}T00:00`, created]));
    expect(sheet('Leads per day').charts).toEqual([
      ["'Leads per day'!$B$5:$B$35", "'Leads per day'!$C$5:$C$35"],
    ]);
    for (const [name, rows] of [
      ['Leads by source', summary.bySource],
      ['Loss reasons', summary.lossReasons],
    ]) {
      expect(sheet(name).charts[0][0]).toBe(`'${name}'!$B$5:$B$${4 + rows.length}`);
    }
  });

  test('LibreOffice opens every workbook, and draws the charts', async () => {
    const files = {};
    for (const report of ['leads', 'interactions', 'summary']) {
      for (const lang of LANGUAGES) {
        files[`${report}-${lang}.xlsx`] = await fileOf(clinic, report, 'xlsx', { lang });
      }
    }
    const pdfs = await convertWithLibreOffice(files, 'pdf');
    expect(Object.keys(pdfs)).toHaveLength(6);
    for (const report of ['leads', 'interactions']) {
      const text = readPdf(pdfs[`${report}-pt-BR.pdf`], '-raw').join();
      expect(phonesIn(text)).toHaveLength(clinic.phones[report].length);
      expect(paperOf(pdfs[`${report}-en.pdf`])).toEqual(A4[report]);
    }
    const pages = readPdf(pdfs['summary-en.pdf']).map(squeezed);
    expect(pages[0]).toContain(`Conversion rate ${formatRate(summary.conversionRate, 'en')}`);
    expect(pages[0]).toContain(`New leads ${formatCount(summary.created, 'en')}`);
    expect(pages[0]).toContain(
      `First response ${formatDuration(summary.firstResponse.medianMs, 'en')}`
    );
    // Once over the table, and once in the chart.
    for (const title of ['Leads per day', 'Leads by source', 'Loss reasons']) {
      expect(pages.join().split(title), title).toHaveLength(3);
    }
  }, 120_000);

  test.each(['csv', 'xlsx', 'html', 'json'])('for outsiders, %s names nobody', async format => {
    const query = { ownerId: clinic.admin.memberId };
    const contents = async more => {
      const bytes = await fileOf(clinic, 'summary', format, { ...query, ...more });
      if (format !== 'xlsx') return bytes.toString();
      const parts = Object.values((await JSZip.loadAsync(bytes)).files);
      return (await Promise.all(parts.map(part => part.async('string')))).join();
    };
    const member = new RegExp(`Alice|${clinic.admin.memberId}`);
    expect(await contents({})).toMatch(member);
    expect(await contents({ outsiders: true })).not.toMatch(member);
  });
});

describe('text that looks like something else', async () => {
  const NAMES = ['=1+1', '@SUM(A1)', '<img src=x>', '_x0041_', 'Conceição'];
  const NOTES = '-2 "quoted"; a,b\nsecond\tline \u0007\u001b 😀 &amp; </td>';
  const clinic = await server.addClinic({ name: '<b>&P "Clinic"', adminName: '=cmd()' });
  const { exam } = (await clinic.admin.post('/exams', { name: '<i>+exam\u0007' })).body;
  for (const [index, name] of NAMES.entries()) {
    const at = `2026-04-01T01:3${index}:00Z`;
    const phone = `+35191234567${index}`;
    await addLead(clinic.admin, { name, phone, notes: NOTES, examIds: [exam.id], at });
  }
  const columns = 'name,phone,created,notes';
  const expected = NAMES.map((name, index) => [
    name,
    `+351 912 345 67${index}`,
    `2026-03-31 22:3${index}`,
    NOTES,
  ]);

  test('stays text in a CSV', async () => {
    const rows = readCsv(await fileOf(clinic, 'leads', 'csv', { columns })).slice(1);
    const summary = readCsv(await fileOf(clinic, 'summary', 'csv'));
    expect([...rows, ...summary].flat().filter(cell => /^[=+\-@]/.test(cell))).toEqual([]);
    expect(rows.map(row => row.map(unguardCsvText))).toEqual(expected);
  });

  test('stays text in a workbook', async () => {
    const leads = await fileOf(clinic, 'leads', 'xlsx', { columns });
    const summary = await fileOf(clinic, 'summary', 'xlsx');
    const sheets = [leads, summary].flatMap(readWithOpenpyxl);
    expect(sheets.flatMap(sheet => sheet.formulas)).toEqual([]);
    expect(sheets[0].rows[1].slice(0, 3)).toEqual([
      '=1+1',
      expected[0][1],
      { time: '2026-03-31T22:30' },
    ]);
    expect(sheets[0].formats[1][1]).toBe('@');

    const shown = await convertWithLibreOffice({ 'a.xlsx': leads }, SHOWN_CELLS);
    expect(readCsv(shown['a-Leads.csv']).slice(1)).toEqual(expected);
  }, 120_000);

  test.each(['leads', 'summary'])('stays text in the printed %s', async report => {
    const html = await fileOf(clinic, report, 'html');
    const text = squeezed((await printer.print(html.toString(), '-raw')).join(' '));
    expect(await printer.page.locator('img, b, i, script').count()).toBe(0);
    const inList = [...NAMES, '-2 "quoted"; a,b second line', '&amp; </td>', '2026-03-31 22:30'];
    for (const piece of [
      '<b>&P "Clinic"',
      '<i>+exam',
      '=cmd()',
      ...(report === 'leads' ? inList : []),
    ]) {
      expect(text).toContain(piece);
    }
    if (report === 'leads') expect(await printer.page.content()).toContain('😀');
  });
});

test.each([
  ['en', ';'],
  ['pt-BR', ','],
])(
  'a CSV in %s runs nothing in a spreadsheet that splits at “%s”',
  async (lang, separator) => {
    const clinic = await server.addClinic();
    const notes = 'a;=6*7000;b,=6*7000,c\n=6*7000\nd';
    await addLead(clinic.admin, { notes, at: '2026-03-05T12:00:00Z' });
    const files = {
      'a.csv': await fileOf(clinic, 'leads', 'csv', { lang, columns: 'name,notes' }),
    };
    const splitting = `--infilter=CSV:${separator.charCodeAt(0)},34,76`;
    const shown = await convertWithLibreOffice(files, 'csv', splitting);
    expect(shown['a.csv'].toString().match(/42000|=6\*7000/g)).toEqual(Array(3).fill('=6*7000'));
  },
  120_000
);

test('the longest texts that the app allows are printed whole, and inside their pages', async () => {
  const wide = (length, start = '') => start.padEnd(length, 'W');
  const clinic = await server.addClinic({ name: wide(200), adminName: wide(200) });
  const examIds = [];
  for (let index = 0; index < 50; index++) {
    examIds.push((await clinic.admin.post('/exams', { name: wide(80, `${index}`) })).body.exam.id);
  }
  const lines = Array.from({ length: 2000 }, (_, index) => `n${index}x`);
  const at = '2026-03-05T12:00:00Z';
  await addLead(clinic.admin, { name: wide(200), examIds, notes: lines.join('\n'), at });
  await addLead(clinic.admin, { name: 'Second', notes: 'q'.repeat(20_000), at });
  const filters = { ownerId: clinic.admin.memberId };

  for (const columns of [{}, { columns: 'name,notes' }]) {
    const html = await fileOf(clinic, 'leads', 'html', { ...filters, ...columns });
    const text = (await printer.print(html.toString(), '-raw')).join();
    expect(text.match(/n\d+x/g)).toEqual(lines);
    expect(text.match(/q/g)).toHaveLength(20_000);
  }
  const summary = await fileOf(clinic, 'summary', 'html', { ...filters, from: '2016-01-01' });
  expect((await printer.print(summary.toString())).join()).toContain('Leads by exam (continued)');
});

test.each(['leads', 'interactions', 'summary'])('an empty %s report still opens', async report => {
  const clinic = await server.addClinic();
  const oneDay = { from: '2026-03-31' };
  expect(readWithOpenpyxl(await fileOf(clinic, report, 'xlsx', oneDay)).at(-1).name).toBe('About');
  expect(readCsv(await fileOf(clinic, report, 'csv', oneDay))[0].length).toBeGreaterThan(4);
  const html = await fileOf(clinic, report, 'html', oneDay);
  expect((await printer.print(html.toString())).join()).toContain('No data in this period');
});
