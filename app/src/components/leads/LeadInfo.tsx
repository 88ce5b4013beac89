import { mayDeleteLead } from '@clinic-crm/core/leads';
import type { Instant } from '@clinic-crm/core/model';
import { formatPhone } from '@clinic-crm/core/phones';
import { formatMoment } from '@clinic-crm/core/time';
import { StyleSheet, View } from 'react-native';

import { ActionButton, AppText, ListRow, Panel } from '@/components/common';
import type { LeadDetail } from '@/hooks/leads/useLeadDetail';
import { useNames } from '@/hooks/leads/useNames';
import { useDirectory } from '@/hooks/sync';
import { useWords } from '@/i18n';
import type { LeadRecord } from '@/services/replica/leadQueries';
import { space } from '@/theme';

import { PendingMark } from './LeadMarks';

export function LeadInfo({ record, detail }: { record: LeadRecord; detail: LeadDetail }) {
  const { t, terms, language } = useWords();
  const { clinic, me } = useDirectory();
  const { memberName, examName } = useNames();
  const { lead, reminders } = record;
  const moment = (at: Instant | null) => at && formatMoment(at, clinic.timeZone, language);
  const facts = [
    [t('leads.name'), lead.name],
    [t('leads.phone'), formatPhone(lead.phone) || t('leads.noPhone')],
    [t('leads.source'), terms.source[lead.source]],
    [t('leads.exams'), lead.examIds.map(examName).filter(Boolean).join('\n')],
    [t('leads.appointment'), moment(lead.scheduledAt)],
    [t('leads.lossReason'), lead.lossReason],
    [t('leads.notes'), lead.notes],
    [t('leads.created'), moment(lead.createdAt)],
    [t('leads.lastContact'), moment(lead.lastContactAt)],
  ].filter(([, value]) => value);

  return (
    <>
      <Panel variant="list">
        {facts.map(([label, value]) => (
          <View key={label} style={styles.fact}>
            <AppText variant="caption" tone="muted">
              {label}
            </AppText>
            <AppText variant="body" selectable>
              {value}
            </AppText>
          </View>
        ))}
      </Panel>
      {reminders.length > 0 && (
        <Panel variant="list" title={t('leads.reminders')}>
          {reminders.map(({ id, kind, dueAt, memberId, pending }) => (
            <ListRow
              key={id}
              icon="alarm-outline"
              title={terms.reminder[kind]}
              detail={[moment(dueAt), memberName(memberId)].join(' · ')}
              trailing={pending && <PendingMark />}
            />
          ))}
        </Panel>
      )}
      {mayDeleteLead(lead, me) && (
        <ActionButton
          variant="danger"
          size="small"
          icon="trash-outline"
          label={t('leads.delete')}
          onPress={() => detail.openSheet({ kind: 'delete', lead })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fact: { gap: 2, paddingVertical: space.between } });
