import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readDelivery, whatsAppLinkSchema } from '..';
import { parseInput } from '../../schemas';

const receiver = { line: '+5531988887777', language: 'pt-BR', now: '2027-01-06T15:00:00.000Z' };
const change = (messages, value = {}) => ({ field: 'messages', value: { messages, ...value } });
const read = (...changes) =>
  readDelivery({ entry: changes.map(each => ({ changes: [each] })) }, receiver);
const message = fields => ({
  id: 'wamid.1',
  from: '5511912345678',
  timestamp: '1700000000',
  ...fields,
});

test.each([
  ['image', { caption: 'Pedido' }, '[Foto] Pedido'],
  ['document', { filename: 'guia.pdf' }, '[Documento] guia.pdf'],
  ['audio', { voice: true }, '[Mensagem de voz]'],
  ['location', { latitude: -23.5, longitude: -46.6 }, '[Localização] -23.5, -46.6'],
  [
    'contacts',
    [{ name: { formatted_name: 'Rui' }, phones: [{ phone: '+351 1' }] }],
    '[Contato] Rui +351 1',
  ],
  ['reaction', {}, '[Reação removida]'],
  ['button', { text: 'Sim' }, 'Sim'],
  ['interactive', { type: 'list_reply', list_reply: { title: 'Manhã' } }, 'Manhã'],
  [
    'interactive',
    { type: 'nfm_reply', nfm_reply: { response_json: '{"dias":["seg"]}' } },
    '[Formulário] dias: ["seg"]',
  ],
  ['edit', { message: { type: 'text', text: { body: 'às 10' } } }, '[Mensagem editada] às 10'],
  ['request_welcome', undefined, '[Abriu a conversa]'],
  ['hologram', {}, '[Mensagem que só o WhatsApp mostra]'],
  ['text', { body: 'a\0b' }, 'a\ufffdb'],
])('words a message of type %s', (type, content, text) => {
  expect(read(change([message({ type, [type]: content })]))).toMatchObject([{ text }]);
});

test.each([
  ['553188887777', '+5531988887777'],
  ['551133334444', '+551133334444'],
  ['5555991234567', '+5555991234567'],
  ['351912345678', '+351912345678'],
  ['11912345678', '+11912345678'],
])('the sender %s is %s', (from, phone) => {
  expect(read(change([message({ from })]))).toMatchObject([{ patient: { phone } }]);
});

test('reads every entry, oldest first and never in the future', () => {
  const metadata = { display_phone_number: '553188887777' };
  const messages = read(
    change([message({ id: 'late', timestamp: '9999999999' })], { metadata }),
    change([message({ id: 'early' })])
  );
  expect(messages).toMatchObject([{ key: 'early' }, { key: 'late', at: receiver.now }]);
});

test('no content makes it throw, or leaves a message without words', () => {
  const type = fc.constantFrom(
    'text',
    'image',
    'contacts',
    'order',
    'interactive',
    'edit',
    'location'
  );
  fc.assert(
    fc.property(type, fc.jsonValue(), (name, json) => {
      const [{ text }] = read(
        change([message({ type: name, [name]: json, referral: json, timestamp: json })], {
          contacts: json,
        })
      );
      expect(text).not.toBe('');
    }),
    { seed: 7 }
  );
});

test("a link takes Meta's test numbers and toll-free lines, but no mistyped mobile", () => {
  const numberOf = number => parseInput(whatsAppLinkSchema, { number, appSecret: 's' }).number;
  expect(numberOf('+1 555 078 3881')).toBe('+15550783881');
  expect(numberOf('+55 800 123 4567')).toBe('+558001234567');
  expect(() => numberOf('+55 11 91234-56')).toThrow('correcting');
});
