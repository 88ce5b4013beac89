import { StateMessage } from '@/components/common';
import { useScreenNavigation } from '@/hooks/navigation';
import { useDirectory } from '@/hooks/sync';
import { useWords } from '@/i18n';

export function NoLeadsYet() {
  const { t } = useWords();
  const isAdmin = useDirectory().me.role === 'admin';
  const navigation = useScreenNavigation();
  const importing = { label: t('leads.import'), onPress: () => navigation.navigate('Import') };
  return (
    <StateMessage
      icon="people-outline"
      title={t('leads.noneYet')}
      message={t(isAdmin ? 'leads.firstSteps' : 'leads.adminImports')}
      action={{ label: t('leads.addFirst'), onPress: () => navigation.navigate('LeadForm') }}
      secondaryAction={isAdmin ? importing : undefined}
    />
  );
}
