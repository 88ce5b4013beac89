import { canUndoMove } from '@clinic-crm/core/leads';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  ActionButton,
  KEEP_PLACE,
  listContent,
  SegmentedControl,
  StateMessage,
  usePullToRefresh,
} from '@/components/common';
import type { LeadDetail } from '@/hooks/leads/useLeadDetail';
import { useWords } from '@/i18n';
import type { LeadRecord } from '@/services/replica/leadQueries';
import { space } from '@/theme';

import { HistoryEntry } from './HistoryEntry';
import { LeadInfo } from './LeadInfo';
import { LeadNotices } from './LeadNotices';
import { ContactActions, LeadSummary } from './LeadSummary';
import { RelatedLeads } from './RelatedLeads';

const TABS = ['history', 'info'] as const;

export function LeadRecordView({ record, detail }: { record: LeadRecord; detail: LeadDetail }) {
  const { t } = useWords();
  const [tab, setTab] = useState<(typeof TABS)[number]>('history');
  const { lead, history } = record;

  const header = (
    <View style={styles.header}>
      <LeadNotices lead={lead} detail={detail} />
      <LeadSummary lead={lead} detail={detail} />
      <ContactActions lead={lead} detail={detail} />
      <RelatedLeads record={record} detail={detail} />
      <SegmentedControl
        label={t('leads.sections')}
        options={TABS.map(value => ({ value, label: t(`leads.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'info' && <LeadInfo record={record} detail={detail} />}
      {tab === 'history' && canUndoMove(lead) && (
        <View style={styles.undo}>
          <ActionButton
            variant="plain"
            size="small"
            icon="arrow-undo-outline"
            label={t('leads.undoLastMove')}
            onPress={() => detail.move.undo(lead)}
          />
        </View>
      )}
    </View>
  );
  const noHistory = (
    <StateMessage
      icon="chatbubbles-outline"
      title={t('leads.noHistory')}
      message={t('leads.noHistoryMessage')}
    />
  );
  return (
    <FlatList
      data={tab === 'history' ? history : []}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <HistoryEntry entry={item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={tab === 'history' ? noHistory : null}
      onEndReached={detail.loadMoreHistory}
      maintainVisibleContentPosition={KEEP_PLACE}
      refreshControl={usePullToRefresh(detail.refresh)}
      contentContainerStyle={listContent}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.between },
  undo: { alignSelf: 'flex-end', marginVertical: -space.sm },
});
