import type { StoreState } from '../reducer';

export type SyncPhase = 'review' | 'offline' | 'failing' | 'syncing' | 'current';

export const selectStanding = ({ sync }: StoreState) => sync.standing;

export const selectIsReachable = ({ sync: { standing } }: StoreState): boolean =>
  standing.setback !== 'unreachable' && standing.setback !== 'timeout';

/** The one thing most worth saying under a title. */
export function selectSyncPhase(state: StoreState): SyncPhase {
  const { review, setback, pending, isCurrent } = state.sync.standing;
  if (review > 0) return 'review';
  if (!selectIsReachable(state)) return 'offline';
  if (setback) return 'failing';
  return pending > 0 || !isCurrent ? 'syncing' : 'current';
}
