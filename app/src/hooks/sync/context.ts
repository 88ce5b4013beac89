import { createContext, useContext } from 'react';

import type { SyncEngine } from '@/services/sync';
import type { RunningSync } from '@/services/sync/deviceSync';

export const RunningSyncContext = createContext<RunningSync | null>(null);

export function useRunningSync(): RunningSync {
  const running = useContext(RunningSyncContext);
  if (!running) throw new Error('This component needs a SyncGate above it.');
  return running;
}

export const useSyncEngine = (): SyncEngine => useRunningSync().engine;
