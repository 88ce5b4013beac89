import { isWaitingForReply } from '@clinic-crm/core/leads';
import type { Day } from '@clinic-crm/core/model';
import { formatPhone } from '@clinic-crm/core/phones';
import { Platform, View } from 'react-native';

import { AppText, Icon, InitialsBadge } from '@/components/common';
import { SOURCE_ICONS } from '@/components/leads/leadIcons';
import { PendingMark, WaitingMark } from '@/components/leads/LeadMarks';
import { useNames } from '@/hooks/leads/useNames';
import { useDirectory } from '@/hooks/sync';
import { useWords } from '@/i18n';
import type { VisibleLead } from '@/services/replica';
import { radius, space, themedStyles } from '@/theme';
import { daysInStage } from '@/utils/daysInStage';

/** What a card says, on its face and to a screen reader. */
export function useCardFacts(lead: VisibleLead, today: Day) {
  const { t, terms } = useWords();
  const { clinic } = useDirectory();
  const { memberName, examName } = useNames();
  const days = daysInStage(lead, clinic.timeZone, today);
  const owner = memberName(lead.ownerId);
  const exam = examName(lead.examIds[0]);
  const phone = formatPhone(lead.phone) || t('leads.noPhone');
  const spoken = [
    lead.name,
    phone,
    terms.source[lead.source],
    exam,
    `${t('leads.owner')}: ${owner}`,
    t('leads.daysInStage', { count: days }),
    isWaitingForReply(lead) && t('leads.waiting'),
    lead.pending && t('leads.pending'),
  ];
  return {
    phone,
    owner,
    interest: exam || terms.source[lead.source],
    age: days === 0 ? t('funnel.today') : t('funnel.days', { days }),
    label: spoken.filter(Boolean).join(', '),
  };
}

interface LeadCardProps {
  lead: VisibleLead;
  facts: ReturnType<typeof useCardFacts>;
  variant?: 'resting' | 'glowing' | 'lifted';
}

export function LeadCard({ lead, facts, variant = 'resting' }: LeadCardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles[variant]]}>
      <View style={styles.row}>
        <View style={styles.person}>
          <AppText variant="strong" numberOfLines={2}>
            {lead.name}
          </AppText>
          <AppText tone="muted" numberOfLines={1}>
            {facts.phone}
          </AppText>
        </View>
        <InitialsBadge name={facts.owner} />
      </View>
      <View style={styles.row}>
        <Icon name={SOURCE_ICONS[lead.source]} size={14} tone="muted" />
        <AppText variant="caption" tone="muted" numberOfLines={1} style={styles.person}>
          {facts.interest}
        </AppText>
        {lead.pending && <PendingMark />}
        <View style={styles.age}>
          <Icon name="time-outline" size={14} tone="muted" />
          <AppText variant="caption" tone="muted">
            {facts.age}
          </AppText>
        </View>
      </View>
      {isWaitingForReply(lead) && <WaitingMark />}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.between,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.panel,
    // A browser can then shift a column's cards without laying out and painting each again.
    ...Platform.select({ web: { contain: 'content' } }),
  },
  resting: { boxShadow: palette.shadow },
  glowing: { borderColor: palette.accent, boxShadow: `0 0 10px 1px ${palette.button}` },
  lifted: {
    borderColor: palette.accent,
    backgroundColor: palette.raised,
    boxShadow: palette.floatingShadow,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  person: { flex: 1, minWidth: 0 },
  age: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginLeft: space.xs },
}));
