import type { Day, Instant } from '@clinic-crm/core/model';
import { MINUTE_MS, toInstant, zoneOf } from '@clinic-crm/core/time';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useDirectory, useSyncEngine } from '@/hooks/sync';

function watchClock(check: () => void): () => void {
  const timer = setInterval(check, MINUTE_MS);
  const stopWatchingFocus = focusManager.subscribe(check);
  return () => {
    clearInterval(timer);
    stopWatchingFocus();
  };
}

/** The clinic's day, which turns at its midnight even on a screen that is left open. */
export function useToday(): Day {
  const engine = useSyncEngine();
  const zone = zoneOf(useDirectory().clinic.timeZone);
  return useSyncExternalStore(watchClock, () => zone.dayOf(engine.now()));
}

/** The time, to the minute, for figures that age on a screen that is left open. */
export function useThisMinute(): Instant {
  const engine = useSyncEngine();
  return useSyncExternalStore(watchClock, () =>
    toInstant(Math.floor(Date.parse(engine.now()) / MINUTE_MS) * MINUTE_MS)
  );
}
