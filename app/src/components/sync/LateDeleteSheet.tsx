import { BottomSheet } from '@/components/common';
import { LeadRow } from '@/components/leads/LeadRow';
import { useEntryWords } from '@/hooks/sync/useEntryWords';
import type { Review } from '@/hooks/sync/useReview';
import { useWords } from '@/i18n';
import type { OutboxEntry, VisibleLead } from '@/services/replica';

import { ReviewFooter } from './ReviewFooter';

interface LateDeleteSheetProps {
  entry: OutboxEntry;
  target: VisibleLead;
  review: Review;
}

/** A delete that reached the server after a change which its member had not seen. */
export function LateDeleteSheet({ entry, target, review }: LateDeleteSheetProps) {
  const { t } = useWords();
  const { reason, whoChanged } = useEntryWords();
  const keep = {
    label: t('sync.deleteAnyway'),
    decision: { kind: 'deleteAnyway', target },
    variant: 'danger',
  } as const;
  return (
    <BottomSheet
      visible
      title={reason(entry)}
      message={`${whoChanged(entry, target)} ${t('sync.notDeleted')}`}
      footer={<ReviewFooter review={review} keep={keep} discardLabel={t('sync.keepLead')} />}
      onClose={review.close}
    >
      <LeadRow lead={target} />
    </BottomSheet>
  );
}
