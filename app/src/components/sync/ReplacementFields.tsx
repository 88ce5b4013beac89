import type { Lead } from '@clinic-crm/core/model';
import { describeProblem } from '@clinic-crm/core/problems';
import type { LeadChanges } from '@clinic-crm/core/schemas';

import { Banner, SelectField, TextField } from '@/components/common';
import { useDirectory } from '@/hooks/sync';
import { useEntryWords } from '@/hooks/sync/useEntryWords';
import { useWords } from '@/i18n';
import { faultyTextsIn, withdrawnIn, type Replacements } from '@/services/sync/review/repairs';

interface ReplacementFieldsProps {
  values: LeadChanges;
  lead: Lead | null;
  replacements: Replacements;
  onChange: (replacements: Replacements) => void;
}

/** Asks for what the values lack to be saved: a corrected text, another owner or loss reason. */
export function ReplacementFields(props: ReplacementFieldsProps) {
  const { values, lead, replacements, onChange } = props;
  const { t, language } = useWords();
  const directory = useDirectory();
  const { fieldName, valueWords } = useEntryWords();
  const { owner, lossReason, examIds } = withdrawnIn(values, directory, lead);
  const members = directory.members.filter(({ active }) => active);

  return (
    <>
      {faultyTextsIn(values).map(({ field }) => {
        const value = replacements[field] ?? values[field];
        const [fault] = faultyTextsIn({ [field]: value });
        return (
          <TextField
            key={field}
            label={fieldName(field)}
            error={fault && describeProblem(fault.problem, language)}
            inputMode={field === 'phone' ? 'tel' : 'text'}
            multiline={field === 'notes'}
            autoComplete="off"
            value={value}
            onChangeText={text => onChange({ ...replacements, [field]: text })}
          />
        );
      })}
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
