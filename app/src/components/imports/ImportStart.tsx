import type { ImportJob } from '@clinic-crm/core/imports';
import { formatMoment } from '@clinic-crm/core/time';

import { ListRow, Panel, StateMessage } from '@/components/common';
import { useDirectory } from '@/hooks/sync';
import { useWords } from '@/i18n';

interface ImportStartProps {
  onPick: () => void;
  earlier: ImportJob[];
  onOpen: (job: ImportJob) => void;
}

export function ImportStart({ onPick, earlier, onOpen }: ImportStartProps) {
  const { t, language } = useWords();
  const { timeZone } = useDirectory().clinic;
  return (
    <>
      <Panel>
        <StateMessage
          icon="document-text-outline"
          title={t('imports.startTitle')}
          message={t('imports.startMessage')}
          action={{ label: t('imports.chooseFile'), onPress: onPick }}
        />
      </Panel>
      {earlier.length > 0 && (
        <Panel variant="list" title={t('imports.earlier')}>
          {earlier.map(job => (
            <ListRow
              key={job.id}
              title={formatMoment(job.at, timeZone, language)}
              detail={t('imports.counts', {
                created: job.createdCount,
                skipped: job.skippedCount,
                failed: job.errors.length,
              })}
              onPress={() => onOpen(job)}
            />
          ))}
        </Panel>
      )}
    </>
  );
}
