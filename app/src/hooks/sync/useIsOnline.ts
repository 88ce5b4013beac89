import { selectIsReachable } from '@/store/selectors/syncSelectors';

import { useStoreSelector } from '../store';

/** Whether the server answered the last request. */
export const useIsOnline = (): boolean => useStoreSelector(selectIsReachable);
