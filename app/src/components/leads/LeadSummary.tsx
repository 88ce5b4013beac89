import { isOpenStage } from '@clinic-crm/core/leads';
import { formatMoment } from '@clinic-crm/core/time';
import { StyleSheet, View } from 'react-native';

import {
  ActionButton,
  AppText,
  ButtonRow,
  Icon,
  InitialsBadge,
  Panel,
  SectionHeading,
  type IconName,
  type LabelledAction,
} from '@/components/common';
import type { LeadDetail } from '@/hooks/leads/useLeadDetail';
import { useNames } from '@/hooks/leads/useNames';
import { useScreenNavigation } from '@/hooks/navigation';
import { useDirectory } from '@/hooks/sync';
import { useToday } from '@/hooks/time/useToday';
import { useWords } from '@/i18n';
import type { VisibleLead } from '@/services/replica';
import { space, usePalette } from '@/theme';
import { daysInStage } from '@/utils/daysInStage';

import { PendingMark } from './LeadMarks';

interface LeadSummaryProps {
  lead: VisibleLead;
  detail: LeadDetail;
}

/** Where the lead stands and who has it, with the actions that change either. */
export function LeadSummary({ lead, detail }: LeadSummaryProps) {
  const { t, terms, language } = useWords();
  const { clinic, me } = useDirectory();
  const { memberName } = useNames();
  const navigation = useScreenNavigation();
  const palette = usePalette();
  const { stage, scheduledAt } = lead;
  const owner = memberName(lead.ownerId);
  const days = daysInStage(lead, clinic.timeZone, useToday());
  const appointment =
    stage === 'scheduled' && scheduledAt && formatMoment(scheduledAt, clinic.timeZone, language);
  const standing = appointment || lead.lossReason || t('leads.daysInStage', { count: days });
  // WhatsApp gives its leads to an admin, so one that no member has changed is nobody's yet.
  const isTakeable = lead.ownerId !== me.id || lead.updatedBy === null;
  const canTake = lead.origin === 'whatsapp' && isOpenStage(stage) && isTakeable;
  const button = (label: string, onPress: () => void) => (
    <ActionButton variant="secondary" size="small" label={label} onPress={onPress} />
  );

  return (
    <Panel label={t('leads.stageAndOwner')} style={styles.summary}>
      <View style={styles.facts}>
        <View style={styles.stage}>
          <SectionHeading title={terms.stage[stage]} dotColor={palette.stage[stage]} />
          <AppText tone="muted">{standing}</AppText>
          {lead.pending && <PendingMark />}
        </View>
        <View style={styles.owner}>
          <InitialsBadge name={owner} size={36} />
          <View style={styles.ownerName}>
            <AppText variant="caption" tone="muted">
              {t('leads.owner')}
            </AppText>
            <AppText variant="label" numberOfLines={2}>
              {owner}
            </AppText>
          </View>
        </View>
      </View>
      <ButtonRow>
        {button(t('leads.changeStage'), () => detail.move.ask({ about: 'stage', lead }))}
        {stage === 'scheduled' &&
          button(t('leads.reschedule'), () => detail.move.ask({ about: 'scheduled', lead }))}
        {!isOpenStage(stage) &&
          button(t('leads.newRequest'), () => navigation.push('LeadForm', { copyOf: lead.id }))}
        {canTake && button(t('leads.take'), () => detail.openSheet({ kind: 'take', lead }))}
      </ButtonRow>
    </Panel>
  );
}

export function ContactActions({ lead, detail }: LeadSummaryProps) {
  const { t } = useWords();
  const { phone } = lead;
  const { start } = detail.contact;
  return (
    <View style={styles.tiles}>
      {phone !== null && (
        <>
          <Tile icon="call-outline" label={t('leads.call')} onPress={() => start('call', phone)} />
          <Tile icon="logo-whatsapp" label="WhatsApp" onPress={() => start('whatsapp', phone)} />
        </>
      )}
      <Tile
        icon="alarm-outline"
        label={t('leads.addReminder')}
        onPress={() => detail.openSheet({ kind: 'reminder', lead })}
      />
    </View>
  );
}

function Tile({ icon, label, onPress }: LabelledAction & { icon: IconName }) {
  return (
    <Panel onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={22} tone="accent" />
      <AppText variant="label" center>
        {label}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.between },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.between },
  stage: { flexGrow: 1, flexShrink: 1 },
  owner: { flexDirection: 'row', alignItems: 'center', gap: space.sm, maxWidth: 220 },
  ownerName: { flexShrink: 1 },
  tiles: { flexDirection: 'row', gap: space.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.between,
  },
});
