import { DAY_MS, toInstant } from '@clinic-crm/core/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { phone } from '@/__tests__/support/phoneNotifications';
import { renderTabs } from '@/__tests__/support/render';
import { aLead, aReminder, STAFF } from '@/__tests__/support/rows';

const inDays = days => toInstant(Date.now() + days * DAY_MS);

beforeEach(() => phone.reset());

test('an overdue reminder is snoozed and then done, and its notification follows', async () => {
  const lead = aLead();
  const reminder = aReminder(lead, inDays(-3));
  await renderTabs('reminders', { leads: [lead], reminders: [reminder] });
  expect(await screen.findByText('Overdue')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Snooze 1 day: Ana Teste' }));
  expect(await screen.findByText('Upcoming')).toBeOnTheScreen();
  expect(screen.getByText('pending')).toBeOnTheScreen();
  await waitFor(() => expect([...phone.scheduled.keys()]).toEqual([reminder.id]));
  expect(JSON.stringify(phone.scheduled.get(reminder.id))).not.toContain('Ana');

  fireEvent.press(screen.getByRole('button', { name: 'Mark done: Ana Teste' }));
  expect(await screen.findByText('No open reminders')).toBeOnTheScreen();
  await waitFor(() => expect(phone.scheduled.size).toBe(0));
});

test("the phone is given the member's own 60 soonest reminders", async () => {
  const [mine, theirs] = [aLead(), aLead({ ownerId: STAFF.id })];
  const reminders = Array.from({ length: 70 }, (_, index) => aReminder(mine, inDays(index + 2)));
  await renderTabs('reminders', {
    leads: [mine, theirs],
    reminders: [aReminder(theirs, inDays(1)), ...reminders],
  });
  const soonest = reminders.slice(0, 60).map(({ id }) => id);
  await waitFor(() => expect([...phone.scheduled.keys()]).toEqual(soonest));
});

test('a refused permission leaves the list, with a banner to the system settings', async () => {
  Object.assign(phone, { permission: 'undetermined', answer: 'denied' });
  const lead = aLead();
  await renderTabs('reminders', { leads: [lead], reminders: [aReminder(lead, inDays(2))] });
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByText('Ana Teste')).toBeOnTheScreen();
  expect(phone.scheduled.size).toBe(0);
});
