import { Banner } from '@/components/common';
import { DuplicateSheet } from '@/components/leads/DuplicateSheet';
import { useStoreSelector } from '@/hooks/store';
import { patientOf } from '@/hooks/sync/useEntryWords';
import { useReview } from '@/hooks/sync/useReview';
import { useAreReviewsPaused } from '@/hooks/sync/useReviewPause';
import { useWords } from '@/i18n';

import { ConflictSheet } from './ConflictSheet';
import { LateDeleteSheet } from './LateDeleteSheet';
import { RefusalSheet } from './RefusalSheet';

interface ReviewHostProps {
  onOpenLead: (leadId: string) => void;
}

/** Shows the right sheet for the command under review, over whichever screen is open. */
export function ReviewHost({ onOpenLead }: ReviewHostProps) {
  const key = useStoreSelector(({ sync }) => sync.reviewing);
  const isPaused = useAreReviewsPaused();
  if (key === null || isPaused) return null;
  return <OpenReview key={key} entryKey={key} onOpenLead={onOpenLead} />;
}

function OpenReview({ entryKey, onOpenLead }: ReviewHostProps & { entryKey: string }) {
  const { t } = useWords();
  const { reviewCase, ...review } = useReview(entryKey);
  if (!reviewCase) return null;
  const { entry, target, matches } = reviewCase;
  const { command, opened, cause } = entry;

  if (cause?.code === 'duplicate') {
    return (
      <DuplicateSheet
        name={patientOf(entry)}
        matches={matches}
        error={review.failure}
        onClose={review.close}
        onSaveAnyway={() => review.decide({ kind: 'resend', allowDuplicate: true })}
        onOpen={({ id }) => {
          if (command.type === 'createLead') review.decide({ kind: 'useExisting', leadId: id });
          else review.close();
          onOpenLead(id);
        }}
        onMerge={async ({ id }) => {
          await review.saveAndMerge(id, command.leadId);
          onOpenLead(id);
        }}
      >
        {command.type === 'createLead' && matches.length > 0 && (
          <Banner message={t('sync.existingTakesOver', { name: patientOf(entry) })} />
        )}
      </DuplicateSheet>
    );
  }
  if (command.type === 'editLead' && opened && target) {
    return <ConflictSheet {...{ entry, opened, target, review }} changes={command.changes} />;
  }
  const isOwnLead = target?.id === command.leadId;
  if (command.type === 'deleteLead' && cause?.code === 'version_conflict' && isOwnLead) {
    return <LateDeleteSheet entry={entry} target={target} review={review} />;
  }
  return <RefusalSheet reviewCase={reviewCase} review={review} />;
}
