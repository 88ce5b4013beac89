import { KEY_HEADER } from '@clinic-crm/core/sync';

import type { OutboxEntry } from '../replica/outbox';

import type { SyncRequest } from './transport';

export type Feed = '/leads' | '/interactions';

export const feedPath = (feed: Feed, cursor: string | null, limit: number): string =>
  `${feed}?limit=${limit}${cursor === null ? '' : `&since=${encodeURIComponent(cursor)}`}`;

/** The same entry always makes the same request. */
export const requestFor = (entry: OutboxEntry): SyncRequest => ({
  ...routeOf(entry),
  headers: { [KEY_HEADER]: entry.key },
});

function routeOf({ command, at, opened }: OutboxEntry): SyncRequest {
  const { leadId } = command;
  const lead = `/leads/${leadId}`;
  const basis = { version: opened?.version ?? 0, anchor: opened?.anchor ?? undefined };
  switch (command.type) {
    case 'createLead': {
      const { fields, allowDuplicate } = command;
      return {
        method: 'POST',
        path: '/leads',
        body: { ...fields, id: leadId, at, allowDuplicate },
      };
    }
    case 'editLead': {
      const { changes, allowDuplicate } = command;
      return { method: 'PATCH', path: lead, body: { ...changes, ...basis, at, allowDuplicate } };
    }
    case 'deleteLead': {
      const anchor = basis.anchor ? `&anchor=${encodeURIComponent(basis.anchor)}` : '';
      return { method: 'DELETE', path: `${lead}?version=${basis.version}${anchor}` };
    }
    case 'logInteraction': {
      const body = { ...command.fields, id: command.interactionId, at };
      return { method: 'POST', path: `${lead}/interactions`, body };
    }
    case 'addReminder': {
      const body = { ...command.fields, id: command.reminderId, leadId };
      return { method: 'POST', path: '/reminders', body };
    }
    case 'editReminder':
      return { method: 'PATCH', path: `/reminders/${command.reminderId}`, body: command.changes };
    case 'deleteReminder':
      return { method: 'DELETE', path: `/reminders/${command.reminderId}` };
  }
}
