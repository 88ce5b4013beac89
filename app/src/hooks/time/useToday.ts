import type { Day } from '@clinic-crm/core/model';
import { MINUTE_MS, zoneOf } from '@clinic-crm/core/time';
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
