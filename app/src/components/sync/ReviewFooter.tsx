import { ActionButton, Banner, ButtonRow } from '@/components/common';
import type { Review } from '@/hooks/sync/useReview';
import { useWords } from '@/i18n';
import type { Decision } from '@/services/sync/review/decisions';

interface ReviewFooterProps {
  review: Review;
  /** Missing when the work can only be discarded. */
  keep?: { label: string; decision: Decision; disabled?: boolean };
}

export function ReviewFooter({ review: { decide, busy, failure }, keep }: ReviewFooterProps) {
  const { t } = useWords();
  return (
    <>
      {failure ? <Banner tone="danger" message={failure} /> : null}
      <ButtonRow>
        <ActionButton
          variant="secondary"
          label={t('sync.discardMine')}
          disabled={busy}
          onPress={() => decide({ kind: 'discard' })}
        />
        {keep && (
          <ActionButton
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
