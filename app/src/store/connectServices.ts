import { session } from '@/services/session';

import { sessionChanged } from './slices/sessionSlice';

import { store } from '.';

/** Feeds the store from the services. Returns what disconnects them. */
export function connectServices(): () => void {
  const disconnectors = [session.subscribe(state => store.dispatch(sessionChanged(state)))];
  return () => disconnectors.forEach(disconnect => disconnect());
}
