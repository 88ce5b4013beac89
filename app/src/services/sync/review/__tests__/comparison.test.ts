import fc from 'fast-check';

import { aLead } from '@/__tests__/support/rows';

import { chosenChanges, compareEdit } from '../comparison';

const opened = aLead({ notes: 'Base', examIds: ['a', 'b'] });
const suggested = (changes, theirs, base = opened) =>
  chosenChanges(compareEdit(base, changes, { ...opened, ...theirs }), {});

test('a field that only I changed is ticked, and one that we agree on is left out', () => {
  const current = { ...opened, name: 'Ana Maria' };
  expect(compareEdit(opened, { name: 'Ana Maria', source: 'google' }, current)).toMatchObject([
    { field: 'source', isOnlyMine: true, suggested: 'mine' },
  ]);
});

test('notes that both added to keep the shared start once', () => {
  expect(suggested({ notes: 'Base\nMine' }, { notes: 'Base\nTheirs' })).toEqual({
    notes: 'Base\nTheirs\n\nMine',
  });
});

test('keeping both notes loses no word of either', () => {
  const text = fc.array(fc.constantFrom('a', 'b', 'c', ' ', '\n'), { maxLength: 8 });
  const wordsOf = (notes: string) => notes.split(/\s+/).filter(Boolean);
  fc.assert(
    fc.property(text, text, text, fc.boolean(), (start, one, other, isAdded) => {
      const base = start.join('');
      const [mine, theirs] = [one, other].map(end => (isAdded ? base : '') + end.join(''));
      fc.pre(mine !== base && theirs !== base);
      const { notes = theirs } = suggested(
        { notes: mine },
        { notes: theirs },
        { ...opened, notes: base }
      );
      for (const word of wordsOf(`${mine} ${theirs}`)) expect(notes).toContain(word);
    }),
    { seed: 3 }
  );
});

test('exams keep what either added, without what either removed', () => {
  expect(suggested({ examIds: ['a', 'c'] }, { examIds: ['a', 'b', 'd'] })).toEqual({
    examIds: ['a', 'd', 'c'],
  });
});

test('an undo asks for the stage that it would have brought back', () => {
  const moved = { ...opened, stage: 'done', trail: [...opened.trail, { stage: 'done', at: '' }] };
  expect(suggested({ undoMove: true }, { stage: 'aftercare' }, moved)).toEqual({ stage: 'new' });
});

test('on another lead, mine fills only what is blank there', () => {
  const other = { id: 'other', name: 'Ana Maria', notes: '' };
  expect(suggested({ name: 'Ana T', notes: 'Mine' }, other)).toEqual({ notes: 'Mine' });
});
