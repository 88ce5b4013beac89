import { expect, test } from 'vitest';

import { readBoard } from '@/services/replica/boardQueries';

import { addLead } from '../../server/src/testing/leadCalls';
import { onEachEngine } from '../../server/src/testing/onEachEngine';

import { OFFLINE, ONLINE } from './support/testDevice';
import { clinicWithDevice } from './support/world';

const UNFILTERED = { ownerId: null, source: null, examId: null };

onEachEngine('the board', kit => {
  test('reuses untouched cards, and shows every change to the others', async () => {
    const { admin, device, lead, colleagueEdits } = await clinicWithDevice(kit.server);
    const untouched = await addLead(admin, { name: 'Bruno' });
    await device.sync();
    const read = earlier => device.engine.read(db => readBoard(db, UNFILTERED, () => 5, earlier));
    const cardOf = (columns, { id }) => columns.flatMap(c => c.leads).find(l => l.id === id);
    const first = await read([]);
    let board = first;
    async function cardAfter(change) {
      await change();
      await device.sync();
      board = await read(board);
      expect(board).toEqual(await read([]));
      expect(cardOf(board, untouched)).toBe(cardOf(first, untouched));
      return cardOf(board, lead);
    }

    expect(await cardAfter(() => colleagueEdits({ name: 'Ana B' }))).toMatchObject({
      name: 'Ana B',
    });
    device.network = OFFLINE;
    for (const notes of ['One', 'Two']) {
      expect(await cardAfter(() => device.edit(lead.id, { notes }))).toMatchObject({ notes });
    }
    device.network = ONLINE;
    const refused = await cardAfter(() => colleagueEdits({ notes: 'Theirs' }));
    expect(refused).toMatchObject({ notes: 'Theirs', pending: false });
    expect(await cardAfter(() => admin.post(`/leads/${lead.id}/erase`))).toBeUndefined();
  });
});
