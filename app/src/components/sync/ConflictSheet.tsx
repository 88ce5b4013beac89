import type { LeadChanges } from '@clinic-crm/core/schemas';
import { useState } from 'react';

import { Banner, BottomSheet } from '@/components/common';
import { useNames } from '@/hooks/leads/useNames';
import { useDirectory } from '@/hooks/sync';
import { useEntryWords } from '@/hooks/sync/useEntryWords';
import type { Review } from '@/hooks/sync/useReview';
import { useWords } from '@/i18n';
import type { OutboxEntry, VisibleLead } from '@/services/replica';
import {
  chosenChanges,
  compareEdit,
  type ComparedField,
  type Side,
} from '@/services/sync/review/comparison';
import { TYPED_FOR_DUPLICATE } from '@/services/sync/review/decisions';
import { repaired, withdrawnIn, type Replacements } from '@/services/sync/review/repairs';

import { FieldChoice } from './FieldChoice';
import { ReplacementFields } from './ReplacementFields';
import { ReviewFooter } from './ReviewFooter';

interface ConflictSheetProps {
  entry: OutboxEntry;
  /** The lead as it was when the edit began. */
  opened: VisibleLead;
  changes: LeadChanges;
  target: VisibleLead;
  review: Review;
}

/** A refused edit beside the lead as it now stands, field by field. */
export function ConflictSheet({ entry, opened, changes, target, review }: ConflictSheetProps) {
  const { t } = useWords();
  const directory = useDirectory();
  const { title, message, theirLabel } = useHeading(entry, opened, target);
  const [sides, setSides] = useState<Partial<Record<ComparedField, Side>>>({});
  const [replacements, setReplacements] = useState<Replacements>({});

  const comparisons = compareEdit(opened, changes, target);
  const chosen = chosenChanges(comparisons, sides);
  const applied = repaired(chosen, directory, target, replacements);
  const keep = {
    label: t('sync.apply'),
    decision: { kind: 'applyEdit', target, changes: applied },
    disabled: withdrawnIn(applied, directory, target).lossReason,
  } as const;

  return (
    <BottomSheet
      visible
      title={title}
      message={`${message} ${t('sync.keptUntilChosen')}`}
      footer={<ReviewFooter review={review} keep={keep} />}
      onClose={review.close}
    >
      {comparisons.length === 0 && <Banner message={t('sync.alreadySame')} />}
      {comparisons.map(comparison => (
        <FieldChoice
          key={comparison.field}
          comparison={comparison}
          theirLabel={theirLabel}
          side={sides[comparison.field] ?? comparison.suggested}
          onChoose={side => setSides({ ...sides, [comparison.field]: side })}
        />
      ))}
      <ReplacementFields
        values={chosen}
        lead={target}
        replacements={replacements}
        onChange={setReplacements}
      />
    </BottomSheet>
  );
}

function useHeading(entry: OutboxEntry, opened: VisibleLead, target: VisibleLead) {
  const { t } = useWords();
  const { me } = useDirectory();
  const { memberName } = useNames();
  const { reason, whoChanged } = useEntryWords();
  const { code, changedBy } = entry.cause ?? {};
  const names = { name: opened.name, other: target.name };
  const theirLabel = t('sync.current');

  if (code === TYPED_FOR_DUPLICATE) {
    return {
      title: t('sync.addToExisting'),
      message: t('sync.typedForDuplicate', names),
      theirLabel,
    };
  }
  if (opened.id !== target.id) {
    return { title: t('leads.goneMerged'), message: t('sync.mergedMeanwhile', names), theirLabel };
  }
  if (code !== 'version_conflict') {
    return { title: t('sync.command_editLead', names), message: reason(entry), theirLabel };
  }
  const who = memberName(changedBy);
  const isColleague = who !== '' && changedBy !== me.id;
  return {
    title: reason(entry),
    message: whoChanged(entry, target),
    theirLabel:
      isColleague && target.updatedBy === changedBy
        ? t('sync.theirs', { who: who.split(' ')[0] ?? who })
        : theirLabel,
  };
}
