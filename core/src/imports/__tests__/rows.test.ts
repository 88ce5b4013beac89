import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { assignColumn, mappingFor, planImport, readLeadRows, tableOf } from '..';

const context = {
  clinic: { timeZone: 'America/Sao_Paulo', lossReasons: ['Preço'] },
  members: [
    { id: 'marta', name: 'Marta Costa', email: 'marta@example.com', active: true },
    { id: 'rui-a', name: 'Rui Alves', email: 'a@example.com', active: true },
    { id: 'rui-b', name: 'Rui Braga', email: 'b@example.com', active: false },
  ],
  exams: [
    { id: 'knee', name: 'MRI, knee', archived: false },
    { id: 'xray', name: 'Raio-X', archived: false },
    { id: 'bone', name: 'Coluna e fêmur', archived: false },
  ],
  memberId: 'admin',
  at: '2027-01-06T15:00:00.000Z',
};

const tableFrom = rows =>
  tableOf(
    rows.map((cells, index) => ({ line: index + 1, cells })),
    'csv'
  );
function read(rows, options = {}) {
  const table = tableFrom(rows);
  return readLeadRows(table, mappingFor(table, undefined), options, context).rows;
}
/** Reads one row that has a name, a phone and these cells. */
function readWith(cells) {
  const all = { Nome: 'Ana', Telefone: '11912345678', ...cells };
  const [{ draft, problem }] = read([Object.keys(all), Object.values(all)]);
  return draft ?? problem.code;
}

describe('columns', () => {
  test.each([
    [[' NOME DO PACIENTE ', 'Tel. (com DDD)'], ['Ana', ''], { name: [0], phone: [1] }],
    [['Contato', 'Celular', 'WhatsApp'], ['Ana', '11912345678', 'sim'], { name: [0], phone: [1] }],
    [['Cliente', 'Contato'], ['Ana', '11912345678'], { name: [0], phone: [1] }],
    [
      ['Sobrenome', 'Nome', 'DDD', 'Fone'],
      ['Reis', 'Ana', '11', '91234-5678'],
      { name: [1, 0], phone: [2, 3] },
    ],
    [
      ['Nome', 'CPF', 'Falar em'],
      ['Ana', '11912345678', '(11) 3333-4444'],
      { name: [0], phone: [2] },
    ],
    [
      ['Name', 'Phone', 'Data de nascimento', 'Consulta', 'Horário', 'Cadastro'],
      ['Ana', '11912345678'],
      { name: [0], phone: [1], scheduledAt: [3, 4], createdAt: [5] },
    ],
  ])('guesses %j', (headers, row, mapping) => {
    expect(mappingFor(tableFrom([headers, row]), undefined)).toEqual(mapping);
  });

  test('a file with no header keeps its first row', () => {
    const table = tableFrom([['Ana', '(11) 91234-5678', 'WhatsApp']]);
    expect(table).toMatchObject({ headers: ['A', 'B', 'C'], rows: [{ line: 1 }] });
  });

  test('a column belongs to one field at a time', () => {
    expect(assignColumn({ name: [1], notes: [0] }, 0, 'name')).toEqual({ name: [0, 1] });
    expect(assignColumn({ name: [1] }, 1, undefined)).toEqual({});
  });
});

describe('phones', () => {
  test.each([
    ...[
      '11912345678',
      '+55 11 91234-5678',
      '011 91234-5678',
      '0 21 11 91234-5678',
      '5511912345678',
      '11912345678,00',
      '11.912.345.678',
      '11,912,345,678',
      '5.511912345678E+12',
      'p:+5511912345678',
      '11/91234-5678',
    ].map(typed => [typed, '+5511912345678']),
    ['553188887777', '+5531988887777'],
    ['(31) 8888-7777', '+5531988887777'],
    ['(11) 3333-4444', '+551133334444'],
    ['(55) 99123-4567', '+5555991234567'],
    ['+351 912 345 678', '+351912345678'],
  ])('%s is %s', (Telefone, phone) => {
    expect(readWith({ Telefone })).toMatchObject({ phone, notes: '' });
  });

  test.each([
    ['91234-5678', 'phone_no_area_code'],
    ['5,51191E+12', 'row_phone_digits_lost'],
    ['não tem', 'phone_invalid'],
    ['#N/A', 'row_no_phone'],
  ])('%s fails', (Telefone, code) => expect(readWith({ Telefone })).toBe(code));

  test('a second number or a remark is kept, and never joins the digits', () => {
    expect(readWith({ Telefone: '(31) 8888-7777 ramal 2' })).toMatchObject({
      phone: '+5531988887777',
      notes: 'Telefone: (31) 8888-7777 ramal 2',
    });
    expect(readWith({ Celular: '21998760001' })).toMatchObject({
      phone: '+5521998760001',
      notes: 'Telefone: 11912345678',
    });
    expect(readWith({ DDD: '21', Telefone: '99876-0001' })).toMatchObject({
      phone: '+5521998760001',
      notes: '',
    });
  });
});

