import { useWords } from '@/i18n';
import { selectSyncPhase } from '@/store/selectors/syncSelectors';

import { useStoreSelector } from '../store';

/** How sync stands, in a few words. */
export function useSyncSummary() {
  const { t } = useWords();
  const phase = useStoreSelector(selectSyncPhase);
  const count = useStoreSelector(({ sync: { standing } }) =>
    phase === 'review' ? standing.review : standing.pending
  );
  if (phase === 'review') return { phase, summary: t('sync.toReview', { count }) };
  const words = t(`sync.phase_${phase}`);
  return { phase, summary: count > 0 ? `${words} · ${t('sync.pending', { count })}` : words };
}
