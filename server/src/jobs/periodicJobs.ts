import { HOUR_MS, MINUTE_MS } from '@clinic-crm/core/time';

import { deleteExpiredInvites } from '../accounts/invites';
import { deleteExpiredSessions } from '../accounts/sessions';
import { purgeDeletedLeads } from '../leads/deletion';
import { reconcileErasures } from '../privacy/erasure';
import type { Realtime } from '../realtime/realtime';
import { announceDueReminders } from '../reminders/dueReminders';
import type { Services, Unscoped } from '../services';
import { purgeErasedSenders } from '../whatsapp/senders';

import type { Job } from './schedule';

/** Every server process runs all of these, and each is safe to run twice at once. */
export function periodicJobs(
  { now, settings, scrub }: Services,
  unscoped: Unscoped,
  realtime: Realtime
): Job[] {
  return [
    { name: 'reminders', everyMs: 10_000, run: () => announceDueReminders(unscoped, now()) },
    { name: 'sockets', everyMs: MINUTE_MS, run: () => realtime.review() },
    { name: 'sessions', everyMs: HOUR_MS, run: () => deleteExpiredSessions(unscoped.db, now()) },
    { name: 'invites', everyMs: HOUR_MS, run: () => deleteExpiredInvites(unscoped.db, now()) },
    { name: 'purge', everyMs: HOUR_MS, run: () => purgeDeletedLeads(unscoped, now()) },
    { name: 'senders', everyMs: HOUR_MS, run: () => purgeErasedSenders(unscoped.db, now()) },
    {
      name: 'erasures',
      everyMs: MINUTE_MS,
      run: () => reconcileErasures(unscoped, settings.dataDir),
    },
    // Also finishes the work of an erasure that found an export still reading.
    { name: 'journal', everyMs: MINUTE_MS, run: scrub },
  ];
}
