import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { STAGES } from '../../model';
import { MINUTE_MS, shiftInstant } from '../../time';

import { january, leadDesk } from './leadDesk';

const refusedAs = code => expect.objectContaining({ code });

test('a move writes history, trail and version, and ends the follow-up', () => {
  const desk = leadDesk();
  expect(desk.dueTimes()).toEqual([['follow_up', january(6, '08:00')]]);
  const lead = desk.edit({ stage: 'negotiating' }, january(5, '09:00'));
  expect(lead).toMatchObject({
    version: 2,
    stageChangedAt: january(5, '09:00'),
    firstResponseAt: january(5, '09:00'),
  });
  expect(desk.history).toMatchObject([{ type: 'stage_change', text: 'New → In negotiation' }]);
  expect(desk.dueTimes()).toEqual([]);
});

test('Lost needs a listed reason, is no response, and leaving it clears the reason', () => {
  const desk = leadDesk();
  const at = january(5, '09:00');
  expect(() => desk.edit({ stage: 'lost' }, at)).toThrow(refusedAs('loss_reason_required'));
  expect(() => desk.edit({ stage: 'lost', lossReason: 'Rain' }, at)).toThrow(
    refusedAs('loss_reason_unknown')
  );
  expect(desk.edit({ stage: 'lost', lossReason: 'Price' }, at)).toMatchObject({
    lossReason: 'Price',
    firstResponseAt: null,
  });
  expect(desk.edit({ stage: 'negotiating' }, at).lossReason).toBeNull();
});

describe('appointments', () => {
  test('Scheduled needs a time', () => {
    expect(() => leadDesk().edit({ stage: 'scheduled' }, january(6, '09:00'))).toThrow(
      refusedAs('appointment_required')
    );
  });

  test.each([
    ['09:00', january(7, '10:00'), january(6, '10:00')],
    ['15:00', january(7, '10:00'), january(6, '10:00')],
    ['09:00', january(6, '17:00'), january(6, '09:00')],
  ])('booked at %s for %s, the reminder is due at %s', (time, scheduledAt, dueAt) => {
    const desk = leadDesk();
    desk.edit({ stage: 'scheduled', scheduledAt }, january(6, time));
    expect(desk.dueTimes()).toEqual([['appointment', dueAt]]);
  });

  test('rescheduling replaces the reminder; leaving removes it, but not a member’s own', () => {
    const desk = leadDesk();
    desk.run(
      {
        type: 'addReminder',
        reminderId: 'mine',
        fields: { kind: 'follow_up', dueAt: january(20, '08:00') },
      },
      january(5, '09:00')
    );
    desk.edit({ stage: 'scheduled', scheduledAt: january(8, '10:00') }, january(6, '09:00'));
    const lead = desk.edit({ scheduledAt: january(9, '11:00') }, january(6, '12:00'));
    expect(lead.stageChangedAt).toBe(january(6, '09:00'));
    expect(desk.history.at(-1).text).toBe('Rescheduled (9 Jan 2027, 11:00)');
    expect(desk.dueTimes()).toEqual([
      ['follow_up', january(20, '08:00')],
      ['appointment', january(8, '11:00')],
    ]);
    desk.edit({ stage: 'done' }, january(9, '12:00'));
    expect(desk.dueTimes()).toEqual([['follow_up', january(20, '08:00')]]);
  });
});

describe('undo', () => {
  test('restores the stage before, with its appointment, and history keeps both moves', () => {
    const desk = leadDesk();
    desk.edit({ stage: 'scheduled', scheduledAt: january(20, '10:00') }, january(6, '09:00'));
    desk.edit({ stage: 'lost', lossReason: 'Price' }, january(7, '09:00'));
    expect(desk.edit({ undoMove: true }, january(9, '09:00'))).toMatchObject({
      stage: 'scheduled',
      stageChangedAt: january(6, '09:00'),
      lossReason: null,
    });
    expect(desk.dueTimes()).toEqual([['appointment', january(19, '10:00')]]);
    expect(desk.history).toHaveLength(3);
  });

  test('brings the follow-up back, and is refused with nothing to undo', () => {
    const desk = leadDesk();
    desk.edit({ stage: 'done' }, january(5, '09:00'));
    desk.edit({ undoMove: true }, january(5, '09:00'));
    expect(desk.dueTimes()).toEqual([['follow_up', january(6, '08:00')]]);
    expect(() => desk.edit({ undoMove: true }, january(5, '09:00'))).toThrow(
      refusedAs('nothing_to_undo')
    );
  });

  test.each([
    ['09:05', ['new']],
    ['09:06', ['new', 'done', 'new']],
  ])('moved at 09:00 and back at %s, the trail is %j', (time, stages) => {
    const desk = leadDesk();
    desk.edit({ stage: 'done' }, january(5, '09:00'));
    desk.edit({ stage: 'new' }, january(5, time));
    expect(desk.stages()).toEqual(stages);
  });
});

test('any run of moves, on any clock and each sent twice, leaves a sound lead', () => {
  const step = fc.tuple(fc.constantFrom(...STAGES, 'undo'), fc.integer({ min: -20, max: 20 }));
  fc.assert(
    fc.property(fc.array(step, { maxLength: 25 }), steps => {
      const desk = leadDesk();
      let at = january(5, '09:00');
      for (const [index, [stage, minutes]] of steps.entries()) {
        if (stage === 'undo' && desk.stages().length === 1) continue;
        at = shiftInstant(at, minutes * MINUTE_MS);
        const needs = {
          lost: { lossReason: 'Price' },
          scheduled: { scheduledAt: january(20, '10:00') },
        };
        const changes = stage === 'undo' ? { undoMove: true } : { stage, ...needs[stage] };
        const lead = desk.edit(changes, at, { key: `step ${index}` });

        expect(desk.edit(changes, at, { key: `step ${index}` })).toBe(lead);
        expect(lead.trail.at(-1)).toMatchObject({ stage: lead.stage, at: lead.stageChangedAt });
        expect(lead.version).toBe(1 + desk.history.length);
        expect(lead.lossReason !== null).toBe(lead.stage === 'lost');
        const appointments = desk.dueTimes().filter(([kind]) => kind === 'appointment');
        expect(appointments).toHaveLength(lead.stage === 'scheduled' ? 1 : 0);
        for (const times of [lead.trail, desk.history].map(list => list.map(each => each.at))) {
          expect(times).toEqual(times.toSorted());
        }
      }
    }),
    { seed: 1, numRuns: 300 }
  );
});
