import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { formatPhone, isDuplicate, normalizedPhone, readPhone } from '..';

describe('reading a phone', () => {
  test.each([
    ['11912345678', '+5511912345678'],
    ['+55 11 91234-5678', '+5511912345678'],
    ['011 91234-5678', '+5511912345678'],
    ['0 21 11 91234-5678', '+5511912345678'],
    ['5511912345678', '+5511912345678'],
    ['+55 (011) 91234-5678', '+5511912345678'],
    ['\u202a+55 11 91234\u20115678\u202c', '+5511912345678'],
    ['553188887777', '+5531988887777'],
    ['(31) 8888-7777', '+5531988887777'],
    ['554988887777', '+5549988887777'],
    ['(11) 3333-4444', '+551133334444'],
    ['551133334444', '+551133334444'],
    ['(55) 99123-4567', '+5555991234567'],
    ['(55) 3222-1234', '+555532221234'],
    ['5555991234567', '+5555991234567'],
    ['+351 912 345 678', '+351912345678'],
    ['00 21 351 912 345 678', '+351912345678'],
  ])('%s is %s', (typed, phone) => {
    expect(readPhone(typed)).toEqual({ phone });
  });

  test.each([
    ['91234-5678', 'phone_no_area_code'],
    ['3333-4444', 'phone_no_area_code'],
    ['+55 91234-5678', 'phone_no_area_code'],
    [' ', 'required'],
    ['(20) 91234-5678', 'phone_invalid'],
    ['0800 123 4567', 'phone_invalid'],
    ['11 91234-56789', 'phone_invalid'],
    ['no phone', 'phone_invalid'],
    ['+351 12', 'phone_invalid'],
  ])('%s is refused as %s', (typed, problem) => {
    expect(readPhone(typed)).toEqual({ problem });
  });

  test('any Brazilian number reads the same however it is dialled or shown', () => {
    const area = fc.constantFrom('11', '21', '31', '49', '55', '61', '85', '99');
    const subscriber = fc.stringMatching(/^(9[6-9]\d{7}|[2-5]\d{7})$/);
    const prefix = fc.constantFrom('', '0', '015', '55', '+55 ');
    fc.assert(
      fc.property(area, subscriber, prefix, (areaCode, number, dialled) => {
        const phone = `+55${areaCode}${number}`;
        expect(readPhone(`${dialled}${areaCode} ${number}`)).toEqual({ phone });
        expect(readPhone(formatPhone(phone))).toEqual({ phone });
      }),
      { seed: 1, numRuns: 500 }
    );
  });
});

test('phones are shown the local way, and normalised to 11 digits', () => {
  expect(['+5511912345678', '+551133334444', '+351912345678', null].map(formatPhone)).toEqual([
    '(11) 91234-5678',
    '(11) 3333-4444',
    '+351 912 345 678',
    '',
  ]);
  expect(normalizedPhone('+5511912345678')).toBe('11912345678');
});

test.each([
  ['the same phone under another name', 'Ana', '+5511912345678', 'Bia', '+5511912345678', true],
  [
    'the same name and last 8 digits',
    'JOÃO  Gonçalves',
    '+5511912345678',
    'joao goncalves',
    '+5521912345678',
    true,
  ],
  [
    'a landline and a mobile that end alike',
    'Ana',
    '+551133334444',
    'Bia',
    '+5511933334444',
    false,
  ],
  ['two numbers that only share 11 digits', 'Ana', '+555191234567', 'Bia', '+5555191234567', false],
  ['the same name with other digits', 'Ana', '+5511912345678', 'Ana', '+5511912345679', false],
  ['two senders without a phone', 'Ana', null, 'Ana', null, false],
])('duplicates: %s', (_, name, phone, otherName, otherPhone, expected) => {
  expect(isDuplicate({ name, phone }, { name: otherName, phone: otherPhone })).toBe(expected);
});
