import { isWaitingForReply } from '@clinic-crm/core/leads';
import type { Lead } from '@clinic-crm/core/model';
import { formatPhone } from '@clinic-crm/core/phones';
import { formatDay, zoneOf } from '@clinic-crm/core/time';
import { StyleSheet, View } from 'react-native';

import { AppText, InitialsBadge, Panel } from '@/components/common';
import { useNames } from '@/hooks/leads/useNames';
import { useDirectory } from '@/hooks/sync';
import { useWords } from '@/i18n';
import type { LeadSearch } from '@/services/replica/leadQueries';
import { space } from '@/theme';

import { PendingMark, StageMark, WaitingMark } from './LeadMarks';

interface LeadRowProps {
  lead: Lead & { pending?: boolean };
  /** Which of the lead's dates it shows. */
  dated?: LeadSearch['sort'];
  onPress?: () => void;
}

export function LeadRow({ lead, dated = 'created', onPress }: LeadRowProps) {
  const { t, language } = useWords();
  const { clinic } = useDirectory();
  const { memberName } = useNames();
  const at = dated === 'created' ? lead.createdAt : lead.lastContactAt;
  return (
    <Panel onPress={onPress} style={styles.panel}>
      <View style={styles.row}>
        <View style={styles.person}>
          <AppText variant="strong" numberOfLines={1}>
            {lead.name}
          </AppText>
          <AppText tone="muted">{formatPhone(lead.phone) || t('leads.noPhone')}</AppText>
        </View>
        <InitialsBadge name={memberName(lead.ownerId)} />
      </View>
      <View style={[styles.row, styles.marks]}>
        <StageMark stage={lead.stage} />
        {isWaitingForReply(lead) && <WaitingMark />}
        {lead.pending && <PendingMark />}
        <AppText variant="caption" tone="muted" style={styles.date}>
          {at ? formatDay(zoneOf(clinic.timeZone).dayOf(at), language) : t('leads.neverContacted')}
        </AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: space.between },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.between },
  marks: { flexWrap: 'wrap' },
  person: { flex: 1, minWidth: 0 },
  date: { marginLeft: 'auto' },
});
