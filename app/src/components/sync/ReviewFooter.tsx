import { ActionButton, Banner, ButtonRow } from '@/components/common';
import type { Review } from '@/hooks/sync/useReview';
import { useWords } from '@/i18n';
import type { Decision } from '@/services/sync/review/decisions';

interface ReviewFooterProps {
  review: Review;
  /** Missing when the work can only be discarded. */
  keep?: { label: string; decision: Decision; disabled?: boolean; variant?: 'danger' };
  discardLabel?: string;
}

export function ReviewFooter({ review, keep, discardLabel }: ReviewFooterProps) {
  const { decide, busy, failure } = review;
  const { t } = useWords();
  return (
    <>
      {failure ? <Banner tone="danger" message={failure} /> : null}
      <ButtonRow>
        <ActionButton
          variant="secondary"
          label={discardLabel ?? t('sync.discardMine')}
          disabled={busy}
          onPress={() => decide({ kind: 'discard' })}
        />
        {keep && (
          <ActionButton
            variant={keep.variant}
            label={keep.label}
            busy={busy}
            disabled={keep.disabled}
            onPress={() => decide(keep.decision)}
          />
        )}
      </ButtonRow>
    </>
  );
}
