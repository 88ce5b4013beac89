import { DAY_MS, toInstant } from '@clinic-crm/core/time';

import type { SqlReader } from '@/services/replica';
import { listOpenReminders } from '@/services/replica/reminderQueries';

import type { NoticeReminder, Notifier } from './notice';

/** iOS holds 64 scheduled notifications, and does not promise which it keeps of more. */
const MOST_SCHEDULED = 60;
/** A device that was away does not ring for each reminder that it missed. The tab lists them all. */
const MOST_AT_ONCE = 5;
const MOST_REMEMBERED = 500;
/** Anything this near counts as due, since a notifier may show it without scheduling it. */
const NEAR_MS = 5000;
const HORIZON_MS = 366 * DAY_MS;

/** For each reminder that the notifier was given, when it rings or rang. */
export type RingTimes = Record<string, number>;

export interface RemindersToRing {
  now: number;
  /** Fell due in the last day, latest first. */
  due: NoticeReminder[];
  coming: NoticeReminder[];
}

export async function readRemindersToRing(
  db: SqlReader,
  memberId: string,
  clock: number
): Promise<RemindersToRing> {
  const now = clock + NEAR_MS;
  const range = (from: number, to: number) => ({
    start: toInstant(now + from),
    end: toInstant(now + to),
  });
  return {
    now,
    due: await listOpenReminders(db, memberId, range(-DAY_MS, 1), {
      limit: MOST_REMEMBERED,
      latestFirst: true,
    }),
    coming: await listOpenReminders(db, memberId, range(1, HORIZON_MS), {
      limit: MOST_SCHEDULED,
      latestFirst: false,
    }),
  };
}

/** Makes the device's notifications match these reminders, so that each rings once. */
export async function reconcile(
  notifier: Pick<Notifier, 'schedule' | 'cancel' | 'scheduledIds'>,
  { now, due, coming }: RemindersToRing,
  before: RingTimes
): Promise<RingTimes> {
  const scheduled = new Set(await notifier.scheduledIds());
  const wanted = new Set([...due, ...coming].map(({ id }) => id));
  for (const id of new Set([...scheduled, ...Object.keys(before)])) {
    if (!wanted.has(id)) await notifier.cancel(id);
  }

  const after: RingTimes = {};
  let ringsLeft = MOST_AT_ONCE;
  for (const reminder of due) {
    const ringTime = before[reminder.id] ?? 0;
    const hasRung = Date.parse(reminder.dueAt) <= ringTime && ringTime <= now;
    after[reminder.id] = hasRung ? ringTime : now;
    if (hasRung) continue;
    await (ringsLeft-- > 0 ? notifier.schedule(reminder) : notifier.cancel(reminder.id));
  }
  for (const reminder of coming) {
    const ringTime = Date.parse(reminder.dueAt);
    after[reminder.id] = ringTime;
    if (before[reminder.id] !== ringTime || !scheduled.has(reminder.id))
      await notifier.schedule(reminder);
  }
  return after;
}
