import { lossReasonSchema } from '@clinic-crm/core/accounts';
import { useState } from 'react';

import { FailureBanner } from '@/components/auth/SubmitButton';
import { ActionButton, AppText, Panel } from '@/components/common';
import { EntryRow } from '@/components/settings/EntryRow';
import { NameSheet } from '@/components/settings/NameSheet';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { useLossReasons } from '@/hooks/settings/useCatalogs';
import { useWords } from '@/i18n';

export function LossReasonsScreen() {
  const { t } = useWords();
  const { reasons, canAdd, saveName, remove } = useLossReasons();
  const [naming, setNaming] = useState<{ reason?: string }>();
  const removal = (name: string) =>
    ({
      icon: 'trash-outline',
      label: t('settings.remove', { name }),
      onPress: () => remove.run(name),
    }) as const;

  return (
    <SettingsPage
      title={t('settings.lossReasons')}
      footer={
        <>
          <FailureBanner message={remove.failure} />
          <ActionButton
            icon="add"
            label={t('settings.addReason')}
            disabled={!canAdd}
            onPress={() => setNaming({})}
          />
        </>
      }
    >
      <AppText tone="muted">{t('settings.lossReasonsHint')}</AppText>
      <Panel variant="list">
        {reasons.map(reason => (
          <EntryRow
            key={reason}
            name={reason}
            onRename={() => setNaming({ reason })}
            action={reasons.length > 1 ? removal(reason) : undefined}
          />
        ))}
      </Panel>
      {naming && (
        <NameSheet
          title={t(naming.reason ? 'settings.renameReason' : 'settings.addReason')}
          name={naming.reason}
          schema={lossReasonSchema}
          onSave={name => saveName(naming.reason, name)}
          onClose={() => setNaming(open => (open === naming ? undefined : open))}
        />
      )}
    </SettingsPage>
  );
}
