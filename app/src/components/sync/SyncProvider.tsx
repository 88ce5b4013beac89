import { useCallback, useSyncExternalStore, type ReactNode } from 'react';

import { RunningSyncContext } from '@/hooks/sync/context';
import { useEngineEvents } from '@/hooks/sync/useDeviceSync';
import type { RunningSync } from '@/services/sync/deviceSync';

import { ReviewHost } from './ReviewHost';

interface SyncProviderProps {
  running: RunningSync;
  onOpenLead: (leadId: string) => void;
  /** Shown until every lead is on the device, since counts and duplicate checks need them all. */
  whileLoading?: ReactNode;
  children: ReactNode;
}

export function SyncProvider({ running, onOpenLead, whileLoading, children }: SyncProviderProps) {
  const { engine } = running;
  useEngineEvents(engine);
  const subscribe = useCallback((notify: () => void) => engine.on('standing', notify), [engine]);
  const hasLeads = useSyncExternalStore(subscribe, () => engine.standing.hasLeads);
  return (
    <RunningSyncContext value={running}>
      {hasLeads ? children : whileLoading}
      {hasLeads && <ReviewHost onOpenLead={onOpenLead} />}
    </RunningSyncContext>
  );
}
