import { useState } from 'react';

import {
  ActionButton,
  AppText,
  ButtonRow,
  ConfirmSheet,
  ListRow,
  Panel,
  SectionHeading,
} from '@/components/common';
import { useEntryWords } from '@/hooks/sync/useEntryWords';
import type { SyncOverview } from '@/hooks/sync/useSyncOverview';
import { useWords } from '@/i18n';

/** Days offline can queue hundreds of commands, which are drawn this many at a time. */
const PAGE = 30;

export function ReviewSection(props: Pick<SyncOverview, 'toReview' | 'openReview' | 'discard'>) {
  const { toReview, openReview, discard } = props;
  const { t } = useWords();
  const { title, reason, typedLines } = useEntryWords();
  const [discardingKey, setDiscardingKey] = useState<string>();
  const discarding = toReview.find(({ key }) => key === discardingKey);
  if (toReview.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('sync.needsReview')} count={toReview.length} />
      {toReview.slice(0, PAGE).map(entry => (
        <Panel key={entry.key} label={title(entry)}>
          <AppText variant="strong">{title(entry)}</AppText>
          <AppText tone="danger">{reason(entry)}</AppText>
          <AppText tone="muted" numberOfLines={4}>
            {typedLines(entry).join('\n')}
          </AppText>
          <ButtonRow>
            <ActionButton
              variant="secondary"
              size="small"
              label={t('common.discard')}
              onPress={() => setDiscardingKey(entry.key)}
            />
            <ActionButton
              size="small"
              label={t('sync.review')}
              onPress={() => openReview(entry.key)}
            />
          </ButtonRow>
        </Panel>
      ))}
      {discarding && (
        <ConfirmSheet
          visible
          destructive
          title={t('common.discardTitle')}
          message={t(
            discarding.command.type === 'createLead' ? 'sync.discardLead' : 'sync.discardWork'
          )}
          confirmLabel={t('common.discard')}
          busy={discard.busy}
          error={discard.failure}
          onConfirm={() => discard.run(discarding.key)}
          onClose={() => setDiscardingKey(undefined)}
        />
      )}
    </>
  );
}

export function PendingSection({ pending }: Pick<SyncOverview, 'pending'>) {
  const { t } = useWords();
  const { title, typedLines, ago } = useEntryWords();
  const [shown, setShown] = useState(PAGE);
  if (pending.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('sync.pendingTitle')} count={pending.length} />
      <Panel variant="list" label={t('sync.pendingTitle')}>
        {pending.slice(0, shown).map(entry => (
          <ListRow
            key={entry.key}
            title={title(entry)}
            detail={typedLines(entry).join('\n')}
            value={ago(entry.at)}
          />
        ))}
      </Panel>
      {pending.length > shown && (
        <ActionButton
          variant="plain"
          label={t('sync.showMore')}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </>
  );
}
