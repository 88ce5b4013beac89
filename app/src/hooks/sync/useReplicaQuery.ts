import { NavigationContext } from '@react-navigation/native';
import { keepPreviousData, useQuery, type QueryClient } from '@tanstack/react-query';
import { useCallback, useContext, useSyncExternalStore } from 'react';

import type { OutboxReader, ReplicaChange, SqlReader } from '@/services/replica';
import { keepUnchanged } from '@/utils/keepUnchanged';

import { useSyncEngine } from './context';

export const REPLICA_KEY = ['replica'];

interface ReplicaQueryOptions {
  /** Read again only when this lead changes. */
  leadId?: string;
  /** It reads no interaction, so a page of history cannot change its result. */
  ignoresHistory?: boolean;
  enabled?: boolean;
  /** Keep showing the last key's result while a new key loads. */
  keepPrevious?: boolean;
  /** Too large to be worth comparing, item by item, with the last result. */
  isLarge?: boolean;
}

/** Reads the device's copy, and again after each change while its screen is in view. */
export function useReplicaQuery<T>(
  key: readonly unknown[],
  read: (db: SqlReader, outbox: OutboxReader, earlier?: T) => Promise<T>,
  { leadId, ignoresHistory, enabled, keepPrevious, isLarge }: ReplicaQueryOptions = {}
) {
  const engine = useSyncEngine();
  return useQuery<T>({
    queryKey: [...REPLICA_KEY, ...key],
    // A read that a newer change has overtaken while it waited its turn is not worth running.
    queryFn: ({ signal, client, queryKey }) =>
      engine.read((db, outbox) =>
        signal.aborted
          ? Promise.reject(new Error('Overtaken.'))
          : read(db, outbox, client.getQueryData(queryKey))
      ),
    meta: { leadId, ignoresHistory },
    enabled,
    subscribed: useIsInView(),
    staleTime: Infinity,
    structuralSharing: isLarge ? false : keepUnchanged,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

export function refreshReplicaQueries(client: QueryClient, change: ReplicaChange) {
  const { leadIds, erased, isHistoryOnly } = change;
  // Results that nobody is looking at would keep an erased patient in memory.
  if (erased.length > 0) void client.resetQueries({ queryKey: REPLICA_KEY, type: 'inactive' });
  const touched = client.getQueryCache().findAll({
    queryKey: REPLICA_KEY,
    predicate: ({ meta }) =>
      !(isHistoryOnly && meta?.ignoresHistory) &&
      (leadIds === 'all' || typeof meta?.leadId !== 'string' || leadIds.includes(meta.leadId)),
  });
  // Reads take turns, so the newest goes first: the screen in view, before the tab bar's badge.
  for (const { queryKey } of touched.reverse()) {
    void client.invalidateQueries({ queryKey, exact: true });
  }
}

/** Like `useIsFocused`, but also usable outside any screen, where it is true. */
function useIsInView(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const removers = [
        navigation?.addListener('focus', notify),
        navigation?.addListener('blur', notify),
      ];
      return () => removers.forEach(remove => remove?.());
    },
    [navigation]
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
