import { StateMessage } from '@/components/common';
import { useScreenNavigation } from '@/hooks/navigation';
import { useDirectory } from '@/hooks/sync';
import { useWords } from '@/i18n';

export function NoLeadsYet() {
  const { t } = useWords();
  const { me } = useDirectory();
  const navigation = useScreenNavigation();
  const importing = { label: t('leads.import'), onPress: () => navigation.navigate('Import') };
  return (
    <StateMessage
      icon="people-outline"
      title={t('leads.noneYet')}
      action={{ label: t('leads.addFirst'), onPress: () => navigation.navigate('LeadForm') }}
      secondaryAction={me.role === 'admin' ? importing : undefined}
    />
  );
}
