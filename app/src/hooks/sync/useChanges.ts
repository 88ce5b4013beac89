import { useEffect, useEffectEvent, useState } from 'react';

import type { ReplicaChange } from '@/services/replica';
import type { SyncEngine } from '@/services/sync';

import { useSyncEngine } from './context';

const GLOW_MS = 2000;

export function useReplicaChanges(listener: (change: ReplicaChange) => void): void {
  const engine = useSyncEngine();
  const onChange = useEffectEvent(listener);
  useEffect(() => engine.on('change', change => onChange(change)), [engine]);
}

/** For forms and sheets, which must close without asking when their patient is erased. */
export function useOnLeadErased(leadId: string | undefined, close: () => void): void {
  useReplicaChanges(({ erased }) => {
    if (leadId !== undefined && erased.includes(leadId)) close();
  });
}

/** Kept outside the cards, because a moved card is mounted anew in its next column. */
const glowing = new WeakMap<SyncEngine, Set<string>>();

export function noteColleagueChanges(engine: SyncEngine, { byOthers }: ReplicaChange): void {
  if (byOthers.length === 0) return;
  const ids = glowing.get(engine) ?? new Set();
  glowing.set(engine, ids);
  byOthers.forEach(id => ids.add(id));
  setTimeout(() => byOthers.forEach(id => ids.delete(id)), GLOW_MS);
}

/** True for a moment after someone else changed this lead. */
export function useChangedByColleague(leadId: string): boolean {
  const engine = useSyncEngine();
  const [isFresh, setIsFresh] = useState(() => glowing.get(engine)?.has(leadId) ?? false);
  useReplicaChanges(({ byOthers }) => {
    if (byOthers.includes(leadId)) setIsFresh(true);
  });
  useEffect(() => {
    if (!isFresh) return undefined;
    const timer = setTimeout(() => setIsFresh(false), GLOW_MS);
    return () => clearTimeout(timer);
  }, [isFresh]);
  return isFresh;
}
