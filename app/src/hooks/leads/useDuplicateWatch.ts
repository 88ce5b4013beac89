import { useQuery } from '@tanstack/react-query';

import { useIsOnline, useReplicaQuery, useSyncEngine } from '@/hooks/sync';
import { fetchDuplicates } from '@/services/leads/leadCalls';
import type { VisibleLead } from '@/services/replica';
import { findDuplicates } from '@/services/replica/leadQueries';

/**
 * The leads that match a person who is still being typed. Once the phone is complete the server is
 * asked too, and a match there is pulled into the device's copy, where the save will find it.
 */
export function useDuplicateWatch(person: Pick<VisibleLead, 'id' | 'name' | 'phone'>) {
  const engine = useSyncEngine();
  const isOnline = useIsOnline();
  const { name, phone } = person;

  useQuery({
    queryKey: ['serverDuplicates', phone],
    enabled: isOnline && phone !== null,
    gcTime: 0,
    queryFn: async () => {
      const matches = phone === null ? [] : await fetchDuplicates(name, phone);
      if (matches.length > 0) await engine.syncNow();
      return matches.length;
    },
  });
  return useReplicaQuery(['duplicates', person], db => findDuplicates(db, person)).data ?? [];
}
