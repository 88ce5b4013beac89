import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  ActionButton,
  AppText,
  Banner,
  ConfirmSheet,
  FailureMessage,
  Panel,
  ScreenFrame,
  ScreenScroll,
  SkeletonList,
} from '@/components/common';
import { LinkForm } from '@/components/whatsapp/LinkForm';
import { LinkStatus } from '@/components/whatsapp/LinkStatus';
import { WebhookDetails } from '@/components/whatsapp/WebhookDetails';
import { useScreenNavigation } from '@/hooks/navigation';
import { useWhatsAppLink } from '@/hooks/whatsapp/useWhatsAppLink';
import { useWords } from '@/i18n';
import { space } from '@/theme';

export function IntegrationsScreen() {
  const { t } = useWords();
  const navigation = useScreenNavigation();
  const { link, failure, refresh, isOnline, timeZone, unlinking } = useWhatsAppLink();
  const [open, setOpen] = useState<'form' | 'unlink'>();
  const close = () => setOpen(undefined);

  return (
    <ScreenFrame title={t('whatsapp.title')} onBack={() => navigation.goBack()}>
      <ScreenScroll onRefresh={refresh}>
        {!isOnline && (
          <Banner tone="warning" icon="cloud-offline-outline" message={t('whatsapp.offline')} />
        )}
        {link === undefined && failure && <FailureMessage message={failure} onRetry={refresh} />}
        {link === undefined && !failure && <SkeletonList />}
        {link !== undefined && (
          <>
            <LinkStatus link={link} timeZone={timeZone} />
            <Panel title={t('whatsapp.appStep')} style={styles.step}>
              <AppText tone="muted">{t('whatsapp.appStepMessage')}</AppText>
              {link && open !== 'form' ? (
                <ActionButton
                  variant="secondary"
                  label={t('whatsapp.change')}
                  onPress={() => setOpen('form')}
                />
              ) : (
                <LinkForm link={link} onSaved={close} />
              )}
            </Panel>
            <Panel title={t('whatsapp.webhookStep')} style={styles.step}>
              {link ? (
                <WebhookDetails link={link} />
              ) : (
                <AppText tone="muted">{t('whatsapp.webhookStepLocked')}</AppText>
              )}
            </Panel>
            <Panel title={t('whatsapp.testStep')}>
              <AppText tone="muted">{t('whatsapp.testStepMessage')}</AppText>
            </Panel>
          </>
        )}
        {link && (
          <ActionButton
            variant="plain"
            label={t('whatsapp.unlink')}
            onPress={() => setOpen('unlink')}
          />
        )}
      </ScreenScroll>
      <ConfirmSheet
        visible={open === 'unlink' && Boolean(link)}
        title={t('whatsapp.unlink')}
        message={t('whatsapp.unlinkMessage')}
        confirmLabel={t('whatsapp.unlink')}
        destructive
        busy={unlinking.busy}
        error={unlinking.failure}
        onConfirm={() => unlinking.run()}
        onClose={close}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ step: { gap: space.between } });
