import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@clinic-crm/core/time';
import { expect, test } from 'vitest';

import { importFile } from '../../imports/__tests__/support';
import { addLead } from '../../testing/leadCalls';
import { onEachEngine } from '../../testing/onEachEngine';
import { SIGNATURE_HEADER, signatureOf } from '../signature';
import { deliveryOf, postSigned, textDelivery } from '../testDelivery';

import { APP_SECRET, linkWhatsApp } from './support';

const ANA = '5511912345678';
const message = (fields, body = 'Oi') => ({
  id: `wamid.${randomUUID()}`,
  timestamp: String(Math.floor(Date.now() / 1000) - 60),
  type: 'text',
  text: { body },
  ...fields,
});
const inbound = (...messages) => deliveryOf({ messages });
const textsOf = async clinic => (await clinic.history()).map(({ text }) => text);

onEachEngine('the WhatsApp webhook', kit => {
  const linked = async () => linkWhatsApp(kit.server, await kit.server.addClinic());

  test('answers the handshake only for its own token', async () => {
    const [clinic, other] = [await linked(), await linked()];
    const shake = token =>
      kit.server.anonymous.get(
        `${clinic.webhookPath}?hub.mode=subscribe&hub.verify_token=${token}&hub.challenge=%3Cb%3E42`
      );

    const answer = await shake(clinic.verifyToken);
    expect(answer).toMatchObject({ status: 200, body: '<b>42' });
    expect(answer.headers.get('content-type')).toContain('text/plain');
    expect((await shake(other.verifyToken)).status).toBe(403);
  });

  test('takes only bytes signed with the secret of a linked clinic', async () => {
    const clinic = await linked();
    const delivery = textDelivery([{ from: ANA, text: 'Olá' }]);
    const raw = JSON.stringify(delivery, null, 1).replace('á', '\\u00e1');
    const post = async (body, headers) =>
      (await kit.server.anonymous.post(clinic.webhookPath, body, headers)).status;
    const signed = body => ({ [SIGNATURE_HEADER]: signatureOf(body, APP_SECRET) });

    expect(await post(raw)).toBe(403);
    expect(await post(raw, signed(JSON.stringify(delivery)))).toBe(403);
    expect(
      (await postSigned(kit.server.url + clinic.webhookPath, 'another', delivery)).status
    ).toBe(403);
    expect(await post('{', signed('{'))).toBe(400);
    expect(await clinic.leads()).toEqual([]);

    expect(await post(raw, signed(raw))).toBe(200);
    expect(await textsOf(clinic)).toEqual(['Olá']);
    expect((await clinic.admin.delete('/clinic/whatsapp')).status).toBe(204);
    expect(await post(raw, signed(raw))).toBe(403);
  });

  test('shows its status, and never its secret', async () => {
    const unlinked = await kit.server.addClinic();
    expect((await unlinked.admin.get('/clinic/whatsapp')).body).toEqual({ link: null });
    const clinic = await linkWhatsApp(kit.server, unlinked);
    const status = () => clinic.admin.get('/clinic/whatsapp');

    expect((await status()).body.link).toMatchObject({
      number: '+551133330000',
      lastMessageAt: null,
    });
    await clinic.deliver(inbound(message({ from: ANA })));
    expect((await status()).body.link.lastMessageAt).toEqual(expect.any(String));
    expect((await status()).bytes.toString()).not.toContain(APP_SECRET);
  });

  test('an unknown number makes one lead, however its messages are batched, raced or repeated', async () => {
    const clinic = await linked();
    const first = textDelivery([
      { from: ANA, name: 'Ana', text: 'um' },
      { from: ANA, name: 'Ana', text: 'dois' },
    ]);
    const second = textDelivery([{ from: ANA, name: 'Ana', text: 'três' }]);
    expect(await Promise.all([first, second, first].map(clinic.deliver))).toEqual([200, 200, 200]);

    expect(await clinic.leads()).toMatchObject([
      {
        name: 'Ana',
        phone: `+${ANA}`,
        source: 'whatsapp',
        stage: 'new',
        ownerId: clinic.admin.memberId,
      },
    ]);
    expect((await textsOf(clinic)).filter(text => text !== 'três')).toEqual(['um', 'dois']);
    expect(await clinic.history()).toHaveLength(3);
    expect(await clinic.store.select('reminders').select('kind').execute()).toEqual([
      { kind: 'follow_up' },
    ]);
  });

  test('a known number, with or without its ninth digit, only adds history', async () => {
    const clinic = await linked();
    await importFile(
      clinic.admin,
      'Name,Phone\nMóvel,(49) 98888-7777\nEstranho,(54) 98888-7777\nFixo,(11) 3333-4444'
    );
    const senders = ['554988887777', '+5549988887777', '551133334444'];
    await clinic.deliver(inbound(...senders.map(from => message({ from }))));

    expect(await clinic.leads()).toMatchObject([
      { name: 'Fixo', version: 1, lastInboundAt: expect.any(String) },
      { name: 'Móvel', version: 1, lastInboundAt: expect.any(String) },
      { name: 'Estranho', lastInboundAt: null },
    ]);
  });

  test('a sender with no phone is followed by user id, until a phone comes and changes', async () => {
    const clinic = await linked();
    const contacts = [
      { user_id: 'BR.2', profile: { name: 'Outra' } },
      { user_id: 'BR.1', profile: { username: 'ana.r' } },
    ];
    await clinic.deliver(deliveryOf({ contacts, messages: [message({ from_user_id: 'BR.1' })] }));
    expect(await clinic.leads()).toMatchObject([{ name: 'ana.r', phone: null }]);

    const card = { origin: 'contact_request', phones: [{ wa_id: ANA }] };
    await clinic.deliver(
      inbound(message({ from_user_id: 'BR.1', type: 'contacts', contacts: [card] }))
    );
    expect(await clinic.leads()).toMatchObject([{ phone: `+${ANA}` }]);

    const system = {
      type: 'user_changed_number',
      wa_id: '5521998760001',
      user_id: 'BR.3',
      previous_user_id: 'BR.1',
    };
    await clinic.deliver(inbound(message({ from: ANA, type: 'system', system })));
    await clinic.deliver(inbound(message({ from_user_id: 'BR.3' })));
    expect(await clinic.leads()).toMatchObject([{ phone: '+5521998760001', version: 1 }]);
    expect(await clinic.history()).toHaveLength(4);
  });

  test('splits long text in order, and keeps the headline of an ad', async () => {
    const clinic = await linked();
    const long = `a${'😀'.repeat(2100)}`;
    await clinic.deliver(
      inbound(
        message({ from: ANA, referral: { headline: 'Ressonância' } }, long),
        message({ from: ANA }, 'fim')
      )
    );

    const texts = await textsOf(clinic);
    expect(texts).toHaveLength(4);
    expect(texts.join('')).toBe(`${long}\n[From the ad] Ressonânciafim`);
  });

  test("an echo is the owner's response on a known lead, and makes none", async () => {
    const clinic = await linked();
    await clinic.deliver(inbound(message({ from: ANA })));
    const echoes = [ANA, '5521998760001'].map(to =>
      message({ from: '551133330000', to }, 'Bom dia')
    );
    await clinic.deliver(deliveryOf({ message_echoes: echoes }, 'smb_message_echoes'));

    expect(await clinic.leads()).toMatchObject([{ firstResponseAt: expect.any(String) }]);
    expect(await clinic.history()).toMatchObject([
      { type: 'inbound_message', memberId: null },
      { type: 'whatsapp', memberId: clinic.admin.memberId, text: 'Bom dia' },
    ]);
  });

  test('statuses, other lines and unknown events get 200 and make nothing', async () => {
    const clinic = await linked();
    const messages = [message({ from: ANA })];
    for (const delivery of [
      deliveryOf({ statuses: [{ id: 'wamid.1', status: 'read', recipient_id: ANA }] }),
      deliveryOf({ metadata: { display_phone_number: '551133339999' }, messages }),
      deliveryOf({ messages }, 'history'),
      inbound(null, 7, { id: 'wamid.2' }),
      null,
    ]) {
      expect(await clinic.deliver(delivery)).toBe(200);
    }
    expect(await clinic.leads()).toEqual([]);
  });

  test('stores a batch of 1,000 while the subscription is inactive', async () => {
    const clinic = await linked();
    await clinic.store.write(tx =>
      tx.update('clinics', { subscriptionStatus: 'inactive' }).execute()
    );
    const messages = Array.from({ length: 1000 }, (_, index) => ({
      from: String(5511912340000 + (index % 600)),
      text: 'Oi',
    }));

    expect(await clinic.deliver(textDelivery(messages))).toBe(200);
    expect(await clinic.leads()).toHaveLength(600);
    expect(await clinic.history()).toHaveLength(1000);
  });

  test('a message causes no conflict, and goes to the open lead of a returning patient', async () => {
    const clinic = await linked();
    await clinic.deliver(inbound(message({ from: ANA, from_user_id: 'BR.1' })));
    const [{ id, version }] = await clinic.leads();
    await clinic.deliver(inbound(message({ from: ANA })));
    expect((await clinic.admin.patch(`/leads/${id}`, { version, stage: 'done' })).status).toBe(200);

    const again = await addLead(clinic.admin, { phone: ANA, allowDuplicate: true });
    await clinic.deliver(inbound(message({ from_user_id: 'BR.1' }, 'De novo')));
    expect(await clinic.history()).toContainEqual(
      expect.objectContaining({ leadId: again.id, text: 'De novo' })
    );
  });

  test('the number and user id of a merged lead follow it', async () => {
    const clinic = await linked();
    await clinic.deliver(inbound(message({ from: ANA, from_user_id: 'BR.1' })));
    const [absorbed] = await clinic.leads();
    const { id, version } = await addLead(clinic.admin);
    await clinic.admin.post(`/leads/${id}/merge`, { version, fromLeadId: absorbed.id });
    await clinic.deliver(inbound(message({ from: ANA }), message({ from_user_id: 'BR.1' })));

    expect(await clinic.leads()).toMatchObject([{ id }]);
    expect(await clinic.history()).toHaveLength(3);
  });

  test('nothing sent before an erasure brings the person back, but writing again does', async () => {
    const clinic = await linked();
    const first = inbound(message({ from: ANA, from_user_id: 'BR.1' }));
    const undelivered = inbound(message({ from: ANA }), message({ from_user_id: 'BR.1' }));
    await clinic.deliver(first);
    const [{ id }] = await clinic.leads();
    await clinic.admin.post(`/leads/${id}/erase`);

    expect([await clinic.deliver(first), await clinic.deliver(undelivered)]).toEqual([200, 200]);
    expect(await clinic.leads()).toEqual([]);
    expect(await clinic.store.select('whatsappSenders').selectAll().execute()).toEqual([]);

    kit.server.clock.advance(9 * DAY_MS);
    const timestamp = String(Math.floor((Date.now() + DAY_MS) / 1000));
    await clinic.deliver(inbound(message({ from: ANA, timestamp }, 'Voltei')));
    expect(await textsOf(clinic)).toEqual(['Voltei']);
    await kit.server.runJobs();
    expect(await clinic.store.select('whatsappErasures').selectAll().execute()).toEqual([]);
  });

  test('an erasure made while unlinked holds once the number is linked again', async () => {
    const clinic = await linked();
    const undelivered = inbound(message({ from: ANA }));
    await clinic.deliver(inbound(message({ from: ANA })));
    const [{ id }] = await clinic.leads();
    const { whatsappNumber: number } = (await clinic.store.directory()).clinic;
    const { appSecret } = await clinic.store.select('whatsappLinks').selectAll().executeTakeFirst();

    await clinic.admin.delete('/clinic/whatsapp');
    await clinic.admin.post(`/leads/${id}/erase`);
    await clinic.admin.put('/clinic/whatsapp', { number, appSecret });

    expect(await clinic.deliver(undelivered)).toBe(200);
    expect(await clinic.leads()).toEqual([]);
  });
});
