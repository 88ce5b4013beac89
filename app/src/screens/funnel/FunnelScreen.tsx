import {
  FailureMessage,
  FloatingButton,
  RoundButton,
  ScreenFrame,
  ScreenScroll,
  SkeletonList,
  StateMessage,
} from '@/components/common';
import { Board } from '@/components/funnel/Board';
import { BoardFilterRow } from '@/components/funnel/BoardFilterRow';
import { NoLeadsYet } from '@/components/leads/NoLeadsYet';
import { StageMoveSheets } from '@/components/leads/StageMoveSheets';
import { SyncStatusLine } from '@/components/sync';
import type { ScreenProps } from '@/constants/routes';
import { useBoard } from '@/hooks/funnel/useBoard';
import { useBoardFilters } from '@/hooks/funnel/useBoardFilters';
import { useWords } from '@/i18n';

export function FunnelScreen({ navigation }: ScreenProps<'Funnel'>) {
  const { t } = useWords();
  const search = () =>
    navigation.navigate('LeadsTab', { screen: 'Leads', params: { focus: 'search' }, pop: true });
  return (
    <ScreenFrame
      width="full"
      title={t('funnel.title')}
      subtitle={<SyncStatusLine />}
      actions={<RoundButton icon="search-outline" label={t('funnel.search')} onPress={search} />}
    >
      <BoardFilterRow />
      <Columns navigation={navigation} />
    </ScreenFrame>
  );
}

/** Apart from the title and the filters, so that a change to a lead draws neither again. */
function Columns({ navigation }: Pick<ScreenProps<'Funnel'>, 'navigation'>) {
  const { t } = useWords();
  const board = useBoard();
  const { columns, move } = board;
  const addButton = (
    <FloatingButton
      icon="add"
      label={t('leads.add')}
      onPress={() => navigation.navigate('LeadForm')}
    />
  );

  return (
    <>
      {columns?.some(({ count }) => count > 0) ? (
        <Board
          columns={columns}
          open={({ id }) => navigation.navigate('LeadDetail', { leadId: id })}
          drop={move.moveTo}
          chooseStage={lead => move.ask({ about: 'stage', lead })}
          loadMore={board.loadMore}
          refresh={board.refresh}
        >
          {addButton}
        </Board>
      ) : (
        <>
          <ScreenScroll onRefresh={board.refresh}>
            <WithoutCards board={board} />
          </ScreenScroll>
          {addButton}
        </>
      )}
      <StageMoveSheets move={move} />
    </>
  );
}

function WithoutCards({ board }: { board: ReturnType<typeof useBoard> }) {
  const { t } = useWords();
  const { isFiltered, clearFilters } = useBoardFilters();
  if (board.failed) return <FailureMessage onRetry={board.retry} />;
  if (!board.columns) return <SkeletonList count={5} />;
  if (!isFiltered) return <NoLeadsYet />;
  return (
    <StateMessage
      icon="funnel-outline"
      title={t('funnel.noMatches')}
      action={{ label: t('leads.clearFilters'), onPress: clearFilters }}
    />
  );
}
