import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchDevices, signOutDevice } from '@/services/sync/deviceCalls';
import { selectStanding } from '@/store/selectors/syncSelectors';
import { reviewClosed, reviewOpened } from '@/store/slices/syncSlice';

import { useAction } from '../forms/useAction';
import { useStoreDispatch, useStoreSelector } from '../store';

import { useSyncEngine } from './context';
import { useIsOnline } from './useIsOnline';
import { useReplicaQuery } from './useReplicaQuery';

const DEVICES_KEY = ['devices'];
const DEVICES_REFRESH_MS = 30_000;

export function useSyncOverview() {
  const engine = useSyncEngine();
  const dispatch = useStoreDispatch();
  const client = useQueryClient();
  const standing = useStoreSelector(selectStanding);
  const isOnline = useIsOnline();
  const outbox = useReplicaQuery(['outbox'], (_, entries) => entries.unsettled());
  const devices = useQuery({
    queryKey: DEVICES_KEY,
    queryFn: fetchDevices,
    enabled: isOnline,
    staleTime: 0,
    refetchInterval: DEVICES_REFRESH_MS,
  });
  const refreshDevices = () => client.invalidateQueries({ queryKey: DEVICES_KEY });

  // A command that the server accepts changes no row until the pull, but leaves this list at once.
  const { refetch } = outbox;
  useEffect(() => void refetch(), [refetch, standing.pending]);

  // iOS shows no sheet over another, so a review may have opened unseen and be blocking the rest.
  useEffect(() => void dispatch(reviewClosed()), [dispatch]);

  const refresh = () => engine.syncNow().then(refreshDevices);
  const entries = outbox.data ?? [];
  return {
    standing,
    isOnline,
    pending: entries.filter(({ state }) => state === 'queued'),
    toReview: entries.filter(({ state }) => state === 'review'),
    devices,
    openReview: (key: string) => void dispatch(reviewOpened(key)),
    refresh,
    syncNow: useAction(refresh),
    discard: useAction((key: string) => engine.resolve(key, { kind: 'discard' })),
    signOut: useAction((id: string) => signOutDevice(id).then(refreshDevices)),
  };
}

export type SyncOverview = ReturnType<typeof useSyncOverview>;
