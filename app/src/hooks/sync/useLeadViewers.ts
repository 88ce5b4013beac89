import type { Member } from '@clinic-crm/core/model';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useRunningSync } from './context';
import { useDirectory } from './useDirectory';

/** The colleagues who have this lead open. They see this member in turn, while the screen is in view. */
export function useLeadViewers(leadId: string): Member[] {
  const { link } = useRunningSync();
  const { members, me } = useDirectory();
  const [viewerIds, setViewerIds] = useState<string[]>([]);
  useFocusEffect(useCallback(() => link.view(leadId, setViewerIds), [link, leadId]));
  return members.filter(({ id }) => id !== me.id && viewerIds.includes(id));
}
