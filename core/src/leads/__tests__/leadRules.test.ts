import { expect, test } from 'vitest';

import {
  importLead,
  isWaitingForReply,
  leadForMessage,
  leadFromWhatsApp,
  mergeLeads,
  recordMessage,
} from '..';

import { directory, january, leadDesk } from './leadDesk';

const at = january(6, '09:00');
const context = { ...directory, memberId: 'admin', key: 'key', at };

test('only a change to the lead’s own fields raises its version', () => {
  const desk = leadDesk();
  expect(desk.edit({ name: 'Ana', examIds: [] }, at).version).toBe(1);
  expect(desk.log('call', at).version).toBe(1);
  expect(desk.edit({ notes: 'Mornings' }, at, { memberId: 'staff' })).toMatchObject({
    version: 2,
    updatedBy: 'staff',
  });
});

test('open reminders follow a new owner, who must be active', () => {
  const desk = leadDesk();
  expect(() => desk.edit({ ownerId: 'gone' }, at)).toThrow('not an active member');
  desk.edit({ ownerId: 'staff' }, at);
  expect(desk.rows.reminders).toMatchObject([{ memberId: 'staff' }]);
});

test('whoever reopens a deactivated member’s lead gets its reminder', () => {
  const desk = leadDesk({ ownerId: 'staff' });
  desk.edit({ stage: 'done' }, at);
  const members = directory.members.map(each => ({ ...each, active: each.id !== 'staff' }));
  desk.edit({ stage: 'scheduled', scheduledAt: january(20, '10:00') }, at, { members });
  expect(desk.rows.reminders).toMatchObject([{ kind: 'appointment', memberId: 'admin' }]);
});

test('a lead keeps an exam that was archived, but cannot gain one', () => {
  const desk = leadDesk({ examIds: ['mri'] });
  const exams = directory.exams.map(exam => ({ ...exam, archived: exam.id !== 'ct' }));
  expect(desk.edit({ examIds: ['mri', 'ct'] }, at, { exams }).examIds).toEqual(['mri', 'ct']);
  expect(() => desk.edit({ examIds: ['old'] }, at)).toThrow('not in the catalog');
});

test('staff delete only their own leads, and a deleted lead takes no command', () => {
  const asStaff = { memberId: 'staff' };
  expect(() => leadDesk().run({ type: 'deleteLead' }, at, asStaff)).toThrow('Only an admin');
  const desk = leadDesk({ ownerId: 'staff' });
  expect(desk.run({ type: 'deleteLead' }, at, asStaff).deleted).toBe(true);
  expect(desk.rows.reminders).toEqual([]);
  expect(() => desk.log('note', at)).toThrow('no longer exists');
});

test('a note ends the wait for a reply, but is no response', () => {
  const desk = leadDesk();
  desk.rows.lead = recordMessage(desk.rows.lead, {
    key: 'm',
    text: 'Oi',
    at,
    direction: 'inbound',
  }).lead;
  expect(isWaitingForReply(desk.rows.lead)).toBe(true);
  const lead = desk.log('note', january(6, '09:10'));
  expect([isWaitingForReply(lead), lead.firstResponseAt, lead.lastContactAt]).toEqual([
    false,
    null,
    at,
  ]);
});

test('a WhatsApp lead goes to the longest-standing active admin, and long text is split', () => {
  const { lead } = leadFromWhatsApp(
    { id: 'lead', name: 'Ana', phone: null, createdAt: at },
    directory
  );
  const outcome = recordMessage(lead, {
    key: 'm',
    text: 'a'.repeat(4100),
    at,
    direction: 'inbound',
  });
  expect(outcome.lead).toMatchObject({ ownerId: 'admin', source: 'whatsapp', version: 1 });
  expect(outcome.interactions.map(({ text }) => text.length)).toEqual([2000, 2000, 100]);
});

test('a message goes to the most recently active open lead, else the newest', () => {
  const { lead } = leadDesk().rows;
  const done = { ...lead, id: 'done', stage: 'done', createdAt: january(9, '08:00') };
  const lost = { ...lead, id: 'lost', stage: 'lost', lastActionAt: january(10, '08:00') };
  const busy = { ...lead, id: 'busy', lastActionAt: at };
  expect(leadForMessage([done, lead, busy, lost]).id).toBe('busy');
  expect(leadForMessage([lost, done]).id).toBe('done');
});

test('an imported lead gets no follow-up, but a coming appointment is reminded of', () => {
  const row = {
    id: 'lead',
    name: 'Ana',
    phone: '+5511912345678',
    source: 'other',
    examIds: [],
    ownerId: 'admin',
    notes: '',
    createdAt: january(1, '08:00'),
  };
  expect(importLead({ ...row, stage: 'new' }, context).reminders).toEqual([]);
  const { reminders } = importLead(
    { ...row, stage: 'scheduled', scheduledAt: january(9, '10:00') },
    context
  );
  expect(reminders).toMatchObject([{ kind: 'appointment', dueAt: january(8, '10:00') }]);
});

test.each([
  ['Pedro', 'Pedro: (11) 91234-5678'],
  ['ÁNA', ''],
])('merging %s into Ana, on one phone, leaves the notes %j', (name, notes) => {
  const other = leadDesk({ name }, 'other');
  expect(mergeLeads(leadDesk().rows, other.rows, context).lead.notes).toBe(notes);
});

test('a merge keeps the lead’s own stage, and both leads’ notes, exams, phones and reminders', () => {
  const kept = leadDesk({ notes: 'Mornings', examIds: ['mri'] });
  const other = leadDesk(
    { notes: 'Quote', examIds: ['ct', 'mri'], phone: '+5521912345678' },
    'other'
  );
  other.edit({ stage: 'scheduled', scheduledAt: january(9, '10:00') }, at);
  const { lead, reminders } = mergeLeads(kept.rows, other.rows, context);
  expect(lead).toMatchObject({
    stage: 'new',
    version: 2,
    examIds: ['mri', 'ct'],
    notes: 'Mornings\n\nQuote\n\nAna: (21) 91234-5678',
  });
  expect(reminders).toMatchObject([{ leadId: 'lead', kind: 'appointment' }]);
});
