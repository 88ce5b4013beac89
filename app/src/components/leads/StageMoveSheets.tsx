import { STAGES } from '@clinic-crm/core/model';
import { useState } from 'react';
import { View } from 'react-native';

import { ChoiceRow, ConfirmSheet, OptionSheet } from '@/components/common';
import { useAction } from '@/hooks/forms/useAction';
import type { StageMove } from '@/hooks/leads/useStageMove';
import { useDirectory } from '@/hooks/sync';
import { useWords } from '@/i18n';
import type { VisibleLead } from '@/services/replica';

import { DueTimeSheet } from './DueTimeSheet';

/** Whatever a move still has to ask. Closing any of them leaves the lead where it was. */
export function StageMoveSheets({ move }: { move: StageMove }) {
  const { t, terms } = useWords();
  if (!move.question) return null;
  const { about, lead } = move.question;

  if (about === 'lost') return <LossReasonSheet lead={lead} move={move} />;
  if (about === 'scheduled') {
    const isRescheduling = lead.stage === 'scheduled';
    return (
      <DueTimeSheet
        title={t(isRescheduling ? 'leads.reschedule' : 'leads.scheduleTitle')}
        message={t('leads.scheduleMessage', { name: lead.name })}
        label={t('leads.appointment')}
        confirmLabel={t(isRescheduling ? 'common.save' : 'leads.schedule')}
        initial={isRescheduling ? lead.scheduledAt : null}
        onConfirm={scheduledAt => move.commit(lead, { stage: 'scheduled', scheduledAt })}
        onClose={move.cancel}
      />
    );
  }
  return (
    <OptionSheet
      visible
      title={t('leads.changeStage')}
      options={STAGES.map(stage => ({ value: stage, label: terms.stage[stage] }))}
      selected={[lead.stage]}
      onPick={stage => move.moveTo(lead, stage)}
      onClose={move.cancel}
    />
  );
}

function LossReasonSheet({ lead, move }: { lead: VisibleLead; move: StageMove }) {
  const { t } = useWords();
  const { lossReasons } = useDirectory().clinic;
  const [lossReason, setLossReason] = useState<string>();
  const { busy, failure, run } = useAction(() => move.commit(lead, { stage: 'lost', lossReason }));
  return (
    <ConfirmSheet
      visible
      title={t('leads.lossReason')}
      message={t('leads.lossMessage', { name: lead.name })}
      confirmLabel={t('leads.markLost')}
      disabled={lossReason === undefined}
      busy={busy}
      error={failure}
      onConfirm={run}
      onClose={move.cancel}
    >
      <View role="radiogroup" aria-label={t('leads.lossReason')}>
        {lossReasons.map(reason => (
          <ChoiceRow
            key={reason}
            kind="radio"
            label={reason}
            checked={reason === lossReason}
            onPress={() => setLossReason(reason)}
          />
        ))}
      </View>
    </ConfirmSheet>
  );
}
