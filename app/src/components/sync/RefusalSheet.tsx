import { useState } from 'react';

import { AppText, BottomSheet, Panel } from '@/components/common';
import { patientOf, useEntryWords } from '@/hooks/sync/useEntryWords';
import type { Review } from '@/hooks/sync/useReview';
import { useWords } from '@/i18n';
import { onlyRemoves } from '@/services/sync/queueing';
import { LEFT_UNSAVED } from '@/services/sync/review/decisions';
import type { Replacements } from '@/services/sync/review/repairs';
import type { ReviewCase } from '@/services/sync/review/reviewCase';

import { ReplacementFields } from './ReplacementFields';
import { ReviewFooter } from './ReviewFooter';

interface RefusalSheetProps {
  reviewCase: ReviewCase;
  review: Review;
}

/** A refused command with nothing to compare: why, what was typed, and how it can still be saved. */
export function RefusalSheet({ reviewCase, review }: RefusalSheetProps) {
  const { entry, target, waiting } = reviewCase;
  const { t } = useWords();
  const { title, reason, typedLines } = useEntryWords();
  const [replacements, setReplacements] = useState<Replacements>({});
  const { command, opened, cause } = entry;
  const mergedInto = target && target.id !== command.leadId ? target : null;
  // Its lead may have been deleted since it was refused for another reason.
  const isGone = command.type === 'createLead' ? cause?.code === 'lead_not_found' : !target;
  const lines = [entry, ...waiting].flatMap(typedLines);

  function wayToKeep() {
    if (isGone) {
      const recreate = { label: t('sync.saveAsNew'), decision: { kind: 'recreate' } } as const;
      return opened?.phone && !onlyRemoves(command) ? recreate : undefined;
    }
    // Deleting one lead must never become deleting the one that absorbed it.
    if (command.type === 'deleteLead' && mergedInto) return undefined;
    const save = cause?.code === LEFT_UNSAVED ? 'common.save' : 'sync.saveAgain';
    return {
      label: t(mergedInto ? 'sync.saveThere' : save),
      decision: { kind: 'resend', leadId: mergedInto?.id, replacements },
    } as const;
  }
  function why() {
    const name = patientOf(entry) || t('leads.lead');
    if (mergedInto) return t('sync.mergedMeanwhile', { name, other: mergedInto.name });
    return isGone ? t('sync.leadGone') : reason(entry);
  }

  return (
    <BottomSheet
      visible
      title={title(entry)}
      message={`${why()} ${t('sync.keptUntilChosen')}`}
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
