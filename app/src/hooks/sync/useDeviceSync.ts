import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';

import { OpenInOtherTab } from '@/services/replica/otherTab';
import type { AccessLoss, SyncEngine } from '@/services/sync';
import { startDeviceSync, type RunningSync, type SyncAccount } from '@/services/sync/deviceSync';
import { reviewOpened, standingChanged } from '@/store/slices/syncSlice';

import { useStoreDispatch } from '../store';

import { noteColleagueChanges } from './useChanges';
import { refreshReplicaQueries, REPLICA_KEY } from './useReplicaQuery';

type Opening = RunningSync | 'opening' | 'otherTab' | 'failed';

/** Runs sync for this account for as long as the component is mounted. */
export function useDeviceSync(account: SyncAccount, onAccessLost: (loss: AccessLoss) => void) {
  const [opening, setOpening] = useState<Opening>('opening');
  const [attempt, setAttempt] = useState(0);
  const reportLoss = useEffectEvent(onAccessLost);

  useEffect(() => {
    const run = new AbortController();
    startDeviceSync(account, run).then(
      running => {
        if (!running) return;
        running.engine.on('accessLost', loss => reportLoss(loss));
        setOpening(running);
      },
      (error: unknown) => {
        if (run.signal.aborted) return;
        setOpening(error instanceof OpenInOtherTab ? 'otherTab' : 'failed');
        if (error instanceof OpenInOtherTab)
          void error.released.then(() => setAttempt(attempt + 1));
      }
    );
    return () => {
      run.abort();
      setOpening('opening');
    };
  }, [account, attempt]);

  return { opening, retry: () => setAttempt(attempt + 1) };
}

/** Feeds the store and the query cache from the engine. */
export function useEngineEvents(engine: SyncEngine): void {
  const dispatch = useStoreDispatch();
  const client = useQueryClient();
  // Before any screen's effects, so that none of them reads without hearing of later changes.
  useLayoutEffect(() => {
    dispatch(standingChanged(engine.standing));
    const removers = [
      engine.on('standing', standing => dispatch(standingChanged(standing))),
      engine.on('refused', ([key]) => key && dispatch(reviewOpened(key))),
      engine.on('change', change => {
        noteColleagueChanges(engine, change);
        refreshReplicaQueries(client, change);
      }),
    ];
    return () => {
      removers.forEach(remove => remove());
      client.removeQueries({ queryKey: REPLICA_KEY });
    };
  }, [engine, dispatch, client]);
}
