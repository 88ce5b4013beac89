export { useSyncEngine } from './context';
export { useChangedByColleague, useOnLeadErased, useReplicaChanges } from './useChanges';
export { useDirectory } from './useDirectory';
export { useIsOnline } from './useIsOnline';
export { useKeepUnsaved } from './useKeepUnsaved';
export { useLeadViewers } from './useLeadViewers';
export { useReplicaQuery } from './useReplicaQuery';
export { usePauseReviews } from './useReviewPause';
