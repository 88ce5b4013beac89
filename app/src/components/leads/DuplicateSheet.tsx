import type { Lead } from '@clinic-crm/core/model';
import { formatPhone } from '@clinic-crm/core/phones';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ActionButton, Banner, BottomSheet, ButtonRow, ChoiceRow } from '@/components/common';
import { useDirectory } from '@/hooks/sync';
import { useWords } from '@/i18n';

import { LeadRow } from './LeadRow';
import { MergeSheet } from './MergeSheet';

interface DuplicateSheetProps {
  /** The name that was typed. */
  name: string;
  matches: readonly Lead[];
  onOpen: (lead: Lead) => unknown;
  onSaveAnyway: () => unknown;
  /** Offered to admins only. */
  onMerge?: (kept: Lead) => Promise<unknown>;
  onClose: () => void;
  error?: string;
  children?: ReactNode;
}

export function DuplicateSheet(props: DuplicateSheetProps) {
  const { name, matches, onOpen, onSaveAnyway, onMerge, onClose, error, children } = props;
  const { t, terms } = useWords();
  const { me } = useDirectory();
  const [chosenId, setChosenId] = useState<string>();
  const [merging, setMerging] = useState(false);
  const chosen = matches.find(({ id }) => id === chosenId) ?? matches[0];

  if (merging && chosen && onMerge) {
    return (
      <MergeSheet
        kept={chosen}
        absorbedName={name}
        onMerge={() => onMerge(chosen)}
        onClose={() => setMerging(false)}
      />
    );
  }

  const footer = (
    <>
      {error ? <Banner tone="danger" message={error} /> : null}
      {chosen && <ActionButton label={t('leads.openExisting')} onPress={() => onOpen(chosen)} />}
      <ButtonRow>
        <ActionButton variant="secondary" label={t('leads.saveAnyway')} onPress={onSaveAnyway} />
        {chosen && onMerge && me.role === 'admin' && (
          <ActionButton
            variant="secondary"
            label={t('leads.merge')}
            onPress={() => setMerging(true)}
          />
        )}
      </ButtonRow>
    </>
  );
  return (
    <BottomSheet
      visible
      title={t('leads.duplicateTitle')}
      message={t('leads.duplicateMessage', { name })}
      footer={footer}
      onClose={onClose}
    >
      {chosen && matches.length === 1 ? (
        <LeadRow lead={chosen} />
      ) : (
        <View role="radiogroup" aria-label={t('leads.duplicateTitle')}>
          {matches.map(lead => (
            <ChoiceRow
              key={lead.id}
              kind="radio"
              label={lead.name}
              caption={formatPhone(lead.phone)}
              note={terms.stage[lead.stage]}
              checked={lead === chosen}
              onPress={() => setChosenId(lead.id)}
            />
          ))}
        </View>
      )}
      {children}
    </BottomSheet>
  );
}
