import { REMINDER_KINDS, type Instant, type ReminderKind } from '@clinic-crm/core/model';
import { useState } from 'react';

import { ConfirmSheet, SegmentedControl, SelectField } from '@/components/common';
import { useAction } from '@/hooks/forms/useAction';
import type { LeadDetail } from '@/hooks/leads/useLeadDetail';
import { useLeadOptions } from '@/hooks/leads/useLeadOptions';
import { useDirectory, useSyncEngine } from '@/hooks/sync';
import { useWords } from '@/i18n';
import type { VisibleLead } from '@/services/replica';
import { showToast } from '@/utils/toast';

import { DueTimeSheet } from './DueTimeSheet';
import { InteractionSheet } from './InteractionSheet';
import { MergeSheet } from './MergeSheet';

interface SheetProps {
  lead: VisibleLead;
  onClose: () => void;
}

export function DetailSheets({ detail }: { detail: LeadDetail }) {
  const { sheet, closeSheet } = detail;
  if (!sheet) return null;
  const { lead } = sheet;
  switch (sheet.kind) {
    case 'log':
      return <InteractionSheet lead={lead} onClose={closeSheet} />;
    case 'reminder':
      return <ReminderSheet lead={lead} onClose={closeSheet} />;
    case 'take':
      return <TakeSheet lead={lead} onClose={closeSheet} />;
    case 'delete':
      return <DeleteSheet lead={lead} onDelete={() => detail.remove(lead)} onClose={closeSheet} />;
    case 'merge':
      return (
        <MergeSheet
          kept={lead}
          absorbedName={sheet.other.name}
          onMerge={() => detail.absorb(sheet.other)}
          onClose={closeSheet}
        />
      );
  }
}

function ReminderSheet({ lead, onClose }: SheetProps) {
  const { t, terms } = useWords();
  const engine = useSyncEngine();
  const [kind, setKind] = useState<ReminderKind>('follow_up');
  const add = async (dueAt: Instant) => {
    const reminderId = engine.newId();
    await engine.submit(
      {
        type: 'addReminder',
        leadId: lead.id,
        reminderId,
        fields: { kind, dueAt },
      },
      { opened: lead }
    );
    onClose();
    showToast({ message: t('leads.reminderAdded') });
  };
  return (
    <DueTimeSheet
      title={t('leads.addReminder')}
      message={t('leads.reminderMessage', { name: lead.name })}
      label={t('leads.due')}
      confirmLabel={t('common.save')}
      onConfirm={add}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('leads.type')}
        options={REMINDER_KINDS.map(value => ({ value, label: terms.reminder[value] }))}
        value={kind}
        onChange={setKind}
      />
    </DueTimeSheet>
  );
}

function TakeSheet({ lead, onClose }: SheetProps) {
  const { t } = useWords();
  const engine = useSyncEngine();
  const { me } = useDirectory();
  const { sources } = useLeadOptions();
  const [source, setSource] = useState(lead.source);
  const { busy, failure, run } = useAction(async () => {
    await engine.edit(lead, { ownerId: me.id, source });
    onClose();
    showToast({ message: t('leads.taken') });
  });
  return (
    <ConfirmSheet
      visible
      title={t('leads.take')}
      message={t('leads.takeMessage')}
      confirmLabel={t('leads.takeConfirm')}
      busy={busy}
      error={failure}
      onConfirm={run}
      onClose={onClose}
    >
      <SelectField
        label={t('leads.source')}
        options={sources}
        value={source}
        onChange={setSource}
      />
    </ConfirmSheet>
  );
}

function DeleteSheet({ lead, onDelete, onClose }: SheetProps & { onDelete: () => Promise<void> }) {
  const { t } = useWords();
  const { busy, failure, run } = useAction(onDelete);
  return (
    <ConfirmSheet
      visible
      destructive
      title={t('leads.deleteTitle')}
      message={t('leads.deleteMessage', { name: lead.name })}
      confirmLabel={t('leads.delete')}
      busy={busy}
      error={failure}
      onConfirm={run}
      onClose={onClose}
    />
  );
}
