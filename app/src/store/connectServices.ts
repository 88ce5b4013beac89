import { session } from '@/services/session';

import { store } from '.';
import { sessionChanged } from './slices/sessionSlice';

/** Feeds the store from the services. Returns what disconnects them. */
export function connectServices(): () => void {
  const disconnectors = [session.subscribe(state => store.dispatch(sessionChanged(state)))];
  return () => disconnectors.forEach(disconnect => disconnect());
}
