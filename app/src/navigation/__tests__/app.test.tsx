import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

import { phone } from '@/__tests__/support/phoneNotifications';
import { ADMIN, aLead, aReminder, CLINIC } from '@/__tests__/support/rows';
import { session } from '@/services/session';

import { App } from '../../../App';

// The whole app as a phone starts it. Only the network and the native SQLite are replaced.
const mockServer = { answer: undefined };
jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  axios.defaults.adapter = async request => {
    const { status, body } = mockServer.answer(request) ?? {};
    const response = status && { status, data: JSON.stringify(body), headers: {} };
    if (status === 200) return response;
    throw new axios.AxiosError('Failed', undefined, request, undefined, response);
  };
  return axios;
});
jest.mock('@/services/sync/liveLink');
jest.mock('@/services/replica/expoSqlite', () => ({
  openExpoSqlite: async () =>
    jest.requireActual('@/services/sync/__tests__/support/nodeSqlite').openNodeSqlite(),
}));

const lead = aLead();
const otherLead = aLead({ name: 'Bruno Lima', phone: '+5521998765432' });
const reminder = aReminder(lead, new Date(Date.now() - 1000).toISOString());
const membership = {
  clinicId: CLINIC.id,
  memberId: ADMIN.id,
  role: 'admin',
  active: true,
  subscriptionStatus: 'active',
};

function serveClinic({ url }) {
  const page = {
    removed: [],
    cursor: '1',
    more: false,
    remaining: 0,
    anchor: 'a',
    serverTime: new Date(),
  };
  const rows = {
    clinic: CLINIC,
    members: [ADMIN],
    exams: [],
    leads: [lead, otherLead],
    reminders: [reminder],
    interactions: [],
  };
  return { status: 200, body: url === '/me' ? { membership } : { ...page, ...rows } };
}

async function startSignedIn() {
  mockServer.answer = serveClinic;
  await AsyncStorage.multiSet([
    ['device-id', ADMIN.id],
    ['server-url', 'https://clinic.test'],
  ]);
  await SecureStore.setItemAsync('credential', JSON.stringify({ token: 'secret', membership }));
  render(<App />);
  await screen.findByText('Ana Teste');
}

beforeEach(async () => {
  await AsyncStorage.clear();
  phone.reset();
});

test('a first run discards a token that the keychain kept from an earlier install', async () => {
  await SecureStore.setItemAsync('credential', JSON.stringify({ token: 'old', membership }));
  render(<App />);
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync('credential')).toBeNull();
});

test('a cold start without a connection opens the board', async () => {
  await startSignedIn();
  screen.unmount();
  mockServer.answer = () => undefined;
  render(<App />);
  expect(await screen.findByText(/Offline/)).toBeOnTheScreen();
  expect(await screen.findByText('Ana Teste')).toBeOnTheScreen();
});

test('a tap on a notification opens its lead', async () => {
  await startSignedIn();
  await waitFor(() => expect(phone.shown.has(reminder.id)).toBe(true));
  act(() => phone.tap(reminder.id));
  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));
  expect(await screen.findByText('Ana Teste')).toBeOnTheScreen();
});

test('a tap on a notification keeps the note being typed on another lead', async () => {
  await startSignedIn();
  await waitFor(() => expect(phone.shown.has(reminder.id)).toBe(true));
  fireEvent.press(screen.getByText('Bruno Lima'));
  fireEvent.press(await screen.findByRole('button', { name: 'Log interaction' }));
  fireEvent.changeText(await screen.findByLabelText('What happened'), 'Half typed');

  act(() => phone.tap(reminder.id));
  await screen.findByRole('heading', { name: 'Ana Teste' });
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByDisplayValue('Half typed')).toBeOnTheScreen();
});

test('a 401 clears the token and the notifications', async () => {
  await startSignedIn();
  await waitFor(() => expect(phone.shown.size).toBe(1));
  mockServer.answer = () => ({
    status: 401,
    body: { error: { code: 'unauthenticated', message: '' } },
  });
  session.refreshQuietly();
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync('credential')).toBeNull();
  await waitFor(() => expect(phone.shown.size).toBe(0));
});

test('a late 401 for an earlier token leaves the session alone', async () => {
  await startSignedIn();
  session.reportRefusal('unauthenticated', 'earlier');
  await act(() => session.refresh());
  expect(session.connection().token).toBe('secret');
});

test('a wipe that closing the app interrupted is finished at the next start', async () => {
  await AsyncStorage.setItem('owed-wipe', '{}');
  phone.shown.set('left-behind', {});
  render(<App />);
  await screen.findByRole('button', { name: 'Sign in' });
  expect(phone.shown.size).toBe(0);
  expect(await AsyncStorage.getItem('owed-wipe')).toBeNull();
});
