import { formatDay, zoneOf } from '@clinic-crm/core/time';
import { StyleSheet, View } from 'react-native';

import { ListRow, Panel, RoundButton } from '@/components/common';
import type { LeadDetail } from '@/hooks/leads/useLeadDetail';
import { useScreenNavigation } from '@/hooks/navigation';
import { useDirectory } from '@/hooks/sync';
import { useWords } from '@/i18n';
import type { LeadRecord } from '@/services/replica/leadQueries';
import { space } from '@/theme';

/** A family, or the same patient's other requests. */
export function RelatedLeads({ record, detail }: { record: LeadRecord; detail: LeadDetail }) {
  const { t, terms, language } = useWords();
  const { clinic, me } = useDirectory();
  const navigation = useScreenNavigation();
  const { lead, related } = record;
  if (related.length === 0) return null;
  const zone = zoneOf(clinic.timeZone);

  return (
    <Panel variant="list" title={t('leads.samePhone')} label={t('leads.samePhone')}>
      {related.map(other => (
        <View key={other.id} style={styles.row}>
          <View style={styles.link}>
            <ListRow
              title={other.name}
              detail={`${terms.stage[other.stage]} · ${formatDay(zone.dayOf(other.createdAt), language)}`}
              onPress={() => navigation.push('LeadDetail', { leadId: other.id })}
            />
          </View>
          {me.role === 'admin' && (
            <RoundButton
              icon="git-merge-outline"
              label={t('leads.mergeInto', { name: other.name })}
              onPress={() => detail.openSheet({ kind: 'merge', lead, other })}
            />
          )}
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  link: { flex: 1, minWidth: 0 },
});
