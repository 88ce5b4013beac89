import { useState } from 'react';

import { AppText, BottomSheet, Panel } from '@/components/common';
import { patientOf, useEntryWords } from '@/hooks/sync/useEntryWords';
import type { Review } from '@/hooks/sync/useReview';
import { useWords } from '@/i18n';
import type { OutboxEntry, VisibleLead } from '@/services/replica';
import type { Replacements } from '@/services/sync/review/repairs';

import { ReplacementFields } from './ReplacementFields';
import { ReviewFooter } from './ReviewFooter';

interface RefusalSheetProps {
  entry: OutboxEntry;
  target: VisibleLead | null;
  review: Review;
}

/** A refused command with nothing to compare: why, what was typed, and how it can still be saved. */
export function RefusalSheet({ entry, target, review }: RefusalSheetProps) {
  const { t } = useWords();
  const { title, reason, typedLines } = useEntryWords();
  const [replacements, setReplacements] = useState<Replacements>({});
  const { command, opened, cause } = entry;
  const mergedInto = target && target.id !== command.leadId ? target : null;
  const isGone = !target && cause?.code.endsWith('_not_found');
  const lines = typedLines(entry);

  function wayToKeep() {
    if (isGone) {
      const recreate = { label: t('sync.saveAsNew'), decision: { kind: 'recreate' } } as const;
      return opened?.phone ? recreate : undefined;
    }
    // Deleting one lead must never become deleting the one that absorbed it.
    if (command.type === 'deleteLead' && mergedInto) return undefined;
    return {
      label: t(mergedInto ? 'sync.saveThere' : 'sync.saveAgain'),
      decision: { kind: 'resend', leadId: mergedInto?.id, replacements },
    } as const;
  }
  const why = mergedInto
    ? t('sync.mergedMeanwhile', { name: patientOf(entry), other: mergedInto.name })
    : reason(entry);

  return (
    <BottomSheet
      visible
      title={title(entry)}
      message={`${why} ${t('sync.keptUntilChosen')}`}
      footer={<ReviewFooter review={review} keep={wayToKeep()} />}
      onClose={review.close}
    >
      {lines.length > 0 && (
        <Panel>
          <AppText variant="caption" tone="muted">
            {t('sync.whatYouEntered')}
          </AppText>
          <AppText variant="body" selectable>
            {lines.join('\n')}
          </AppText>
        </Panel>
      )}
      {command.type === 'createLead' && (
        <ReplacementFields
          values={command.fields}
          lead={null}
          replacements={replacements}
          onChange={setReplacements}
        />
      )}
    </BottomSheet>
  );
}
