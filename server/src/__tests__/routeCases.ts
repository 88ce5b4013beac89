import { randomUUID } from 'node:crypto';

import { addLead, pullLeads } from '../testing/leadCalls';

const DUE_AT = '2099-01-01T00:00:00Z';
const password = 'a good long password';
const email = 'someone@example.com';

function spreadsheet() {
  const form = new FormData();
  form.set('file', new Blob(['name,phone\nBia,11955554444\n']), 'leads.csv');
  return form;
}

/** A clinic with one of everything, and a word in its rows that nobody outside may ever see. */
export async function furnishedClinic(server) {
  const secret = `secret${randomUUID().slice(0, 8)}`;
  const clinic = await server.addClinic({ name: secret, adminName: secret });
  const { admin } = clinic;
  const staff = await clinic.addMember({ name: secret });
  const { exam } = (await admin.post('/exams', { name: secret })).body;
  const lead = await addLead(admin, { name: secret });
  const otherLead = await addLead(admin, { name: secret });
  await admin.delete(`/leads/${(await addLead(admin, { name: secret })).id}`);
  await admin.post(`/leads/${lead.id}/interactions`, { type: 'note', text: secret });
  await admin.post('/invites', { name: secret, email: `${secret}@example.com`, role: 'staff' });
  const ids = {
    clinics: clinic.clinicId,
    leads: lead.id,
    exams: exam.id,
    members: staff.memberId,
    reminders: (await pullLeads(admin)).reminders[0].id,
    invites: (await admin.get('/invites')).body.invites[0].id,
    devices: (await staff.get('/devices')).body.devices[0].id,
    whatsapp: clinic.clinicId,
  };
  return { ...clinic, secret, staff, lead, otherLead, ids };
}

/**
 * Who may call each route, written apart from the routes so that a slip in either shows, and a
 * valid input that points at the given clinic's rows. `foreign` is the status that another
 * clinic's admin gets for it, when not 404 for a path with an id, or a success without one.
 */
export const routeCases = ({ lead, otherLead, ids }) => ({
  'GET /health': { access: 'public' },
  'GET /openapi.json': { access: 'public' },
  'POST /auth/login': { access: 'public', body: { email, password } },
  'POST /auth/reset-password': { access: 'public', body: { code: 'x', password } },
  'GET /auth/providers': { access: 'public' },
  'GET /auth/social/start': { access: 'public' },
  'GET /auth/social/callback': { access: 'public' },
  'POST /auth/social/callback': { access: 'public' },
  'POST /auth/social': { access: 'public', body: { code: 'x', verifier: 'x' } },
  'POST /auth/invite': { access: 'public', body: { code: 'x' } },
  'POST /auth/accept-invite': { access: 'public', body: { code: 'x', password } },
  'POST /auth/setup': {
    access: 'public',
    body: { code: 'x', name: 'C', admin: { name: 'A', email, password } },
  },
  'GET /webhooks/whatsapp/:id': { access: 'public' },
  'POST /webhooks/whatsapp/:id': { access: 'public', body: {} },

  'GET /me': { access: 'session' },
  'POST /auth/logout': { access: 'session' },
  'POST /auth/change-password': { access: 'session', body: { currentPassword: 'x', password } },
  'POST /auth/delete-account': { access: 'session', body: { currentPassword: 'x' } },

  'PATCH /me': { access: 'member', body: { name: 'Bia' } },
  'GET /devices': { access: 'member' },
  'DELETE /devices/:id': { access: 'member' },
  'GET /clinic': { access: 'member' },
  'GET /members': { access: 'member' },
  'GET /exams': { access: 'member' },
  'GET /leads': { access: 'member' },
  'GET /interactions': { access: 'member' },
  'POST /leads': {
    access: 'member',
    body: { name: 'Bia', phone: lead.phone, examIds: [ids.exams] },
    foreign: 400,
  },
  'PATCH /leads/:id': { access: 'member', body: { version: 1, notes: 'x' } },
  'DELETE /leads/:id': { access: 'member' },
  'POST /leads/check-duplicate': { access: 'member', body: { phone: lead.phone } },
  'POST /leads/:id/interactions': { access: 'member', body: { type: 'call' } },
  'GET /reminders': { access: 'member', query: { leadId: lead.id } },
  'POST /reminders': { access: 'member', body: { leadId: lead.id, dueAt: DUE_AT }, foreign: 404 },
  'PATCH /reminders/:id': { access: 'member', body: { status: 'done' } },
  'DELETE /reminders/:id': { access: 'member' },
  'GET /reports': { access: 'member', query: { format: 'csv', examId: ids.exams } },
  'GET /reports/count': { access: 'member', query: { examId: ids.exams } },

  'POST /invites': { access: 'admin', body: { name: 'Bia', email, role: 'staff' } },
  'GET /invites': { access: 'admin' },
  'DELETE /invites/:id': { access: 'admin' },
  'PATCH /clinic': { access: 'admin', body: { name: 'Clinic' } },
  'PATCH /clinic/loss-reasons': { access: 'admin', body: { name: 'Too far' } },
  'PATCH /members/:id': { access: 'admin', body: { role: 'admin' } },
  'POST /members/:id/password-reset': { access: 'admin' },
  'POST /exams': { access: 'admin', body: { name: 'MRI' } },
  'PATCH /exams/:id': { access: 'admin', body: { archived: true } },
  'DELETE /exams/:id': { access: 'admin' },
  'POST /leads/:id/merge': { access: 'admin', body: { version: 1, fromLeadId: otherLead.id } },
  'POST /leads/find-hidden': { access: 'admin', body: { text: 'secret' } },
  'GET /leads/:id/person': { access: 'admin' },
  'GET /leads/:id/personal-data': { access: 'admin' },
  'POST /leads/:id/erase': { access: 'admin' },
  'POST /import': { access: 'admin', body: spreadsheet() },
  'GET /imports': { access: 'admin' },
  'GET /reports/log': { access: 'admin' },
  'GET /clinic/whatsapp': { access: 'admin' },
  'PUT /clinic/whatsapp': {
    access: 'admin',
    body: { number: '1133334444', appSecret: 'a'.repeat(32) },
  },
  'DELETE /clinic/whatsapp': { access: 'admin' },

  'POST /operator/clinics': {
    access: 'operator',
    body: { name: 'C', admin: { name: 'A', email, password } },
  },
  'GET /operator/clinics': { access: 'operator' },
  'PATCH /operator/clinics/:id': { access: 'operator', body: { subscriptionStatus: 'active' } },
  'POST /operator/password-resets': { access: 'operator', body: { email } },
  'POST /operator/clinics/:id/leads/find': { access: 'operator', body: { text: lead.phone } },
  'GET /operator/clinics/:id/leads/:leadId/personal-data': { access: 'operator' },
  'POST /operator/clinics/:id/leads/:leadId/erase': { access: 'operator' },
});

export const nameOf = ({ method, url }) => `${method} ${url}`;

/** The route's address, with each id taken from the collection named just before it. */
export const pathOf = ({ url }, { ids }, query = {}) =>
  `${url.replace(/(\w+)\/:\w+/g, (_, kind) => `${kind}/${ids[kind]}`)}?${new URLSearchParams(query)}`;
