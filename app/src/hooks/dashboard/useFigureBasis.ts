import type { FigureScope, SummaryQuery } from '@clinic-crm/core/dashboard';
import { useMemo } from 'react';

import { useDirectory, useReplicaQuery, useSyncEngine } from '@/hooks/sync';
import { useThisMinute } from '@/hooks/time/useToday';
import { LeadFactsCache } from '@/services/replica/leadFacts';
import type { SyncEngine } from '@/services/sync';

/** A cache hears of changes for as long as its engine lives, whichever screen is in view. */
const caches = new WeakMap<SyncEngine, LeadFactsCache>();

function cacheOf(engine: SyncEngine): LeadFactsCache {
  const known = caches.get(engine);
  if (known) return known;
  const cache = new LeadFactsCache();
  engine.on('change', ({ leadIds, isHistoryOnly }) => {
    if (!isHistoryOnly) cache.noteChange(leadIds);
  });
  caches.set(engine, cache);
  return cache;
}

/** What any figure is worked out from: the device's leads, pending edits included, and the query. */
export function useFigureBasis(scope: FigureScope) {
  const engine = useSyncEngine();
  const { timeZone } = useDirectory().clinic;
  const now = useThisMinute();
  const { data, isError, refetch } = useReplicaQuery(
    ['leadFacts'],
    db => cacheOf(engine).read(db),
    { isLarge: true, ignoresHistory: true }
  );
  const query = useMemo((): SummaryQuery => ({ ...scope, timeZone, now }), [scope, timeZone, now]);
  return { leads: data, query, failed: isError, retry: refetch };
}
