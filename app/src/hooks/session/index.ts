import type { Membership } from '@clinic-crm/core/model';

import { useStoreSelector } from '@/hooks/store';
import { describeError } from '@/services/api';
import { chooseAppearance } from '@/store/appearance';
import { selectAppearance, selectSession } from '@/store/selectors/sessionSelectors';
import type { Appearance } from '@/theme';
import { showToast } from '@/utils/toast';

export const useSession = () => useStoreSelector(selectSession);

/** For screens inside the tabs, which exist only while there is a membership. */
export function useMembership(): Membership {
  const { membership } = useSession();
  if (!membership) throw new Error('useMembership was called outside the signed-in screens.');
  return membership;
}

function setAppearance(appearance: Appearance): void {
  chooseAppearance(appearance).catch((error: unknown) =>
    showToast({ tone: 'error', message: describeError(error) })
  );
}

export function useAppearance() {
  return { appearance: useStoreSelector(selectAppearance), setAppearance };
}
