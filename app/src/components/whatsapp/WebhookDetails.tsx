import type { WhatsAppLink } from '@clinic-crm/core/whatsapp';
import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';

import { AppText, Banner, RoundButton } from '@/components/common';
import { useWords } from '@/i18n';
import { space } from '@/theme';
import { showToast } from '@/utils/toast';

export function WebhookDetails({ link }: { link: WhatsAppLink }) {
  const { t } = useWords();
  return (
    <>
      <AppText tone="muted">{t('whatsapp.webhookStepMessage')}</AppText>
      <CopyableValue label={t('whatsapp.address')} value={link.webhookUrl} />
      <CopyableValue label={t('whatsapp.verifyToken')} value={link.verifyToken} />
      {!link.webhookUrl.startsWith('https:') && (
        <Banner tone="warning" message={t('whatsapp.needsHttps')} />
      )}
    </>
  );
}

function CopyableValue({ label, value }: { label: string; value: string }) {
  const { t } = useWords();
  const copy = async () => {
    if (await setStringAsync(value)) showToast({ tone: 'success', message: t('whatsapp.copied') });
  };
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="caption" tone="muted">
          {label}
        </AppText>
        <AppText selectable weight="medium">
          {value}
        </AppText>
      </View>
      <RoundButton icon="copy-outline" label={t('whatsapp.copy', { what: label })} onPress={copy} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.between },
  texts: { flex: 1, minWidth: 0 },
});
