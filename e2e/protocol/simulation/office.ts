import { expect } from 'vitest';

import type { Random } from '../../../bench/generator/random';
import { pullLeads } from '../../../server/src/testing/leadCalls';
import type { TestServer } from '../../../server/src/testing/testServer';
import { postSigned, textDelivery } from '../../../server/src/whatsapp/testDelivery';

import type { Patients } from './patients';
import type { Referee } from './referee';

const APP_SECRET = '0123456789abcdef0123456789abcdef';

type Clinic = Awaited<ReturnType<TestServer['addClinic']>>;

let linesLinked = 0;

/** All that reaches the server from outside the devices' outboxes: the admin's tools, and WhatsApp. */
export async function openOffice(
  server: TestServer,
  { admin }: Clinic,
  random: Random,
  patients: Patients,
  referee: Referee
) {
  const number = `+55113${3_000_000 + linesLinked++}`;
  const link = await admin.put('/clinic/whatsapp', { number, appSecret: APP_SECRET });
  const examIds: string[] = [];
  for (const name of ['MRI', 'X-ray']) {
    examIds.push((await admin.post('/exams', { name })).body.exam.id);
  }
  const succeeds = async (call: Promise<{ status: number }>) =>
    expect((await call).status, 'the office succeeds').toBeLessThan(300);

  async function someLeads() {
    const { leads } = await pullLeads(admin);
    const order = new Map(leads.map(lead => [lead, random.next()]));
    return leads.sort((one, other) => order.get(one)! - order.get(other)!);
  }

  async function merge() {
    const [kept, absorbed] = await someLeads();
    if (!kept || !absorbed) return;
    const body = { version: kept.version, fromLeadId: absorbed.id };
    await succeeds(admin.post(`/leads/${kept.id}/merge`, body));
  }

  async function erase() {
    const [lead] = await someLeads();
    if (!lead) return;
    referee.noteWords(lead.id, (await admin.get(`/leads/${lead.id}/personal-data`)).body);
    await succeeds(admin.post(`/leads/${lead.id}/erase`));
  }

  function importRows() {
    const rows = [1, 2, 3].map(() => `${patients.name()},${patients.phone()}`);
    const form = new FormData();
    form.set('file', new Blob([['Name,Phone', ...rows].join('\n')]), 'leads.csv');
    return succeeds(admin.post('/import', form));
  }

  function receiveMessage() {
    const message = {
      from: patients.phone().slice(1),
      name: patients.name(),
      text: patients.word(),
    };
    return succeeds(
      postSigned(server.url + link.body.webhookPath, APP_SECRET, textDelivery([message]))
    );
  }

  const archiveExam = () =>
    succeeds(admin.patch(`/exams/${random.pick(examIds)}`, { archived: random.chance(0.6) }));
  const changeReasons = () =>
    succeeds(
      admin.patch('/clinic', { lossReasons: ['Other', random.pick(['Price', 'Distance'])] })
    );

  return () =>
    random.weighted<() => Promise<unknown>>([
      [merge, 2],
      [erase, 2],
      [importRows, 0.5],
      [receiveMessage, 2],
      [archiveExam, 1],
      [changeReasons, 1],
    ])();
}
