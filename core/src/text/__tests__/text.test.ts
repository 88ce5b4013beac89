import fc from 'fast-check';
import { expect, test } from 'vitest';

import { foldText, initialsOf, splitText, storableText } from '..';

test('folding drops case, accents and extra spaces', () => {
  expect(foldText('  CONCEIÇÃO \u00a0Araújo ')).toBe('conceicao araujo');
});

test('initials come from the first and last names', () => {
  expect(['Marina da Costa', 'ângela', '😀 Ana', '(11) 9'].map(initialsOf)).toEqual([
    'MC',
    'Â',
    'A',
    '',
  ]);
});

test('NUL and half an emoji are replaced, and whole emoji kept', () => {
  expect(storableText('a\0b\ud83d 😀')).toBe('a\ufffdb\ufffd 😀');
});

test('split text joins again, in whole characters within the size', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.integer({ min: 2, max: 9 }), (text, size) => {
      const pieces = splitText(text, size);
      expect(pieces.join('')).toBe(text);
      expect(pieces.filter(piece => piece.length > size || !piece.isWellFormed())).toEqual([]);
    }),
    { seed: 1 }
  );
});
