import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderTabs } from '@/__tests__/support/render';
import { aLead, CLINIC, STAFF } from '@/__tests__/support/rows';
import { findLead } from '@/services/replica';

const lead = aLead({ notes: 'Base' });

async function editNotes(engine) {
  await act(async () => {
    await engine.edit(await engine.read(db => findLead(db, lead.id)), { notes: 'Mine' });
    await engine.idle();
  });
}

test('the status line counts offline work, and opens the list of it', async () => {
  const { engine } = await renderTabs('funnel', { leads: [lead] });
  await editNotes(engine);
  fireEvent.press(await screen.findByRole('button', { name: 'Sync: Offline · 1 pending' }));
  expect(await screen.findByText('Change to Ana Teste')).toBeOnTheScreen();
  expect(screen.getByText('Notes: Mine')).toBeOnTheScreen();
});

test('a conflict opens its sheet over any screen, and Apply queues the edit again', async () => {
  const error = { code: 'version_conflict', message: '' };
  const answer = { error, lead: { ...lead, updatedBy: STAFF.id } };
  const replies = [{ kind: 'refused', status: 409, answer }];
  const transport = async () => replies.shift() ?? { kind: 'unreachable' };
  const { engine } = await renderTabs('funnel', { leads: [lead], transport });
  await editNotes(engine);

  expect(await screen.findByText('Updated by another member')).toBeOnTheScreen();
  expect(screen.getByText(/^Sam Staff changed Ana Teste/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Apply' }));
  await waitFor(() => expect(screen.queryByText('Updated by another member')).toBeNull());
  expect(engine.standing).toMatchObject({ pending: 1, review: 0 });
});

test('an edit that the server failed on is compared with my later one before it goes again', async () => {
  const page = {
    ...{ leads: [{ ...lead, notes: 'My later notes', version: 2 }], clinic: CLINIC },
    ...{ members: [], exams: [], reminders: [], interactions: [], removed: [] },
    ...{ cursor: 'next', anchor: 'next', more: false, serverTime: new Date().toISOString() },
  };
  const transport = async ({ method }) =>
    method === 'GET' ? { kind: 'accepted', body: page } : { kind: 'refused', status: 500 };
  const { engine } = await renderTabs('funnel', { leads: [lead], transport });
  await editNotes(engine);
  await act(async () => {
    for (let round = 0; round < 5; round++) await engine.syncNow();
  });

  expect(await screen.findByText('My later notes')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Keep both/ })).toBeChecked();
});
