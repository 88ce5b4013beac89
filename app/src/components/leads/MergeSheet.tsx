import type { Lead } from '@clinic-crm/core/model';
import { foldText } from '@clinic-crm/core/text';

import { Banner, ConfirmSheet } from '@/components/common';
import { useAction } from '@/hooks/forms/useAction';
import { useIsOnline } from '@/hooks/sync';
import { useWords } from '@/i18n';

import { LeadRow } from './LeadRow';

interface MergeSheetProps {
  kept: Lead;
  absorbedName: string;
  /** A rejection is shown in the sheet. */
  onMerge: () => Promise<unknown>;
  onClose: () => void;
}

export function MergeSheet({ kept, absorbedName, onMerge, onClose }: MergeSheetProps) {
  const { t } = useWords();
  const isOnline = useIsOnline();
  const { busy, failure, run } = useAction(onMerge);
  return (
    <ConfirmSheet
      visible
      title={t('leads.mergeTitle')}
      message={t('leads.mergeMessage')}
      confirmLabel={t('leads.merge')}
      disabled={!isOnline}
      busy={busy}
      error={failure}
      onConfirm={run}
      onClose={onClose}
    >
      <LeadRow lead={kept} />
      {foldText(kept.name) !== foldText(absorbedName) && (
        <Banner
          tone="warning"
          message={t('leads.mergeNamesDiffer', { one: absorbedName, other: kept.name })}
        />
      )}
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('leads.mergeOffline')} />}
    </ConfirmSheet>
  );
}