describe('dates', () => {
  test.each([
    ...[
      '03/04/2026',
      '3.4.26',
      '2026-04-03',
      '2026/4/3',
      '3 de abril de 2026',
      '03-Apr-26',
      'April 3, 2026',
      '46115',
    ].map(text => [text, '2026-04-03T03:00']),
    ...[
      '03/04/2026 22:30',
      '03/04/2026 às 22h30',
      '3/4/2026, 10:30:00 PM',
      '2026-04-04T01:30:00Z',
      '2026-04-03T22:30:00-0300',
    ].map(text => [text, '2026-04-04T01:30']),
    ['06/01/2027 23:00', '2027-01-06T15:00'],
  ])('%s is %s', (Data, at) => expect(readWith({ Data }).createdAt).toBe(`${at}:00.000Z`));

  test.each([
    ['31/02/2026', 'row_no_such_date'],
    ['03/04', 'row_no_such_date'],
    ['03/04/2026 25:00', 'row_no_such_date'],
    ['07/01/2027', 'row_created_in_future'],
  ])('%s fails', (Data, code) => expect(readWith({ Data })).toBe(code));

  test('a file that puts the month first is not read until that is confirmed', () => {
    const rows = [
      ['Name', 'Phone', 'Date'],
      ['Ana', '11912340001', '03/04/2026'],
      ['Bia', '11912340002', '03/25/2026'],
    ];
    expect(read(rows).map(({ problem }) => problem.code)).toEqual([
      'row_date_order',
      'row_date_order',
    ]);
    expect(read(rows, { dateOrder: 'monthFirst' })[0].draft.createdAt).toContain('2026-03-04');
  });
});

describe("the clinic's words", () => {
  test('match in any case, with or without accents', () => {
    expect(
      readWith({
        Origem: 'INDICACAO',
        Etapa: 'perdido',
        Motivo: 'preco',
        Atendente: 'marta',
        Exames: 'raio x, mri, knee + Coluna e femur',
      })
    ).toMatchObject({
      source: 'referral',
      stage: 'lost',
      lossReason: 'Preço',
      ownerId: 'marta',
      examIds: ['xray', 'knee', 'bone'],
      notes: '',
    });
  });

  test('what matches nothing, or two people, is kept in the notes', () => {
    expect(
      readWith({
        Obs: 'Ligar',
        Origem: 'Feira',
        Exames: 'Raio-X; PET',
        Atendente: 'Rui',
        Etapa: 'Frio',
      })
    ).toMatchObject({
      source: 'other',
      examIds: ['xray'],
      ownerId: 'admin',
      stage: 'new',
      notes: 'Ligar\nOrigem: Feira\nExames: PET\nAtendente: Rui\nEtapa: Frio',
    });
  });
});

test('a row that is too long, or split wrongly, fails', () => {
  expect(readWith({ Nome: 'a'.repeat(201) })).toBe('row_too_long');
  expect(readWith({ Obs: 'a'.repeat(20_001) })).toBe('row_too_long');
  expect(
    read([
      ['Name', 'Phone'],
      ['Reis', 'Ana', '11912345678'],
    ])[0].problem.code
  ).toBe('row_extra_cells');
});

test('a landline is no duplicate of the mobile with its digits, under another name', () => {
  const rows = read([
    ['Name', 'Phone'],
    ['Ana', '(11) 3333-4444'],
  ]);
  expect(planImport(rows, [{ name: 'Bia', phone: '+5511933334444' }]).drafts).toHaveLength(1);
});

test('created, skipped and failed always add up to the rows read', () => {
  const phone = fc.oneof(
    fc.integer({ min: 0, max: 9 }).map(digit => `1191234000${digit}`),
    fc.string()
  );
  const row = fc.tuple(
    fc.string(),
    phone,
    fc.oneof(fc.constant(''), fc.string()),
    fc.string({ unit: 'binary' })
  );
  fc.assert(
    fc.property(fc.array(row, { minLength: 1, maxLength: 30 }), rows => {
      const { drafts, skipped, failed } = planImport(
        read([['Name', 'Phone', 'Date', 'Exams'], ...rows]),
        []
      );
      expect(drafts.length + skipped.length + failed.length).toBe(rows.length);
      expect(new Set(drafts.map(draft => draft.phone)).size).toBe(drafts.length);
    }),
    { seed: 7 }
  );
});
