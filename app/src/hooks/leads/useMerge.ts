import { Refusal } from '@clinic-crm/core/problems';

import { useSyncEngine } from '@/hooks/sync';
import { useWords } from '@/i18n';
import { postMerge } from '@/services/leads/leadCalls';
import { findLead } from '@/services/replica';
import { showToast } from '@/utils/toast';

/** Folds one lead into another. Only the server can, so both must have reached it first. */
export function useMerge() {
  const engine = useSyncEngine();
  const { t } = useWords();
  return async (keptId: string, absorbedId: string): Promise<void> => {
    await engine.syncNow();
    const kept = await engine.read(db => findLead(db, keptId));
    if (!kept) throw new Refusal(404, 'lead_not_found');
    await postMerge(kept, absorbedId);
    await engine.syncNow();
    showToast({ message: t('leads.merged') });
  };
}
