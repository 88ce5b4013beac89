import { useQuery } from '@tanstack/react-query';

import type { Decision } from '@/services/sync/review/decisions';
import { readReviewCase } from '@/services/sync/review/reviewCase';
import { reviewClosed, reviewOpened } from '@/store/slices/syncSlice';

import { useAction } from '../forms/useAction';
import { showFailure } from '../leads/showFailure';
import { useMerge } from '../leads/useMerge';
import { useStoreDispatch } from '../store';

import { useSyncEngine } from './context';
import { useReplicaChanges } from './useChanges';

/** One command in review. It is read once, so Apply rests on exactly what the sheet showed. */
export function useReview(key: string) {
  const engine = useSyncEngine();
  const dispatch = useStoreDispatch();
  const merge = useMerge();
  const close = () => void dispatch(reviewClosed());
  const { data: reviewCase } = useQuery({
    queryKey: ['review', key],
    queryFn: async () => {
      const found = await engine
        .read((db, outbox) => readReviewCase(db, outbox, key))
        .catch(() => null);
      if (!found) close();
      return found;
    },
    staleTime: Infinity,
    gcTime: 0,
  });

  useReplicaChanges(({ erased }) => {
    if (!reviewCase) return;
    const { entry, target, matches } = reviewCase;
    const shown = [entry.command.leadId, target?.id, ...matches.map(({ id }) => id)];
    if (erased.some(id => shown.includes(id))) close();
  });

  /** Goes on to the same lead's next command in review, if it has one. */
  async function settle(decision: Decision): Promise<void> {
    await engine.resolve(key, decision);
    const leadId =
      decision.kind === 'useExisting' ? decision.leadId : reviewCase?.entry.command.leadId;
    const unsettled = await engine.read((_, outbox) => outbox.unsettled());
    const next = unsettled.find(each => each.state === 'review' && each.command.leadId === leadId);
    close();
    if (next) dispatch(reviewOpened(next.key));
  }
  const { run: decide, busy, failure } = useAction(settle);

  /** If the merge fails, the duplicate is a lead of its own by then, and can be merged from its screen. */
  async function saveAndMerge(keptId: string, duplicateId: string): Promise<void> {
    await engine.resolve(key, { kind: 'resend', allowDuplicate: true });
    await merge(keptId, duplicateId).catch(showFailure);
    close();
  }

  return { reviewCase, decide, saveAndMerge, busy, failure, close };
}

export type Review = Omit<ReturnType<typeof useReview>, 'reviewCase'>;
