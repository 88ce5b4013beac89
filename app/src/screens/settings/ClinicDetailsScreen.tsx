import { TimeZoneField } from '@/components/auth/accountFields';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { AppText, FormText, LeaveGuard } from '@/components/common';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { useClinicDetails } from '@/hooks/settings/useCatalogs';
import { useWords } from '@/i18n';

export function ClinicDetailsScreen() {
  const { t } = useWords();
  const form = useClinicDetails();
  return (
    <SettingsPage title={t('settings.clinicDetails')}>
      <FormText control={form.control} name="name" label={t('auth.clinicName')} />
      <TimeZoneField control={form.control} name="timeZone" />
      <AppText tone="muted">{t('settings.timeZoneHint')}</AppText>
      <SubmitButton label={t('common.save')} form={form} />
      <LeaveGuard when={form.unsaved} />
    </SettingsPage>
  );
}
