import { randomUUID } from 'node:crypto';

import { newLead } from '../../../../core/src/leads/leadRow';

const createdAt = '2026-01-05T12:00:00.000Z';

export const CLINIC = {
  id: randomUUID(),
  name: 'Clínica Teste',
  subscriptionStatus: 'active',
  timeZone: 'America/Sao_Paulo',
  whatsappNumber: null,
  lossReasons: ['Price', 'No response'],
  createdAt,
};

const member = (name, email, role) => ({
  id: randomUUID(),
  clinicId: CLINIC.id,
  name,
  email,
  role,
  active: true,
  createdAt,
});

export const ADMIN = member('Alice Admin', 'alice@example.com', 'admin');
export const STAFF = member('Sam Staff', 'sam@example.com', 'staff');

export const aLead = fields =>
  newLead({
    id: randomUUID(),
    clinicId: CLINIC.id,
    name: 'Ana Teste',
    phone: '+5511912345678',
    ownerId: ADMIN.id,
    origin: 'form',
    createdAt: new Date().toISOString(),
    updatedBy: ADMIN.id,
    ...fields,
  });

export const aReminder = (lead, dueAt) => ({
  id: randomUUID(),
  clinicId: CLINIC.id,
  leadId: lead.id,
  memberId: lead.ownerId,
  kind: 'follow_up',
  dueAt,
  status: 'open',
  notifiedAt: null,
  automatic: false,
});
