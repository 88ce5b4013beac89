import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Banner, ScreenFrame, SearchField, StateMessage } from '@/components/common';
import { PagedLeadList } from '@/components/leads/LeadList';
import { HiddenPeople } from '@/components/settings/HiddenPeople';
import type { ScreenProps } from '@/constants/routes';
import { usePeopleSearch } from '@/hooks/settings/usePersonalData';
import { useWords } from '@/i18n';
import { space } from '@/theme';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useWords();
  const [typed, setTyped] = useState('');
  const { pages, hidden, isAsking, failure, retry } = usePeopleSearch(typed);
  const open = (leadId: string) => navigation.navigate('PersonalData', { leadId });
  const nobody = (
    <StateMessage
      icon="search-outline"
      title={t('settings.nobodyFound')}
      message={t('settings.nobodyFoundMessage')}
    />
  );
  return (
    <ScreenFrame title={t('settings.privacy')} onBack={() => navigation.goBack()}>
      <View style={styles.search}>
        <AppText tone="muted">{t('settings.privacyHint')}</AppText>
        <SearchField label={t('settings.findPerson')} value={typed} onChange={setTyped} />
        {failure !== undefined && (
          <Banner
            tone="warning"
            message={`${t('settings.deletedUnsearched')} ${failure}`}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        )}
      </View>
      <PagedLeadList
        pages={pages}
        onOpen={open}
        header={hidden.length > 0 ? <HiddenPeople people={hidden} onOpen={open} /> : undefined}
        empty={hidden.length > 0 || isAsking ? undefined : nobody}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingBottom: space.sm, gap: space.between },
});
