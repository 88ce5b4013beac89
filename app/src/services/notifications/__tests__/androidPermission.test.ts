import { phone } from '@/__tests__/support/phoneNotifications';

import { notifier } from '..';

// From Android 13, notifications start off, and expo-notifications reports that as a refusal.
jest.mock('expo-notifications', () => {
  const { expoNotifications } = jest.requireActual('@/__tests__/support/phoneNotifications');
  return {
    ...expoNotifications,
    async getPermissionsAsync() {
      const answer = await expoNotifications.getPermissionsAsync();
      return { ...answer, status: answer.granted ? 'granted' : 'denied' };
    },
  };
});

test('a new install asks, although it is reported as denied', async () => {
  phone.permission = 'undetermined';
  await notifier.register();
  expect(await notifier.permission()).toBe('granted');
});
