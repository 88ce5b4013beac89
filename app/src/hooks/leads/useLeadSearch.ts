import { useReplicaQuery } from '@/hooks/sync';
import type { VisibleLead } from '@/services/replica';
import { searchLeads, type LeadSearch } from '@/services/replica/leadQueries';

import { useGrowingLimit } from './useGrowingLimit';

export interface LeadPages {
  /** Undefined until the first read. */
  leads: VisibleLead[] | undefined;
  failed: boolean;
  retry: () => unknown;
  loadMore: () => void;
}

interface LeadResults extends LeadPages {
  total: number | undefined;
  /** Names the search that these leads answer, which trails the typing by one read. */
  answered: string | undefined;
}

/** The leads that match, newest first unless told otherwise, read a page at a time. */
export function useLeadSearch(
  text: string,
  { stage = null, sort = 'created' }: Partial<Omit<LeadSearch, 'text'>> = {}
): LeadResults {
  const search = { text, stage, sort };
  const asked = JSON.stringify(search);
  const { limit, growPast } = useGrowingLimit(asked);
  const { data, isError, refetch } = useReplicaQuery(
    ['leadSearch', search, limit],
    async db => ({ ...(await searchLeads(db, search, limit)), answered: asked }),
    { keepPrevious: true, ignoresHistory: true }
  );
  return {
    leads: data?.leads,
    total: data?.total,
    answered: data?.answered,
    failed: isError,
    retry: refetch,
    loadMore: () => growPast(data?.leads.length ?? 0),
  };
}
