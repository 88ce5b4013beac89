import { memo, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  FailureMessage,
  KEEP_PLACE,
  listContent,
  SkeletonList,
  usePullToRefresh,
} from '@/components/common';
import { useLeadsById } from '@/hooks/leads/useLeadsById';
import type { LeadPages } from '@/hooks/leads/useLeadSearch';
import { useSyncEngine } from '@/hooks/sync';
import type { VisibleLead } from '@/services/replica';
import type { LeadSearch } from '@/services/replica/leadQueries';
import { space } from '@/theme';

import { LeadRow } from './LeadRow';

interface ListParts {
  onOpen: (leadId: string) => void;
  header?: ReactElement;
  empty?: ReactElement;
  dated?: LeadSearch['sort'];
}

type ItemProps = Pick<ListParts, 'onOpen' | 'dated'> & { lead: VisibleLead };

const Item = memo(function Item({ lead, dated, onOpen }: ItemProps) {
  return <LeadRow lead={lead} dated={dated} onPress={() => onOpen(lead.id)} />;
});

/** A windowed list that reads more leads as it is scrolled. */
export function PagedLeadList(props: ListParts & { pages: LeadPages }) {
  const { pages, onOpen, header, empty, dated } = props;
  const engine = useSyncEngine();
  const { bottom } = useSafeAreaInsets();
  const whileUnread = pages.failed ? <FailureMessage onRetry={pages.retry} /> : <SkeletonList />;
  return (
    <FlatList
      data={pages.leads}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <Item lead={item} dated={dated} onOpen={onOpen} />}
      ListHeaderComponent={header}
      ListEmptyComponent={pages.leads ? empty : whileUnread}
      initialNumToRender={8}
      windowSize={5}
      onEndReached={pages.loadMore}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={KEEP_PLACE}
      refreshControl={usePullToRefresh(() => engine.syncNow())}
      contentContainerStyle={[listContent, { paddingBottom: bottom + space.lg }]}
    />
  );
}

/** Any given set of leads, in the order given. */
export function LeadList({ ids, ...parts }: ListParts & { ids: readonly string[] }) {
  return <PagedLeadList pages={useLeadsById(ids)} {...parts} />;
}
