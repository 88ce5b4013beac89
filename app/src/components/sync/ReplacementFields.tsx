import type { Lead } from '@clinic-crm/core/model';
import type { LeadChanges } from '@clinic-crm/core/schemas';

import { Banner, SelectField } from '@/components/common';
import { useDirectory } from '@/hooks/sync';
import { useEntryWords } from '@/hooks/sync/useEntryWords';
import { useWords } from '@/i18n';
import { withdrawnIn, type Replacements } from '@/services/sync/review/repairs';

interface ReplacementFieldsProps {
  values: LeadChanges;
  lead: Lead | null;
  replacements: Replacements;
  onChange: (replacements: Replacements) => void;
}

/** Asks for an owner or a loss reason in place of one that the clinic has withdrawn. */
export function ReplacementFields(props: ReplacementFieldsProps) {
  const { values, lead, replacements, onChange } = props;
  const { t } = useWords();
  const directory = useDirectory();
  const { valueWords } = useEntryWords();
  const { owner, lossReason, examIds } = withdrawnIn(values, directory, lead);
  const members = directory.members.filter(({ active }) => active);

  return (
    <>
      {examIds.length > 0 && (
        <Banner
          tone="warning"
          message={t('sync.examsLeftOut', { exams: valueWords({ examIds }) })}
        />
      )}
      {owner && (
        <SelectField
          label={t('sync.otherOwner')}
          options={members.map(({ id, name }) => ({ value: id, label: name }))}
          value={replacements.ownerId ?? directory.me.id}
          onChange={ownerId => onChange({ ...replacements, ownerId })}
        />
      )}
      {lossReason && (
        <SelectField
          label={t('sync.otherLossReason')}
          options={directory.clinic.lossReasons.map(value => ({ value, label: value }))}
          value={replacements.lossReason}
          onChange={picked => onChange({ ...replacements, lossReason: picked })}
        />
      )}
    </>
  );
}
