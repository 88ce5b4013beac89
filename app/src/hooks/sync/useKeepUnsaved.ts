import { useEffect, useEffectEvent } from 'react';

import { session } from '@/services/session';
import type { UnsavedWork } from '@/services/sync/engine';

import { useSyncEngine } from './context';

/** If the session or the subscription ends under a form, what `read` finds in it goes to review. */
export function useKeepUnsaved(read: () => UnsavedWork | null): void {
  const engine = useSyncEngine();
  const keep = useEffectEvent(async () => {
    const work = read();
    if (work) await engine.keepUnsaved(work);
  });
  useEffect(() => session.beforeScreensClose(() => keep()), []);
}
