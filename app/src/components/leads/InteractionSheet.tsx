import { LOGGED_TYPES } from '@clinic-crm/core/model';

import {
  ActionButton,
  Banner,
  BottomSheet,
  FormChips,
  FormMoment,
  FormText,
  LeaveGuard,
} from '@/components/common';
import { useInteractionForm } from '@/hooks/leads/useInteractionForm';
import { useDirectory } from '@/hooks/sync';
import { useWords } from '@/i18n';
import type { VisibleLead } from '@/services/replica';

import { INTERACTION_ICONS } from './leadIcons';

export function InteractionSheet({ lead, onClose }: { lead: VisibleLead; onClose: () => void }) {
  const { t, terms } = useWords();
  const { timeZone } = useDirectory().clinic;
  const { control, busy, failure, hasText, save } = useInteractionForm(lead, onClose);
  const types = LOGGED_TYPES.map(type => ({
    value: type,
    label: terms.interaction[type],
    icon: INTERACTION_ICONS[type],
  }));
  const footer = (
    <>
      {failure ? <Banner tone="danger" message={failure} /> : null}
      <ActionButton label={t('common.save')} busy={busy} onPress={save} />
    </>
  );
  return (
    <BottomSheet
      visible
      title={t('leads.logInteraction')}
      message={lead.name}
      dirty={hasText}
      footer={footer}
      onClose={onClose}
    >
      <FormChips control={control} name="type" label={t('leads.type')} options={types} />
      <FormText control={control} name="text" label={t('leads.whatHappened')} multiline />
      <FormMoment control={control} name="at" label={t('leads.when')} timeZone={timeZone} />
      <LeaveGuard when={hasText} />
    </BottomSheet>
  );
}
