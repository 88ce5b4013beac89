import { HOUR_MS, toInstant } from '@clinic-crm/core/time';

import { phone } from '@/__tests__/support/phoneNotifications';

import { clearNotifications, notifier, updateNotifications } from '..';

const reminder = (id, dueAt) => ({
  id,
  leadId: `lead-${id}`,
  kind: 'follow_up',
  dueAt: toInstant(dueAt),
});

function update(reminders, now = Date.now()) {
  const isDue = ({ dueAt }) => Date.parse(dueAt) <= now;
  return updateNotifications(async () => ({
    now,
    due: reminders.filter(isDue),
    coming: reminders.filter(each => !isDue(each)),
  }));
}

beforeEach(async () => {
  await clearNotifications();
  phone.reset();
});

test('a coming reminder is scheduled, follows a new time, and goes when it is done', async () => {
  const soon = Date.now() + HOUR_MS;
  await update([reminder('a', soon)]);
  expect(phone.scheduled.get('a').trigger.date).toBe(soon);
  await update([reminder('a', soon + HOUR_MS)]);
  expect(phone.scheduled.get('a').trigger.date).toBe(soon + HOUR_MS);
  await update([]);
  expect(phone.scheduled.size).toBe(0);
  expect(phone.rings).toBe(0);
});

test('a due reminder rings at once, one time, even if the server moves it back a little', async () => {
  const dueAt = Date.now() - 1000;
  await update([reminder('a', dueAt)]);
  await update([reminder('a', dueAt)]);
  await update([reminder('a', dueAt - 500)]);
  expect(phone.rings).toBe(1);
  await update([]);
  expect(phone.shown.size).toBe(0);
});

test('one that the phone rang on schedule does not ring again', async () => {
  const dueAt = Date.now() - HOUR_MS;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(dueAt - HOUR_MS);
  await update([reminder('a', dueAt)]);
  clock.mockRestore();
  phone.scheduled.clear();
  await update([reminder('a', dueAt)]);
  expect(phone.rings).toBe(0);
});

test('one snoozed elsewhere rings again if its new time passed while this phone was away', async () => {
  const now = Date.now();
  await update([reminder('a', now - 30 * HOUR_MS)], now - 29 * HOUR_MS);
  await update([reminder('a', now - 6 * HOUR_MS)]);
  expect(phone.rings).toBe(2);
});

test('what the phone forgot is scheduled again', async () => {
  const coming = [reminder('a', Date.now() + HOUR_MS)];
  await update(coming);
  phone.scheduled.clear();
  await update(coming);
  expect([...phone.scheduled.keys()]).toEqual(['a']);
});

test('a backlog rings five times, and no more later', async () => {
  const backlog = Array.from({ length: 40 }, (_, index) =>
    reminder(`r${index}`, Date.now() - HOUR_MS)
  );
  await update(backlog);
  await update(backlog.slice(1));
  expect(phone.rings).toBe(5);
});

test('clearing waits for an update that is under way', async () => {
  void update([reminder('a', Date.now() + HOUR_MS), reminder('b', Date.now() - HOUR_MS)]);
  await clearNotifications();
  expect(phone.rings).toBe(1);
  expect(phone.scheduled.size + phone.shown.size).toBe(0);
});

test('the tap that started the app is followed once', async () => {
  await update([reminder('a', Date.now() - 1000)]);
  phone.tap('a');
  const open = jest.fn();
  notifier.onOpen(open)();
  notifier.onOpen(open)();
  expect(open.mock.calls).toEqual([['lead-a']]);
});

test('registering asks once, and has no token without a push vendor', async () => {
  Object.assign(phone, { permission: 'undetermined', answer: 'denied' });
  expect(await notifier.register()).toBeNull();
  phone.answer = 'granted';
  await notifier.register();
  expect(await notifier.permission()).toBe('denied');
});
