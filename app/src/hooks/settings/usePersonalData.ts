import { useAction } from '@/hooks/forms/useAction';
import { useReplicaQuery, useSyncEngine } from '@/hooks/sync';
import { settingsCalls } from '@/services/accounts/settingsCalls';
import { shareFile } from '@/services/files';
import { findLead } from '@/services/replica';

import { useSaving } from './useSaving';

export function usePersonalData(leadId: string, onErased: () => void) {
  const engine = useSyncEngine();
  const save = useSaving();
  const { data: lead } = useReplicaQuery(['privacy', leadId], db => findLead(db, leadId), {
    leadId,
  });

  // Both first send what this device still holds, which may be the lead itself.
  const exportData = useAction(async () => {
    await engine.syncNow();
    const data = await settingsCalls.personalData(leadId);
    await shareFile('personal-data.json', JSON.stringify(data, null, 2));
  });
  const erase = useAction(async () => {
    await engine.syncNow();
    await save(settingsCalls.erase(leadId), 'settings.erased');
    onErased();
  });
  return { lead, exportData, erase };
}
