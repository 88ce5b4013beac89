import fc from 'fast-check';
import { expect, test } from 'vitest';
import { object, string } from 'yup';

import { createLeadBody, editLeadBody, logInteractionBody, parseInput } from '..';
import { reportQuerySchema } from '../../reports';

function problemsIn(schema, input) {
  try {
    parseInput(schema, input);
    return {};
  } catch (refusal) {
    return Object.fromEntries(
      Object.entries(refusal.fields).map(([field, { code }]) => [field, code])
    );
  }
}

test('a lead is cleaned, and keys that the schema does not know are dropped', () => {
  const input = {
    name: ' Ana \n Teste ',
    phone: '11 91234-5678',
    notes: 'a\r\nb',
    at: '2027-01-06T09:00-03:00',
    clinicId: 'x',
  };
  expect(parseInput(createLeadBody, input)).toEqual({
    name: 'Ana Teste',
    phone: '+5511912345678',
    notes: 'a\nb',
    at: '2027-01-06T12:00:00.000Z',
  });
});

test('each bad field is named with its cause', () => {
  const input = {
    name: ' ',
    phone: '91234-5678',
    source: 'tv',
    examIds: ['1'],
    notes: 7,
    at: '2027-02-30T10:00Z',
  };
  expect(problemsIn(createLeadBody, input)).toEqual({
    name: 'required',
    phone: 'phone_no_area_code',
    source: 'not_an_option',
    'examIds[0]': 'invalid_id',
    notes: 'wrong_type',
    at: 'invalid_time',
  });
});

test('an edit holds only what was sent, and cannot blank a required field', () => {
  expect(parseInput(editLeadBody, { version: 3, notes: '' })).toEqual({ version: 3, notes: '' });
  expect(problemsIn(editLeadBody, { name: '', phone: null })).toEqual({
    name: 'required',
    phone: 'required',
    version: 'required',
  });
});

test.each([[null], [[]], ['text'], [7]])('%j is refused as a body', body => {
  expect(Object.keys(problemsIn(createLeadBody, body))).toEqual(['body']);
});

test('an absent field is still required by its condition, or by a field inside it', () => {
  const schema = object({
    stage: string(),
    why: string().when('stage', { is: 'lost', then: field => field.required() }),
    place: object({ city: string().required() }),
  });
  expect(problemsIn(schema, { stage: 'lost' })).toEqual({
    why: 'required',
    'place.city': 'required',
  });
});

test('any choice of fields is read as the whole schema would read it', () => {
  const value = fc.constantFrom(
    'note',
    'done',
    '11 91234-5678',
    '2027-01-06T09:00Z',
    3,
    true,
    null
  );
  for (const schema of [createLeadBody, editLeadBody, logInteractionBody, reportQuerySchema]) {
    const input = fc.dictionary(fc.constantFrom(...Object.keys(schema.fields)), value, {
      maxKeys: 3,
      noNullPrototype: true,
    });
    const property = fc.property(input, given => {
      const refused = Object.keys(problemsIn(schema, given)).sort();
      let whole;
      try {
        whole = schema.validateSync(given, { abortEarly: false });
      } catch ({ inner }) {
        expect(refused).toEqual([...new Set(inner.map(({ path }) => path))].sort());
        return;
      }
      expect(parseInput(schema, given)).toEqual(whole);
    });
    fc.assert(property, { seed: 7, numRuns: 500 });
  }
});
