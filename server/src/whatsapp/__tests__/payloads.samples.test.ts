import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer } from '../../testing/testServer';
import { textDelivery } from '../testDelivery';

import { linkWhatsApp } from './support';

const folder = join(process.env.SAMPLES_DIR, 'whatsapp');
const cases = readdirSync(folder)
  .filter(file => file.endsWith('.json'))
  .flatMap(file =>
    Object.entries(JSON.parse(readFileSync(join(folder, file), 'utf8'))).map(([name, body]) => [
      `${file.slice(0, -5)}/${name}`,
      body,
    ])
  );

const UNSUPPORTED = '[Message that only WhatsApp can show]';
/** What each payload adds to a new lead's history. The others make no lead. */
const TEXTS = {
  'call_permission_update/accept': '[Allowed calls]',
  'call_permission_update/reject': '[Refused calls]',
  'callback_button/button': 'title',
  'callback_button/quick_reply': 'title',
  'callback_button/quick_reply_without_context': 'title',
  'callback_selection/callback': 'title',
  'callback_selection/description': 'title · description',
  'deleted_message/revoke': '[Deleted a message]',
  'edited_message/image': '[Edited message] [Photo] Updated image caption',
  'flow_completion/completion': expect.stringMatching(
    /^\[Form\] comment_text: Comment Text\ndelivery_rating: 4\npurchase/
  ),
  'flow_completion/without_flow_token': expect.stringContaining(
    '[Form] comment_text: Comment Text'
  ),
  'message/text': 'Body Text',
  'message/image': '[Photo]',
  'message/media_with_url': '[Photo]',
  'message/video': '[Video] caption',
  'message/document': '[Document] filename.pdf · caption',
  'message/audio': '[Audio]',
  'message/voice': '[Voice message]',
  'message/static_sticker': '[Sticker]',
  'message/animated_sticker': '[Sticker]',
  'message/reaction': '[Reaction] 😮',
  'message/unreaction_empty': '[Reaction removed]',
  'message/unreaction_no_emoji': '[Reaction removed]',
  'message/current_location': '[Location] 12.25089, 43.90539',
  'message/chosen_location': expect.stringContaining('[Location] Facebook HQ · 1 Hacker Way'),
  'message/contacts': expect.stringContaining('[Contact] Chandler Bing +1 555-555-5555 · Monica'),
  'message/order': '[Order] 3 × HAMBURGER, 2 × FRENCH_FRIES, 2 × SODA',
  'message/unsupported': UNSUPPORTED,
  'message/unsupported_with_type': UNSUPPORTED,
  'message/reply': 'replied text',
  'message/forwarded': 'forwarded text',
  'message/forwarded_many_times': 'text forwarded many times',
  'message/interactive_message_with_err': UNSUPPORTED,
  'message/referral': 'BODY\n[From the ad] AD_TITLE',
};
/** These only add to a lead that exists. */
const TEXTS_WHEN_KNOWN = {
  'outgoing_message/text': 'Test message',
  'outgoing_message/delete': '[Deleted a message]',
  'outgoing_message/edit': '[Edited message] Text was edited',
  'system/phone_number_change': '[Changed number] User A changed from 972987654321 to 972912345678',
};

let server;
beforeAll(async () => {
  server = await startTestServer({ engine: 'memory' });
});
afterAll(() => server.close());

async function clinicFor(body) {
  const line = /"display_phone_number":"(\d+)"/.exec(JSON.stringify(body))?.[1];
  return linkWhatsApp(server, await server.addClinic(), line && `+${line}`);
}

test('every payload is there', () => {
  expect(cases.map(([name]) => name)).toEqual(
    expect.arrayContaining(Object.keys({ ...TEXTS, ...TEXTS_WHEN_KNOWN }))
  );
});

test.each(cases)('%s', async (name, body) => {
  const clinic = await clinicFor(body);
  expect(await clinic.deliver(body)).toBe(200);

  const text = TEXTS[name];
  expect(await clinic.history()).toMatchObject(text ? [{ type: 'inbound_message', text }] : []);
  expect(await clinic.leads()).toMatchObject(
    text ? [{ name: 'Test Name', source: 'whatsapp' }] : []
  );
});

test.each(cases.filter(([name]) => name in TEXTS_WHEN_KNOWN))(
  '%s, for a known lead',
  async (name, body) => {
    const clinic = await clinicFor(body);
    await clinic.deliver(
      textDelivery(['972987654321', '972123456789'].map(from => ({ from, text: 'Hi' })))
    );
    await clinic.deliver(body);

    expect((await clinic.history()).map(({ text }) => text)).toEqual([
      TEXTS_WHEN_KNOWN[name],
      'Hi',
      'Hi',
    ]);
  }
);
