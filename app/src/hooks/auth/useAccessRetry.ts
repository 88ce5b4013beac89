import { useAction } from '@/hooks/forms/useAction';
import { session } from '@/services/session';

/** For the screens that stand between a signed-in person and the clinic's data. */
export function useAccessRetry() {
  return { retry: useAction(() => session.refresh()), signOut: () => session.signOut() };
}
