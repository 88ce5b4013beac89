import { HOUR_MS } from '@clinic-crm/core/time';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDirectory, useSyncEngine } from '@/hooks/sync';
import { notifier, readRemindersToRing, updateNotifications } from '@/services/notifications';

import { registerForNotices, useNoticePermission } from './useNoticePermission';

/** Lets a burst of changes, and the screen that shows them, go first. */
const SETTLE_MS = 500;

/** Keeps this device's notifications in step with the member's reminders, and follows taps on them. */
export function useReminderNotices(openLead: (leadId: string) => void): void {
  const engine = useSyncEngine();
  const memberId = useDirectory().me.id;
  const permission = useNoticePermission();
  const isAllowed = permission === 'granted';

  useEffect(() => {
    if (permission) void registerForNotices();
  }, [permission]);
  useEffect(() => notifier.onOpen(openLead), [openLead]);

  useEffect(() => {
    if (!isAllowed) return;
    let isMounted = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const read = async () =>
      isMounted ? engine.read(db => readRemindersToRing(db, memberId, Date.now())) : undefined;
    const update = () => {
      timer = undefined;
      // The next change tries again, and the Reminders tab does not depend on it.
      updateNotifications(read).catch(() => undefined);
    };
    const updateSoon = () => {
      timer ??= setTimeout(update, SETTLE_MS);
    };

    updateSoon();
    const stops = [engine.on('change', updateSoon), focusManager.subscribe(updateSoon)];
    // Only the soonest are scheduled, so a quiet device must top them up.
    const topUp = setInterval(updateSoon, HOUR_MS);
    return () => {
      isMounted = false;
      clearTimeout(timer);
      clearInterval(topUp);
      stops.forEach(stop => stop());
    };
  }, [engine, memberId, isAllowed]);
}
