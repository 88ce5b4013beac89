import { formatPhone } from '@clinic-crm/core/phones';
import { useState } from 'react';

import { FailureBanner } from '@/components/auth/SubmitButton';
import {
  ActionButton,
  AppText,
  Banner,
  ConfirmSheet,
  FailureMessage,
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
  // A large clinic's erasure takes seconds, in which the admin may have gone back already.
  const leave = () => {
    if (navigation.isFocused()) navigation.goBack();
  };
  const { person, failure, retry, exportData, erase } = usePersonalData(route.params.leadId, leave);
  const [erasing, setErasing] = useState(false);
  if (!person) {
    const whileUnread = failure ? (
      <FailureMessage message={failure} onRetry={retry} />
    ) : (
      <SkeletonList count={2} />
    );
    return (
      <SettingsPage title={t('settings.privacy')}>
        {person === null && !erase.busy && !erase.done ? (
          <StateMessage icon="person-outline" title={t('settings.nobodyFound')} />
        ) : (
          whileUnread
        )}
      </SettingsPage>
    );
  }
  return (
    <SettingsPage title={person.name} subtitle={formatPhone(person.phone) || undefined}>
      {person.deleted && <Banner message={t('settings.deletedHint')} />}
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
        title={t('settings.eraseTitle', { name: person.name })}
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
