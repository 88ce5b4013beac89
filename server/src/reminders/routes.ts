import { randomUUID } from 'node:crypto';

import type { Reminder } from '@clinic-crm/core/model';
import { Refusal } from '@clinic-crm/core/problems';
import { addReminderBody, idField, reminderChangesSchema } from '@clinic-crm/core/schemas';
import { object } from 'yup';

import type { ClinicReader } from '../db/clinicStore';
import { defineRoute, idParams, type RouteGroup } from '../http/route';
import { listOf, objectShape, orNull, reminderShape } from '../http/shapes';
import { submitCommand, type Written } from '../leads/commands';
import { toReminder } from '../leads/leadStore';

const oneReminder = objectShape({ reminder: orNull(reminderShape) });

const reminderIn = ({ reminders }: Written) => ({ reminder: reminders[0] ?? null });

async function requireReminder(reader: ClinicReader, id: string): Promise<Reminder> {
  const row = await reader.select('reminders').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw new Refusal(404, 'reminder_not_found');
  return toReminder(row);
}

export const reminderRoutes: RouteGroup = () => [
  defineRoute({
    method: 'GET',
    url: '/reminders',
    summary: "List one lead's reminders, or else the caller's open ones",
    access: 'member',
    query: object({ leadId: idField() }),
    answer: objectShape({ reminders: listOf(reminderShape) }),
    async handle({ store, caller, query: { leadId } }) {
      const all = store.select('reminders').selectAll().orderBy('dueAt');
      const chosen = leadId
        ? all.where('leadId', '=', leadId)
        : all.where('memberId', '=', caller.memberId).where('status', '=', 'open');
      return { reminders: (await chosen.execute()).map(toReminder) };
    },
  }),
  defineRoute({
    method: 'POST',
    url: '/reminders',
    summary: 'Add a reminder to a lead',
    access: 'member',
    body: addReminderBody,
    status: 201,
    answer: oneReminder,
    handle({ body: { id: reminderId = randomUUID(), leadId, ...fields }, ...grant }) {
      return submitCommand(grant, {
        command: { type: 'addReminder', leadId, reminderId, fields },
      }).then(reminderIn);
    },
  }),
  defineRoute({
    method: 'PATCH',
    url: '/reminders/:id',
    summary: 'Complete, reopen or postpone a reminder',
    access: 'member',
    params: idParams,
    body: reminderChangesSchema,
    answer: oneReminder,
    handle({ params: { id: reminderId }, body: changes, ...grant }) {
      return submitCommand(grant, async tx => {
        const { leadId } = await requireReminder(tx, reminderId);
        return { command: { type: 'editReminder', leadId, reminderId, changes } };
      }).then(reminderIn);
    },
  }),
  defineRoute({
    method: 'DELETE',
    url: '/reminders/:id',
    summary: 'Delete a reminder',
    access: 'member',
    params: idParams,
    status: 204,
    async handle({ params: { id: reminderId }, ...grant }) {
      await submitCommand(grant, async tx => {
        const { leadId } = await requireReminder(tx, reminderId);
        return { command: { type: 'deleteReminder', leadId, reminderId } };
      });
    },
  }),
];
