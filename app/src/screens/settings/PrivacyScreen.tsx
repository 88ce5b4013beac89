import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, ScreenFrame, SearchField, StateMessage } from '@/components/common';
import { PagedLeadList } from '@/components/leads/LeadList';
import type { ScreenProps } from '@/constants/routes';
import { useLeadSearch } from '@/hooks/leads/useLeadSearch';
import { useWords } from '@/i18n';
import { space } from '@/theme';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useWords();
  const [typed, setTyped] = useState('');
  const pages = useLeadSearch(typed);
  return (
    <ScreenFrame title={t('settings.privacy')} onBack={() => navigation.goBack()}>
      <View style={styles.search}>
        <AppText tone="muted">{t('settings.privacyHint')}</AppText>
        <SearchField label={t('settings.findPerson')} value={typed} onChange={setTyped} />
      </View>
      <PagedLeadList
        pages={pages}
        onOpen={leadId => navigation.navigate('PersonalData', { leadId })}
        empty={
          <StateMessage
            icon="search-outline"
            title={t('settings.nobodyFound')}
            message={t('settings.nobodyFoundMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingBottom: space.sm, gap: space.between },
});
