import { formatPhone } from '@clinic-crm/core/phones';
import { useState } from 'react';

import { FailureBanner } from '@/components/auth/SubmitButton';
import {
  ActionButton,
  AppText,
  ConfirmSheet,
  Panel,
  SkeletonList,
  StateMessage,
} from '@/components/common';
import { SettingsPage } from '@/components/settings/SettingsPage';
import type { ScreenProps } from '@/constants/routes';
import { usePersonalData } from '@/hooks/settings/usePersonalData';
import { useWords } from '@/i18n';

export function PersonalDataScreen({ route, navigation }: ScreenProps<'PersonalData'>) {
  const { t } = useWords();
  const { lead, exportData, erase } = usePersonalData(route.params.leadId, () =>
    navigation.goBack()
  );
  const [erasing, setErasing] = useState(false);
  if (!lead) {
    return (
      <SettingsPage title={t('settings.privacy')}>
        {lead === null ? (
          <StateMessage icon="person-outline" title={t('settings.nobodyFound')} />
        ) : (
          <SkeletonList count={2} />
        )}
      </SettingsPage>
    );
  }
  return (
    <SettingsPage title={lead.name} subtitle={lead.phone ? formatPhone(lead.phone) : undefined}>
      <Panel>
        <AppText tone="muted">{t('settings.exportDataHint')}</AppText>
        <FailureBanner message={exportData.failure} />
        <ActionButton
          icon="share-outline"
          label={t('settings.exportData')}
          busy={exportData.busy}
          onPress={() => exportData.run()}
        />
      </Panel>
      <Panel>
        <AppText tone="muted">{t('settings.eraseDataHint')}</AppText>
        <ActionButton
          variant="danger"
          icon="trash-outline"
          label={t('settings.eraseData')}
          onPress={() => setErasing(true)}
        />
      </Panel>
      <ConfirmSheet
        visible={erasing}
        destructive
        title={t('settings.eraseTitle', { name: lead.name })}
        message={t('settings.eraseMessage')}
        confirmLabel={t('settings.erase')}
        busy={erase.busy}
        error={erase.failure}
        onConfirm={() => erase.run()}
        onClose={() => setErasing(false)}
      />
    </SettingsPage>
  );
}
