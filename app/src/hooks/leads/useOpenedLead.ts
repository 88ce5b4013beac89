import { useEffect, useState } from 'react';

import { useSyncEngine } from '@/hooks/sync';
import { findLead, type VisibleLead } from '@/services/replica';

/**
 * The lead as it was when a form opened: undefined while it is read, null when there is none.
 * It never updates, so that a colleague's later change shows as a conflict and not under the cursor.
 */
export function useOpenedLead(leadId: string | undefined): VisibleLead | null | undefined {
  const engine = useSyncEngine();
  const [lead, setLead] = useState<VisibleLead | null>();
  useEffect(() => {
    if (leadId) engine.read(db => findLead(db, leadId)).then(setLead, () => setLead(null));
  }, [engine, leadId]);
  return leadId ? lead : null;
}
