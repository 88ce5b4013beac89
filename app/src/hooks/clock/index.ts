import type { Day, Instant } from '@clinic-crm/core/model';
import { MINUTE_MS, zoneOf } from '@clinic-crm/core/time';
import { useEffect, useState } from 'react';

import { useDirectory, useSyncEngine } from '@/hooks/sync';

/** The time by the server's clock, refreshed every minute. */
export function useNow(): Instant {
  const engine = useSyncEngine();
  const [now, setNow] = useState(() => engine.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(engine.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, [engine]);
  return now;
}

/** Today in the clinic's zone. */
export function useToday(): Day {
  const { clinic } = useDirectory();
  return zoneOf(clinic.timeZone).dayOf(useNow());
}
