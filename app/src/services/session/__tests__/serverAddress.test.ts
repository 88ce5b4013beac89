import { readServerAddress } from '../serverAddress';

test.each([
  ['crm.example.com', 'https://crm.example.com'],
  ['  HTTPS://CRM.example.com/ ', 'https://crm.example.com'],
  ['crm.example.com:8443', 'https://crm.example.com:8443'],
  ['https://crm.example.com/app/invite?code=abc', 'https://crm.example.com'],
])('%s is %s', (typed, address) => {
  expect(readServerAddress(typed, false)).toBe(address);
});

test.each(['', 'two words', 'ftp://crm.example.com', 'ana@example.com'])(
  '"%s" is refused',
  typed => {
    expect(() => readServerAddress(typed, true)).toThrow('Enter the server’s address');
  }
);

test('only a development build takes plain HTTP', () => {
  expect(readServerAddress('http://crm.example.com:3000', true)).toBe(
    'http://crm.example.com:3000'
  );
  expect(() => readServerAddress('http://crm.example.com', false)).toThrow('https://');
});
