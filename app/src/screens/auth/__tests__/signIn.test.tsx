import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';

import { renderInApp } from '@/__tests__/support/render';
import { visitProvider } from '@/services/accounts/visitProvider';
import { api } from '@/services/api';
import { session } from '@/services/session';

import { AcceptInviteScreen } from '../AcceptInviteScreen';
import { SignInScreen } from '../SignInScreen';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const press = name => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => {
  jest.spyOn(api, 'get').mockResolvedValue({ data: { providers: ['apple'] } });
  jest.spyOn(api, 'post').mockResolvedValue({ data: { token: 'issued' } });
  jest.spyOn(session, 'signIn').mockResolvedValue();
});
afterEach(() => jest.restoreAllMocks());

test('a phone sends the password only once the server’s address is good', async () => {
  await renderInApp(<SignInScreen />);
  await screen.findByRole('button', { name: 'Continue with Apple' });
  type('Server address', 'not an address');
  type('Email', 'Marta@example.com');
  type('Password', 'a good password');
  press('Sign in');

  await screen.findByText(/Enter the server’s address/);
  expect(api.post).not.toHaveBeenCalled();

  type('Server address', 'crm.example.com');
  press('Sign in');

  await waitFor(() => expect(session.signIn).toHaveBeenCalledWith('issued'));
  expect(session.connection().serverUrl).toBe('https://crm.example.com');
  expect(api.post).toHaveBeenCalledWith(
    '/auth/login',
    expect.objectContaining({ email: 'marta@example.com', deviceName: expect.any(String) })
  );
});

test('a pasted invite names the server', async () => {
  const navigation = { setParams: jest.fn() };
  await renderInApp(<AcceptInviteScreen route={{}} navigation={navigation} />);
  type('Invite link', 'Join us\nhttps://aurora.example.com/app/invite?code=abc');
  press('Continue');

  await waitFor(() => expect(navigation.setParams).toHaveBeenCalledWith({ code: 'abc' }));
  expect(session.connection().serverUrl).toBe('https://aurora.example.com');
});

test.each([
  [{ type: 'success', url: 'cliniccrm://social?code=abc' }, { code: 'abc' }],
  [{ type: 'success', url: 'cliniccrm://social' }, { code: undefined }],
  [{ type: 'cancel' }, null],
])('the system’s sign-in sheet ends with %o', async (result, answer) => {
  openAuthSessionAsync.mockResolvedValue(result);
  expect(await visitProvider('https://clinic.test/start?provider=apple')).toEqual(answer);
});
